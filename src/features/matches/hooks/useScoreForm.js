import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useDiscardGuard } from '../../../forms/useDiscardGuard';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildUpdate } from '../../../store';
import { selectTournamentMatches } from '../../tournaments/matchSelectors';
import { describeFollowingMatch } from '../nextMatch';
import { buildResult, createScoreEntry, describeMissingInput, getWinner } from '../scoreEntry';
import { selectPlayerMatches } from '../selectors';

/**
 * The state of the score keypad. Saving writes only `result`, so that it never undoes another
 * parent's change to the court or the time.
 *
 * @param {import('../../../api/types').Match} match
 */
export function useScoreForm(match, playerId) {
  const navigation = useNavigation();
  const saveWrites = useSaveWrites();
  const store = useStore();
  const [initialEntry] = useState(() =>
    createScoreEntry(match.result, selectPlayerMatches(store.getState(), playerId)),
  );
  const [entry, setEntry] = useState(initialEntry);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const allowLeaving = useDiscardGuard(entry.cells.join() !== initialEntry.cells.join());
  // Set by the first tap. It stays set after a save, while the sheet closes.
  const isLockedRef = useRef(false);
  const missingInput = describeMissingInput(entry);
  const { isWin } = getWinner(entry);
  const { tournamentId, event } = match;
  const followingMatch = useSelector((state) =>
    isWin === null
      ? null
      : describeFollowingMatch(match, {
          isWin,
          matches: selectTournamentMatches(state, tournamentId),
        }),
  );

  async function saveResult(closeSheet) {
    if (missingInput) {
      setIsSubmitted(true);
      return;
    }
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    if (await saveWrites([buildUpdate('matches', match.id, { result: buildResult(entry) })])) {
      allowLeaving();
      closeSheet();
    } else {
      isLockedRef.current = false;
    }
  }

  return {
    entry,
    setEntry,
    error: isSubmitted ? missingInput : null,
    followingMatch,
    save: () => saveResult(() => navigation.goBack()),
    saveAndAdd: () => saveResult(() => navigation.replace('MatchForm', { tournamentId, event })),
  };
}
