import { formatYesNo } from '../../forms/recordType';
import { formatDate } from '../../utils/dates';
import { CONTACT_METHODS } from './contactRules';
import { formatStoredValue, SYSTEM_LABELS } from './ratingLabels';
import { getStepTitle } from './stepRules';

/** @type {Record<string, import('../../forms/recordType').RecordType>} */
export const recordTypes = {
  collegeSteps: {
    noun: 'college step',
    icon: 'school-outline',
    formatLabel: getStepTitle,
    isUpsert: true,
    fields: { done: { label: 'Done', format: formatYesNo } },
  },
  ratings: {
    noun: 'rating',
    icon: 'chart-line',
    formatLabel: formatStoredValue,
    form: { name: 'RatingForm', idParam: 'ratingId' },
    fields: {
      system: { label: 'System', format: (system) => SYSTEM_LABELS[system] },
      value: { label: 'Rating', format: formatStoredValue },
      recordedOn: { label: 'Date', format: formatDate },
    },
  },
  coachContacts: {
    noun: 'coach contact',
    icon: 'card-account-mail-outline',
    form: { name: 'CoachContactForm', idParam: 'contactId' },
    fields: {
      school: { label: 'School' },
      coachName: { label: 'Coach' },
      method: { label: 'How', format: (method) => CONTACT_METHODS[method].label },
      contactedOn: { label: 'Date', format: formatDate },
      notes: { label: 'Notes' },
    },
  },
};
