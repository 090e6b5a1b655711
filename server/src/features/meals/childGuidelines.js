import { getNamedContents } from './foodText.js';

const RESTRICTED_FOODS = ['caffeine', 'alcohol', 'supplement'];
const CALORIE_OR_WEIGHT_TERM =
  /calori|kcal|kilojoule|\b(\d*(cals?|kj)|weigh\w*|diet(s|ing)?|slim\w*|skinny|macros?|keto|detox|bmi|guilt\w*|(fat|carb)[ -](burn\w*|loss)|(body|burns?) fat|low[ -]carb)\b/i;

function isSuitableText(text) {
  const contents = getNamedContents(text);
  return (
    !CALORIE_OR_WEIGHT_TERM.test(text) && RESTRICTED_FOODS.every((food) => !contents.has(food))
  );
}

/**
 * Rules out caffeine, energy drinks, alcohol, supplements and talk of calories or weight.
 *
 * @param {{title: string, ingredients: string[]}} meal
 */
export function isSuitableForChildren({ title, ingredients }) {
  return [title, ...ingredients].every(isSuitableText);
}
