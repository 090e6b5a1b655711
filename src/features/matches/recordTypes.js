import { MAX_MATCHES_PER_TOURNAMENT } from '../../../server/src/domain/match.js';
import { ROUND_LABELS } from '../../../server/src/domain/matchText.js';
import { formatYesNo } from '../../forms/recordType';
import { formatClockTime, formatDate } from '../../utils/dates';
import { EVENT_LABELS, formatResult, MATCH_LIMIT_MESSAGE } from './matchLabels';

/** @type {Record<string, import('../../forms/recordType').RecordType>} */
export const recordTypes = {
  matches: {
    noun: 'match',
    icon: 'tennis-ball',
    describeLimit: (limit) => (limit === MAX_MATCHES_PER_TOURNAMENT ? MATCH_LIMIT_MESSAGE : null),
    form: { name: 'MatchForm', idParam: 'matchId', fieldParams: ['tournamentId'] },
    fields: {
      event: { label: 'Event', format: (event) => EVENT_LABELS[event] },
      date: { label: 'Date', format: formatDate },
      time: {
        label: 'Time',
        format: (time, { timeFormat }) => formatClockTime(time, timeFormat.is24Hour),
      },
      isNotBefore: { label: 'Not before', format: formatYesNo },
      round: { label: 'Round', format: (round) => ROUND_LABELS[round] },
      isConsolation: { label: 'Consolation', format: formatYesNo },
      opponentName: { label: 'Opponent' },
      partnerName: { label: 'Partner' },
      court: { label: 'Court' },
      siteName: { label: 'Site' },
      siteAddress: { label: 'Address' },
      result: { label: 'Score', format: formatResult },
      notes: { label: 'Notes' },
    },
  },
};
