import { reportUnlessApiError } from '../../api/ApiError';
import { selectAccess, selectIsPending, selectPlayers, syncFinished } from '../../store';
import { prefetchLatestPage, selectCachedPage } from './chatPages';

const listUncachedPlayers = (state) =>
  selectPlayers(state).filter(
    ({ id }) => selectCachedPage(state, id) === null && !selectIsPending(state, id),
  );

/** Caches each player's latest page ahead of the first visit, which then needs no network. */
export function addAssistantListeners(startListening) {
  startListening({
    actionCreator: syncFinished,
    async effect(
      { payload: { hasFailed } },
      { dispatch, extra, getState, subscribe, unsubscribe },
    ) {
      if (hasFailed || selectAccess(getState()) !== 'full') {
        return;
      }
      // A sync that ends in the meantime starts no second request. A later one retries a failure.
      unsubscribe();
      await Promise.all(
        listUncachedPlayers(getState()).map(({ id }) =>
          dispatch(prefetchLatestPage(id)).catch((error) =>
            reportUnlessApiError(error, extra.services.reportError),
          ),
        ),
      );
      subscribe();
    },
  });
}
