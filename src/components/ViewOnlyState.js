import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** `subject` completes the sentence "You’ll see … once", such as `season costs`. */
export function ViewOnlyState({ subject, onOpenCalendar }) {
  return (
    <EmptyState
      icon="lock-outline"
      title="You have view-only access"
      message={`You’ll see ${subject} once the family’s owner subscribes. Tournaments and deadlines are on the calendar.`}
    >
      <Button label="Open calendar" icon="calendar-month-outline" onPress={onOpenCalendar} />
    </EmptyState>
  );
}
