import { loadTerms, MASK } from './patterns.js';

const BODY_PART = loadTerms('body-parts').source;
const STATE = loadTerms('body-states').source;
const ACTION = loadTerms('body-actions').source;
const BODY_IDIOM = loadTerms('body-idioms', 'g');
const HEALTH_CONCERN = loadTerms('concerns');
const TECHNIQUE_TOPIC = loadTerms('technique');
const PLANNING_TOPIC = loadTerms('planning');

const OWNER = '(?:his|her|my|their|sons|daughters|kids|childs)';
const SIDE = '(?:(?:left|right|lower|upper|big|little|hitting|playing|serving|tossing) )?';
const listWords = (maxCount) => `(?: [^ .?!\\n]+){0,${maxCount}}? `;

const BODY_COMPLAINT = new RegExp(
  [
    `${BODY_PART},?${listWords(3)}${STATE}`,
    `${ACTION} (?:at )?(?:the (?:back|side|inside|outside|top|front) of )?(?:(?:${OWNER}|an?|the|both) )?${SIDE}${BODY_PART}`,
    `\\b(?:hit|struck|smacked|whacked|ball|racquet|racket)${listWords(4)}(?:in|on|to) (?:${OWNER}|the) (?:\\w+ of \\w+ )?(?:head|face|eye|temple|throat|nose|mouth|ear)\\b`,
    `\\bthe (?:back|side|inside|outside|top|front|bottom|base) of ${OWNER} ${SIDE}(?!hand)${BODY_PART}`,
    `\\bhit (?:the back of )?${OWNER} head\\b|\\bwent over on\\b`,
  ].join('|'),
);
const ANY_BODY_PART = new RegExp(BODY_PART);

/** True for a complaint about a body part, and for a body part outside any talk of technique. */
export function hasBodyComplaint(text) {
  const literalText = text.replace(BODY_IDIOM, MASK);
  return (
    BODY_COMPLAINT.test(text) || (ANY_BODY_PART.test(literalText) && !TECHNIQUE_TOPIC.test(text))
  );
}

/** True for "is that normal?" or "she is exhausted" outside any talk of technique or planning. */
export function hasHealthConcern(text) {
  return HEALTH_CONCERN.test(text) && !TECHNIQUE_TOPIC.test(text) && !PLANNING_TOPIC.test(text);
}
