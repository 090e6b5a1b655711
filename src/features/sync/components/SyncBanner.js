import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components';
import { useRefresh } from '../../../hooks/useRefresh';
import {
  selectHasSyncFailed,
  selectIsOffline,
  selectIsQueueUnreadable,
  selectIsSyncBlocked,
  selectPendingCount,
  selectRejectedWrites,
} from '../../../store';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';

// Zero while writes go through, so that an ordinary save does not render the banner.
const selectWaitingCount = (state) => (selectIsSyncBlocked(state) ? selectPendingCount(state) : 0);

function ConnectionBanner() {
  const isOffline = useSelector(selectIsOffline);
  const hasFailed = useSelector(selectHasSyncFailed);
  const isQueueUnreadable = useSelector(selectIsQueueUnreadable);
  const waitingCount = useSelector(selectWaitingCount);
  const { isRefreshing, refresh } = useRefresh();
  const waitingText =
    waitingCount > 0 ? `${formatCount(waitingCount, 'changes')} waiting to sync` : '';
  const retryProps = { isLoading: isRefreshing, action: { label: 'Try again', onPress: refresh } };

  if (isQueueUnreadable) {
    const message = 'This phone’s unsent changes can’t be read, so saving is paused.';
    return <Banner tone="danger" message={message} {...retryProps} style={styles.banner} />;
  }
  if (isOffline || hasFailed) {
    return (
      <Banner
        tone="warning"
        icon={isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'}
        title={isOffline ? 'Offline' : 'Can’t sync right now'}
        message={waitingText}
        {...(!isOffline && retryProps)}
        style={styles.banner}
      />
    );
  }
  return waitingText ? (
    <Banner tone="neutral" isLoading message={waitingText} style={styles.banner} />
  ) : null;
}

function RejectedWritesBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const rejectedCount = useSelector((state) => selectRejectedWrites(state).length);
  const isReviewing = route.name === 'RejectedWrites' || route.params?.rejectedWriteKey;
  return rejectedCount > 0 && !isReviewing ? (
    <Banner
      tone="danger"
      title={`${formatCount(rejectedCount, 'changes')} couldn’t be saved`}
      action={{ label: 'Review', onPress: () => navigation.navigate('RejectedWrites') }}
      style={styles.banner}
    />
  ) : null;
}

export function SyncBanner() {
  return (
    <>
      <ConnectionBanner />
      <RejectedWritesBanner />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
