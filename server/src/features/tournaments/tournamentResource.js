import { applyTournamentPatch, validateStoredTournament } from '../../domain/tournament.js';
import { createChecklists } from '../checklistItems/createChecklists.js';
import { defineResource } from '../../records/resource.js';
import { recordTournamentDeletion, recordTournamentEdits } from '../reminders/changeNotices.js';
import { reconcileTournamentReminders } from '../reminders/reconciliation.js';

const CALENDAR_FIELDS = [
  'id',
  'playerId',
  'name',
  'startDate',
  'endDate',
  'venueName',
  'address',
  'city',
  'timezone',
  'venueTimezone',
  'status',
  'entryDeadline',
  'withdrawalDeadline',
  'lat',
  'lng',
  'isAlternate',
  'circuit',
  'level',
  'chaperoneName',
];

export const tournamentResource = defineResource({
  collection: 'tournaments',
  path: '/v1/tournaments',
  limit: 2000,
  fields: [...CALENDAR_FIELDS, 'division', 'notes', 'sourceUrl'],
  calendarFields: CALENDAR_FIELDS,
  parents: { playerId: 'players' },
  immutableFields: ['playerId'],
  getDefaults: ({ family }) => ({
    venueName: '',
    address: '',
    city: '',
    timezone: family.timezone,
    venueTimezone: null,
    status: 'planned',
    entryDeadline: null,
    withdrawalDeadline: null,
    lat: null,
    lng: null,
    division: '',
    notes: '',
    sourceUrl: '',
    isAlternate: false,
    circuit: null,
    level: '',
    chaperoneName: '',
  }),
  applyPatch: applyTournamentPatch,
  validate: validateStoredTournament,
  afterSave: [createChecklists, reconcileTournamentReminders, recordTournamentEdits],
  beforeDelete: [recordTournamentDeletion],
});
