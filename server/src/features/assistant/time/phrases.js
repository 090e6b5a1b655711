import { FORMS } from './forms.js';
import { mergeParts } from './timeParts.js';

/** @typedef {{ start: number, end: number, parts: import('./timeParts.js').TimeParts }} Phrase */

const ONLY_CONNECTORS = /^(?:[ ,.@(-]|\b(?:at|on|the|of|by|around)\b)*$/i;

// A form matches whole words only, and no possessive: "tomorrow's match" describes a task.
const MATCHERS = Object.values(FORMS).map(([source, parse]) => ({
  pattern: new RegExp(`(?<![\\w$])(?:${source})(?!\\w|'s)`, 'gi'),
  parse,
}));

const getLength = ({ start, end }) => end - start;

/** @returns {Phrase[]} One for each match of a form, in order. Of two that overlap, the longer. */
function findMentions(text) {
  const matches = MATCHERS.flatMap(({ pattern, parse }) =>
    [...text.matchAll(pattern)].map((match) => ({
      start: match.index,
      end: match.index + match[0].length,
      parts: parse(...match.slice(1).map((group) => group?.toLowerCase())),
    })),
  );
  const mentions = [];
  for (const match of matches.sort((left, right) => getLength(right) - getLength(left))) {
    if (
      match.parts &&
      mentions.every(({ start, end }) => match.end <= start || match.start >= end)
    ) {
      mentions.push(match);
    }
  }
  return mentions.sort((left, right) => left.start - right.start);
}

/** @returns {Phrase[]} Runs of adjacent mentions, such as "Friday", "evening" and "at 7". */
export function findPhrases(text) {
  const phrases = [];
  for (const mention of findMentions(text)) {
    const previous = phrases.at(-1);
    if (previous && ONLY_CONNECTORS.test(text.slice(previous.end, mention.start))) {
      previous.end = mention.end;
      previous.parts = mergeParts([previous.parts, mention.parts]);
    } else if (!mention.parts.zone) {
      // A zone only follows a time: "CT" and "Central" alone belong to the task.
      phrases.push(mention);
    }
  }
  return phrases;
}
