import { randomUUID } from 'node:crypto';
import { startMailInbox } from '../dev/mailInbox.js';
import { createApiClient } from './apiClient.js';
import { startServerProcess } from './serverProcess.js';

export const generateEmail = () => `${randomUUID()}@example.com`;

/** Production processes on a migrated database, with an SMTP inbox and behind one trusted proxy. */
export async function startDeployment({ databaseUrl, processCount = 1, env }) {
  const inbox = await startMailInbox();
  const options = { databaseUrl, smtpUrl: inbox.smtpUrl, env: { TRUST_PROXY: 1, ...env } };
  const processes = await Promise.all(
    Array.from({ length: processCount }, () => startServerProcess(options)),
  );
  const [{ url }] = processes;
  const anonymous = createApiClient(url);

  async function receiveCode(email) {
    await anonymous.post('/v1/auth/codes', { email }).expect(204);
    return inbox.list(email)[0].subject.match(/^\d{6}/)[0];
  }

  async function signIn(email = generateEmail()) {
    const code = await receiveCode(email);
    const { token } = await anonymous.create('/v1/auth/sessions', { email, code });
    return { ...createApiClient(url, token), email, code, token };
  }

  async function close() {
    await Promise.all(processes.map((serverProcess) => serverProcess.close()));
    await inbox.close();
  }

  return { url, processes, inbox, anonymous, receiveCode, signIn, close };
}
