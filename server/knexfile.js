import { cleanEnv } from 'envalid';
import { DATABASE_SETTINGS } from './src/config.js';
import { createKnexConfig } from './src/database/connection.js';

const env = cleanEnv(process.env, DATABASE_SETTINGS);

export default createKnexConfig(env.DATABASE_URL);
