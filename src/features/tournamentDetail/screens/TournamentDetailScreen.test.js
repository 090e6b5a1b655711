import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildAccount,
  buildExpense,
  buildFlight,
  buildMatch,
  buildPlayer,
  buildTournament,
} from '../../../../dev/jest/builders';
import { renderScreen } from '../../../../dev/jest/render';
import { pullChanges } from '../../../store';

const player = buildPlayer();
const tournament = buildTournament({
  playerId: player.id,
  status: 'entered',
  isAlternate: true,
  entryDeadline: '2020-01-14T14:00:00.000Z',
  sourceUrl: 'https://playtennis.usta.com/desert',
});

const viewOnlyAccount = buildAccount({ access: 'calendar', role: 'member' });

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T20:00:00Z') }));

const renderDetail = (options) =>
  renderScreen('TournamentDetail', {
    params: { tournamentId: tournament.id },
    records: { players: [player], tournaments: [tournament] },
    ...options,
  });

async function chooseStatus(user, name) {
  await user.press(screen.getByRole('button', { name: /^Status,/ }));
  await user.press(screen.getByRole('radio', { name }));
}

it('names the tournament that overlaps', async () => {
  const other = buildTournament({ playerId: player.id, name: 'Mesa Cup' });

  await renderDetail({ records: { players: [player], tournaments: [tournament, other] } });

  expect(screen.getByText(/has both .*Mesa Cup/)).toBeOnTheScreen();
});

it('clears the alternate mark when the player gets into the draw', async () => {
  const { user, api } = await renderDetail();

  await chooseStatus(user, /The entry is in/);

  await waitFor(() =>
    expect(api.list('tournaments')).toMatchObject([{ status: 'entered', isAlternate: false }]),
  );
});

it('withdraws only after the confirmation', async () => {
  const { user, api } = await renderDetail();

  await chooseStatus(user, /Withdrawn/);
  expect(api.list('tournaments')).toMatchObject([{ status: 'entered' }]);
  await user.press(screen.getByRole('button', { name: 'Yes, mark as withdrawn' }));

  await waitFor(() => expect(api.list('tournaments')).toMatchObject([{ status: 'withdrawn' }]));
});

it('opens the tournament’s page', async () => {
  const { user, services } = await renderDetail();

  await user.press(screen.getByRole('link', { name: /Tournament page/ }));

  expect(services.links.openUrl).toHaveBeenCalledWith(tournament.sourceUrl);
});

it('opens the form from a deadline that is not set', async () => {
  const { user } = await renderDetail();

  await user.press(screen.getByRole('button', { name: /Add deadline/ }));

  expect(await screen.findByDisplayValue(tournament.name)).toBeOnTheScreen();
});

it('opens the form to add the address that Directions needs', async () => {
  const { user } = await renderDetail();

  await user.press(screen.getByRole('button', { name: /^Details/ }));
  await user.press(screen.getByRole('button', { name: /^Add the address/ }));

  expect(await screen.findByDisplayValue(tournament.name)).toBeOnTheScreen();
});

it('says so when another phone deletes the tournament', async () => {
  const { api, store } = await renderDetail();

  api.remove('tournaments', tournament.id);
  await act(() => store.dispatch(pullChanges()));

  expect(screen.getByText('This tournament was deleted')).toBeOnTheScreen();
});

it('shows a view-only member the deadlines and nothing to edit', async () => {
  await renderDetail({ account: viewOnlyAccount });

  expect(screen.getByText('Jan 14, 2020, 6:00 AM PST')).toBeOnTheScreen();
  expect(screen.queryByText('Checklist')).toBeNull();
  expect(screen.queryByRole('button', { name: /^(Status,|Tournament options|Add )/ })).toBeNull();
});

it('shows a view-only member that the player is an alternate', async () => {
  await renderDetail({ account: viewOnlyAccount });

  expect(screen.getByText('Alternate')).toBeOnTheScreen();
});

