import { beforeEach, describe, expect, it, vi } from 'vitest';
import { buildPlayer } from '../../../test/builders.js';
import { useAiTestServer } from '../../../test/useAiTestServer.js';
import { recheckOutdatedMeals } from './recheckMeals.js';

const RICE = { title: 'Rice bowl', timing: 'pre_match', ingredients: ['rice', 'chicken'] };
const SATAY = { title: 'Noodles', timing: 'post_match', ingredients: ['rice noodles', 'satay'] };

const ai = { requestData: vi.fn() };
const server = useAiTestServer({ ai });
let owner;

beforeEach(async () => {
  ai.requestData.mockReset().mockResolvedValue({ meals: [RICE, SATAY] });
  owner = await server.signInWithConsent();
});

const createPlayer = (fields) => owner.create('/v1/players', buildPlayer(fields));
const updatePlayer = (player, patch) => owner.patch(`/v1/players/${player.id}`, patch);
const suggestMeals = (player, user = owner) =>
  user.post(`/v1/players/${player.id}/meal-suggestions`);

async function listMeals() {
  const { body } = await owner.get('/v1/meal-suggestions');
  return body.sort((left, right) => left.title.localeCompare(right.title));
}

async function createPlayerWithMeals(fields) {
  const player = await createPlayer(fields);
  await suggestMeals(player);
  return player;
}

describe('suggesting meals', () => {
  it('saves and returns only the safe meals, with the allergies that they avoid', async () => {
    const player = await createPlayer({ allergies: ['peanut'] });

    const { body } = await suggestMeals(player);

    expect(body).toMatchObject([
      { ...RICE, playerId: player.id, avoidedAllergens: ['peanut'], checkedAllergies: ['peanut'] },
    ]);
    expect(await listMeals()).toEqual(body);
  });

  it('returns an empty list when no meal is safe', async () => {
    const response = await suggestMeals(await createPlayer({ allergies: ['rice'] }));

    expect(response).toMatchObject({ status: 200, body: [] });
  });

  it('sends the model only the age and the allergies', async () => {
    await createPlayerWithMeals({ birthDate: '2012-06-01', allergies: ['egg'] });

    expect(ai.requestData.mock.calls[0][0].input).toEqual({ age: 14, allergies: ['egg'] });
  });

  it('applies an allergy that is added while the model is answering', async () => {
    const player = await createPlayer();
    ai.requestData.mockImplementation(async () => {
      await updatePlayer(player, { addAllergies: ['peanut'] });
      return { meals: [RICE, SATAY] };
    });

    const { body } = await suggestMeals(player);

    expect(body).toMatchObject([{ title: RICE.title, checkedAllergies: ['peanut'] }]);
  });

  it('drops "120 grams flour" for a gluten allergy', async () => {
    ai.requestData.mockResolvedValue({ meals: [{ ...RICE, ingredients: ['120 grams flour'] }] });

    await createPlayerWithMeals({ allergies: ['gluten'] });

    expect(await listMeals()).toEqual([]);
  });

  it('keeps a safe meal whose ingredients have harmless words', async () => {
    const ingredients = [
      '2 carrots, halved lengthwise',
      '1 cup rice, more as needed',
      '2 Idaho potatoes',
    ];
    ai.requestData.mockResolvedValue({ meals: [{ ...RICE, ingredients }] });

    await createPlayerWithMeals({ allergies: ['gluten'] });

    expect(await listMeals()).toMatchObject([{ ingredients }]);
  });

  it('drops a meal with caffeine for a player with no allergy', async () => {
    ai.requestData.mockResolvedValue({ meals: [{ ...RICE, ingredients: ['rice', 'cola'] }] });

    await createPlayerWithMeals();

    expect(await listMeals()).toEqual([]);
  });

  it('saves a repeated meal once', async () => {
    const player = await createPlayerWithMeals();

    await suggestMeals(player);

    expect(await listMeals()).toHaveLength(2);
  });

  it('notes the sibling for whom a meal is unsafe', async () => {
    const sibling = await createPlayer({ name: 'Leo', allergies: ['peanut'] });

    await createPlayerWithMeals();

    expect(await listMeals()).toMatchObject([
      { title: SATAY.title, unsafeSiblingIds: [sibling.id] },
      { title: RICE.title, unsafeSiblingIds: [] },
    ]);
  });
});

