import { ListRow, RowGroup } from '../../../components';
import { TournamentPageRow } from '../../tournaments/components/TournamentPageRow';

const ENTERED_TEXTS = {
  title: 'Has the organizer been told?',
  subtitle: 'Changeover only stops the deadline reminders. It can’t withdraw an entry for you.',
};
const PLANNED_TEXTS = {
  title: 'Not playing after all?',
  subtitle: 'This stops the deadline reminders. If you did send an entry, tell the organizer too.',
};

/** @param {{tournament: import('../../../api/types').Tournament}} props */
export function OrganizerQuestion({ tournament: { status, sourceUrl } }) {
  return (
    <RowGroup>
      <ListRow
        icon="bullhorn-outline"
        {...(status === 'planned' ? PLANNED_TEXTS : ENTERED_TEXTS)}
      />
      {sourceUrl ? <TournamentPageRow sourceUrl={sourceUrl} /> : null}
    </RowGroup>
  );
}
