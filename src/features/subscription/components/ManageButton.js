import { Platform } from 'react-native';
import { Button, useOpenUrl } from '../../../components';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function ManageButton() {
  const openUrl = useOpenUrl();
  return (
    <Button
      label="Manage subscription"
      variant="secondary"
      trailingIcon="open-in-new"
      onPress={() => openUrl(STORE_SUBSCRIPTIONS_URL)}
    />
  );
}
