import { Platform } from 'react-native';
import { useOpenUrl } from '../../../components';
import { buildDirectionsUrl } from '../directions';

/** `location` is a tournament or a hotel. `openDirections` opens the phone's own maps app. */
export function useDirections(location) {
  const openUrl = useOpenUrl();
  const url = buildDirectionsUrl(location, Platform.OS === 'ios' ? 'apple' : 'google');
  return { hasDirections: url !== null, openDirections: () => openUrl(url) };
}
