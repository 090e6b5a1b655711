import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { isDefaultChecklistItem } from '../../../../server/src/domain/checklist.js';
import { CheckRow, IconButton, SwipeToDelete, WaitingToSync } from '../../../components';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildCreate, buildDelete, buildUpdate, generateId, selectRecord } from '../../../store';
import { spacing } from '../../../theme';
import { EntryOffer } from '../../entry/components/EntryOffer';
import { isEntryItem } from '../../entry/entryRules';
import { isSameItem } from '../checklistRules';
import { useChecklistTemplates } from '../hooks/useChecklistTemplates';
import { selectChecklistItems } from '../selectors';

function TemplateButton({ item }) {
  const { hasTemplate, createTemplate, deleteTemplates } = useChecklistTemplates();
  const isTemplate = hasTemplate(item);
  const toggleTemplate = useDoubleTapGuard(() =>
    (isTemplate ? deleteTemplates : createTemplate)(item),
  );
  return (
    <IconButton
      variant="plain"
      icon={isTemplate ? 'pin' : 'pin-outline'}
      color={isTemplate ? 'accentText' : 'textMuted'}
      label={
        isTemplate ? `Stop keeping ${item.label}` : `Keep ${item.label} for future tournaments`
      }
      onPress={toggleTemplate}
    />
  );
}

export const ChecklistRow = memo(function ChecklistRowContent({ id }) {
  const store = useStore();
  const saveWrites = useSaveWrites();
  const item = useSelector((state) => selectRecord(state, 'checklistItems', id));
  const { label, done } = item;

  // The list is read when Undo is tapped: the item may have been added again since.
  function restoreItem() {
    const items = selectChecklistItems(store.getState(), item.tournamentId);
    if (!items.some((other) => isSameItem(other, item))) {
      saveWrites([buildCreate('checklistItems', { ...item, id: generateId() })]);
    }
  }

  const deleteItem = () =>
    saveWrites([buildDelete('checklistItems', id)], {
      toast: `${label} deleted`,
      onUndo: restoreItem,
    });

  return (
    <>
      <SwipeToDelete label={`Delete ${label}`} onDelete={deleteItem}>
        <CheckRow
          title={label}
          titleColor={done ? 'textMuted' : 'text'}
          isChecked={done}
          onChange={(isChecked) =>
            saveWrites([buildUpdate('checklistItems', id, { done: isChecked })])
          }
          action={isDefaultChecklistItem(item) ? null : <TemplateButton item={item} />}
        >
          <WaitingToSync id={id} />
        </CheckRow>
      </SwipeToDelete>
      {done && isEntryItem(item) ? (
        <EntryOffer tournamentId={item.tournamentId} style={styles.offer} />
      ) : null}
    </>
  );
});

const styles = StyleSheet.create({
  offer: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
