import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { filterSafeMeals, resolveAllergies } from './allergenFilter.js';
import { getPossibleContents } from './foodText.js';
import { FOODS, MODIFIERS } from './vocabulary.js';

function isKept(allergy, ingredients, title = 'Lunch') {
  return filterSafeMeals([{ title, ingredients: [ingredients].flat() }], [allergy]).length === 1;
}

/** Returns the base foods of `name` that the filter does not find in `line`. */
function findHiddenFoods(name, line) {
  const lineContents = getPossibleContents(line);
  return [...getPossibleContents(name)].filter((food) => !lineContents.has(food));
}

describe('filterSafeMeals', () => {
  it('returns only the safe meals', () => {
    const riceBowl = { title: 'Rice bowl', ingredients: ['white rice', 'chicken'] };
    const toast = { title: 'Toast', ingredients: ['toast', 'peanut butter'] };

    expect(filterSafeMeals([toast, riceBowl], ['peanut'])).toEqual([riceBowl]);
  });

  it.each([
    ['peanut', 'groundnut oil'],
    ['milk', 'calcium caseinate'],
    ['egg', 'lysozyme'],
    ['sulphite', 'dried pear (E224)'],
    ['shellfish', 'yabbies'],
  ])('drops another name of %s: %s', (allergy, ingredient) => {
    expect(isKept(allergy, ingredient)).toBe(false);
  });

  it.each([
    ['egg', 'chicken salad'],
    ['fish', 'Caesar salad'],
    ['sesame', 'falafel'],
    ['celery', 'chicken stock'],
    ['corn', 'sports drink'],
    ['nightshades', 'pizza'],
    ['citrus', 'guacamole'],
    ['legumes', 'hoisin sauce'],
    ['alpha-gal', 'marshmallows'],
    ['kiwi', 'fruit salad'],
  ])('drops a dish that ordinarily contains %s: %s', (allergy, ingredient) => {
    expect(isKept(allergy, ingredient)).toBe(false);
  });

  it.each([
    ['milk', '1½ cups coconut milk'],
    ['milk', 'cream of tartar'],
    ['egg', 'Eggplants, diced'],
    ['tree_nut', 'chestnut mushrooms'],
    ['shellfish', 'oyster mushrooms'],
    ['wheat', '80g buckwheat flour'],
    ['nightshades', 'sweet potato'],
  ])('keeps a food that only sounds like %s: %s', (allergy, ingredient) => {
    expect(isKept(allergy, ingredient)).toBe(true);
  });

  it.each(['coconut cream cheese', 'almond milk chocolate', 'coconut, milk'])(
    'drops an ingredient that can be read as containing milk: %s',
    (ingredient) => {
      expect(isKept('milk', ingredient)).toBe(false);
    },
  );

  it.each(['zorblax', 'rice with zorblax', 'rice 🥜', '花生', 'house sauce', 'a handful', ''])(
    'drops an ingredient that the vocabulary cannot account for: "%s"',
    (ingredient) => {
      expect(isKept('peanut', ingredient)).toBe(false);
    },
  );

  it('drops a juice whose fruit is not named', () => {
    expect(isKept('citrus', 'rice and juice')).toBe(false);
  });

  it('drops a meal with no ingredients', () => {
    expect(isKept('peanut', [])).toBe(false);
  });

  it('drops every meal while an allergy is unresolved', () => {
    expect(isKept('zorblax', 'white rice')).toBe(false);
  });

  it('keeps an unknown ingredient when there is no allergy', () => {
    const meals = [{ title: 'Lunch', ingredients: ['zorblax'] }];

    expect(filterSafeMeals(meals, [])).toEqual(meals);
  });

  it('drops an allergen whichever food is listed with it', () => {
    const foodName = fc.constantFrom(...FOODS.keys());
    const separator = fc.constantFrom(', ', ' and ', ' with ', ' or ');

    fc.assert(
      fc.property(foodName, separator, (name, text) => !isKept('peanut', `${name}${text}peanuts`)),
    );
  });
});

