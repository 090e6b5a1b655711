import { Button, EmptyState } from '../../../components';

const EMPTY_TEXTS = {
  upcoming: { title: 'Nothing coming up', message: 'Add the next tournament with the + button.' },
  past: { title: 'No past tournaments', message: 'A tournament moves here after its last day.' },
};

/** Replaces the rows of `period` when it has none, or none that match `query`. */
export function EmptyPeriod({ groups, period, onPeriodChange, query }) {
  if (!query?.trim()) {
    return <EmptyState icon="trophy-outline" tone="neutral" {...EMPTY_TEXTS[period]} />;
  }
  const otherPeriod = period === 'upcoming' ? 'past' : 'upcoming';
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="Nothing found"
      message={`No ${period} tournament matches “${query.trim()}”.`}
    >
      {groups[otherPeriod].length > 0 ? (
        <Button
          variant="secondary"
          label={`Show ${groups[otherPeriod].length} ${otherPeriod}`}
          onPress={() => onPeriodChange(otherPeriod)}
        />
      ) : null}
    </EmptyState>
  );
}
