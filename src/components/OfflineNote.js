import { useSelector } from 'react-redux';
import { selectIsOffline } from '../store';
import { Text } from './Text';

/** Says why a button is disabled while offline. `action` completes "You need a connection to". */
export function OfflineNote({ action }) {
  return useSelector(selectIsOffline) ? (
    <Text variant="secondary" align="center">
      You need a connection to {action}.
    </Text>
  ) : null;
}
