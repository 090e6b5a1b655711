import { expect, it } from 'vitest';
import { createReminderHelpers } from '../../../test/reminderHelpers.js';
import { useTestServer } from '../../../test/useTestServer.js';

const ONE_CLICK_FIELDS = { 'List-Unsubscribe': 'One-Click' };
const server = useTestServer();
const { createOwner, deliver, getInstant, listMail } = createReminderHelpers(server);

async function receiveReminder() {
  const { owner, createTournament } = await createOwner();
  await createTournament({ entryDeadline: getInstant(48) });
  await deliver();
  const [{ listHeaders }] = listMail(owner);
  return { owner, listHeaders, path: new URL(listHeaders.unsubscribe.url).pathname };
}

const isEmailOn = async (user) => (await user.pull()).account.user.notifyByEmail;

it('announces one-click unsubscription in the headers', async () => {
  const { listHeaders } = await receiveReminder();

  expect(listHeaders).toEqual({
    unsubscribe: { url: expect.stringMatching(/^https:\/\/changeover.example.com\/unsubscribe\//) },
    'unsubscribe-post': { name: 'List-Unsubscribe=One-Click' },
  });
});

it.each([
  ['URL-encoded', (request) => request.type('form').send(ONE_CLICK_FIELDS)],
  ['multipart', (request) => request.field(ONE_CLICK_FIELDS)],
])('turns e-mail off on a %s POST with no session', async (_title, attachBody) => {
  const { owner, path } = await receiveReminder();

  await attachBody(server.anonymous.post(path)).expect(200);

  expect(await isEmailOn(owner)).toBe(false);
});

it("shows the change in the user's next pull", async () => {
  const { owner, path } = await receiveReminder();
  const { cursor } = await owner.pull();

  await server.anonymous.post(path).expect(200);

  expect((await owner.pull(cursor)).account.user.notifyByEmail).toBe(false);
});

it('changes nothing when the link is only loaded', async () => {
  const { owner, path } = await receiveReminder();

  await server.anonymous.get(path).expect(200, /<form method="post">/);

  expect(await isEmailOn(owner)).toBe(true);
});

it("rejects another user's signature", async () => {
  const { owner, path } = await receiveReminder();
  const otherUser = await server.signIn();

  await server.anonymous.post(path.replace(owner.userId, otherUser.userId)).expect(404);

  expect(await isEmailOn(otherUser)).toBe(true);
});
