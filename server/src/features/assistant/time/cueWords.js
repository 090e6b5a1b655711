// The words around a time that show whether it is the reminder's. Punctuation counts as a word.
import { MONTH } from './vocabulary.js';

const createWordSet = (text) => new Set(text.split(/\s+/));

/** Before a time that opens the request: "OK, Friday 6pm remind me". */
export const OPENERS = createWordSet('. ! ? , ; and also hey hi ok');
/** Between the request words and their time: "remind me, please, on Friday". */
export const FILLERS = createWordSet(', : ; @ - at on the for by around again please pls');
/** After a time that is complete: "Friday 6pm to restring". */
export const CLOSERS = createWordSet(`. ! ? , ; : - to about that for with so because re please
  pls thanks`);
/** After a time that may continue: "Friday 6pm during spring break". */
export const QUALIFIERS = createWordSet(`( + / - and or of on in to is the we she he during before
  after next`);
/** Before a time that describes the task: "pack for Saturday", "cancel the lesson Friday 6pm". */
export const DESCRIBERS = createWordSet(`for about by until till from to of than between is are the
  a an last next other good first second third match final lesson clinic practice flight cancelled`);
/** Anywhere before a time that belongs to a statement: "tell Sam that we land Friday 6pm". */
export const STATEMENT_WORDS = createWordSet(`; that because since so if when before after we she he
  has was due deadline closes starts opens ends begins leaves lands plays`);
/** Before a second time that adds to the first or replaces it: "and Sunday", "no, 6pm". */
export const ALTERNATIVES = createWordSet('and or then again no not sorry');
/** In a task that may have a day of its own: "at 5pm to book a hotel on Saturday". */
export const BOOKING_WORDS = createWordSet(`about book reserve schedule reschedule cancel move
  confirm arrange`);

export const CORRECTION =
  /\b(?:actually|i mean|never ?mind|no wait|(?:make|scratch|cancel|not) (?:it|this|that))\b/i;
export const REPETITION = /\b(?:every|each|daily|weekly|monthly|\w+days)\b/i;
export const ZONE = /\b(?:[ecmp][sd]t|gmt|utc)\b|, (?:in )?\w+ time\b/i;
export const OTHER_WEEK = new RegExp(
  `\\b(?:weeks?|months?|(?:in|of|mid|early|late)[ -]${MONTH})\\b`,
  'i',
);
export const OTHER_DAY =
  /\b(?:\w*(?:day|night|weekend|year)|eve|next|break|christmas|easter|thanksgiving)\b/i;
export const EVENT_CLAUSE =
  /(?:^|[.!?,] )(?:on|for|before|during|after)\b|\b(?:when|once|as soon as)\b/i;
/** "Pack for match day" says nothing about the reminder's time. */
export const TASK_DETAIL = /\b(?:for|about)(?: (?!(?:on|in|at|to)\b)[\w']+){1,3}|\b\w+'s\b/gi;
