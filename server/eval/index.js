// Scores the model at AI_BASE_URL. docs/assistant.md describes the suites.
import { parseArgs } from 'node:util';
import { loadAiClients } from '../src/features/ai/aiConfig.js';
import { runSuite, SUITES } from './evaluate.js';

const { values } = parseArgs({ options: { limit: { type: 'string', default: '100' } } });
const limit = Number(values.limit);
const { ai } = loadAiClients(process.env);

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

if (!ai) {
  exitWithError('AI_BASE_URL and AI_MODEL must be set to the model to evaluate');
}
if (!Number.isInteger(limit) || limit < 1) {
  exitWithError(`--limit (${values.limit}) must be a positive integer`);
}

console.log(`Model: ${process.env.AI_MODEL}`);
for (const suite of SUITES) {
  const { caseCount, failures } = await runSuite(ai, suite, limit);
  console.log(`\n${suite.name}: ${caseCount - failures.length} of ${caseCount}`);
  for (const { text, reason } of failures) {
    console.log(`  ${text.split('\n')[0]} (${reason})`);
  }
}
