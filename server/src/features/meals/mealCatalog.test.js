import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { buildPlayer } from '../../../test/builders.js';
import { useTestServer } from '../../../test/useTestServer.js';
import { AiError } from '../../adapters/aiClient.js';
import { getMealContents, isFreeOf, resolveAllergies } from './allergenFilter.js';
import { isSuitableForChildren } from './childGuidelines.js';
import { pickCatalogMeals } from './mealCatalog.js';
import { COMMON_ALLERGIES, UNKNOWN_CONTENT } from './vocabulary.js';

const CATALOG = parse(readFileSync(new URL('./catalog.yaml', import.meta.url), 'utf8'));
const MEALS = Object.values(CATALOG).flat();
const TIMINGS = ['pre_match', 'between_matches', 'post_match'];

const listTitles = (meals) => meals.map(({ title }) => title);
const getTimings = (meals) => new Set(meals.map(({ timing }) => timing));

function listTriples(items) {
  return items.flatMap((first, firstIndex) =>
    items
      .slice(firstIndex + 1)
      .flatMap((second, index, rest) =>
        rest.slice(index + 1).map((third) => [first, second, third]),
      ),
  );
}

describe('the catalog', () => {
  it('has only meals that suit a child', () => {
    expect(MEALS.filter((meal) => !isSuitableForChildren(meal))).toEqual([]);
  });

  it('has only ingredients that the vocabulary accounts for', () => {
    expect(MEALS.filter((meal) => getMealContents(meal).has(UNKNOWN_CONTENT))).toEqual([]);
  });

  it.each(
    TIMINGS.flatMap((timing) => ['young_child', 'child', 'teen'].map((band) => [timing, band])),
  )('has a %s meal for a %s with any three common allergies', (timing, ageBand) => {
    const meals = CATALOG[timing].filter(({ ageBands }) => ageBands.includes(ageBand));
    const mealContents = meals.map(getMealContents);
    const allergies = [...COMMON_ALLERGIES].map((name) => {
      const { avoidedFoods } = resolveAllergies([name]);
      return { name, isSafe: mealContents.map((contents) => isFreeOf(contents, avoidedFoods)) };
    });

    const triplesWithoutMeal = listTriples(allergies).filter(
      (triple) => !meals.some((meal, index) => triple.every(({ isSafe }) => isSafe[index])),
    );

    expect(triplesWithoutMeal.map((triple) => triple.map(({ name }) => name))).toEqual([]);
  });
});

describe('pickCatalogMeals', () => {
  it.each([
    [4, 'young_child'],
    [12, 'child'],
    [13, 'teen'],
  ])('at age %i picks from the %s band', (age, ageBand) => {
    const bandMeals = MEALS.filter(({ ageBands }) => ageBands.includes(ageBand));

    const meals = pickCatalogMeals({ age, allergies: [], savedMeals: bandMeals });

    expect(listTitles(bandMeals)).toEqual(expect.arrayContaining(listTitles(meals)));
  });

  it('repeats the oldest meals once all are saved', () => {
    const meals = pickCatalogMeals({ age: 10, allergies: [], savedMeals: MEALS });

    expect(listTitles(meals.slice(0, 2))).toEqual(listTitles(MEALS.slice(0, 2)));
  });
});

async function createMealRequest(server, playerFields) {
  const owner = await server.signIn();
  await owner.patch('/v1/me', { hasAiConsent: true });
  const player = await owner.create('/v1/players', buildPlayer(playerFields));
  return async () =>
    (await owner.post(`/v1/players/${player.id}/meal-suggestions`).expect(200)).body;
}

describe('with no model', () => {
  const server = useTestServer();

  it('suggests a meal for each timing to a child with three allergies', async () => {
    const requestMeals = await createMealRequest(server, { allergies: ['milk', 'egg', 'gluten'] });

    expect(getTimings(await requestMeals())).toEqual(new Set(TIMINGS));
  });

  it('suggests other meals on the next request', async () => {
    const requestMeals = await createMealRequest(server);

    const meals = [...(await requestMeals()), ...(await requestMeals())];

    expect(new Set(listTitles(meals)).size).toBe(12);
  });
});

describe('with a model that fails', () => {
  const requestData = () => Promise.reject(new AiError('ai_timeout', 'timed out'));
  const server = useTestServer(() => ({ ai: { requestData } }));

  it('suggests meals from the catalog', async () => {
    const requestMeals = await createMealRequest(server);

    expect(await requestMeals()).toHaveLength(6);
  });
});

describe('with the quota used', () => {
  const requestData = async () => ({ meals: [] });
  const server = useTestServer(() => ({ ai: { requestData }, config: { aiDailyQuota: 1 } }));

  it('suggests meals from the catalog', async () => {
    const requestMeals = await createMealRequest(server);
    await requestMeals();

    expect(await requestMeals()).toHaveLength(6);
  });
});
