import { v4 as generateId } from 'uuid';
import { MATCH_DEFAULTS } from '../../server/src/domain/match.js';

const CREATED_AT = '2026-01-01T00:00:00.000Z';

const createBuilder = (defaults) => (overrides) => ({
  id: generateId(),
  ...defaults,
  ...overrides,
});

export function buildAccount({
  user: userFields,
  family: familyFields,
  isScheduleOnly = false,
  ...overrides
} = {}) {
  const role = overrides.role ?? 'owner';
  const user = {
    id: generateId(),
    email: 'dana@example.com',
    displayName: 'Dana',
    hasAiConsent: false,
    notifyByPush: true,
    notifyByEmail: true,
    remindEntry: true,
    remindWithdrawal: true,
    remindCustom: true,
    remindCancellation: true,
    remindFinal: true,
    remindMatch: true,
    remindChanges: true,
    ...userFields,
  };
  const family = {
    id: generateId(),
    ownerUserId: role === 'owner' ? user.id : generateId(),
    timezone: 'America/Los_Angeles',
    currency: 'USD',
    subscriptionActive: false,
    subscriptionExpiresAt: null,
    ...familyFields,
  };
  const self = {
    userId: user.id,
    displayName: user.displayName,
    role,
    isScheduleOnly,
    email: user.email,
  };
  const owner = {
    userId: family.ownerUserId,
    displayName: 'Pat',
    role: 'owner',
    isScheduleOnly: false,
  };
  return {
    user,
    family,
    role,
    access: 'full',
    members: role === 'owner' ? [self] : [owner, self],
    invites: [],
    receivedInvites: [],
    calendarFeeds: [],
    ...overrides,
  };
}

export const buildPlayer = createBuilder({
  name: 'Maya',
  birthDate: '2012-04-18',
  playStyle: 'baseline',
  hand: 'right',
  allergies: [],
  nonFoodAllergies: [],
  colorIndex: 0,
  graduationYear: null,
  createdAt: CREATED_AT,
});

export const buildTournament = createBuilder({
  name: 'Desert Junior Classic',
  venueName: '',
  address: '',
  city: '',
  lat: null,
  lng: null,
  startDate: '2027-01-23',
  endDate: '2027-01-25',
  timezone: 'America/Los_Angeles',
  entryDeadline: null,
  withdrawalDeadline: null,
  division: '',
  status: 'planned',
  notes: '',
  sourceUrl: '',
  isAlternate: false,
  circuit: null,
  level: '',
  chaperoneName: '',
  venueTimezone: null,
});

export const buildChecklistItem = createBuilder({
  category: 'equipment',
  label: 'Grips',
  done: false,
  sortOrder: 0,
});

export const buildChecklistTemplate = createBuilder({ category: 'equipment', label: 'Sun hat' });

export const buildTravelItem = createBuilder({
  type: 'hotel',
  carrier: '',
  flightNumber: '',
  departAt: null,
  arriveAt: null,
  departTimezone: null,
  arriveTimezone: null,
  departAirport: '',
  arriveAirport: '',
  name: 'Palm Court Inn',
  address: '',
  checkIn: '2027-01-22',
  checkOut: '2027-01-25',
  company: '',
  pickupAt: null,
  dropoffAt: null,
  pickupTimezone: null,
  dropoffTimezone: null,
  confirmation: '',
  freeCancelUntil: null,
  freeCancelTimezone: null,
  isCancelled: false,
  expenseId: null,
});

const NO_HOTEL_FIELDS = { name: '', checkIn: null, checkOut: null };

/** Leaves San Diego at 4:10 PM PST and lands in Tucson at 6:25 PM MST, on Friday, January 22. */
export const buildFlight = (overrides) =>
  buildTravelItem({
    ...NO_HOTEL_FIELDS,
    type: 'flight',
    carrier: 'Southwest',
    flightNumber: 'WN 1482',
    departAirport: 'SAN',
    departAt: '2027-01-23T00:10:00.000Z',
    departTimezone: 'America/Los_Angeles',
    arriveAirport: 'TUS',
    arriveAt: '2027-01-23T01:25:00.000Z',
    arriveTimezone: 'America/Phoenix',
    ...overrides,
  });

/** From 7:00 PM on January 22 to 5:00 PM on January 25, in Tucson. */
export const buildCar = (overrides) =>
  buildTravelItem({
    ...NO_HOTEL_FIELDS,
    type: 'car',
    company: 'Sunway Rentals',
    pickupAt: '2027-01-23T02:00:00.000Z',
    pickupTimezone: 'America/Phoenix',
    dropoffAt: '2027-01-26T00:00:00.000Z',
    dropoffTimezone: 'America/Phoenix',
    ...overrides,
  });

export const buildReminder = createBuilder({
  tournamentId: null,
  travelItemId: null,
  matchId: null,
  changedByUserId: null,
  kind: 'custom',
  title: 'Restring racquets',
  fireAt: '2027-01-16T02:00:00.000Z',
  deadlineAt: null,
  isFinal: false,
  status: 'scheduled',
  sentAt: null,
  createdBy: 'user',
});

export const buildMatch = createBuilder({
  ...MATCH_DEFAULTS,
  event: 'singles',
  date: '2027-01-23',
});

export const buildExpense = createBuilder({
  tournamentId: null,
  amountCents: 5000,
  refundCents: 0,
  currency: 'USD',
  category: 'entry_fee',
  date: '2027-01-05',
  note: '',
  splitId: null,
  payer: null,
  firstPayerPercent: null,
});

export const buildCostAgreement = createBuilder({
  isEnabled: true,
  firstPayerName: 'Dana',
  firstPayerUserId: null,
  secondPayerName: 'Sam',
  secondPayerUserId: null,
  firstPayerPercent: 60,
});

export const buildRepayment = createBuilder({
  fromPayer: 'second',
  toPayer: 'first',
  amountCents: 2000,
  currency: 'USD',
  date: '2027-01-08',
  note: '',
});

export const buildBudget = createBuilder({ season: 2027, amountCents: 500_000, currency: 'USD' });

export const buildCollegeStep = createBuilder({ stepKey: 'track_rating', done: true });

export const buildRating = createBuilder({
  system: 'utr',
  value: '6.42',
  recordedOn: '2027-01-04',
});

export const buildCoachContact = createBuilder({
  school: 'Lakeside University',
  coachName: '',
  contactedOn: '2027-01-04',
  method: 'email',
  notes: '',
});

export const buildMealSuggestion = createBuilder({
  title: 'Rice bowl with chicken',
  ingredients: ['rice', 'chicken'],
  timing: 'pre_match',
  avoidedAllergens: [],
  checkedAllergies: [],
  unsafeSiblingIds: [],
  createdAt: CREATED_AT,
});

export const buildChatMessage = createBuilder({
  role: 'assistant',
  text: 'Turn the shoulders early.',
  actions: [],
  createdAt: CREATED_AT,
});
