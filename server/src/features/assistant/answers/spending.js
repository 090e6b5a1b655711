import { getYear } from '../../../domain/dates.js';
import { getExpenseSeason, sumByCurrency } from '../../../domain/season.js';
import { joinLines } from './format.js';
import { buildLinkAction } from './links.js';
import {
  NO_TOURNAMENT_REPLY,
  searchTournaments,
  TOURNAMENT_PARAMETER,
} from './tournamentSearch.js';

const CATEGORY_NAMES = {
  entry_fee: 'entry fees',
  travel: 'travel',
  equipment: 'equipment',
  coaching: 'coaching',
  food: 'food',
  other: 'other costs',
};

function formatTotals(expenses, familyCurrency) {
  const totals = sumByCurrency(expenses, familyCurrency).map(({ cents, currency }) =>
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      trailingZeroDisplay: 'stripIfInteger',
    }).format(cents / 100),
  );
  return totals.join(' and ') || 'nothing';
}

const describeCategory = (category) => (category ? ` on ${CATEGORY_NAMES[category]}` : '');

function describeTournament({ family }, expenses, { tournament, category }) {
  const own = expenses.filter(({ tournamentId }) => tournamentId === tournament.id);
  const total = formatTotals(own, family.currency);
  return {
    text: `You’ve spent ${total}${describeCategory(category)} for ${tournament.name}.`,
    actions: [
      buildLinkAction({ target: 'expenses', title: 'Expenses', tournamentId: tournament.id }),
    ],
  };
}

function describeSeason({ family, players, familyTournaments }, expenses, { season, category }) {
  const tournamentsById = new Map(familyTournaments.map((item) => [item.id, item]));
  const seasonExpenses = expenses.filter(
    (expense) => getExpenseSeason(expense, tournamentsById.get(expense.tournamentId)) === season,
  );
  const describePlayer = ({ id, name }) => {
    const own = seasonExpenses.filter(({ playerId }) => playerId === id);
    return `${name}: ${formatTotals(own, family.currency)}`;
  };
  const total = formatTotals(seasonExpenses, family.currency);
  const link = category
    ? { target: 'expenses', title: `${season} expenses`, season, category }
    : { target: 'season', title: `${season} season`, season };
  return {
    text: joinLines([
      `You’ve spent ${total}${describeCategory(category)} in the ${season} season.`,
      ...(players.length > 1 ? players.map(describePlayer) : []),
    ]),
    actions: [buildLinkAction(link)],
  };
}

async function composeReply(turn, { category, year, tournament: query }, db) {
  const expenses = await db('expenses')
    .where({ familyId: turn.family.id, ...(category && { category }) })
    .select('playerId', 'tournamentId', 'date', 'currency', 'amountCents', 'refundCents');
  if (!query) {
    const season = year ?? getYear(turn.today);
    return describeSeason(turn, expenses, { season, category });
  }
  const matches = searchTournaments(turn, query);
  const tournament = matches.find(({ playerId }) => playerId === turn.player.id) ?? matches[0];
  return tournament
    ? describeTournament(turn, expenses, { tournament, category })
    : NO_TOURNAMENT_REPLY;
}

/** @type {import('./index.js').Answer} */
export const spendingAnswer = {
  composeReply,
  tool: {
    name: 'show_spending',
    description: 'Shows how much the family has spent in a year or on one tournament.',
    parameters: {
      type: 'object',
      properties: {
        category: { type: ['string', 'null'], enum: [...Object.keys(CATEGORY_NAMES), null] },
        year: { type: ['integer', 'null'], minimum: 1900, maximum: 2199 },
        tournament: TOURNAMENT_PARAMETER,
      },
    },
  },
};
