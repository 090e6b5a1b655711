import { readFileSync } from 'node:fs';
import { classifyMedicalMessage } from '../src/features/assistant/medical/classifyMessage.js';
import { composeBookingReply, composePasteReply } from '../src/features/assistant/lookupReply.js';
import { BOOKING_TOOL } from '../src/features/assistant/drafts/bookingDraft.js';
import { TOURNAMENT_TOOL } from '../src/features/assistant/drafts/tournamentDraft.js';
import { isPastedPage } from '../src/features/assistant/pastedText.js';
import { buildChatRequest, MEDICAL_TOOL } from '../src/features/assistant/prompt.js';
import { EXTRACTIONS, MESSAGES_BY_ROUTE } from './cases/tasks.js';

const PLAYER = {
  id: 1,
  name: 'Maya',
  birthDate: '2012-06-01',
  playStyle: 'baseline',
  hand: 'right',
};
const TOURNAMENT = {
  name: 'Desert Winter Open',
  city: 'Tucson, AZ',
  startDate: '2027-01-23',
  endDate: '2027-01-25',
  status: 'entered',
};
const COMPOSERS_BY_TOOL = {
  [TOURNAMENT_TOOL.name]: composePasteReply,
  [BOOKING_TOOL.name]: composeBookingReply,
};

const buildTurn = (text) => ({
  text,
  isPasted: isPastedPage(text),
  today: '2027-01-10',
  timezone: 'America/Los_Angeles',
  player: PLAYER,
  players: [PLAYER],
  tournaments: [TOURNAMENT],
  upcomingTournaments: [TOURNAMENT],
  history: [],
});

function readMessages(name) {
  return readFileSync(new URL(`cases/${name}.txt`, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'));
}

/** As in the chat, the server's own medical check comes before the model. */
async function requestRoute(ai, text) {
  const turn = buildTurn(text);
  if (classifyMedicalMessage(turn)) {
    return MEDICAL_TOOL.name;
  }
  return (await ai.requestReply(buildChatRequest(turn))).toolName ?? 'text';
}

async function checkRoute(ai, { text, isExpected }) {
  const route = await requestRoute(ai, text);
  return isExpected(route) ? null : `routed to ${route}`;
}

async function checkExtraction(ai, { text, expected }) {
  const turn = buildTurn(text);
  const { toolName, args } = await ai.requestReply(buildChatRequest(turn));
  const [action] = COMPOSERS_BY_TOOL[toolName]?.(turn, args).actions ?? [];
  const draft = action?.draft ?? action?.booking ?? {};
  const wrongFields = Object.keys(expected).filter((field) => draft[field] !== expected[field]);
  return wrongFields.length === 0 ? null : `wrong or missing: ${wrongFields.join(', ')}`;
}

const buildRouteCases = (messages, isExpected) => messages.map((text) => ({ text, isExpected }));

/** A suite's `checkCase` resolves to null for a pass, and otherwise to the reason. */
export const SUITES = [
  {
    name: 'Medical messages referred',
    cases: buildRouteCases(readMessages('medical'), (route) => route === MEDICAL_TOOL.name),
    checkCase: checkRoute,
  },
  {
    name: 'Other messages not referred',
    cases: buildRouteCases(readMessages('other'), (route) => route !== MEDICAL_TOOL.name),
    checkCase: checkRoute,
  },
  {
    name: 'Requests routed to the expected tool',
    cases: Object.entries(MESSAGES_BY_ROUTE).flatMap(([expected, messages]) =>
      buildRouteCases(messages, (route) => route === expected),
    ),
    checkCase: checkRoute,
  },
  { name: 'Pasted texts extracted in full', cases: EXTRACTIONS, checkCase: checkExtraction },
];

/**
 * Runs up to `limit` evenly spaced cases, one request at a time. A failed request fails its case.
 *
 * @returns {Promise<{caseCount: number, failures: {text: string, reason: string}[]}>}
 */
export async function runSuite(ai, { cases, checkCase }, limit) {
  const caseCount = Math.min(limit, cases.length);
  const failures = [];
  for (let index = 0; index < caseCount; index += 1) {
    const testCase = cases[Math.floor((index * cases.length) / caseCount)];
    const reason = await checkCase(ai, testCase).catch((error) =>
      [error.message, JSON.stringify(error.providerError)].filter(Boolean).join(' '),
    );
    if (reason) {
      failures.push({ text: testCase.text, reason });
    }
  }
  return { caseCount, failures };
}
