import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildMealSuggestion, buildPlayer } from '../../../../dev/jest/builders';
import { createProblem } from '../../../../dev/jest/createFakeApi';
import { renderComponent, renderScreen } from '../../../../dev/jest/render';
import { buildUpdate, saveWrites } from '../../../store';
import { MealsScreen } from './MealsScreen';

const maya = buildPlayer({ name: 'Maya', allergies: ['peanut'] });
const leo = buildPlayer({ name: 'Leo', createdAt: '2099-01-01T00:00:00.000Z' });
const SUGGEST_URL = `/v1/players/${maya.id}/meal-suggestions`;

const buildMeal = (fields) =>
  buildMealSuggestion({
    playerId: maya.id,
    title: 'Rice bowl',
    avoidedAllergens: ['peanut'],
    checkedAllergies: ['peanut'],
    ...fields,
  });

function renderMeals({ player = maya, meals = [], hasAiConsent = true, params } = {}) {
  return renderComponent(<MealsScreen route={{ params }} />, {
    records: { players: [player, leo], mealSuggestions: meals },
    account: buildAccount({ user: { hasAiConsent } }),
  });
}

const getButton = (name) => screen.getByRole('button', { name });

describe('saved meals', () => {
  it('shows the allergens that a meal avoids', async () => {
    await renderMeals({ meals: [buildMeal()] });

    expect(screen.getByText('Avoids peanut')).toBeOnTheScreen();
  });

  it('advises checking labels', async () => {
    await renderMeals();

    expect(screen.getByText(/Always check labels/)).toBeOnTheScreen();
  });

  it('omits the meals of another player', async () => {
    await renderMeals({ meals: [buildMeal({ playerId: leo.id })] });

    expect(screen.getByText('No meals yet')).toBeOnTheScreen();
  });

  it('advises on the gap between matches when no meal is saved', async () => {
    await renderMeals({ params: { timing: 'between_matches' } });

    expect(screen.getByText('Water and a small snack.')).toBeOnTheScreen();
  });

  it('names the sibling for whom a meal may be unsafe', async () => {
    await renderMeals({ meals: [buildMeal({ unsafeSiblingIds: [leo.id] })] });

    expect(screen.getByText('May not be safe for Leo')).toBeOnTheScreen();
  });

  it('hides a meal when an allergy is added offline', async () => {
    const { store, services } = await renderMeals({ meals: [buildMeal()] });
    await act(async () => services.connectivity.emit(false));

    const write = buildUpdate('players', maya.id, { addAllergies: ['rice'] });
    await act(() => store.dispatch(saveWrites([write])));

    expect(screen.queryByText('Rice bowl')).toBeNull();
    expect(screen.getByText('Saved meals are hidden')).toBeOnTheScreen();
  });

  it('deletes a meal through the screen-reader action that stands for the swipe', async () => {
    const { api } = await renderMeals({ meals: [buildMeal()] });

    fireEvent(screen.getByText('Rice bowl'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    await waitFor(() => expect(api.list('mealSuggestions')).toEqual([]));
  });

  it('shows the meals of the player that the route names', async () => {
    await renderMeals({ meals: [buildMeal({ playerId: leo.id })], params: { playerId: leo.id } });

    expect(screen.getByText('Rice bowl')).toBeOnTheScreen();
  });

  it('shows a view-only member the view-only state', async () => {
    await renderScreen('Meals', { account: buildAccount({ access: 'calendar', role: 'member' }) });

    expect(screen.getByText('You have view-only access')).toBeOnTheScreen();
  });
});

describe('timings', () => {
  const meals = [
    buildMeal({ title: 'Dinner', timing: 'post_match', createdAt: '2027-01-09T00:00:00.000Z' }),
    buildMeal({ title: 'Porridge', timing: 'pre_match', createdAt: '2027-01-02T00:00:00.000Z' }),
  ];
  const listTexts = () =>
    screen.getAllByText(/ the match$|Dinner|Porridge/).map(({ props }) => props.children);

  it('groups the meals by timing, in match-day order', async () => {
    await renderMeals({ meals });

    expect(listTexts()).toEqual(['Before the match', 'Porridge', 'After the match', 'Dinner']);
  });

  it('opens at the timing that the route names', async () => {
    await renderMeals({ meals, params: { timing: 'post_match' } });

    expect(listTexts()).toEqual(['After the match', 'Dinner']);
  });

  it('narrows the list to a chosen timing', async () => {
    const { user } = await renderMeals({ meals });

    await user.press(screen.getByRole('radio', { name: 'Before' }));

    expect(listTexts()).toEqual(['Before the match', 'Porridge']);
  });
});

describe('suggesting meals', () => {
  it('shows the meals that the server saved', async () => {
    const { api, user } = await renderMeals();
    api.on('post', SUGGEST_URL, () => {
      const meal = buildMeal();
      api.put('mealSuggestions', meal);
      return [meal];
    });

    await user.press(getButton('Suggest meals'));

    expect(await screen.findByText('Rice bowl')).toBeOnTheScreen();
  });

  it('says so when no meal is safe', async () => {
    const { api, user } = await renderMeals();
    api.on('post', SUGGEST_URL, () => []);

    await user.press(getButton('Suggest meals'));

    expect(await screen.findByText('No safe suggestions; try again')).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    const { api, user } = await renderMeals();
    api.failNext('post', SUGGEST_URL, createProblem(500, 'internal_error'));

    await user.press(getButton('Suggest meals'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('suggests meals without asking for consent to AI requests', async () => {
    const { api, user } = await renderMeals({ hasAiConsent: false });
    api.on('post', SUGGEST_URL, () => []);

    await user.press(getButton('Suggest meals'));

    expect(api.requests.map(({ url }) => url)).toContain(SUGGEST_URL);
  });

  it('waits for consent before it asks for ideas from AI', async () => {
    const { api, user } = await renderMeals({ hasAiConsent: false });

    await user.press(getButton('Use AI for more ideas'));

    expect(getButton(/^Allow/)).toBeOnTheScreen();
    expect(api.requests.map(({ url }) => url)).not.toContain(SUGGEST_URL);
  });

  it('is disabled offline, and says why', async () => {
    const { services } = await renderMeals();

    await act(async () => services.connectivity.emit(false));

    expect(getButton('Suggest meals')).toBeDisabled();
    expect(screen.getByText('Suggestions need a connection.')).toBeOnTheScreen();
  });
});

describe('unresolved allergies', () => {
  const player = { ...maya, allergies: ['peanut', 'latex'] };

  it('names the allergy for which the server refused a request', async () => {
    const { api, user } = await renderMeals({ player });
    const errors = [{ field: 'allergies', code: 'unresolved', detail: 'latex' }];
    api.failNext('post', SUGGEST_URL, createProblem(422, 'unresolved_allergies', { errors }));

    await user.press(getButton('Suggest meals'));

    expect(await screen.findByText('We don’t recognize “latex”')).toBeOnTheScreen();
  });

  it('names the allergy that saved meals could not be checked against', async () => {
    await renderMeals({ player, meals: [buildMeal()] });

    expect(screen.getByText('We don’t recognize “latex”')).toBeOnTheScreen();
  });

  it('allows suggestions once the allergy is marked as not a food', async () => {
    const { api, user } = await renderMeals({ player, meals: [buildMeal()] });

    await user.press(getButton('Not a food: latex'));

    await waitFor(() => expect(api.list('players')[0].nonFoodAllergies).toEqual(['latex']));
    expect(getButton('Suggest meals')).toBeEnabled();
  });

  it('hides the meals when the mark is undone', async () => {
    const { user } = await renderMeals({
      player: { ...player, nonFoodAllergies: ['latex'] },
      meals: [buildMeal({ checkedAllergies: ['peanut', 'latex'] })],
    });

    await user.press(getButton('Undo'));

    expect(await screen.findByText('Saved meals are hidden')).toBeOnTheScreen();
  });
});
