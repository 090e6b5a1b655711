import { CIRCUIT_LABELS } from '../../../server/src/domain/circuits.js';
import { createInstantFormatter, formatYesNo } from '../../forms/recordType';
import { formatDate } from '../../utils/dates';
import { getZoneName } from '../../utils/timezoneNames';
import { STATUS_LABELS } from './tournamentLabels';

/** @type {Record<string, import('../../forms/recordType').RecordType>} */
export const recordTypes = {
  tournaments: {
    noun: 'tournament',
    icon: 'trophy-outline',
    form: { name: 'TournamentForm', idParam: 'tournamentId' },
    fields: {
      name: { label: 'Name' },
      startDate: { label: 'Starts', format: formatDate },
      endDate: { label: 'Ends', format: formatDate },
      entryDeadline: { label: 'Entry deadline', format: createInstantFormatter('timezone') },
      withdrawalDeadline: {
        label: 'Withdrawal deadline',
        format: createInstantFormatter('timezone'),
      },
      timezone: { label: 'Time zone', format: getZoneName },
      venueTimezone: { label: 'Venue’s time zone', format: getZoneName },
      status: { label: 'Status', format: (status) => STATUS_LABELS[status] },
      isAlternate: { label: 'Alternate list', format: formatYesNo },
      venueName: { label: 'Venue' },
      address: { label: 'Address' },
      city: { label: 'City' },
      circuit: { label: 'Circuit', format: (circuit) => CIRCUIT_LABELS[circuit] },
      level: { label: 'Level' },
      chaperoneName: { label: 'Going with' },
      division: { label: 'Division' },
      sourceUrl: { label: 'Tournament page' },
      notes: { label: 'Notes' },
    },
  },
};
