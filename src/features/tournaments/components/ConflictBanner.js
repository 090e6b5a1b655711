import { useSelector } from 'react-redux';
import { Banner } from '../../../components';
import { selectCollection } from '../../../store';
import { describeConflict } from '../conflicts';
import { useConflictDismissals } from '../hooks/useConflictDismissals';

export function ConflictBanner({ conflict }) {
  const players = useSelector((state) => selectCollection(state, 'players'));
  const { isDismissed, dismissConflict } = useConflictDismissals();
  return isDismissed(conflict) ? null : (
    <Banner
      tone="warning"
      {...describeConflict(conflict, players)}
      onDismiss={() => dismissConflict(conflict)}
    />
  );
}
