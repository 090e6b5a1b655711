import { memo } from 'react';
import { useSelector } from 'react-redux';
import { isDefaultChecklistItem } from '../../../../server/src/domain/checklist.js';
import { CheckRow, IconButton, showToast, SwipeToDelete, WaitingToSync } from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildCreate, buildDelete, buildUpdate, generateId, selectRecord } from '../../../store';
import { useChecklistTemplates } from '../hooks/useChecklistTemplates';

function TemplateButton({ item }) {
  const { hasTemplate, createTemplate, deleteTemplates } = useChecklistTemplates();
  return hasTemplate(item) ? (
    <IconButton
      variant="plain"
      icon="pin"
      color="accentText"
      label={`Stop keeping ${item.label}`}
      onPress={() => deleteTemplates(item)}
    />
  ) : (
    <IconButton
      variant="plain"
      icon="pin-outline"
      color="textMuted"
      label={`Keep ${item.label} for future tournaments`}
      onPress={() => createTemplate(item)}
    />
  );
}

export const ChecklistRow = memo(function ChecklistRowContent({ id }) {
  const saveWrites = useSaveWrites();
  const item = useSelector((state) => selectRecord(state, 'checklistItems', id));
  const { label, done } = item;

  async function deleteItem() {
    const restoreItem = () =>
      saveWrites([buildCreate('checklistItems', { ...item, id: generateId() })]);
    if (await saveWrites([buildDelete('checklistItems', id)])) {
      showToast(`${label} deleted`, { action: { label: 'Undo', onPress: restoreItem } });
    }
  }

  return (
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
  );
});
