import { useNavigation } from '@react-navigation/native';
import { RowCard } from '../../../components';

export function CalendarFeedRow() {
  const navigation = useNavigation();
  return (
    <RowCard
      icon="calendar-sync-outline"
      title="Add to your phone’s calendar"
      subtitle="Stays up to date on its own"
      onPress={() => navigation.navigate('CalendarFeed')}
    />
  );
}
