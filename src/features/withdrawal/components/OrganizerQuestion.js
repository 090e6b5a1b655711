import { ListRow, RowGroup, useOpenUrl } from '../../../components';
import { getHost } from '../../../utils/urls';

export function OrganizerQuestion({ sourceUrl }) {
  const openUrl = useOpenUrl();
  return (
    <RowGroup>
      <ListRow
        icon="bullhorn-outline"
        title="Has the organizer been told?"
        subtitle="Changeover only stops the deadline reminders. It can’t withdraw an entry for you."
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
