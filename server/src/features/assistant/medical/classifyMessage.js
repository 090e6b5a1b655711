import { EVENT_WORDS } from '../eventWords.js';
import { isReminderRequest } from '../reminderRequest.js';
import { EMERGENCY_TERM, MEDICAL_TERM, SELF_HARM_TERM } from './terms.js';

/** @typedef {'self_harm' | 'emergency' | 'medical'} MedicalLevel */

const CLAUSE_BOUNDARY = /(?<=[.?!;])\s+|\n|,? (?=(?:and |so )?(?:please )?remind (?:me|us)\b)/i;
const EVENT_NAME = new RegExp(`\\b(?:[A-Z][a-z]+ ){1,4}(?:${EVENT_WORDS})\\b`, 'g');
const OWN_CHILD = /\b(?:he|she|him|his|her|my|son|daughter)\b/i;
const OTHER_PLAYER = /\b(?:(?:a|any|each|every) player|players|opponent|he or she|his or her)\b/i;

function normalizeClause(clause) {
  return clause
    .replace(EVENT_NAME, '')
    .toLowerCase()
    .replace(/['‘’]/g, '')
    .replace(/\bcan ?not\b/g, 'cant')
    .replace(/[\s-]+/g, ' ');
}

const hasTerm = (clauses, term) => clauses.some((clause) => term.test(normalizeClause(clause)));
const isAboutOwnChild = (clause) => OWN_CHILD.test(clause) && !OTHER_PLAYER.test(clause);

/**
 * Detects a plainly medical message. Of a pasted text, only the clauses that the parent may have
 * added count, so that a tournament's rules on injuries do not.
 *
 * @param {{text: string, isPasted: boolean}} message
 * @returns {MedicalLevel | null}
 */
export function classifyMedicalMessage({ text, isPasted }) {
  const clauses = text.split(CLAUSE_BOUNDARY).filter((item) => !isPasted || isAboutOwnChild(item));
  if (hasTerm(clauses, SELF_HARM_TERM)) {
    return 'self_harm';
  }
  if (hasTerm(clauses, EMERGENCY_TERM)) {
    return 'emergency';
  }
  // Neither "remind me to pack the inhaler" nor "her opponent was injured" asks for advice.
  const questions = clauses.filter((item) => !isReminderRequest(item) && !OTHER_PLAYER.test(item));
  return hasTerm(questions, MEDICAL_TERM) ? 'medical' : null;
}