describe('unresolved allergies', () => {
  it('names the allergy without asking the model', async () => {
    const response = await suggestMeals(await createPlayer({ allergies: ['egg', 'latex'] }));

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'unresolved_allergies', errors: [{ detail: 'latex' }] },
    });
    expect(ai.requestData).not.toHaveBeenCalled();
  });

  it('suggests meals once the allergy is marked as not a food', async () => {
    await createPlayerWithMeals({ allergies: ['latex'], nonFoodAllergies: ['latex'] });

    const [meal] = await listMeals();
    expect(meal).toMatchObject({ avoidedAllergens: [], checkedAllergies: ['latex'] });
  });

  it('still avoids a food that a marked allergy mentions', async () => {
    const allergies = ['peanuts and latex'];

    await createPlayerWithMeals({ allergies, nonFoodAllergies: allergies });

    expect(await listMeals()).toMatchObject([{ title: RICE.title }]);
  });
});

describe('changing allergies', () => {
  it('deletes the unsafe meals and records the check on the others', async () => {
    const player = await createPlayerWithMeals();
    const [satay, rice] = await listMeals();
    const { cursor } = await owner.pull();

    await updatePlayer(player, { addAllergies: ['peanut'] });

    expect(await owner.pull(cursor)).toMatchObject({
      changes: { mealSuggestions: [{ id: rice.id, checkedAllergies: ['peanut'] }] },
      deletions: { mealSuggestions: [satay.id] },
    });
  });

  it('keeps the meals, unchecked, when the new allergy is unresolved', async () => {
    const player = await createPlayerWithMeals();

    await updatePlayer(player, { addAllergies: ['latex'] });

    expect(await listMeals()).toMatchObject([{ checkedAllergies: [] }, { checkedAllergies: [] }]);
  });

  it('checks the meals when the allergy is marked as not a food', async () => {
    const player = await createPlayerWithMeals();
    await updatePlayer(player, { addAllergies: ['latex'] });

    await updatePlayer(player, { nonFoodAllergies: ['latex'] });

    const [meal] = await listMeals();
    expect(meal.checkedAllergies).toEqual(['latex']);
  });

  it('notes a new sibling on the saved meals', async () => {
    await createPlayerWithMeals();

    const sibling = await createPlayer({ name: 'Leo', allergies: ['peanut'] });

    const [satay] = await listMeals();
    expect(satay.unsafeSiblingIds).toEqual([sibling.id]);
  });
});

describe('deleting', () => {
  it('deletes one meal', async () => {
    await createPlayerWithMeals();
    const [satay, rice] = await listMeals();

    await owner.delete(`/v1/meal-suggestions/${satay.id}`);

    expect(await listMeals()).toEqual([rice]);
  });

  it('deletes the meals with their player', async () => {
    const player = await createPlayerWithMeals();

    await owner.delete(`/v1/players/${player.id}`);

    expect(await listMeals()).toEqual([]);
  });
});

describe('access', () => {
  it('sends the model nothing for a user who has not consented', async () => {
    await owner.patch('/v1/me', { hasAiConsent: false });

    await suggestMeals(await createPlayer()).expect(200);

    expect(ai.requestData).not.toHaveBeenCalled();
  });

  it('refuses a view-only member', async () => {
    const { body } = await suggestMeals(await createPlayer(), await server.addMember(owner));

    expect(body.code).toBe('forbidden');
  });

  it("answers 404 for another family's player", async () => {
    const response = await suggestMeals(await createPlayer(), await server.signInWithConsent());

    expect(response.status).toBe(404);
  });

  it('rejects a meal that a client writes itself', async () => {
    const response = await owner.post('/v1/meal-suggestions', SATAY);

    expect(response.status).toBe(405);
  });
});

describe('a release that changes the filter', () => {
  /** Stores `ingredients` in a meal as if an earlier filter had passed them. */
  async function saveWithEarlierFilter(ingredients) {
    const player = await createPlayerWithMeals({ allergies: ['peanut'] });
    await server.db('mealSuggestions').where({ playerId: player.id }).update({ ingredients });
    await server.db('families').update({ mealFilterVersion: 'earlier' });
  }

  it.each(['satay', 'espresso'])('deletes a saved meal with %s', async (ingredient) => {
    await saveWithEarlierFilter([ingredient]);

    await recheckOutdatedMeals(server.dependencies);

    expect(await listMeals()).toEqual([]);
  });

  it('keeps a saved meal that still passes', async () => {
    await saveWithEarlierFilter(['rice']);

    await recheckOutdatedMeals(server.dependencies);

    expect(await listMeals()).toHaveLength(1);
  });

  it('rechecks a family once', async () => {
    await saveWithEarlierFilter(['rice']);
    await recheckOutdatedMeals(server.dependencies);
    const listRevisions = () => server.db('families').orderBy('id').pluck('revision');
    const expected = await listRevisions();

    await recheckOutdatedMeals(server.dependencies);

    expect(await listRevisions()).toEqual(expected);
  });
});
