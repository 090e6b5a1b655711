import { randomUUID } from 'node:crypto';
import { issueCode } from '../src/features/auth/signInCodes.js';
import { buildUnsubscribeUrl } from '../src/features/reminders/unsubscribe.js';
import {
  buildCostAgreement,
  buildPlayer,
  buildPurchase,
  buildRecords,
  buildTournament,
} from './builders.js';
import { buildChatMessage } from './populateFamily.js';

export const CALLERS = [
  'signedOut',
  'otherFamily',
  'removedMember',
  'viewOnlyMember',
  'scheduleOnlyMember',
  'fullMember',
  'owner',
];

/** Any 2xx status. */
export const OK = 'ok';

// The status of each caller, in the order of CALLERS. A rule ending in RECORD is for a request
// that names one of the family's records; without one, a non-member acts on their own family.
const PUBLIC = [OK, OK, OK, OK, OK, OK, OK];
const SIGNED_IN = [401, OK, OK, OK, OK, OK, OK];
const FULL = [401, OK, OK, 403, 403, OK, OK];
const FULL_RECORD = [401, 404, 404, 403, 403, OK, OK];
const FULL_UPSERT_RECORD = [401, 409, 409, 403, 403, OK, OK];
const FULL_WITH_PAYERS = [401, 422, 422, 403, 403, OK, OK];
const OWNER = [401, OK, OK, 403, 403, 403, OK];
const OWNER_RECORD = [401, 404, 404, 403, 403, 403, OK];
const OWNERS_OWN_RECORD = [401, 404, 404, 404, 404, 404, OK];
const MEMBER = [401, 409, 409, OK, OK, OK, 409];
const INVITEE = [401, 403, 403, 403, 403, 403, 403];

const generateEmail = () => `${randomUUID()}@example.com`;

/**
 * @param {(family: object, server: object) => {params?, query?, body?, fields?}} [buildRequest]
 *   `family` comes from `populateFamily`. `fields` are multipart fields.
 */
const defineRow = (statuses, buildRequest = () => ({})) => ({ statuses, buildRequest });

function defineRecordRows(name, route, patch, options = {}) {
  const {
    pluralName = `${name}s`,
    list = FULL,
    create = FULL_RECORD,
    buildRecord = (family) => buildRecords(family, { season: 2028 })[route],
  } = options;
  const getParams = ({ ids }) => ({ id: ids[route] });
  return {
    [`list${pluralName}`]: defineRow(list),
    [`create${name}`]: defineRow(create, (family) => ({ body: buildRecord(family) })),
    [`update${name}`]: defineRow(FULL_RECORD, (family) => ({
      params: getParams(family),
      body: patch,
    })),
    [`delete${name}`]: defineRow(FULL_RECORD, (family) => ({ params: getParams(family) })),
  };
}

function buildImportFields(playerId, previewHash) {
  const options = JSON.stringify({ collection: 'expenses', playerId, previewHash });
  return { options, text: 'Date,Amount\n2027-01-02,50' };
}

async function createPurchase(family) {
  const [{ id }] = await family.owner.create('/v1/purchases', buildPurchase([family]));
  return { id };
}

function buildUnsubscribeRequest({ owner }, { dependencies }) {
  const signature = buildUnsubscribeUrl(dependencies.config, owner.userId).split('/').at(-1);
  return { params: { id: owner.userId, signature } };
}

