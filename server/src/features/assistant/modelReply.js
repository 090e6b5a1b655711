import { ANSWERS } from './answers/index.js';
import { buildCoachingReply } from './coachingReply.js';
import { BOOKING_TOOL } from './drafts/bookingDraft.js';
import { TOURNAMENT_TOOL } from './drafts/tournamentDraft.js';
import { composeBookingReply, composePasteReply, composeSearchReply } from './lookupReply.js';
import { buildChatRequest, MEDICAL_TOOL, SEARCH_TOOL } from './prompt.js';
import { buildReferral, hasTaskRequest } from './referral.js';

const TASK_FAILURE_REPLY = {
  text: 'If you also asked me to look something up, please send that part on its own.',
};

function composeToolReply(clients, turn, { toolName, args }) {
  switch (toolName) {
    case TOURNAMENT_TOOL.name:
      return composePasteReply(turn, args);
    case BOOKING_TOOL.name:
      return composeBookingReply(turn, args);
    case SEARCH_TOOL.name:
      return composeSearchReply(clients, turn, args.query);
    default:
      return ANSWERS.find(({ tool }) => tool.name === toolName).composeReply(
        turn,
        args,
        clients.db,
      );
  }
}

/** Resolves to null when the model writes text, since the referral replaces any advice. */
async function composeTaskReply(clients, turn) {
  const { ai, signal } = clients;
  const output = await ai.requestReply({ ...buildChatRequest(turn, { isReferred: true }), signal });
  return output.toolName ? composeToolReply(clients, turn, output) : null;
}

/**
 * Refers a medical message, and answers any lookup in it too. No failure withholds the referral.
 *
 * @param {{runAiRequest: Function, logger: import('pino').Logger}} context
 * @param {import('./turn.js').Turn} turn
 * @param {import('./medical/classifyMessage.js').MedicalLevel} level
 */
export async function composeReferral({ runAiRequest, logger }, turn, level) {
  if (!hasTaskRequest(turn, level)) {
    return buildReferral(level, null);
  }
  try {
    return buildReferral(level, await runAiRequest((clients) => composeTaskReply(clients, turn)));
  } catch (error) {
    logger.warn({ err: error }, 'The lookup in a medical message failed');
    return buildReferral(level, TASK_FAILURE_REPLY);
  }
}

/**
 * The model chooses the kind of reply. It writes the text only of a coaching reply.
 *
 * @param {{runAiRequest: Function, logger: import('pino').Logger}} context
 * @param {import('./turn.js').Turn} turn
 * @returns {Promise<import('./turn.js').Reply>}
 */
export function composeModelReply(context, turn) {
  return context.runAiRequest(async (clients) => {
    const { ai, signal } = clients;
    const output = await ai.requestReply({ ...buildChatRequest(turn), signal });
    if (output.toolName === MEDICAL_TOOL.name) {
      // The second request shares this one's quota point and timeout.
      const runAiRequest = (callback) => callback(clients);
      const level = output.args.isEmergency ? 'emergency' : 'medical';
      return composeReferral({ ...context, runAiRequest }, turn, level);
    }
    return output.toolName
      ? composeToolReply(clients, turn, output)
      : buildCoachingReply(output.text, turn);
  });
}
