import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectIsScheduleOnly } from '../store';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './Screen';

/** Says why `subject`, such as `season costs`, is withheld from a view-only member. */
export function useViewOnlyMessage(subject) {
  return useSelector(selectIsScheduleOnly)
    ? 'The family shares only its schedule with you.'
    : `You’ll see ${subject} once the family’s owner subscribes.`;
}

/** Replaces a screen that needs full access. The other props are those of `ScrollScreen`. */
export function ViewOnlyScreen({ subject, ...screenProps }) {
  const navigation = useNavigation();
  const message = useViewOnlyMessage(subject);
  const openCalendar = () => navigation.popTo('Tabs', { screen: 'Calendar' });
  return (
    <ScrollScreen {...screenProps}>
      <EmptyState
        icon="lock-outline"
        title="You have view-only access"
        message={`${message} Tournaments, matches and deadlines are on the calendar.`}
      >
        <Button label="Open calendar" icon="calendar-month-outline" onPress={openCalendar} />
      </EmptyState>
    </ScrollScreen>
  );
}
