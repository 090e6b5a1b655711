import { ListRow, useOpenUrl } from '../../../components';
import { getHost } from '../../../utils/urls';

export function TournamentPageRow({ sourceUrl }) {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      role="link"
      icon="open-in-new"
      title="Tournament page"
      subtitle={getHost(sourceUrl)}
      onPress={() => openUrl(sourceUrl)}
    />
  );
}
