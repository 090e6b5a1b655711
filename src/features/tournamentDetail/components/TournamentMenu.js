import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { ActionSheet, IconButton, showToast } from '../../../components';
import { useConfirmedSave } from '../../../hooks/useConfirmedSave';
import { buildDelete } from '../../../store';
import { formatCount } from '../../../utils/formatCount';
import { selectSeasonMoveNote } from '../../expenses/selectors';
import { selectTournamentMatches } from '../../tournaments/matchSelectors';
import { ShareTripSheet } from '../../travel/components/ShareTripSheet';
import { useCopyActions } from '../hooks/useCopyActions';

function describeDeletion(matches) {
  const resultCount = matches.filter(({ result }) => result).length;
  return [
    'Its travel, checklist, matches and reminders go with it, for the whole family.',
    resultCount > 0 && `${formatCount(resultCount, 'results')} will be lost.`,
    'Its expenses stay, as expenses with no tournament.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function TournamentMenu({ tournament }) {
  const navigation = useNavigation();
  const store = useStore();
  const confirmAndSave = useConfirmedSave();
  const copyActions = useCopyActions(tournament);
  const matches = useSelector((state) => selectTournamentMatches(state, tournament.id));
  const [isOpen, setIsOpen] = useState(false);
  const [isSharing, setIsSharing] = useState(false);

  async function deleteTournament() {
    const seasonNote = selectSeasonMoveNote(store.getState(), tournament.id);
    const dialog = {
      title: `Delete ${tournament.name}?`,
      message: [describeDeletion(matches), seasonNote].filter(Boolean).join(' '),
    };
    if (await confirmAndSave(dialog, [buildDelete('tournaments', tournament.id)])) {
      showToast('Tournament deleted');
      navigation.goBack();
    }
  }

  const actions = [
    {
      label: 'Edit',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('TournamentForm', { tournamentId: tournament.id }),
    },
    { label: 'Share trip', icon: 'share-variant-outline', onPress: () => setIsSharing(true) },
    ...copyActions,
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: deleteTournament },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Tournament options"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={tournament.name}
        isOpen={isOpen}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
      {isSharing ? (
        <ShareTripSheet tournament={tournament} onClose={() => setIsSharing(false)} />
      ) : null}
    </>
  );
}
