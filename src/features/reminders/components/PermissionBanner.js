import { Banner } from '../../../components';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Renders nothing once notifications are allowed. */
export function PermissionBanner({ style }) {
  const { permission, enableNotifications } = useNotificationPermission();
  if (permission === null || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title="Notifications are off"
      message="Deadline reminders need your permission to show on this phone."
      action={{
        label: permission === 'denied' ? 'Settings' : 'Allow',
        onPress: enableNotifications,
      }}
      style={style}
    />
  );
}
