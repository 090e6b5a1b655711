import { createInstantFormatter } from '../../forms/recordType';

/** @type {Record<string, import('../../forms/recordType').RecordType>} */
export const recordTypes = {
  reminders: {
    noun: 'reminder',
    icon: 'bell-outline',
    form: { name: 'ReminderForm', idParam: 'reminderId', fieldParams: ['tournamentId'] },
    fields: {
      status: { label: 'Status', format: () => 'Cancelled' },
      title: { label: 'Reminder' },
      fireAt: { label: 'When', format: createInstantFormatter() },
    },
  },
};
