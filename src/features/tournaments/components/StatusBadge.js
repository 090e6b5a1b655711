import { Badge } from '../../../components';
import { DISPLAY_STATUSES, getDisplayStatus } from '../displayStatus';

export function StatusBadge({ tournament }) {
  const { label, tone } = DISPLAY_STATUSES[getDisplayStatus(tournament)];
  return <Badge label={label} tone={tone} />;
}
