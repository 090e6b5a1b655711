import { ProgressBar } from '../../../components';
import { countDone } from '../checklistRules';

export function ChecklistProgress({ items, style }) {
  const progress = items.length > 0 ? countDone(items) / items.length : 0;
  return <ProgressBar label="Checklist progress" progress={progress} style={style} />;
}
