import { findDates } from './drafts/sourceText.js';

const MAX_TYPED_LENGTH = 280;
const MAX_TYPED_LINE_COUNT = 2;
const MIN_PAGE_TERM_COUNT = 2;

const PAGE_TERMS = [
  /https?:\/\//i,
  /\b(?:entry|entries|registration)\b/i,
  /\b(?:deadline|closes?|closing)\b/i,
  /\b(?:venue|address|location|director|referee)\b/i,
  /\b(?:singles|division|level \d|draw size)\b/i,
  /\b(?:Open|Championships?|Classic|Cup|Invitational)\b/,
];
const FAMILY_REFERENCE = /\b(?:he|she|him|his|her|my|son|daughter)\b/i;
const ANY_PLAYER_REFERENCE = /\b(?:he|him|his|she|her)(?: or |\/)(?:he|him|his|she|her)\b/gi;

/** True when the message is longer than anything typed as a command. */
export function isLongMessage(text) {
  const lineCount = text.split('\n').filter((line) => line.trim()).length;
  return text.length > MAX_TYPED_LENGTH || lineCount > MAX_TYPED_LINE_COUNT;
}

/** True when the message reads like a tournament's page or e-mail. */
export function isPastedPage(text) {
  // A typed request may cite a deadline: "remind me Friday 6pm that entries close on March 3".
  const pageText = isLongMessage(text) ? text : text.split(/\b(?:remind|alert|notify)/i)[0];
  const dates = findDates(pageText);
  const hasPageDate = isLongMessage(text) ? dates.length > 0 : dates.some(({ year }) => year);
  const termCount = PAGE_TERMS.filter((term) => term.test(pageText)).length;
  return hasPageDate && termCount >= (isLongMessage(text) ? MIN_PAGE_TERM_COUNT : 1);
}

/** The sentences of a pasted page that the parent may have added, which are about their child. */
export function extractParentText(text) {
  return text
    .split(/(?<=[.?!])\s+|\n/)
    .filter((sentence) => FAMILY_REFERENCE.test(sentence.replace(ANY_PLAYER_REFERENCE, '')))
    .join('\n');
}
