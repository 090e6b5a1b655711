import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { pullChanges } from '../store';

/** Drives pull-to-refresh. The sync banner reports a failure. */
export function useRefresh() {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await dispatch(pullChanges());
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}
