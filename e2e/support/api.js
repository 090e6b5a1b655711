const { randomUUID } = require('node:crypto');
const moment = require('moment-timezone');

const FAMILY_TIMEZONE = 'America/Los_Angeles';

const generateEmail = () => `parent-${randomUUID()}@example.com`;

/** The calendar date `dayCount` days from today in the family's zone. */
const getDateInDays = (dayCount) =>
  moment.tz(FAMILY_TIMEZONE).add(dayCount, 'days').format('YYYY-MM-DD');

/** The instant `hourCount` hours from now, on a whole minute. */
const getInstantInHours = (hourCount) =>
  moment().add(hourCount, 'hours').startOf('minute').toISOString();

async function requestJson(method, route, { token, body } = {}) {
  const response = await fetch(new URL(route, process.env.PREVIEW_URL), {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${route} answered ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

/** Lists the messages sent to `email`, newest first. */
const listMail = (email) => requestJson('GET', `/dev/mail?${new URLSearchParams({ to: email })}`);

/** Signs `email` in without a code and returns an API client that arranges the test's data. */
async function createAccount(email = generateEmail()) {
  const { token } = await requestJson('POST', '/dev/sessions', {
    body: { email, timezone: FAMILY_TIMEZONE },
  });
  const request = (method, route, body) => requestJson(method, route, { token, body });

  async function createRecord(route, fields) {
    const record = { id: randomUUID(), ...fields };
    await request('POST', route, record);
    return record;
  }

  return {
    email,
    token,
    request,
    createRecord,
    listRecords: async (collection) => (await request('GET', '/v1/sync')).changes[collection] ?? [],

    createPlayer: (fields) =>
      createRecord('/v1/players', {
        name: 'Maya',
        birthDate: getDateInDays(-14.5 * 366),
        playStyle: 'baseline',
        hand: 'right',
        ...fields,
      }),

    createTournament: (player, fields) =>
      createRecord('/v1/tournaments', {
        playerId: player.id,
        name: 'Desert Winter Open',
        startDate: getDateInDays(20),
        endDate: getDateInDays(22),
        ...fields,
      }),
  };
}

module.exports = {
  FAMILY_TIMEZONE,
  createAccount,
  generateEmail,
  getDateInDays,
  getInstantInHours,
  listMail,
};
