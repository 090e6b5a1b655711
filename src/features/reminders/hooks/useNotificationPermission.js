import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';
import { pullChanges } from '../../../store';

/** `permission` is null until it has been read, and is read again on return from Settings. */
export function useNotificationPermission() {
  const dispatch = useDispatch();
  const { lifecycle, notifications, push } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const readPermission = () => push.getPermission().then(setPermission);
    readPermission();
    return lifecycle.onChange(readPermission);
  }, [lifecycle, push]);

  const enableNotifications = useCallback(async () => {
    if (permission === 'denied') {
      await notifications.openSettings();
      return;
    }
    setPermission(await push.requestPermission());
    // The end of a sync cycle rebuilds the phone's schedule.
    dispatch(pullChanges());
  }, [dispatch, notifications, permission, push]);

  return { permission, enableNotifications };
}
