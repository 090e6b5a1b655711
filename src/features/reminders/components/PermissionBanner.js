import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { readPermission, requestPermission, selectPermission } from '../permission';

/** Renders nothing once notifications are allowed. */
export function PermissionBanner() {
  const dispatch = useDispatch();
  const { lifecycle, notifications } = useServices();
  const permission = useSelector(selectPermission);

  useEffect(() => {
    dispatch(readPermission());
    return lifecycle.onChange(() => dispatch(readPermission()));
  }, [dispatch, lifecycle]);

  const action = {
    denied: { label: 'Settings', onPress: () => notifications.openSettings() },
    undetermined: { label: 'Allow', onPress: () => dispatch(requestPermission()) },
  }[permission];

  return action ? (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title="Notifications are off"
      message="Deadline reminders need your permission to show on this phone."
      action={action}
    />
  ) : null;
}
