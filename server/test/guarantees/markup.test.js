import { describe, expect, it } from 'vitest';
import escapeHtml from 'escape-html';
import { generateEmail } from '../deployment.js';
import { createReminderHelpers } from '../reminderHelpers.js';
import { useTestServer } from '../useTestServer.js';

// Each fits the shortest name field, which has 40 characters.
const MARKUP_NAMES = [
  '<script>alert(1)</script>',
  '<img src=x onerror=alert(1)>',
  '"><a href="https://example.com">Pay</a>',
  '</title></style><h1>Maya</h1>',
  "<!-- &lt;b&gt; $& ${name} ' -->",
];
const HEADER_INJECTION = 'Maya\r\nBcc: spy@example.com\r\n\r\n<b>';

const server = useTestServer();

async function createInvite(displayName) {
  const owner = await server.signIn();
  await owner.patch('/v1/me', { displayName }).expect(200);
  return owner.create('/v1/invites', { email: generateEmail() });
}

const getLatestMail = (email) => server.inbox.list(email)[0];

/** `arrange` saves a record whose reminder is due at once. */
async function receiveReminder(arrange) {
  const { createOwner, deliver, getInstant } = createReminderHelpers(server);
  const family = await createOwner();
  await arrange({ ...family, getInstant });
  await deliver();
  return getLatestMail(family.owner.email);
}

const MAIL_SOURCES = Object.entries({
  "the owner's name in an invite": async (name) => getLatestMail((await createInvite(name)).email),

  "the player's name in a reminder": (name) =>
    receiveReminder(async ({ owner, player, createTournament, getInstant }) => {
      await owner.patch(`/v1/players/${player.id}`, { name }).expect(200);
      await createTournament({ entryDeadline: getInstant(48) });
    }),

  "the tournament's name in a reminder": (name) =>
    receiveReminder(({ createTournament, getInstant }) =>
      createTournament({ name, entryDeadline: getInstant(48) }),
    ),

  "the hotel's name in a reminder": (name) =>
    receiveReminder(async ({ createTournament, createHotel, getInstant }) =>
      createHotel(await createTournament(), { name, freeCancelUntil: getInstant(12) }),
    ),

  'the title of a custom reminder': (title) =>
    receiveReminder(({ owner, buildCustom, getInstant }) =>
      owner.create('/v1/reminders', buildCustom({ title, fireAt: getInstant(0) })),
    ),
});

const listTags = (html) => html.match(/<\/?[\w!]+/g);

async function expectNameToStayText(name, getHtml) {
  const plainHtml = await getHtml('Maya');

  const html = await getHtml(name);

  expect(listTags(html)).toEqual(listTags(plainHtml));
  expect(html).toContain(escapeHtml(name));
}

describe.each(MAIL_SOURCES)('%s', (_description, receiveMail) => {
  it.each(MARKUP_NAMES)('stays text when it is %s', (name) =>
    expectNameToStayText(name, async (text) => (await receiveMail(text)).html),
  );

  it('adds no header or recipient when it has line breaks', async () => {
    const { subject, html } = await receiveMail(HEADER_INJECTION);

    expect(subject).not.toMatch(/[\r\n]/);
    expect(html).toMatch(/^<div/);
    expect(server.inbox.list('spy@example.com')).toEqual([]);
  });
});

describe('the invite page', () => {
  const getPage = async (code) =>
    (await server.anonymous.get(`/invites/${encodeURIComponent(code)}`)).text;

  it.each(MARKUP_NAMES)("shows the owner's name %s as text", (name) =>
    expectNameToStayText(name, async (text) => getPage((await createInvite(text)).code)),
  );

  it.each(MARKUP_NAMES)('does not echo the code %s', async (code) => {
    expect(await getPage(code)).toBe(await getPage('unknown'));
  });
});
