import { useSelector } from 'react-redux';
import { OfflineNote, ScreenHeader, ScrollScreen, Stack, Text } from '../../../components';
import { selectAccount } from '../../../store';
import { FamilyFeed } from '../components/FamilyFeed';
import { PlayerFeeds } from '../components/PlayerFeeds';

export function CalendarFeedScreen() {
  const { role } = useSelector(selectAccount);
  return (
    <ScrollScreen header={<ScreenHeader title="Calendar links" />}>
      <Stack gap="xs">
        <Text role="heading" variant="headline">
          Tennis, next to the rest of your week
        </Text>
        <Text color="textMuted">
          See every tournament and deadline in the calendar you already use. Notes, bookings and
          costs stay in Changeover.
        </Text>
      </Stack>
      <OfflineNote action="create or turn off a link" />
      <FamilyFeed />
      {role === 'owner' ? <PlayerFeeds /> : null}
    </ScrollScreen>
  );
}
