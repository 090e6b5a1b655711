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
};

/** @param {'emergency' | 'self_harm' | 'medical'} level */
export function buildMedicalReply(level) {
  const type = level === 'medical' ? 'medical' : 'emergency';
  return { text: TEXT_BY_LEVEL[level], actions: [{ type }] };
}

/** Returns null unless the message is medical. A pasted page's own rules on injuries do not count. */
export function composeMedicalReply({ text, isPasted }) {
  const level = classifyMedicalMessage(isPasted ? extractParentText(text) : text);
  return level && buildMedicalReply(level);
}
