import { cleanEnv, url } from 'envalid';
import { createKnexConfig } from './src/database/connection.js';

const env = cleanEnv(process.env, { DATABASE_URL: url({ desc: 'PostgreSQL connection URL' }) });

export default createKnexConfig(env.DATABASE_URL);
