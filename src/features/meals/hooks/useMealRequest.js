import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServerCall } from '../../../hooks/useServerCall';
import { callApi, pullChanges, selectAccount, selectIsPending } from '../../../store';
import { useAiConsent } from '../../ai/hooks/useAiConsent';
import { findUnresolvedAllergies } from '../mealRules';
import { selectPlayerMeals } from '../selectors';

const ERROR_MESSAGES = {
  limit_exceeded: 'Your family has too many saved meals. Delete some, then try again.',
};

/** Without the user's consent to AI requests, the server suggests meals from its catalog. */
export function useMealRequest(player) {
  const dispatch = useDispatch();
  const meals = useSelector((state) => selectPlayerMeals(state, player.id));
  const hasAiConsent = useSelector((state) => selectAccount(state).user.hasAiConsent);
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

  async function suggestMealsWithAi() {
    if (await requestConsent()) {
      await startCall();
    }
  }

  return {
    suggestMeals: startCall,
    suggestMealsWithAi,
    hasAiConsent,
    consentSheet,
    isRunning,
    isOffline,
    hasNoSafeMeals,
    unresolvedAllergies: findUnresolvedAllergies(player, isPlayerPending ? [] : meals, error),
    errorMessage: error?.code === 'unresolved_allergies' ? null : errorMessage,
  };
}
