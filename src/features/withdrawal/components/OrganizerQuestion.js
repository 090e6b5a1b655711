import { ListRow, RowGroup, useOpenUrl } from '../../../components';
import { getHost } from '../../../utils/urls';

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
  const openUrl = useOpenUrl();
  return (
    <RowGroup>
      <ListRow
        icon="bullhorn-outline"
        {...(status === 'planned' ? PLANNED_TEXTS : ENTERED_TEXTS)}
      />
      {sourceUrl ? (
        <ListRow
          role="link"
          icon="open-in-new"
          title="Tournament page"
          subtitle={getHost(sourceUrl)}
          onPress={() => openUrl(sourceUrl)}
        />
      ) : null}
    </RowGroup>
  );
}
