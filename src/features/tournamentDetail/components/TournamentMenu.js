import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionSheet, IconButton, showToast, useConfirm } from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildDelete } from '../../../store';
import { ShareTripSheet } from '../../travel/components/ShareTripSheet';
import { useCopyActions } from '../hooks/useCopyActions';

export function TournamentMenu({ tournament }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saveWrites = useSaveWrites();
  const copyActions = useCopyActions(tournament);
  const [isOpen, setIsOpen] = useState(false);
  const [isSharing, setIsSharing] = useState(false);

  async function deleteTournament() {
    const isConfirmed = await confirm({
      title: `Delete ${tournament.name}?`,
      message:
        'Its travel, checklist and reminders go with it, for the whole family. Its expenses stay, as expenses with no tournament.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await saveWrites([buildDelete('tournaments', tournament.id)]))) {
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
