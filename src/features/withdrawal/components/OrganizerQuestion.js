import { ListRow, RowGroup } from '../../../components';
import { TournamentPageRow } from '../../tournaments/components/TournamentPageRow';

export function OrganizerQuestion({ sourceUrl }) {
  return (
    <RowGroup>
      <ListRow
        icon="bullhorn-outline"
        title="Has the organizer been told?"
        subtitle="Changeover only stops the deadline reminders. It can’t withdraw an entry for you."
      />
      {sourceUrl ? <TournamentPageRow sourceUrl={sourceUrl} /> : null}
    </RowGroup>
  );
}
