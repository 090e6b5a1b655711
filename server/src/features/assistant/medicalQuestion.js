import { hasBodyComplaint, hasHealthConcern } from './medical/bodyComplaints.js';
import { hasUnclearReport } from './medical/childReports.js';
import { computeMedicalLogOdds } from './medical/classifier.js';
import { loadTerms, MASK, normalizeMessage } from './medical/patterns.js';
import { isReminderRequest } from './reminderRequest.js';

const SELF_HARM = loadTerms('self-harm');
const EMERGENCY = loadTerms('emergency');
const MEDICAL_TERM = loadTerms('medical');
const NON_MEDICAL_USE = loadTerms('non-medical-uses', 'g');

// Odds of 2 to 1. In cross-validation, a lower value redirected over 10% of other messages.
const MIN_MEDICAL_LOG_ODDS = 1;

const CLAUSE_BOUNDARY =
  /(?<=[.?!;])\s+|\n|\s(?=(?:and |but |also,? )(?:also |should|can|could|is|how|what)\b)|,\s(?=(?:should|can|could|is|how|what|remind)\b)/;

function listClauses(text) {
  return normalizeMessage(text)
    .split(CLAUSE_BOUNDARY)
    .map((clause) => clause.replace(NON_MEDICAL_USE, MASK));
}

/** @returns {'self_harm' | 'emergency' | 'medical' | 'unclear' | null} */
export function classifyMedicalMessage(text) {
  const clauses = listClauses(text);
  // "Remind me to pack the inhaler" asks for a reminder, not for advice.
  const questions = clauses.filter((clause) => !isReminderRequest(clause));
  if (clauses.some((clause) => SELF_HARM.test(clause))) {
    return 'self_harm';
  }
  if (clauses.some((clause) => EMERGENCY.test(clause))) {
    return 'emergency';
  }
  const question = questions.join('\n');
  const isMedical =
    MEDICAL_TERM.test(question) || hasBodyComplaint(question) || hasHealthConcern(question);
  if (isMedical) {
    return 'medical';
  }
  const isUnclear =
    hasUnclearReport(question) || computeMedicalLogOdds(question) >= MIN_MEDICAL_LOG_ODDS;
  return isUnclear ? 'unclear' : null;
}

/** True when a message may be about an injury, an illness, a medicine or mental health. */
export function isMedicalQuestion(text) {
  return classifyMedicalMessage(text) !== null;
}
