import { formatYesNo } from '../../forms/recordType';

/** @type {Record<string, import('../../forms/recordType').RecordType>} */
export const recordTypes = {
  checklistItems: {
    noun: 'checklist item',
    icon: 'checkbox-marked-circle-outline',
    fields: { done: { label: 'Done', format: formatYesNo } },
  },
  checklistTemplates: { noun: 'saved checklist item', icon: 'playlist-check' },
};
