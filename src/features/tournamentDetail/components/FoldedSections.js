import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton, ListRow, RowGroup, Text } from '../../../components';
import { selectAccess } from '../../../store';
import { useClockValue } from '../../../utils/clock';
import { formatCount } from '../../../utils/formatCount';
import { countDone } from '../../checklist/checklistRules';
import { selectChecklistItems } from '../../checklist/selectors';
import { formatRowTotals } from '../../expenses/expenseLabels';
import { useFilteredExpenses } from '../../expenses/hooks/useFilteredExpenses';
import { listScheduledRows } from '../../reminders/reminderRows';
import { selectTournamentReminderRecords } from '../../reminders/selectors';
import { getDeadlineBadge } from '../../tournaments/deadlines';
import { useItinerary } from '../../travel/hooks/useItinerary';
import { useDirections } from '../../venue/hooks/useDirections';

/**
 * Opens `route`, or else the screen of `section`. `form` is `{ label, route }` of an add button.
 */
function FoldedRow({
  tournament,
  section,
  route = 'TournamentSection',
  summary,
  form,
  ...rowProps
}) {
  const navigation = useNavigation();
  const hasFullAccess = useSelector(selectAccess) === 'full';
  const tournamentId = tournament.id;
  const addButton = form && hasFullAccess && (
    <IconButton
      icon="plus"
      variant="plain"
      color="accentText"
      label={form.label}
      onPress={() => navigation.navigate(form.route, { tournamentId })}
    />
  );
  const summaryText = summary && (
    <Text variant="secondary" isTabular>
      {summary}
    </Text>
  );
  return (
    <ListRow
      textsStyle={styles.title}
      {...rowProps}
      trailing={summaryText}
      action={addButton}
      hasChevron={!addButton}
      onPress={() => navigation.navigate(route, { tournamentId, ...(section && { section }) })}
    />
  );
}

function MatchesRow({ tournament }) {
  return (
    <FoldedRow
      tournament={tournament}
      section="matches"
      icon="tennis-ball"
      title="Matches"
      summary="None yet"
      form={{ label: 'Add match', route: 'MatchForm' }}
    />
  );
}

function ExpensesRow({ tournament }) {
  const { totals, familyCurrency } = useFilteredExpenses({ tournamentId: tournament.id });
  return (
    <FoldedRow
      tournament={tournament}
      route="Expenses"
      icon="wallet-outline"
      title="Expenses"
      value={formatRowTotals(totals, familyCurrency)}
      form={{ label: 'Add expense', route: 'ExpenseForm' }}
    />
  );
}

function TravelRow({ tournament }) {
  const bookingCount = useItinerary(tournament).length;
  return (
    <FoldedRow
      tournament={tournament}
      section="travel"
      icon="bag-suitcase-outline"
      title="Travel"
      summary={bookingCount > 0 ? formatCount(bookingCount, 'bookings') : 'None'}
      form={bookingCount > 0 ? null : { label: 'Add travel', route: 'TravelForm' }}
    />
  );
}

function ChecklistRow({ tournament }) {
  const items = useSelector((state) => selectChecklistItems(state, tournament.id));
  return (
    <FoldedRow
      tournament={tournament}
      route="Checklist"
      icon="check-circle-outline"
      title="Checklist"
      summary={`${countDone(items)} of ${items.length}`}
    />
  );
}

function DeadlinesRow({ tournament }) {
  const badgeLabel = useClockValue((now) => getDeadlineBadge(tournament, now)?.label);
  const hasDeadline = tournament.entryDeadline || tournament.withdrawalDeadline;
  return (
    <FoldedRow
      tournament={tournament}
      section="deadlines"
      icon="timer-outline"
      title="Deadlines"
      summary={hasDeadline ? (badgeLabel ?? 'Closed') : 'Not set'}
    />
  );
}

function RemindersRow({ tournament }) {
  const records = useSelector((state) => selectTournamentReminderRecords(state, tournament.id));
  const reminderCount = useClockValue((now) => listScheduledRows(records, now).length);
  return (
    <FoldedRow
      tournament={tournament}
      section="reminders"
      icon="bell-outline"
      title="Reminders"
      summary={reminderCount > 0 ? `${reminderCount} to come` : 'None'}
      form={{ label: 'Add reminder', route: 'ReminderForm' }}
    />
  );
}

/** The first line of the notes shows here, because they often say where to park or check in. */
function DetailsRow({ tournament }) {
  const { hasDirections } = useDirections(tournament);
  return (
    <FoldedRow
      tournament={tournament}
      section="details"
      icon="map-marker-outline"
      title="Details"
      summary={hasDirections ? null : 'No address'}
      textsStyle={null}
    >
      {tournament.notes ? (
        <Text variant="secondary" numberOfLines={1}>
          {tournament.notes}
        </Text>
      ) : null}
    </FoldedRow>
  );
}

const ROWS = {
  checklist: ChecklistRow,
  deadlines: DeadlinesRow,
  details: DetailsRow,
  expenses: ExpensesRow,
  matches: MatchesRow,
  reminders: RemindersRow,
  travel: TravelRow,
};

/** @param {{names: import('../sections').SectionName[]}} props */
export function FoldedSections({ names, tournament }) {
  return (
    <RowGroup>
      {names.map((name) => {
        const Row = ROWS[name];
        return <Row key={name} tournament={tournament} />;
      })}
    </RowGroup>
  );
}

// The title is one word, so the summary wraps below it before the word would break.
const styles = StyleSheet.create({ title: { flexBasis: 'auto' } });
