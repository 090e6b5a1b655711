import { findRequestedTime } from './time/phrases.js';
import { removeRanges } from './time/textRanges.js';

const REQUEST_PATTERN =
  /\b(?:(?:remind|remid|remnd|ping|nudge|alert|notify|text|buzz|wake) (?:me|us)(?: up)?|(?:(?:set|add|create|make|schedule|put|need|want|like|get|have|send|give)(?: me| us)?(?: up| in)? (?:an? |another )?)(?:reminder|alarm|alert)|(?:don'?t|do not) let (?:me|us) forget|^remind(?:er)?)\b/i;
const RECALL_PATTERN =
  /^[\s,]*(?:again,? )?(?:how|what|why|which|who|where|whether|when(?:'s| is| does| do| are)\b|when .*\?$)/i;
const NEGATION_PATTERN =
  /\b(?:don'?t|do not|never|stop|no need to|did (?:you|i)|didn'?t(?: you)?|how (?:do|can) i) $/i;

const normalizeText = (text) =>
  text.replace(/[‘’]/g, "'").replace(/[–—]/g, '-').replace(/\s+/g, ' ').trim();

function buildTitle(text, request, timeRanges) {
  const [before, after] = removeRanges(text, timeRanges).split(request.text);
  const cleanText = (fragment = '') =>
    fragment
      .replace(/\s+/g, ' ')
      .replace(
        /^(?:[\s,.:;-]|(?:please|pls|hey|hi|sharp|ish|to|that|about|of|for|re(?!-))\b)+/i,
        '',
      )
      .replace(
        /(?:[\s,.:;!?-]|\b(?:please|pls|thanks|thank you|thx|(?:can|could|would|will) you))+$/i,
        '',
      );
  const title = cleanText(after) || cleanText(before);
  return title.charAt(0).toUpperCase() + title.slice(1);
}

/** True for "remind me to…"; false for "remind me how a tiebreak works" and "don't remind me". */
export function isReminderRequest(message) {
  const text = normalizeText(message);
  const match = REQUEST_PATTERN.exec(text);
  return (
    match !== null &&
    !NEGATION_PATTERN.test(text.slice(0, match.index)) &&
    !RECALL_PATTERN.test(text.slice(match.index + match[0].length))
  );
}

/**
 * Splits a request, or the answer to a follow-up question, into its time and its task.
 *
 * @returns {{parts: import('./time/timeParts.js').TimeParts, title: string}}
 */
export function parseReminderRequest(message) {
  const text = normalizeText(message);
  const match = REQUEST_PATTERN.exec(text);
  const request = match
    ? { start: match.index, end: match.index + match[0].length, text: match[0] }
    : { start: 0, end: 0 };
  const { parts, ranges } = findRequestedTime(text, request);
  return { parts, title: buildTitle(text, request, ranges) };
}