describe('quantities, units and preparation words', () => {
  it.each([
    ['gluten', '120 grams flour'],
    ['gluten', '120 gram flour'],
    ['wheat', '100 buckwheat noodles'],
    ['egg', 'just eggs'],
    ['peanut', 'chopped salad'],
    ['mung bean', '1 glass noodles'],
  ])('do not hide %s in "%s"', (allergy, ingredient) => {
    expect(isKept(allergy, ingredient)).toBe(false);
  });

  it.each([
    '2 carrots, halved lengthwise',
    '1 cup rice, more as needed',
    '2 Idaho potatoes',
    'chicken breast, patted dry',
    'a hundred grams of rice, cooked according to package directions',
    'salt, if desired',
    '120 g chickpea flour',
    '100% buckwheat noodles',
  ])('do not drop the safe line "%s"', (ingredient) => {
    expect(isKept('gluten', ingredient)).toBe(true);
  });

  it('never make an unsafe line safe', () => {
    const modifier = fc.oneof(fc.constantFrom(...MODIFIERS), fc.nat(500).map(String));
    const modifiers = fc.array(modifier, { maxLength: 3 }).map((words) => words.join(' '));
    const foodName = fc.constantFrom(...FOODS.keys());

    fc.assert(
      fc.property(modifiers, foodName, modifiers, (prefix, name, suffix) => {
        expect(findHiddenFoods(name, `${prefix} ${name} ${suffix}`)).toEqual([]);
      }),
      { numRuns: 2000 },
    );
  });

  it('hide no food when they form the name of another food with it', () => {
    const pairs = [...FOODS.keys()].flatMap((line) => {
      const words = line.split(' ');
      return [
        ...(MODIFIERS.has(words[0]) ? [{ name: words.slice(1).join(' '), line }] : []),
        ...(MODIFIERS.has(words.at(-1)) ? [{ name: words.slice(0, -1).join(' '), line }] : []),
      ].filter(({ name }) => FOODS.has(name));
    });

    expect(pairs).toContainEqual({ name: 'flour', line: 'gram flour' });
    expect(pairs.filter(({ name, line }) => findHiddenFoods(name, line).length > 0)).toEqual([]);
  });
});

describe('"free from" claims', () => {
  it.each([
    ['gluten', 'gluten-free oats'],
    ['gluten', 'bread (gluten-free)'],
    ['gluten', 'gluten-free, dairy-free crackers'],
    ['egg', 'vegan mayo'],
  ])('keeps a version without %s: %s', (allergy, ingredient) => {
    expect(isKept(allergy, ingredient)).toBe(true);
  });

  it.each([
    ['milk', 'lactose-free milk'],
    ['milk', 'butter-free pancakes'],
    ['gluten', 'wheat-free bread'],
    ['oats', 'gluten-free oats'],
    ['egg', '2 eggs free-range'],
  ])('drops a claim that does not rule out %s: %s', (allergy, ingredient) => {
    expect(isKept(allergy, ingredient)).toBe(false);
  });

  it.each([
    'dairy-free bread with butter',
    'dairy-free granola stirred into yogurt',
    'cheese, crackers (dairy-free)',
  ])('does not extend a claim to another food: %s', (ingredient) => {
    expect(isKept('milk', ingredient)).toBe(false);
  });

  it.each(['regular or dairy-free yogurt', 'yogurt (dairy-free, optional)'])(
    'ignores a claim that is only an option: %s',
    (ingredient) => {
      expect(isKept('milk', ingredient)).toBe(false);
    },
  );

  it('ignores a claim that contradicts the food', () => {
    expect(isKept('tree_nut', 'nut-free almond butter')).toBe(false);
  });

  it('drops a substitute that may be made of the allergen', () => {
    expect(isKept('tree_nut', 'dairy-free cheese')).toBe(false);
  });
});

describe('titles', () => {
  it.each(['Pad thai', 'Peanutty power bowl', 'Rice 🥜'])(
    'drops a meal whose title implies the allergen: %s',
    (title) => {
      expect(isKept('peanut', 'rice noodles', title)).toBe(false);
    },
  );

  it('keeps a title whose other words are not foods', () => {
    expect(isKept('peanut', 'banana', "Champion's banana smoothie")).toBe(true);
  });
});

describe('resolveAllergies', () => {
  it.each([
    ['Dairy', 'dairy'],
    ['coeliac disease', 'barley'],
    ['penut', 'peanut'],
    ['mlik', 'dairy'],
    ['seseme seeds', 'sesame'],
    ['nuts', 'peanut'],
    ['nuts', 'walnut'],
    ['cashews', 'pistachio'],
    ['eggs and milk', 'dairy'],
    ['egg soy milk', 'dairy'],
    ['Kiwi (severe, carries an EpiPen)', 'kiwi'],
  ])('resolves "%s" to include %s', (allergy, food) => {
    expect(resolveAllergies([allergy]).avoidedFoods).toContain(food);
  });

  it.each(['latex', 'cats', 'peanuts and zorblax', 'everything except rice', 'sauce', 'severe'])(
    'reports "%s" as unresolved',
    (allergy) => {
      expect(resolveAllergies(['egg', allergy]).unresolvedAllergies).toEqual([allergy]);
    },
  );
});
