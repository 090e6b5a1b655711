import { getDateInZone } from '../../domain/timezones.js';
import { applyPlayerPatch, MAX_PLAYER_COUNT, validatePlayer } from '../../domain/player.js';
import { recheckMeals } from '../meals/recheckMeals.js';
import { defineResource } from '../../records/resource.js';

const CALENDAR_FIELDS = ['id', 'name', 'colorIndex'];

export const playerResource = defineResource({
  collection: 'players',
  path: '/v1/players',
  limit: MAX_PLAYER_COUNT,
  fields: [
    ...CALENDAR_FIELDS,
    'birthDate',
    'playStyle',
    'hand',
    'allergies',
    'nonFoodAllergies',
    'graduationYear',
    'createdAt',
  ],
  calendarFields: CALENDAR_FIELDS,
  getDefaults: ({ now }) => ({
    colorIndex: 0,
    allergies: [],
    nonFoodAllergies: [],
    graduationYear: null,
    createdAt: now.toISOString(),
  }),
  applyPatch: applyPlayerPatch,
  validate: (player, { write }) =>
    validatePlayer(player, getDateInZone(write.now, write.family.timezone)),
  afterSave: [recheckMeals],
});
