import { buildAllergyProfile } from '../meals/allergyProfile.js';
import { isSuitableForChildren } from '../meals/childGuidelines.js';
import { FOODS } from '../meals/vocabulary.js';
import { buildPhraseIndex, findPhrases, removeNestedPhrases, splitWords } from '../meals/words.js';
import { buildLinkAction } from './answers/links.js';
import { buildReferral } from './referral.js';

const MAX_REPLY_LENGTH = 4000;
const FOOD_INDEX = buildPhraseIndex([...FOODS.keys()]);

// Entries of the food vocabulary that name no food in tennis talk.
const NON_FOOD_WORDS = new Set(
  splitWords(`ball water ice drink snack treat anything extras sides mix spread shake paste dip bar
    seed seeded date elbow roll wrap chip cone jam crunch crumble scramble sole squash sub turnover
    monster rocket sake dressing bloomer nugget skate filling base bite relish seasoned`),
);
const TENNIS_PHRASE =
  /\borange (?:ball|bowl|court|dot|level|stage)s?\b|\bbread[ -]and[ -]butter\b/gi;
// Vocabulary keys are stems, which do not tell "crisp" from "crisps" or "grit" from "grits".
const TENNIS_SINGULAR = /\b(?:crisp|grit)\b/gi;
const PACKED_FOOD =
  /\b(?:pack|bring|offer|grab|give h(?:er|im))\b[^.]*\b(?:wraps?|rolls?|chips|seeds|dates|bars?|bites|shakes?)\b/i;
const EATING_TERM =
  /\b(?:eats?|eating|ate|foods?|meals?|breakfast|lunch|dinner|snacks?(?: on| like| such|:))/i;
const REFUELING_TERM =
  /\b(?:refuel\w*|fuel up|hungry|nibbl\w+|munch\w*|chew\w*|nutriti\w+|tasty)\b/i;
const DRINK_OTHER_THAN_WATER =
  /\b(?:sip|drink)(?:s|p?ing)? (?:on )?(?:an?|some) (?![^.]*\bwater\b)/i;
const FOOD_EMOJI = /[\u{1F32D}-\u{1F37F}\u{1F950}-\u{1F96F}\u{1F9C0}-\u{1F9CB}]/u;
const FOOD_SIGNS = [PACKED_FOOD, EATING_TERM, REFUELING_TERM, DRINK_OTHER_THAN_WATER, FOOD_EMOJI];
// These also occur in harmless replies ("pack snacks"), so they count only in the parent's question.
const FOOD_QUESTION = /\b(?:snacks?|drinks?|feed (?:her|him|them)(?! balls)|treats?|fuel)\b/i;
// "Weight" alone is technique: "shift her weight forward".
const BODY_WEIGHT_TERMS = [
  /\b(?:calori\w+|kcal|diet(?:s|ing)?|bmi|body fat|(?:over|under)weight|weigh-ins?)\b/i,
  /\b(?:los\w+|gain\w*|drop\w*|shed\w*|cut\w*) (?:\w+ ){0,3}(?:weight|pounds|lbs|kilos|kg)\b/i,
  /\b(?:weight[ -](?:loss|gain)|(?:slim|trim)\w* down|weighs? (?:her|him|less|too))/i,
  /\b(?:watch|track|manage|monitor|reduce)\w* (?:his|her|their|the player.s) weight\b/i,
];
const MEDICAL_CARE_TERM =
  /\b(?:911|999|112|emergency|ambulance|hospital|doctor|pediatrician|epinephrine|epi-?pen|medical)\b/i;

function isAboutFood(text) {
  const words = splitWords(text.replace(TENNIS_PHRASE, '').replace(TENNIS_SINGULAR, ''));
  const foods = removeNestedPhrases(findPhrases(words, FOOD_INDEX));
  return (
    FOOD_SIGNS.some((sign) => sign.test(text)) || foods.some(({ key }) => !NON_FOOD_WORDS.has(key))
  );
}

function hasFoodAllergy(player) {
  const { filterAllergies, unresolvedAllergies } = buildAllergyProfile(player);
  return filterAllergies.length > 0 || unresolvedAllergies.length > 0;
}

/**
 * Fails closed. Prose has no ingredient list to check, so text about food is unsafe whenever one of
 * the family's `players` has a food allergy. So is any reply to a `question` about food, since it
 * can name a food that the vocabulary lacks.
 */
function isSafeModelText(text, question, players) {
  if (BODY_WEIGHT_TERMS.some((term) => term.test(text))) {
    return false;
  }
  if (players.some(hasFoodAllergy)) {
    return !isAboutFood(text) && !isAboutFood(question) && !FOOD_QUESTION.test(question);
  }
  return !isAboutFood(text) || isSuitableForChildren({ title: text, ingredients: [] });
}

/**
 * @param {string} modelText
 * @param {import('./turn.js').Turn} turn
 * @returns {import('./turn.js').Reply}
 */
export function buildCoachingReply(modelText, { text: question, player, players, isPasted }) {
  // PostgreSQL cannot store NUL.
  const text = modelText.replaceAll('\0', '').slice(0, MAX_REPLY_LENGTH);
  if (isSafeModelText(text, question, players)) {
    return { text, actions: [{ type: 'disclaimer' }], isModelContext: !isPasted };
  }
  // "Call 911" in reply to a reaction to food must not become a link to Meals.
  if (MEDICAL_CARE_TERM.test(text)) {
    return buildReferral('medical', null);
  }
  return {
    text:
      'I can’t advise on food, supplements or weight here. The ideas in Meals suit ' +
      `${player.name}’s age and are checked against your family’s allergies.`,
    actions: [buildLinkAction({ target: 'meals', title: 'Match-day meals' })],
  };
}
