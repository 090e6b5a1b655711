import { ListRow, RowGroup, Section } from '../../../components';

const FULL_ACCESS = {
  icon: 'pencil-outline',
  subtitle:
    'See and change everything: birth dates, allergies, tournaments, matches, bookings, expenses, college plans and assistant chats.',
};
const CALENDAR_ACCESS = {
  icon: 'calendar-month-outline',
  subtitle:
    'See players’ names, tournaments, venues, deadlines, and matches with their scores, and get deadline and match reminders. They can’t change anything.',
};
const NEVER = {
  icon: 'eye-off-outline',
  title: 'Never shown to them',
  subtitle: 'Expenses, bookings, notes, birth dates, allergies, college plans and assistant chats.',
};
const OWNER_ONLY = {
  icon: 'lock-outline',
  title: 'Only you',
  subtitle: 'Invite or remove people, manage the subscription and delete the family.',
};

function listRows({ isSubscribed, isScheduleOnly }) {
  if (isScheduleOnly) {
    return [{ ...CALENDAR_ACCESS, title: 'With or without a subscription' }, NEVER];
  }
  return isSubscribed
    ? [
        { ...FULL_ACCESS, title: 'Now: full access' },
        { ...CALENDAR_ACCESS, title: 'If your subscription ends' },
        OWNER_ONLY,
      ]
    : [
        { ...CALENDAR_ACCESS, title: 'Now: view only' },
        { ...FULL_ACCESS, title: 'Once you subscribe' },
        OWNER_ONLY,
      ];
}

/** @param {{isSubscribed: boolean, isScheduleOnly: boolean}} props */
export function AccessSummary(props) {
  return (
    <Section title="What they can do">
      <RowGroup>
        {listRows(props).map((row, index) => (
          <ListRow key={row.title} tone={index === 0 ? 'accent' : 'neutral'} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}
