import { randomUUID } from 'node:crypto';

function defineBuilder(defaults) {
  return (overrides) => ({ id: randomUUID(), ...defaults, ...overrides });
}

export const buildPlayer = defineBuilder({
  name: 'Maya',
  birthDate: '2012-06-01',
  playStyle: 'all_court',
  hand: 'right',
  allergies: [],
});

export const buildTournament = defineBuilder({
  name: 'Desert Winter Open',
  startDate: '2027-01-23',
  endDate: '2027-01-25',
});

export const buildChecklistItem = defineBuilder({ category: 'equipment', label: 'Sunscreen' });

export const buildFlight = defineBuilder({
  type: 'flight',
  carrier: 'Southwest',
  flightNumber: 'WN 1482',
  departAt: '2027-01-23T00:10:00.000Z',
  departTimezone: 'America/Los_Angeles',
  arriveAt: '2027-01-23T01:25:00.000Z',
  arriveTimezone: 'America/Phoenix',
});

export const buildHotel = defineBuilder({
  type: 'hotel',
  name: 'Foothills Inn',
  checkIn: '2027-01-22',
  checkOut: '2027-01-25',
});

export const buildMatch = defineBuilder({ event: 'singles', date: '2027-01-23' });

export const buildExpense = defineBuilder({
  amountCents: 5000,
  category: 'food',
  date: '2027-01-10',
});

export const buildBudget = defineBuilder({ season: 2027, amountCents: 1_200_000 });

export const buildCostAgreement = defineBuilder({
  firstPayerName: 'Dana',
  secondPayerName: 'Sam',
  firstPayerPercent: 60,
});

export const buildRepayment = defineBuilder({
  fromPayer: 'second',
  toPayer: 'first',
  amountCents: 2000,
  date: '2027-01-10',
});

export const buildCollegeStep = defineBuilder({ stepKey: 'core_courses', done: true });

export const buildRating = defineBuilder({
  system: 'utr',
  value: '6.42',
  recordedOn: '2027-01-10',
});

export const buildCoachContact = defineBuilder({
  school: 'Lakeside University',
  contactedOn: '2027-01-04',
  method: 'email',
});

/** A purchase with a share for each of `targets`. The first share has the purchase's id. */
export function buildPurchase(targets, fields) {
  const shares = targets.map(({ playerId, tournamentId = null }) => ({
    id: randomUUID(),
    playerId,
    tournamentId,
  }));
  const defaults = { amountCents: 12_000, category: 'travel', date: '2027-01-10' };
  return { id: shares[0].id, ...defaults, shares, ...fields };
}

// Each expense of `buildRecords` is a share of one shared purchase.
const SHARE_FIELDS = { splitId: randomUUID(), payer: 'first', firstPayerPercent: 60 };

const buildReminder = (fields) => ({
  id: randomUUID(),
  title: 'Restring',
  fireAt: '2027-01-15T02:00:00.000Z',
  ...fields,
});

/** New records by route. No natural key repeats, so each can be created more than once. */
export function buildRecords({ playerId, tournamentId }, { season = 2027 } = {}) {
  return {
    '/v1/checklist-items': buildChecklistItem({ tournamentId }),
    '/v1/checklist-templates': buildChecklistItem({ label: `Towel ${season}` }),
    '/v1/travel-items': buildHotel({ tournamentId }),
    '/v1/matches': buildMatch({ tournamentId }),
    '/v1/expenses': buildExpense({ playerId, tournamentId, ...SHARE_FIELDS }),
    '/v1/budgets': buildBudget({ playerId, season }),
    '/v1/repayments': buildRepayment(),
    '/v1/reminders': buildReminder({ playerId }),
    '/v1/college-steps': buildCollegeStep({ playerId, stepKey: `step_${season}` }),
    '/v1/ratings': buildRating({ playerId }),
    '/v1/coach-contacts': buildCoachContact({ playerId }),
  };
}
