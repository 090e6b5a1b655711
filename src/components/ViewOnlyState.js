import { useSelector } from 'react-redux';
import { selectIsScheduleOnly } from '../store';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Says why `subject`, such as `season costs`, is withheld from a view-only member. */
export function useViewOnlyMessage(subject) {
  return useSelector(selectIsScheduleOnly)
    ? 'The family shares only its schedule with you.'
    : `You’ll see ${subject} once the family’s owner subscribes.`;
}

export function ViewOnlyState({ subject, onOpenCalendar }) {
  const message = useViewOnlyMessage(subject);
  return (
    <EmptyState
      icon="lock-outline"
      title="You have view-only access"
      message={`${message} Tournaments, matches and deadlines are on the calendar.`}
    >
      <Button label="Open calendar" icon="calendar-month-outline" onPress={onOpenCalendar} />
    </EmptyState>
  );
}
