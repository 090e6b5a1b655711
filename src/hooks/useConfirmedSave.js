import { useConfirm } from '../components';
import { useSaveWrites } from './useSaveWrites';

/**
 * Returns a function that shows `dialog`, by default as for a deletion, and then queues `writes`.
 * It resolves with whether they were confirmed and stored.
 */
export function useConfirmedSave() {
  const confirm = useConfirm();
  const saveWrites = useSaveWrites();
  return async (dialog, writes) =>
    (await confirm({ confirmLabel: 'Delete', isDestructive: true, ...dialog })) &&
    saveWrites(writes);
}
