import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { reportUnlessApiError } from '../../../api/ApiError';
import { useServerCall } from '../../../hooks/useServerCall';
import { useServices } from '../../../services/ServicesContext';
import { selectIsOffline, selectIsPending } from '../../../store';
import { fetchLatestPage, fetchPage, mergeLatestPage, selectCachedPage } from '../chatPages';

/** `history` is `{ messages, hasMore }`, newest first, or null until a page is known. */
export function useChatHistory(playerId, isActive) {
  const dispatch = useDispatch();
  const { reportError } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const isPlayerPending = useSelector((state) => selectIsPending(state, playerId));
  const cachedPage = useSelector((state) => selectCachedPage(state, playerId));
  const [history, setHistory] = useState(cachedPage);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  // The first page can be cached after the tab mounts.
  if (history === null && cachedPage !== null) {
    setHistory(cachedPage);
  }

  const showLatestPage = useCallback((page) => {
    setHistory((current) => mergeLatestPage(current, page));
  }, []);

  const loadLatest = useCallback(() => {
    // The server does not know a player whose creation is still queued.
    if (isActive && !isOffline && !isPlayerPending) {
      setHasLoadFailed(false);
      dispatch(fetchLatestPage(playerId)).then(showLatestPage, (error) => {
        reportUnlessApiError(error, reportError);
        setHasLoadFailed(true);
      });
    }
  }, [dispatch, isActive, isOffline, isPlayerPending, playerId, reportError, showLatestPage]);
  useFocusEffect(loadLatest);

  const olderCall = useServerCall(async () => {
    const beforeId = history.messages.at(-1).id;
    const { messages, hasMore } = await dispatch(fetchPage(playerId, beforeId));
    setHistory((current) =>
      current.messages.at(-1).id === beforeId
        ? { messages: [...current.messages, ...messages], hasMore }
        : current,
    );
  });

  return { history, hasLoadFailed, loadLatest, showLatestPage, olderCall };
}
