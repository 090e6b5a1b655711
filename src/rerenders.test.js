import { act, screen } from '@testing-library/react-native';
import { buildChecklistItem, buildMatch, buildPlayer, buildTournament } from '../dev/jest/builders';
import { renderScreen } from '../dev/jest/render';
import * as textModule from './components/Text';
import { pullChanges, setActivePlayerId } from './store';

const MINUTE_MS = 60_000;

const maya = buildPlayer({ name: 'Maya', createdAt: '2026-01-01T00:00:00.000Z' });
const leo = buildPlayer({ name: 'Leo', createdAt: '2026-01-02T00:00:00.000Z' });
const tournament = buildTournament({
  playerId: maya.id,
  name: 'Desert Open',
  status: 'planned',
  entryDeadline: '2027-01-20T18:30:00.000Z',
});
const records = {
  players: [maya, leo],
  tournaments: [tournament],
  checklistItems: ['Grips', 'Shoes', 'Towel'].map((label, sortOrder) =>
    buildChecklistItem({ tournamentId: tournament.id, label, sortOrder }),
  ),
};
const params = { tournamentId: tournament.id };

// The Next deadline card and the row's badge. The list stays mounted under a tournament.
const LIST_COUNTDOWN_TEXTS = [
  'Next deadline',
  '10d 6h',
  'Entry closes · Desert Open',
  'Wed, Jan 20 · 10:30\u00a0AM PST',
  'Entry closes in 10d 6h',
];

// Every text on a screen goes through this component, so its calls show what rendered.
const renderText = jest.spyOn(textModule, 'Text');

/** The distinct texts that render during `action` and the sync that follows it. */
async function listRenderedTexts(action) {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  renderText.mockClear();
  await action();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const texts = renderText.mock.calls.map(([{ children }]) => [children].flat().join(''));
  return [...new Set(texts)];
}

const advanceMinute = () => act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

it("renders only the countdowns of the list on a minute's tick", async () => {
  await renderScreen('Tournaments', { records });

  const texts = await listRenderedTexts(advanceMinute);

  expect(texts).toEqual(LIST_COUNTDOWN_TEXTS);
});

it("renders only the countdowns of a tournament on a minute's tick", async () => {
  await renderScreen('TournamentDetail', { records, params });

  const texts = await listRenderedTexts(advanceMinute);

  expect(texts).toEqual([...LIST_COUNTDOWN_TEXTS, 'Jan 20, 10:30\u00a0AM PST']);
});

it('renders nothing after an unchanged pull', async () => {
  const { store } = await renderScreen('TournamentDetail', { records, params });

  const texts = await listRenderedTexts(() => act(() => store.dispatch(pullChanges())));

  expect(texts).toEqual([]);
});

it('renders one row and the progress when an item is checked', async () => {
  const { user } = await renderScreen('Checklist', { records, params });

  const texts = await listRenderedTexts(() =>
    user.press(screen.getByRole('checkbox', { name: 'Shoes' })),
  );

  expect(texts).toEqual(['1 of 3 done', 'Shoes']);
});

it('does not render the top card again when the period changes', async () => {
  const { user } = await renderScreen('Tournaments', { records });

  const texts = await listRenderedTexts(() =>
    user.press(screen.getByRole('radio', { name: 'Past 0' })),
  );

  expect(texts).not.toContain('Next deadline');
});

it('does not render the keypad again when a score is saved', async () => {
  const match = buildMatch({ tournamentId: tournament.id });
  const { user } = await renderScreen('MatchScore', {
    records: { ...records, matches: [match] },
    params: { matchId: match.id },
  });
  for (const digit of '6364') {
    await user.press(screen.getAllByRole('button', { name: digit }).at(-1));
  }

  const texts = await listRenderedTexts(() =>
    user.press(screen.getByRole('button', { name: 'Save score' })),
  );

  expect(texts).not.toContain('10+');
});

it('does not render a tab that was never opened when the player is switched', async () => {
  const { store } = await renderScreen('Tournaments', { records });

  const texts = await listRenderedTexts(() =>
    act(async () => store.dispatch(setActivePlayerId(leo.id))),
  );

  expect(texts).not.toContain('For Leo');
});
