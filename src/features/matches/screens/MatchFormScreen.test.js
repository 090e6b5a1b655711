import { screen, waitFor } from '@testing-library/react-native';
import { buildMatch, buildPlayer, buildTournament } from '../../../../dev/jest/builders';
import { pickDate } from '../../../../dev/jest/FakeDatePicker';
import { renderScreen } from '../../../../dev/jest/render';

const [maya, leo] = [buildPlayer(), buildPlayer({ name: 'Leo' })];
const tournament = buildTournament({ playerId: maya.id, city: 'Tucson, AZ' });
const harborCup = buildTournament({ playerId: maya.id, name: 'Harbor Cup' });
const leosTournament = buildTournament({ playerId: leo.id });
const tournamentId = tournament.id;
const result = {
  isWin: false,
  ending: 'played_out',
  sets: [{ playerScore: 5, opponentScore: 8, isMatchTiebreak: false }],
};

const renderForm = (matches = [], params = {}) =>
  renderScreen('MatchForm', {
    params: { tournamentId, ...params },
    records: {
      players: [maya, leo],
      tournaments: [tournament, harborCup, leosTournament],
      matches,
    },
  });

const getSaveButton = () => screen.getByRole('button', { name: 'Save match' });

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T20:00:00Z') }));

it('stores the offered venue zone with the first match', async () => {
  const { user, api } = await renderForm();

  await user.press(getSaveButton());

  await waitFor(() => expect(api.list('matches')).toHaveLength(1));
  expect(api.list('tournaments')).toContainEqual({
    ...tournament,
    venueTimezone: 'America/Phoenix',
  });
});

it('rejects a date far outside the tournament on its field', async () => {
  const { user, api } = await renderForm();
  await user.press(screen.getByRole('button', { name: /^Date,/ }));
  await pickDate('2027-03-01');

  await user.press(getSaveButton());

  expect(screen.getByRole('alert')).toHaveTextContent(/more than a week from the tournament/);
  expect(api.list('matches')).toEqual([]);
});

it('does not save a 41st match', async () => {
  await renderForm(Array.from({ length: 40 }, () => buildMatch({ tournamentId })));

  expect(screen.getByText(/holds up to 40 matches/)).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

it('lists the player’s own earlier meetings when an opponent is typed again', async () => {
  const { user } = await renderForm(
    [harborCup, leosTournament].map(({ id }) =>
      buildMatch({ tournamentId: id, opponentName: 'A. Chén', result }),
    ),
  );

  await user.type(screen.getByLabelText('Opponent'), 'a chen');

  expect(screen.getByText('Played once before')).toBeOnTheScreen();
  expect(screen.getByText('Lost 5–8')).toBeOnTheScreen();
});

it('completes an earlier opponent’s name', async () => {
  const { user } = await renderForm([
    buildMatch({ tournamentId: harborCup.id, opponentName: 'A. Chen', result }),
  ]);
  await user.type(screen.getByLabelText('Opponent'), 'ch');

  await user.press(screen.getByRole('button', { name: 'A. Chen' }));

  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('A. Chen');
});

it('sends only the field that was changed', async () => {
  const match = buildMatch({ tournamentId, time: '09:00', result });
  const { user, api } = await renderForm([match], { matchId: match.id });
  await user.type(screen.getByLabelText('Court'), '7');

  await user.press(getSaveButton());

  await waitFor(() =>
    expect(api.requests.find(({ url }) => url.includes(match.id))?.data).toEqual({ court: '7' }),
  );
});

it('dates a doubles match by the doubles draw, not after a full day of singles', async () => {
  const { user, api } = await renderForm([
    buildMatch({ tournamentId }),
    buildMatch({ tournamentId }),
  ]);
  await user.press(screen.getByRole('radio', { name: 'Doubles' }));

  await user.press(getSaveButton());

  await waitFor(() =>
    expect(api.list('matches')).toContainEqual(
      expect.objectContaining({ event: 'doubles', date: tournament.startDate }),
    ),
  );
});

it('clears “not before” when a match that was to be announced gets a fixed time', async () => {
  const match = buildMatch({ tournamentId, time: null, isNotBefore: true });
  const { user, api } = await renderForm([match], { matchId: match.id });
  await user.press(screen.getByRole('button', { name: /^Time at the venue/ }));
  await pickDate('15:00');
  await user.press(screen.getByRole('checkbox', { name: 'Not before' }));

  await user.press(getSaveButton());

  await waitFor(() =>
    expect(api.list('matches')).toMatchObject([{ time: '15:00', isNotBefore: false }]),
  );
});
