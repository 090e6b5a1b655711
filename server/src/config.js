import { cleanEnv, EnvError, host, makeValidator, num, port, str, url } from 'envalid';

const MIN_SECRET_LENGTH = 32;

const parseSecret = makeValidator((value) => {
  if (value.length < MIN_SECRET_LENGTH) {
    throw new EnvError(`must have at least ${MIN_SECRET_LENGTH} characters`);
  }
  return value;
});

/** Exits the process with the names of the missing and invalid variables. */
export function loadConfig(environment) {
  const env = cleanEnv(environment, {
    DATABASE_URL: url({ desc: 'PostgreSQL connection URL' }),
    HOST: host({ default: '0.0.0.0' }),
    PORT: port({ default: 4000 }),
    PUBLIC_URL: url({ desc: 'Base URL at which phones reach this server' }),
    SMTP_URL: url({ desc: 'smtp:// or smtps:// URL of the mail relay' }),
    MAIL_FROM: str({ desc: 'Sender address of outgoing mail' }),
    AUTH_SECRET: parseSecret({ desc: 'Random key for hashing sign-in codes and rate limit keys' }),
    TRUST_PROXY: num({ default: 0, desc: 'Number of reverse proxies in front of the server' }),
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
