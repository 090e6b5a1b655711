import { findDates } from './drafts/sourceText.js';
import { EVENT_WORDS } from './eventWords.js';

const MAX_TYPED_LENGTH = 280;
const MAX_TYPED_LINE_COUNT = 2;
const MIN_PAGE_TERM_COUNT = 2;

const PAGE_TERMS = [
  /https?:\/\//i,
  /\b(?:entry|entries|registration)\b/i,
  /\b(?:deadline|closes?|closing)\b/i,
  /\b(?:venue|address|location|director|referee)\b/i,
  /\b(?:singles|division|level \d|draw size)\b/i,
  new RegExp(`\\b(?:${EVENT_WORDS})\\b`),
  /\b(?:confirmation|confirmed|reservation|itinerary)\b/i,
  /\b(?:check.?in|check.?out|departs?|departure|pick.?up)\b/i,
];
const OPENING_REQUEST = /^(?:please )?remind (?:me|us)\b/i;
const REQUEST_VERB = /\b(?:remind|alert|notify)/i;

/** True when the message is longer than anything typed as a command. */
function isLongMessage(text) {
  const lineCount = text.split('\n').filter((line) => line.trim()).length;
  return text.length > MAX_TYPED_LENGTH || lineCount > MAX_TYPED_LINE_COUNT;
}

const countPageTerms = (text) => PAGE_TERMS.filter((term) => term.test(text)).length;

/** True when the message reads like a tournament's page or a booking confirmation. */
export function isPastedPage(text) {
  if (OPENING_REQUEST.test(text)) {
    return false;
  }
  if (isLongMessage(text)) {
    return countPageTerms(text) >= MIN_PAGE_TERM_COUNT && findDates(text).length > 0;
  }
  // A typed request may cite a deadline: "notify me Friday 6pm that entries close on March 3, 2027".
  const [pageText] = text.split(REQUEST_VERB);
  return countPageTerms(pageText) > 0 && findDates(pageText).some(({ year }) => year);
}
