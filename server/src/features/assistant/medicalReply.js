import { classifyMedicalMessage } from './medicalQuestion.js';
import { extractParentText } from './pastedText.js';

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
    'I can’t give advice on injuries, illness or medicine. Please ask a doctor or a physical ' +
    'therapist, or the trainer if you’re at a tournament. If it’s severe or getting worse, call ' +
    'emergency services.',
  unclear:
    'If this is about your child’s health or well-being, please ask a doctor, and call emergency ' +
    'services if it’s severe. If it’s about tennis, tell me what you’d like help with.',
};
const URGENT_LEVELS = ['emergency', 'self_harm'];

/** @param {'emergency' | 'self_harm' | 'medical' | 'unclear'} level */
export function buildMedicalReply(level) {
  const type = URGENT_LEVELS.includes(level) ? 'emergency' : 'medical';
  return { text: TEXT_BY_LEVEL[level], actions: [{ type }] };
}

/** Returns null unless the message is medical. A pasted page's own rules on injuries do not count. */
export function composeMedicalReply({ text, isPasted, previousReply }) {
  const level = classifyMedicalMessage(isPasted ? extractParentText(text) : text);
  // The subject of an unclear message may be the pasted page, or the coaching reply that it answers.
  const hasSubject = isPasted || previousReply?.isModelContext;
  return level && !(level === 'unclear' && hasSubject) ? buildMedicalReply(level) : null;
}
