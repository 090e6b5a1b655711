import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildPlayer } from '../test/builders.js';
import { generateEmail, startDeployment } from '../test/deployment.js';
import { interruptWrite } from '../test/interruptWrite.js';
import { runProgram } from '../test/postgresPrograms.js';
import { SERVER_DIRECTORY } from '../test/serverProcess.js';
import { createTestDatabase } from '../test/testDatabase.js';

const REQUIRED_SETTINGS = ['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'AUTH_SECRET'];

vi.setConfig({ testTimeout: 90_000 });

describe('start-up', () => {
  const startWith = (env) =>
    runProgram(process.execPath, ['src/index.js'], { cwd: SERVER_DIRECTORY, env }).catch(
      (error) => error,
    );

  it.each([
    ['missing', {}],
    ['empty', Object.fromEntries(REQUIRED_SETTINGS.map((name) => [name, '']))],
  ])('fails and names the required settings when they are %s', async (_description, env) => {
    const { code, stderr } = await startWith(env);

    expect(code).toBe(1);
    expect(REQUIRED_SETTINGS.filter((name) => !stderr.includes(name))).toEqual([]);
  });

  it('does not print the password of an invalid URL', async () => {
    const { stderr } = await startWith({ DATABASE_URL: 'postgres://app:s3cret@host:port/app' });

    expect(stderr).toContain('must be a URL');
    expect(stderr).not.toContain('s3cret');
  });
});

describe('a running process', () => {
  let database;

  beforeAll(async () => {
    database = await createTestDatabase();
    return database.drop;
  });

  async function startProduction() {
    const env = { LOG_LEVEL: 'debug' };
    const deployment = await startDeployment({ databaseUrl: database.url, env });
    onTestFinished(deployment.close);
    return { ...deployment, serverProcess: deployment.processes[0] };
  }

  it('finishes the write in flight on SIGTERM, and exits with code 0', async () => {
    const { signIn, serverProcess } = await startProduction();
    const owner = await signIn();
    let exit;

    const response = await interruptWrite(
      database.db,
      () => owner.post('/v1/players', buildPlayer()),
      () => {
        exit = serverProcess.stop('SIGTERM');
        return vi.waitUntil(() => serverProcess.getOutput().includes('shutting down'), 15_000);
      },
    );

    expect({ status: response.status, code: await exit }).toEqual({ status: 201, code: 0 });
  });

  it('logs no token, code or personal data, also for failed requests', async () => {
    const { signIn, anonymous, inbox, serverProcess } = await startProduction();
    const owner = await signIn();
    const player = buildPlayer({ name: 'Ximena', allergies: ['sesame'] });
    await owner.create('/v1/players', player);
    await owner.post('/v1/players', player).expect(409);
    await owner.post('/v1/players').type('json').send('{"name": Ximena').expect(400);
    await inbox.close();
    await anonymous.post('/v1/auth/codes', { email: owner.email }).expect(503);
    const invite = await owner.create('/v1/invites', { email: generateEmail() });
    await anonymous.get(`/invites/${invite.code}`).set('X-Forwarded-For', '192.0.2.1').expect(200);
    await database.db.raw("ALTER TABLE players ADD CHECK (name <> 'Ximena') NOT VALID");
    await owner.post('/v1/players', buildPlayer({ name: 'Ximena' })).expect(500);

    await serverProcess.stop('SIGTERM');

    const output = serverProcess.getOutput();
    const secrets = [owner.token, owner.email, invite.code, invite.email, '192.0.2.1'];
    const playerData = [player.name, player.birthDate, ...player.allergies];
    expect(output).toContain('"status":500');
    expect([...secrets, ...playerData].filter((text) => output.includes(text))).toEqual([]);
    expect(output).not.toMatch(new RegExp(`(?<![\\d.:])${owner.code}(?!\\d)`));
  });
});
