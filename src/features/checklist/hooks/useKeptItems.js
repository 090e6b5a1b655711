import { useSelector } from 'react-redux';
import { showToast } from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildDelete } from '../../../store';
import { buildTemplateCreate, isSameEntry } from '../checklistRules';
import { selectChecklistTemplates } from '../selectors';

/** The custom items that every new tournament of the family gets. */
export function useKeptItems() {
  const templates = useSelector(selectChecklistTemplates);
  const saveWrites = useSaveWrites();
  // Two phones can each have created a template for the same item.
  const findTemplates = (item) => templates.filter((template) => isSameEntry(template, item));

  async function keepItem(item) {
    if (await saveWrites([buildTemplateCreate(item)])) {
      showToast(`New tournaments will have “${item.label}”`);
    }
  }

  async function stopKeepingItem(item) {
    const writes = findTemplates(item).map(({ id }) => buildDelete('checklistTemplates', id));
    if (await saveWrites(writes)) {
      showToast(`New tournaments won’t have “${item.label}”`);
    }
  }

  return {
    templates,
    isKept: (item) => findTemplates(item).length > 0,
    keepItem,
    stopKeepingItem,
  };
}
