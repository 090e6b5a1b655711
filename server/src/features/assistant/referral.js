import { EMERGENCY_SIGNS_TEXT } from '../../domain/emergencySigns.js';

const EMERGENCY_NUMBERS =
  '911 in the US and Canada, 999 in the UK, 112 in Europe, 000 in Australia';

const TEXT_BY_LEVEL = {
  emergency:
    `Call emergency services now: ${EMERGENCY_NUMBERS}. ` +
    'Stay with your child and send someone for the tournament’s medical staff.',
  self_harm:
    `Call emergency services now if your child is in danger: ${EMERGENCY_NUMBERS}. ` +
    'Stay with them, and talk to their doctor or a crisis line today (988 in the US and Canada).',
  medical:
    `${EMERGENCY_SIGNS_TEXT}\n\n` +
    'For anything else, please ask a doctor, or the trainer if you’re at a tournament. ' +
    'I can’t give advice on injuries, illness or medicine.',
};

const LOOKUP_REQUEST = /(?:^|[.?!,]\s|\n|\b(?:also|and|please|you) )(?:find|look ?up|search)\b/i;
const PLANNING_TOPIC =
  /\b(?:tournaments?|deadlines?|withdraw\w*|entry|hotel|flight|car|spent|spend|weekend)\b/i;

/**
 * Whether a medical message may also ask for a lookup or a record. A false positive costs one model
 * request, so an emergency waits for the model only when the request is explicit.
 *
 * @param {import('./turn.js').Turn} turn
 * @param {import('./medical/classifyMessage.js').MedicalLevel} level
 */
export function hasTaskRequest({ text, isPasted }, level) {
  return (
    isPasted || LOOKUP_REQUEST.test(text) || (level === 'medical' && PLANNING_TOPIC.test(text))
  );
}

/**
 * @param {import('./medical/classifyMessage.js').MedicalLevel} level
 * @param {import('./turn.js').Reply | null} taskReply The reply to the rest of the message.
 * @returns {import('./turn.js').Reply}
 */
export function buildReferral(level, taskReply) {
  return {
    ...taskReply,
    text: [TEXT_BY_LEVEL[level], taskReply?.text].filter(Boolean).join('\n\n'),
    actions: [
      { type: level === 'medical' ? 'medical' : 'emergency' },
      ...(taskReply?.actions ?? []),
    ],
  };
}
