import { MATCH_DEFAULTS } from '../../server/src/domain/match.js';
import { formatRound } from '../../server/src/domain/matchText.js';
import { applyPlayerPatch } from '../../server/src/domain/player.js';
import { combinePurchasePatches } from '../../server/src/domain/purchase.js';
import { CUSTOM_REMINDER_DEFAULTS } from '../../server/src/domain/reminders.js';
import { applyTournamentPatch } from '../../server/src/domain/tournament.js';

const PLAYER_CHILD = { playerId: 'players' };
const TOURNAMENT_CHILD = { tournamentId: 'tournaments' };

/**
 * The synchronized collections, parents before their children.
 *
 * - `parents`: foreign key to collection. A record is hidden while one of its parents is missing.
 * - `optionalParents`: the same, but the foreign key reads as null and the record stays.
 * - `getLabel`: names a record in the list of rejected writes.
 * - `applyPatch`: the server's rule for an update that is more than a merge.
 * - `deltaFields`: an update's fields that list the items to change, and leave the other items.
 * - `getDefaults`: the fields that the server adds, for a record that it has not received yet.
 */
export const COLLECTIONS = {
  players: {
    path: '/v1/players',
    getLabel: ({ name }) => name,
    applyPatch: applyPlayerPatch,
    deltaFields: ['addAllergies', 'removeAllergies'],
    getDefaults: ({ createdAt }) => ({ createdAt, nonFoodAllergies: [] }),
  },
  tournaments: {
    path: '/v1/tournaments',
    parents: PLAYER_CHILD,
    getLabel: ({ name }) => name,
    applyPatch: applyTournamentPatch,
  },
  checklistItems: {
    path: '/v1/checklist-items',
    parents: TOURNAMENT_CHILD,
    getLabel: ({ label }) => label,
  },
  checklistTemplates: { path: '/v1/checklist-templates', getLabel: ({ label }) => label },
  travelItems: {
    path: '/v1/travel-items',
    parents: TOURNAMENT_CHILD,
    getLabel: ({ name, carrier, company }) => name || carrier || company,
  },
  matches: {
    path: '/v1/matches',
    parents: TOURNAMENT_CHILD,
    getLabel: (match) => [formatRound(match), match.opponentName].filter(Boolean).join(' vs. '),
    getDefaults: () => MATCH_DEFAULTS,
  },
  reminders: {
    path: '/v1/reminders',
    parents: {
      ...PLAYER_CHILD,
      ...TOURNAMENT_CHILD,
      travelItemId: 'travelItems',
      matchId: 'matches',
    },
    getLabel: ({ title }) => title,
    getDefaults: () => CUSTOM_REMINDER_DEFAULTS,
  },
  expenses: {
    path: '/v1/expenses',
    parents: PLAYER_CHILD,
    optionalParents: TOURNAMENT_CHILD,
    getLabel: ({ note }) => note,
  },
  budgets: { path: '/v1/budgets', parents: PLAYER_CHILD, getLabel: ({ season }) => season },
  costAgreements: { path: '/v1/cost-agreements' },
  repayments: { path: '/v1/repayments', getLabel: ({ note }) => note },
  collegeSteps: {
    path: '/v1/college-steps',
    parents: PLAYER_CHILD,
    getLabel: ({ stepKey }) => stepKey,
  },
  ratings: { path: '/v1/ratings', parents: PLAYER_CHILD, getLabel: ({ value }) => value },
  coachContacts: {
    path: '/v1/coach-contacts',
    parents: PLAYER_CHILD,
    getLabel: ({ school }) => school,
  },
  mealSuggestions: {
    path: '/v1/meal-suggestions',
    parents: PLAYER_CHILD,
    getLabel: ({ title }) => title,
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

/** What a write can address. A purchase is not cached as such: its shares are `expenses`. */
export const WRITE_TARGETS = {
  ...COLLECTIONS,
  purchases: {
    path: '/v1/purchases',
    getLabel: ({ note }) => note,
    applyPatch: combinePurchasePatches,
    deltaFields: ['shareTournaments'],
  },
};

/** The parts of `account` that take updates through the write queue. */
export const SETTINGS_PATHS = { user: '/v1/me', family: '/v1/family' };
