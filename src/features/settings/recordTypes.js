import { formatOnOff } from '../../forms/recordType';
import { getZoneName } from '../../utils/timezoneNames';

/** @type {Record<string, import('../../forms/recordType').RecordType>} */
export const recordTypes = {
  user: {
    noun: 'your settings',
    icon: 'cog-outline',
    fields: {
      displayName: { label: 'Name' },
      notifyByPush: { label: 'Notifications', format: formatOnOff },
      notifyByEmail: { label: 'E-mail', format: formatOnOff },
      remindEntry: { label: 'Entry deadlines', format: formatOnOff },
      remindWithdrawal: { label: 'Withdrawal deadlines', format: formatOnOff },
      remindFinal: { label: 'Final reminder', format: formatOnOff },
      remindMatch: { label: 'Matches', format: formatOnOff },
      remindChanges: { label: 'Schedule changes', format: formatOnOff },
      remindCancellation: { label: 'Free cancellation', format: formatOnOff },
      remindCustom: { label: 'Custom reminders', format: formatOnOff },
      hasAiConsent: { label: 'Sharing with the AI provider', format: formatOnOff },
    },
  },
  family: {
    noun: 'family settings',
    icon: 'cog-outline',
    fields: {
      timezone: { label: 'Time zone', format: getZoneName },
      currency: { label: 'Currency' },
    },
  },
};
