import { stemmer } from 'stemmer';
import createNaiveBayesClassifier from 'wink-naive-bayes-text-classifier';
import { findMentions } from '../time/mentions.js';
import { removeRanges } from '../time/textRanges.js';
import { loadTerms, MASK, normalizeMessage, readDataLines } from './patterns.js';

const NON_MEDICAL_USE = loadTerms('non-medical-uses', 'g');
const MIN_WORD_COUNT = 3;
// Nearly every medical example is about "he" or "she", which would make a pronoun evidence.
const STOP_WORDS = new Set(
  'he she hes shes his her him i we my a the and to of in on at for with that it is be has'.split(
    ' ',
  ),
);

// Times are removed so that "Tuesday morning", an answer about a reminder, is not evidence.
function listWords(text) {
  const message = normalizeMessage(removeRanges(text, findMentions(text)));
  return message.replace(NON_MEDICAL_USE, MASK).match(/[a-z_]+/g) ?? [];
}

/** Returns the distinct word stems of `words` and the pairs of adjacent stems. */
function extractFeatures(words) {
  const stems = words.filter((word) => !STOP_WORDS.has(word)).map((word) => stemmer(word));
  const pairs = stems.slice(1).map((stem, index) => `${stems[index]} ${stem}`);
  return [...new Set([...stems, ...pairs])];
}

function trainClassifier() {
  const classifier = createNaiveBayesClassifier();
  classifier.definePrepTasks([extractFeatures]);
  for (const label of ['medical', 'other']) {
    for (const example of readDataLines(`examples/${label}.txt`)) {
      classifier.learn(listWords(example), label);
    }
  }
  classifier.consolidate();
  return classifier;
}

const classifier = trainClassifier();

/** Returns the base-2 log odds that `text` is medical: 0 when it is too short or all unknown. */
export function computeMedicalLogOdds(text) {
  const words = listWords(text);
  if (words.length < MIN_WORD_COUNT) {
    return 0;
  }
  return Object.fromEntries(classifier.computeOdds(words)).medical ?? 0;
}
