import { loadTerms, MASK } from './patterns.js';

const TENNIS_TOPICS = ['technique', 'planning', 'coaching'].map((name) => loadTerms(name));
const CHILD = '(?:he|she|hes|shes|his|her|(?:my|our) (?:son|daughter|kid|child|boy|girl)s?)';
const OBSERVATION = '(?:(?:i|we) (?:think|noticed?|saw|found|caught|heard)(?: that)? )?';
// "After the match" and "can he still play" accompany symptoms as often as they do tennis talk.
const NEUTRAL_SETTING =
  /\b(?:after|since) (?:\w+ ){0,3}?(?:match(?:es)?|practice|training|playing|set|tournament|tennis)\b|\b(?:can|should) (?:he|she) (?:still )?play(?= ?\?|$| today| tomorrow)/g;
const STATEMENT = new RegExp(`(?:^|\\n|, )${OBSERVATION}${CHILD} \\w+ \\w`);

/**
 * True for a statement about the child that names no tennis subject. No term list covers every way
 * to describe a symptom, so such a message fails closed.
 */
export function hasUnclearReport(text) {
  const subjectText = text.replace(NEUTRAL_SETTING, '');
  const isAboutTennis =
    text.includes(MASK) || TENNIS_TOPICS.some((topic) => topic.test(subjectText));
  return STATEMENT.test(text) && !isAboutTennis;
}
