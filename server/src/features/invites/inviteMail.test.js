import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { useTestServer } from '../../../test/useTestServer.js';
import { formatInviteCode } from '../../domain/invites.js';
import { createLogger } from '../../logger.js';
import { DAILY_INVITE_LIMITS } from './inviteLimits.js';

const MARKUP = '<img src=x onerror=alert(1)>';

const logLines = [];
const server = useTestServer(() => ({
  logger: createLogger({ level: 'debug', destination: { write: (line) => logLines.push(line) } }),
}));
let owner;
let email;

beforeEach(async () => {
  owner = await server.signIn();
  email = `${randomUUID()}@example.com`;
});

const createInvite = (sender = owner, to = email) => sender.create('/v1/invites', { email: to });
const getPage = ({ url }) => server.anonymous.get(new URL(url).pathname);

async function repeatCall(count, call) {
  for (let index = 0; index < count; index += 1) {
    await call(index);
  }
}

function failNextMail() {
  const send = ({ text }) => Promise.reject(Object.assign(new Error(text), { code: 'EMESSAGE' }));
  vi.spyOn(server.dependencies.mailer, 'send').mockImplementationOnce(send);
}

describe('the mail', () => {
  it('holds the link and the code', async () => {
    const { url, code } = await createInvite();

    const [{ text }] = server.inbox.list(email);
    expect(text).toContain(url);
    expect(text).toContain(formatInviteCode(code));
  });

  it('can fail without losing the invite', async () => {
    failNextMail();

    expect(await createInvite()).toMatchObject({ status: 'pending', isMailSent: false });
  });
});

describe('daily limits', () => {
  it('count subaddresses as one mailbox', async () => {
    await repeatCall(DAILY_INVITE_LIMITS.senderAndRecipient, (index) =>
      createInvite(owner, email.replace('@', `+${index}@`)),
    );

    expect((await createInvite()).isMailSent).toBe(false);
  });

  it("stop many senders' mail to one address, but not their invites", async () => {
    await repeatCall(DAILY_INVITE_LIMITS.recipient, async () =>
      createInvite(await server.signIn()),
    );

    expect(await createInvite()).toMatchObject({ status: 'pending', isMailSent: false });
  });

  it('stop a sender who recreates their account', async () => {
    await repeatCall(DAILY_INVITE_LIMITS.sender, () => createInvite());
    await owner.delete('/v1/me');

    const recreated = await server.signIn({ email: owner.email });

    await recreated.post('/v1/invites', { email }).expect(429);
  });
});

describe('the page', () => {
  it('links to the app and shows the code', async () => {
    const invite = await createInvite();

    const { text } = await getPage(invite).expect(200);

    expect(text).toContain(`href="changeover://invites/${invite.code}"`);
    expect(text).toContain(formatInviteCode(invite.code));
  });

  it('does not consume the invite', async () => {
    const invite = await createInvite();

    await getPage(invite);

    const invitee = await server.signIn({ email });
    await invitee.post('/v1/invites/accept', { code: invite.code }).expect(204);
  });

  it('does not repeat an unknown code', async () => {
    const { text } = await server.anonymous
      .get(`/invites/${encodeURIComponent(MARKUP)}`)
      .expect(404);

    expect(text).not.toContain('onerror');
  });

  it('says that a revoked invite was cancelled', async () => {
    const invite = await createInvite();
    await owner.delete(`/v1/invites/${invite.id}`);

    expect((await getPage(invite).expect(410)).text).toContain('This invite was cancelled');
  });
});

it('keeps the code out of the log', async () => {
  failNextMail();
  const invite = await createInvite();
  await getPage(invite);
  await owner.post('/v1/invites/accept', { code: invite.code }).expect(403);

  await vi.waitUntil(() => logLines.at(-1).includes('/v1/invites/accept'));

  expect(logLines.join()).not.toMatch(
    new RegExp(`${invite.code}|${formatInviteCode(invite.code)}`),
  );
});
