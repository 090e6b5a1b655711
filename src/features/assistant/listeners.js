import { selectAccess, selectIsPending, selectPlayers, syncFinished } from '../../store';
import { fetchLatestPage, selectCachedPage } from './chatPages';

const listUncachedPlayers = (state) =>
  selectPlayers(state).filter(
    ({ id }) => selectCachedPage(state, id) === null && !selectIsPending(state, id),
  );

/** Caches each player's latest page ahead of the first visit, which then needs no network. */
export function addAssistantListeners(startListening) {
  startListening({
    actionCreator: syncFinished,
    async effect({ payload: { hasFailed } }, { dispatch, getState }) {
      if (hasFailed || selectAccess(getState()) !== 'full') {
        return;
      }
      // The next sync requests a page again that this one could not load.
      await Promise.allSettled(
        listUncachedPlayers(getState()).map(({ id }) => dispatch(fetchLatestPage(id))),
      );
    },
  });
}
