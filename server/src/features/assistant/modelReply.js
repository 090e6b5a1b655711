import { composeDeadlineReply } from './deadlineReply.js';
import { composePasteReply, composeSearchReply } from './lookupReply.js';
import { buildMedicalReply } from './medicalReply.js';
import { buildChatRequest, DEADLINES_TOOL, MEDICAL_TOOL, SEARCH_TOOL } from './prompt.js';
import { TOURNAMENT_TOOL } from './drafts/tournamentDraft.js';

const MAX_REPLY_LENGTH = 4000;

function buildCoachingReply(text, { isPasted }) {
  return {
    // PostgreSQL cannot store NUL.
    text: text.replaceAll('\0', '').slice(0, MAX_REPLY_LENGTH),
    actions: [{ type: 'disclaimer' }],
    isModelContext: !isPasted,
  };
}

/** The model chooses the kind of reply. It writes the text only of a coaching reply. */
export async function composeModelReply(clients, turn) {
  const { ai, signal } = clients;
  const { text, toolName, args } = await ai.requestReply({ ...buildChatRequest(turn), signal });
  switch (toolName) {
    case MEDICAL_TOOL.name:
      return buildMedicalReply(args.isEmergency ? 'emergency' : 'medical');
    case TOURNAMENT_TOOL.name:
      return composePasteReply(turn, args);
    case SEARCH_TOOL.name:
      return composeSearchReply(clients, turn, args.query);
    case DEADLINES_TOOL.name:
      return composeDeadlineReply(turn, args.tournamentIndex);
    default:
      return buildCoachingReply(text, turn);
  }
}
