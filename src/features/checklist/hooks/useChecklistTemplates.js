import { useSelector } from 'react-redux';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildDelete } from '../../../store';
import { buildTemplateCreate, isSameItem } from '../checklistRules';
import { selectChecklistTemplates } from '../selectors';

/** The custom items that every new tournament of the family gets. */
export function useChecklistTemplates() {
  const templates = useSelector(selectChecklistTemplates);
  const saveWrites = useSaveWrites();
  // Two phones can each have created a template for the same item.
  const findTemplates = (item) => templates.filter((template) => isSameItem(template, item));

  const createTemplate = (item) =>
    saveWrites([buildTemplateCreate(item)], { toast: `New tournaments will have “${item.label}”` });

  function deleteTemplates(item) {
    const writes = findTemplates(item).map(({ id }) => buildDelete('checklistTemplates', id));
    return saveWrites(writes, { toast: `New tournaments won’t have “${item.label}”` });
  }

  return {
    templates,
    hasTemplate: (item) => findTemplates(item).length > 0,
    createTemplate,
    deleteTemplates,
  };
}
