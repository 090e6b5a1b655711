import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, HeaderBar, ScrollScreen, Skeleton } from '../../../components';
import { useRefresh } from '../../../hooks/useRefresh';
import {
  restoreSession,
  selectHasSyncFailed,
  selectIsOffline,
  selectSessionStatus,
} from '../../../store';
import { SignOutButton } from '../../auth/components/SignOutButton';

/** Shown until the phone has a copy of the family's data. */
export function FirstLoadScreen() {
  const dispatch = useDispatch();
  const hasRestoreFailed = useSelector(selectSessionStatus) === 'restoreFailed';
  const hasSyncFailed = useSelector(selectHasSyncFailed);
  const isOffline = useSelector(selectIsOffline);
  const { isRefreshing, refresh } = useRefresh();

  if (!hasRestoreFailed && !hasSyncFailed) {
    return (
      <ScrollScreen header={<HeaderBar />}>
        <Skeleton hasSummary rowCount={4} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <EmptyState
        icon={isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'}
        tone="warning"
        title="We couldn’t load your season"
        message={
          isOffline
            ? 'Connect once to download it. After that, it works without a signal.'
            : 'Nothing is lost. Try again in a moment.'
        }
      >
        <Button
          label="Try again"
          isLoading={isRefreshing}
          onPress={hasRestoreFailed ? () => dispatch(restoreSession()) : refresh}
        />
        <SignOutButton />
      </EmptyState>
    </ScrollScreen>
  );
}
