import { EVENT_WORDS } from '../eventWords.js';
import { isReminderRequest } from '../reminderRequest.js';
import { EMERGENCY_TERM, MEDICAL_TERM, SELF_HARM_TERM } from './terms.js';

/** @typedef {'self_harm' | 'emergency' | 'medical'} MedicalLevel */

const SENTENCE_BOUNDARY = /(?<=[.?!;])\s+|\n/;
const CLAUSE_START = /,? (?=(?:please )?remind (?:me|us)\b|(?<!\bor )s?he(?: is| has|['’]?s)\b)/i;
const EVENT_NAME = new RegExp(`\\b(?:[A-Z][a-z]+ ){1,4}(?:${EVENT_WORDS})\\b`, 'g');
const OWN_CHILD = /\b(?:he|she|him|his|her|my|son|daughter)\b/i;
const CHILD_NOUN = /\b(?:my|our) (?:son|daughter|child|kid)\b/gi;
const OTHER_PLAYER = /\b(?:(?:a|any|each|every) player|players|opponent|he or she|his or her)\b/i;

function normalizeClause(clause) {
  return clause
    .toLowerCase()
    .replace(/['‘’]/g, '')
    .replace(/\bcan ?not\b/g, 'cant')
    .replace(/[\s-]+/g, ' ');
}

/** The terms are written about "she" or "he", and a parent also writes "Maya" or "my daughter". */
function replaceChildNames(text, players) {
  const firstNames = new Set(players.map(({ name }) => name.split(' ')[0].toLowerCase()));
  return text
    .replace(CHILD_NOUN, 'she')
    .replace(/\p{L}+/gu, (word) => (firstNames.has(word.toLowerCase()) ? 'she' : word));
}

function listClauses(text, isPasted) {
  return text
    .split(SENTENCE_BOUNDARY)
    .filter((sentence) => !isPasted || isAboutOwnChild(sentence))
    .flatMap((sentence) => sentence.split(CLAUSE_START));
}

const hasTerm = (clauses, term) => clauses.some((clause) => term.test(normalizeClause(clause)));
const isAboutOwnChild = (clause) => OWN_CHILD.test(clause) && !OTHER_PLAYER.test(clause);

/**
 * Detects a plainly medical message. Of a pasted text, only the sentences that the parent may have
 * added count, so that a tournament's rules on injuries do not.
 *
 * @param {{text: string, isPasted: boolean, players: {name: string}[]}} message
 * @returns {MedicalLevel | null}
 */
export function classifyMedicalMessage({ text, isPasted, players }) {
  const clauses = listClauses(replaceChildNames(text, players), isPasted);
  if (hasTerm(clauses, SELF_HARM_TERM)) {
    return 'self_harm';
  }
  if (hasTerm(clauses, EMERGENCY_TERM)) {
    return 'emergency';
  }
  // Neither "remind me to pack the inhaler" nor "her opponent was injured" asks for advice.
  const questions = clauses
    .filter((clause) => !isReminderRequest(clause) && !OTHER_PLAYER.test(clause))
    .map((clause) => clause.replace(EVENT_NAME, ''));
  return hasTerm(questions, MEDICAL_TERM) ? 'medical' : null;
}
