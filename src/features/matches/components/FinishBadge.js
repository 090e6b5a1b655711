import { Badge } from '../../../components';
import { formatFinish } from '../finish';

const BADGES_BY_LABEL = {
  Champion: { isFilled: true, icon: 'trophy' },
  Finalist: { tone: 'accent' },
  Semifinal: { tone: 'accent' },
};

/** `label` comes from `getFinish`. A deep run stands out from an early round. */
export function FinishBadge({ label, event = 'singles' }) {
  return <Badge label={formatFinish(label, event)} {...BADGES_BY_LABEL[label]} />;
}