/** One row per operationId in openapi.yaml. */
export const ACCESS_TABLE = {
  getHealth: defineRow(PUBLIC),
  getTermsPage: defineRow(PUBLIC),
  getPrivacyPage: defineRow(PUBLIC),
  getInvitePage: defineRow(PUBLIC, ({ invite }) => ({ params: { code: invite.code } })),
  getUnsubscribePage: defineRow(PUBLIC, buildUnsubscribeRequest),
  unsubscribeUser: { ...defineRow(PUBLIC, buildUnsubscribeRequest), isSecretUrl: true },
  sendSignInCode: defineRow(PUBLIC, () => ({ body: { email: generateEmail() } })),
  createSession: defineRow(PUBLIC, async (_family, server) => {
    const email = generateEmail();
    return { body: { email, code: await issueCode(server.dependencies, email) } };
  }),

  deleteSession: defineRow(SIGNED_IN),
  setPushToken: defineRow(SIGNED_IN, () => ({ body: { pushToken: 'token' } })),
  pullChanges: defineRow(SIGNED_IN),
  updateUser: defineRow(SIGNED_IN, () => ({ body: { displayName: 'Sam' } })),
  deleteAccount: defineRow(SIGNED_IN),
  updateFamily: defineRow(FULL, () => ({ body: { currency: 'EUR' } })),

  createInvite: defineRow(OWNER, () => ({ body: { email: generateEmail() } })),
  revokeInvite: defineRow(OWNER_RECORD, ({ invite }) => ({ params: { id: invite.id } })),
  acceptInvite: defineRow(INVITEE, ({ invite }) => ({ body: { code: invite.code } })),
  updateMember: defineRow(OWNER_RECORD, ({ member }) => ({
    params: { id: member.userId },
    body: { isScheduleOnly: false },
  })),
  removeMember: defineRow(OWNER_RECORD, ({ member }) => ({ params: { id: member.userId } })),
  leaveFamily: defineRow(MEMBER),
  submitReceipt: defineRow(OWNER, () => ({ body: { receipt: `dev-receipt-${randomUUID()}` } })),

  createFamilyFeed: defineRow(SIGNED_IN),
  createPlayerFeed: defineRow(OWNER_RECORD, ({ playerId }) => ({ params: { id: playerId } })),
  revokeCalendarFeed: defineRow(OWNERS_OWN_RECORD, ({ feed }) => ({ params: { id: feed.id } })),
  getCalendarFeed: {
    ...defineRow(PUBLIC, ({ feed }) => ({ params: { secret: feed.url.split('/').at(-2) } })),
    isSecretUrl: true,
  },

  ...defineRecordRows(
    'Player',
    '/v1/players',
    { name: 'Mia' },
    {
      list: SIGNED_IN,
      create: FULL,
      buildRecord: () => buildPlayer(),
    },
  ),
  ...defineRecordRows(
    'Tournament',
    '/v1/tournaments',
    { name: 'Mesa Open' },
    {
      list: SIGNED_IN,
      buildRecord: ({ playerId }) => buildTournament({ playerId }),
    },
  ),
  ...defineRecordRows('Reminder', '/v1/reminders', { title: 'Regrip' }, { list: SIGNED_IN }),
  ...defineRecordRows('ChecklistItem', '/v1/checklist-items', { done: true }),
  ...defineRecordRows(
    'ChecklistTemplate',
    '/v1/checklist-templates',
    { label: 'Hat' },
    { create: FULL },
  ),
  ...defineRecordRows('TravelItem', '/v1/travel-items', { confirmation: 'A1' }),
  ...defineRecordRows(
    'Match',
    '/v1/matches',
    { court: '7' },
    { pluralName: 'Matches', list: SIGNED_IN },
  ),
  ...defineRecordRows('Expense', '/v1/expenses', { amountCents: 100 }),
  ...defineRecordRows('Budget', '/v1/budgets', { amountCents: 100 }),
  ...defineRecordRows(
    'Repayment',
    '/v1/repayments',
    { amountCents: 100 },
    { create: FULL_WITH_PAYERS },
  ),
  ...defineRecordRows('CollegeStep', '/v1/college-steps', { done: false }),
  ...defineRecordRows('Rating', '/v1/ratings', { value: '7' }),
  ...defineRecordRows('CoachContact', '/v1/coach-contacts', { notes: 'Replied' }),

  createPurchase: defineRow(FULL_RECORD, (family) => ({ body: buildPurchase([family]) })),
  updatePurchase: defineRow(FULL_RECORD, async (family) => ({
    params: await createPurchase(family),
    body: { amountCents: 100, shares: buildPurchase([family]).shares },
  })),
  deletePurchase: defineRow(FULL_RECORD, async (family) => ({
    params: await createPurchase(family),
  })),

  listCostAgreements: defineRow(FULL),
  createCostAgreement: defineRow(FULL_UPSERT_RECORD, ({ ids }) => ({
    body: buildCostAgreement({ id: ids['/v1/cost-agreements'] }),
  })),
  updateCostAgreement: defineRow(FULL_RECORD, ({ ids }) => ({
    params: { id: ids['/v1/cost-agreements'] },
    body: { firstPayerPercent: 50 },
  })),

  listMealSuggestions: defineRow(FULL),
  suggestMeals: defineRow(FULL_RECORD, ({ playerId }) => ({ params: { id: playerId } })),
  deleteMealSuggestion: defineRow(FULL_RECORD, ({ ids }) => ({
    params: { id: ids['/v1/meal-suggestions'] },
  })),

  listChatMessages: defineRow(FULL_RECORD, ({ playerId }) => ({ query: { playerId } })),
  sendChatMessage: defineRow(FULL_RECORD, ({ playerId }) => ({ body: buildChatMessage(playerId) })),
  createTournamentDraft: defineRow(FULL, () => ({ body: { text: 'Canyon Winter Classic' } })),
  createBookingDraft: defineRow(FULL, () => ({
    body: { text: 'Hotel: Foothills Inn\nCheck-in: January 22, 2027\nCheck-out: January 25, 2027' },
  })),

  previewImport: defineRow(FULL_RECORD, ({ playerId }) => ({
    fields: buildImportFields(playerId),
  })),
  confirmImport: defineRow(FULL_RECORD, async ({ owner, playerId }) => {
    const { body } = await owner.post('/v1/imports/previews').field(buildImportFields(playerId));
    return { fields: buildImportFields(playerId, body.previewHash) };
  }),
  exportSeason: defineRow(FULL_RECORD, ({ playerId }) => ({
    body: { collection: 'expenses', season: 2027, playerId },
  })),
};
