import { screen } from '@testing-library/react-native';
import { addDays } from '../../../../server/src/domain/dates.js';
import { getDateInZone } from '../../../../server/src/domain/timezones.js';
import { buildAccount, buildPlayer, buildTournament } from '../../../../dev/jest/builders';
import { renderScreen } from '../../../../dev/jest/render';

const maya = buildPlayer();
const leo = buildPlayer({ name: 'Leo', createdAt: '2026-02-01T00:00:00.000Z' });

function buildTournamentInDays(dayCount, fields) {
  const date = addDays(getDateInZone(Date.now(), 'UTC'), dayCount);
  return buildTournament({ playerId: maya.id, startDate: date, endDate: date, ...fields });
}

const tournaments = [
  buildTournamentInDays(20, { name: 'Desert Open', city: 'Tucson' }),
  buildTournamentInDays(30, { name: 'Coastal Classic' }),
  buildTournamentInDays(-20, { name: 'Harbor Cup' }),
  buildTournamentInDays(20, { name: 'Green Ball Day', playerId: leo.id }),
];

const renderList = (options) =>
  renderScreen('Tournaments', { records: { players: [maya, leo], tournaments }, ...options });

const listShownNames = () =>
  tournaments.map(({ name }) => name).filter((name) => screen.queryByText(name));

async function search(user, query) {
  await user.press(screen.getByRole('button', { name: 'Search' }));
  await user.type(screen.getByRole('searchbox'), query);
}

it('lists the active player’s upcoming tournaments', async () => {
  await renderList();

  expect(listShownNames()).toEqual(['Desert Open', 'Coastal Classic']);
});

it('lists past tournaments on request', async () => {
  const { user } = await renderList();

  await user.press(screen.getByRole('radio', { name: 'Past 1' }));

  expect(listShownNames()).toEqual(['Harbor Cup']);
});

it('narrows the list to a search', async () => {
  const { user } = await renderList();

  await search(user, 'tucson');

  expect(listShownNames()).toEqual(['Desert Open']);
});

it('offers the past matches when no upcoming tournament matches', async () => {
  const { user } = await renderList();
  await search(user, 'harbor');

  await user.press(screen.getByRole('button', { name: 'Show 1 past' }));

  expect(listShownNames()).toEqual(['Harbor Cup']);
});

it('opens the tournament of the next deadline from its card', async () => {
  const entryDeadline = new Date(Date.now() + 100 * 3_600_000).toISOString();
  const tournament = buildTournamentInDays(20, { entryDeadline });
  const { user } = await renderList({ records: { players: [maya], tournaments: [tournament] } });

  await user.press(screen.getByText('Next deadline'));

  expect(screen.getByRole('heading', { name: tournament.name })).toBeOnTheScreen();
});

it('shows a view-only member the view-only state', async () => {
  await renderList({ account: buildAccount({ access: 'calendar', role: 'member' }) });

  expect(screen.getByText('You have view-only access')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add tournament' })).toBeNull();
});

it('marks both of a player’s tournaments that share a day, and not a sibling’s', async () => {
  const overlapping = buildTournamentInDays(30, { name: 'Fullerton Open' });

  await renderList({
    records: { players: [maya, leo], tournaments: [...tournaments, overlapping] },
  });

  expect(screen.getAllByText('Overlaps')).toHaveLength(2);
});

it('offers the import when the player has no tournament', async () => {
  const { user, navigation } = await renderList({ records: { players: [maya] } });

  await user.press(screen.getByRole('button', { name: 'Import a spreadsheet' }));

  expect(navigation.getCurrentRoute().name).toBe('Import');
});
