import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatRound, formatScore } from '../../../../server/src/domain/matchText.js';
import { ActionSheet, ListRow, WaitingToSync } from '../../../components';
import { useConfirmedSave } from '../../../hooks/useConfirmedSave';
import { buildUpdate } from '../../../store';
import { useToday } from '../../../utils/clock';
import { joinDetails } from '../../../utils/joinDetails';
import { formatRelativeDay } from '../../tournaments/scheduleText';
import { useShareMatch } from '../hooks/useShareMatch';
import { formatResult } from '../matchLabels';
import { ResultSquare } from './ResultSquare';

const REMOVAL_DIALOG = {
  title: 'Remove this score?',
  message: 'The match stays, as not played yet.',
  confirmLabel: 'Remove',
};

function ResultMenu({ match, tournament, canEdit, onClose }) {
  const navigation = useNavigation();
  const confirmAndSave = useConfirmedSave();
  const shareMatch = useShareMatch(match, tournament);
  const { id: matchId, tournamentId } = match;

  const removeScore = () =>
    confirmAndSave(REMOVAL_DIALOG, [buildUpdate('matches', matchId, { result: null })]);

  const editActions = [
    {
      label: 'Edit score',
      icon: 'numeric',
      onPress: () => navigation.navigate('MatchScore', { matchId }),
    },
    {
      label: 'Edit match',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('MatchForm', { tournamentId, matchId }),
    },
    { label: 'Remove score', icon: 'eraser', isDestructive: true, onPress: removeScore },
  ];
  const actions = [
    { label: 'Share result', icon: 'share-variant-outline', onPress: shareMatch },
    ...(canEdit ? editActions : []),
  ];
  return (
    <ActionSheet isOpen title={formatResult(match.result)} actions={actions} onClose={onClose} />
  );
}

export function ResultRow({ match, tournament, canEdit }) {
  const today = useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, date, opponentName, result } = match;
  const title = opponentName || formatRound(match);
  const subtitle = joinDetails([
    opponentName && formatRound(match),
    formatRelativeDay(date, today),
  ]);
  return (
    <>
      <ListRow
        aria-label={[formatResult(result), title, subtitle].join(', ')}
        leading={<ResultSquare isWin={result.isWin} />}
        title={title}
        subtitle={subtitle}
        value={formatScore(result)}
        onPress={() => setIsMenuOpen(true)}
      >
        <WaitingToSync id={id} />
      </ListRow>
      {isMenuOpen ? (
        <ResultMenu
          match={match}
          tournament={tournament}
          canEdit={canEdit}
          onClose={() => setIsMenuOpen(false)}
        />
      ) : null}
    </>
  );
}
