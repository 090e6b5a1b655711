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
