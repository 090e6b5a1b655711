import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner, Button, Card, ListRow } from '../../../components';
import { selectIsScheduleOnly } from '../../../store';
import { describeSubscribedAccess, getOwnerName } from '../familyRules';

const CALENDAR_ACCESS = 'You see tournaments, matches and deadlines, and get their reminders.';

export function AccessCard({ account }) {
  const navigation = useNavigation();
  if (useSelector(selectIsScheduleOnly)) {
    return <Banner icon="calendar-month-outline" title="Schedule only" message={CALENDAR_ACCESS} />;
  }
  if (account.family.subscriptionActive) {
    return <Banner tone="success" title="Subscribed" message={describeSubscribedAccess(account)} />;
  }
  if (account.role === 'member') {
    return (
      <Banner
        icon="eye-outline"
        title="You have view-only access"
        message={`${CALENDAR_ACCESS} The rest opens when ${getOwnerName(account)} subscribes.`}
      />
    );
  }
  return (
    <Card gap="md">
      <ListRow
        icon="star-four-points-outline"
        title="Members have view-only access until you subscribe"
        style={styles.row}
      />
      <Button
        label="Subscribe"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
