import { useDispatch, useSelector } from 'react-redux';
import { useConfirmedCall } from '../../../hooks/useConfirmedCall';
import { useServerCall } from '../../../hooks/useServerCall';
import { selectAccount } from '../../../store';
import { createFeed, revokeFeed } from '../requests';

const REVOKE_MESSAGES = { not_found: 'This link is already off.' };

const REVOKE_DIALOG = {
  title: 'Turn off this link?',
  message:
    'Every calendar that uses it stops updating, though it may keep what it already has. You can create a new link at any time.',
  confirmLabel: 'Turn off',
};

/** The user's feed for `playerId`, or for the whole family when it is null. */
export function useFeed(playerId) {
  const dispatch = useDispatch();
  const { calendarFeeds } = useSelector(selectAccount);
  const feed = calendarFeeds.find((candidate) => candidate.playerId === playerId);
  const creation = useServerCall(() => dispatch(createFeed(playerId)), { hasErrorToast: true });
  const revocation = useConfirmedCall({ messages: REVOKE_MESSAGES });

  return {
    feed,
    create: () => creation.startCall(),
    revoke: () => revocation.startCall(REVOKE_DIALOG, revokeFeed(feed.id)),
    isRunning: creation.isRunning || revocation.isRunning,
    isOffline: creation.isOffline,
  };
}
