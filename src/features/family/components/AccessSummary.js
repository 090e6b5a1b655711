import { ListRow, RowGroup, Section } from '../../../components';

const FULL_ACCESS =
  'See and change everything: birth dates, allergies, tournaments, bookings, expenses, college plans and assistant chats.';
const CALENDAR_ACCESS =
  'See players’ names, tournaments, venues and deadlines, and get deadline reminders. They can’t change anything.';

export function AccessSummary({ isSubscribed }) {
  return (
    <Section title="What they can do">
      <RowGroup>
        {isSubscribed ? (
          <ListRow icon="pencil-outline" title="Now: full access" subtitle={FULL_ACCESS} />
        ) : null}
        <ListRow
          icon="calendar-month-outline"
          tone={isSubscribed ? 'neutral' : 'accent'}
          title={isSubscribed ? 'If your subscription ends' : 'Now: view only'}
          subtitle={CALENDAR_ACCESS}
        />
        {isSubscribed ? null : (
          <ListRow
            icon="pencil-outline"
            tone="neutral"
            title="Once you subscribe"
            subtitle={FULL_ACCESS}
          />
        )}
        <ListRow
          icon="lock-outline"
          tone="neutral"
          title="Only you"
          subtitle="Invite or remove people, manage the subscription and delete the family."
        />
      </RowGroup>
    </Section>
  );
}
