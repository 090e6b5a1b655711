import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsWaitingToSync } from '../store';
import { Badge } from './Badge';

export function WaitingToSync({ id, style }) {
  const isWaiting = useSelector((state) => selectIsWaitingToSync(state, id));
  return isWaiting ? (
    <Badge
      label="Waiting to sync"
      tone="warning"
      icon="cloud-upload-outline"
      style={[styles.badge, style]}
    />
  ) : null;
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start' } });
