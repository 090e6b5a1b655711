import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServerCall } from '../../../hooks/useServerCall';
import { callApi, pullChanges, selectIsPending } from '../../../store';
import { AI_ERROR_MESSAGES } from '../../ai/aiErrorMessages';
import { useAiConsent } from '../../ai/hooks/useAiConsent';
import { findUnresolvedAllergies } from '../mealRules';
import { selectPlayerMeals } from '../selectors';

const ERROR_MESSAGES = {
  ...AI_ERROR_MESSAGES,
  ai_refused: AI_ERROR_MESSAGES.ai_failed,
  limit_exceeded: 'Your family has too many saved meals. Delete some, then try again.',
};

export function useMealRequest(player) {
  const dispatch = useDispatch();
  const meals = useSelector(selectPlayerMeals);
  const isPlayerPending = useSelector((state) => selectIsPending(state, player.id));
  const { requestConsent, consentSheet } = useAiConsent();
  const [hasNoSafeMeals, setHasNoSafeMeals] = useState(false);

  const { startCall, isRunning, isOffline, error, errorMessage } = useServerCall(
    async () => {
      setHasNoSafeMeals(false);
      if (isPlayerPending) {
        // The server filters against the allergies that it has received.
        await dispatch(pullChanges());
      }
      const url = `/v1/players/${player.id}/meal-suggestions`;
      const savedMeals = await dispatch(callApi({ method: 'post', url }));
      await dispatch(pullChanges());
      setHasNoSafeMeals(savedMeals.length === 0);
    },
    { messages: ERROR_MESSAGES },
  );

  async function suggestMeals() {
    if (await requestConsent()) {
      await startCall();
    }
  }

  return {
    suggestMeals,
    consentSheet,
    isRunning,
    isOffline,
    hasNoSafeMeals,
    unresolvedAllergies: findUnresolvedAllergies(player, isPlayerPending ? [] : meals, error),
    errorMessage: error?.code === 'unresolved_allergies' ? null : errorMessage,
  };
}
