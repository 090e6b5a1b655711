import { formatScore, ROUND_LABELS } from '../../../server/src/domain/matchText.js';
import { formatYesNo } from '../../forms/recordType';
import { formatDate } from '../../utils/dates';

/** @type {Record<string, import('../../forms/recordType').RecordType>} */
export const recordTypes = {
  matches: {
    noun: 'match',
    icon: 'tennis-ball',
    fields: {
      date: { label: 'Date', format: formatDate },
      time: { label: 'Time' },
      round: { label: 'Round', format: (round) => ROUND_LABELS[round] },
      isConsolation: { label: 'Consolation', format: formatYesNo },
      opponentName: { label: 'Opponent' },
      partnerName: { label: 'Partner' },
      court: { label: 'Court' },
      siteName: { label: 'Site' },
      siteAddress: { label: 'Address' },
      result: { label: 'Score', format: formatScore },
      notes: { label: 'Notes' },
    },
  },
};
