import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components';
import { selectAccess, selectCollection } from '../../../store';
import { describeConflict } from '../conflicts';
import { useConflictDismissals } from '../hooks/useConflictDismissals';
import { ChaperoneSheet } from './ChaperoneSheet';

/** `isDraft` marks a conflict of unsaved values. Their form asks who is going, so this does not. */
export function ConflictBanner({ conflict, isDraft = false }) {
  const players = useSelector((state) => selectCollection(state, 'players'));
  const hasFullAccess = useSelector(selectAccess) === 'full';
  const { isDismissed, dismissConflict } = useConflictDismissals();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isDismissed(conflict)) {
    return null;
  }
  const shouldAsk = conflict.kind === 'different_cities' && hasFullAccess && !isDraft;
  return (
    <>
      <Banner
        tone="warning"
        {...describeConflict(conflict, players)}
        action={shouldAsk ? { label: 'Who’s going?', onPress: () => setIsSheetOpen(true) } : null}
        onDismiss={() => dismissConflict(conflict)}
      />
      {isSheetOpen ? (
        <ChaperoneSheet
          tournaments={[conflict.first, conflict.second]}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