it('gives a view-only member directions to a venue that has only a pin', async () => {
  const records = { players: [player], tournaments: [{ ...tournament, lat: 32.2, lng: -110.9 }] };
  const { user, services } = await renderDetail({ account: viewOnlyAccount, records });

  await user.press(screen.getByRole('button', { name: 'Directions' }));

  expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining('32.200000'));
});

it('shows equal deadlines as one card', async () => {
  const tournaments = [{ ...tournament, withdrawalDeadline: tournament.entryDeadline }];

  await renderDetail({ records: { players: [player], tournaments } });

  expect(screen.getByText('Entry and withdrawal close')).toBeOnTheScreen();
  expect(screen.queryByText('Withdraw by')).toBeNull();
});

it('says when a deletion would move expenses to another season', async () => {
  const fee = buildExpense({
    playerId: player.id,
    tournamentId: tournament.id,
    date: '2015-12-20',
  });
  const { user } = await renderDetail({
    records: { players: [player], tournaments: [tournament], expenses: [fee] },
  });

  await user.press(screen.getByRole('button', { name: 'Tournament options' }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(screen.getByText(/1 expense paid in 2015 will move/)).toBeOnTheScreen();
});

it('counts the results that a deletion would lose', async () => {
  const result = { isWin: true, ending: 'walkover', sets: [] };
  const matches = [result, result, null].map((value) =>
    buildMatch({ tournamentId: tournament.id, result: value }),
  );
  const { user } = await renderDetail({
    records: { players: [player], tournaments: [tournament], matches },
  });

  await user.press(screen.getByRole('button', { name: 'Tournament options' }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(screen.getByText(/2 results will be lost/)).toBeOnTheScreen();
});

it('opens a folded section on a screen of its own', async () => {
  jest.setSystemTime(Date.parse(`${tournament.startDate}T20:00:00Z`));
  const { user } = await renderDetail();

  await user.press(screen.getByRole('button', { name: /Deadlines/ }));

  expect(screen.getByText('Jan 14, 2020, 6:00 AM PST')).toBeOnTheScreen();
});

it('opens the matches on the day before the tournament', async () => {
  jest.setSystemTime(Date.parse('2027-01-22T20:00:00Z'));

  await renderDetail();

  expect(screen.getByText('No matches yet')).toBeOnTheScreen();
});

describe('travel during the tournament', () => {
  const flight = buildFlight({
    tournamentId: tournament.id,
    departAt: '2027-01-24T00:10:00.000Z',
    arriveAt: '2027-01-24T01:25:00.000Z',
  });
  const records = { players: [player], tournaments: [tournament], travelItems: [flight] };

  beforeEach(() => jest.setSystemTime(Date.parse('2027-01-23T20:00:00Z')));

  it('shows the next booking', async () => {
    await renderDetail({ records });

    expect(screen.getByRole('button', { name: /SAN to TUS/ })).toBeOnTheScreen();
  });

  it('folds into a row once the last booking is over', async () => {
    jest.setSystemTime(Date.parse(flight.arriveAt));

    await renderDetail({ records });

    expect(screen.getByRole('button', { name: '1 booking' })).toBeOnTheScreen();
  });

  it('adds the first booking from its row', async () => {
    const { user } = await renderDetail();

    await user.press(screen.getByRole('button', { name: 'Add travel' }));

    expect(await screen.findByRole('radio', { name: 'Hotel' })).toBeOnTheScreen();
  });
});

it('sets who is going from its chip', async () => {
  const earlier = buildTournament({ playerId: player.id, chaperoneName: 'Nana' });
  const { user } = await renderDetail({
    records: { players: [player], tournaments: [tournament, earlier] },
  });
  await user.press(screen.getByRole('button', { name: /Who’s going/ }));

  await user.press(screen.getByText('Nana'));

  expect(await screen.findByRole('button', { name: /With Nana/ })).toBeOnTheScreen();
});
