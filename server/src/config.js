import { cleanEnv, EnvError, host, makeValidator, port, str } from 'envalid';

const MIN_SECRET_LENGTH = 32;

const parseSecret = makeValidator((value) => {
  if (value.length < MIN_SECRET_LENGTH) {
    throw new EnvError(`must have at least ${MIN_SECRET_LENGTH} characters`);
  }
  return value;
});

// envalid's `url` would print an invalid value, and with it the password.
const createUrlValidator = (schemes) =>
  makeValidator((value) => {
    if (!URL.canParse(value) || !schemes.some((scheme) => value.startsWith(`${scheme}://`))) {
      throw new EnvError(`must be a URL with the scheme ${schemes.join(' or ')}`);
    }
    return value;
  });

const parseDatabaseUrl = createUrlValidator(['postgres', 'postgresql']);
const parseSmtpUrl = createUrlValidator(['smtp', 'smtps']);
const parseHttpUrl = createUrlValidator(['https', 'http']);

const parseSender = makeValidator((value) => {
  if (!value.includes('@')) {
    throw new EnvError('must contain an e-mail address');
  }
  return value;
});

const parseCount = makeValidator((value) => {
  if (!/^\d+$/.test(value)) {
    throw new EnvError('must be a non-negative integer');
  }
  return Number(value);
});

export const DATABASE_SETTINGS = {
  DATABASE_URL: parseDatabaseUrl({ desc: 'PostgreSQL connection URL' }),
};

/** Exits the process with the names of the missing and invalid variables. */
export function loadConfig(environment) {
  const env = cleanEnv(environment, {
    ...DATABASE_SETTINGS,
    HOST: host({ default: '0.0.0.0' }),
    PORT: port({ default: 4000 }),
    PUBLIC_URL: parseHttpUrl({ desc: 'Base URL at which phones reach this server' }),
    SMTP_URL: parseSmtpUrl({ desc: 'smtp:// or smtps:// URL of the mail relay' }),
    MAIL_FROM: parseSender({ desc: 'Sender address of outgoing mail' }),
    AUTH_SECRET: parseSecret({ desc: 'Random key for hashing sign-in codes and rate limit keys' }),
    TRUST_PROXY: parseCount({
      default: 0,
      desc: 'Number of reverse proxies in front of the server',
    }),
    LOG_LEVEL: str({ default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent'] }),
  });
  return {
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL.replace(/\/$/, ''),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    authSecret: env.AUTH_SECRET,
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
  };
}
