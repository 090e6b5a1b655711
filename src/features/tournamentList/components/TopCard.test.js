import { screen } from '@testing-library/react-native';
import { buildMatch, buildPlayer, buildTournament } from '../../../../dev/jest/builders';
import { renderScreen } from '../../../../dev/jest/render';

const player = buildPlayer();
const tournament = buildTournament({
  playerId: player.id,
  startDate: '2027-01-23',
  endDate: '2027-01-25',
  venueTimezone: 'America/Phoenix',
});

function renderAt(venueWallClock, matchFields) {
  jest.useFakeTimers({ now: Date.parse(`${venueWallClock}:00-07:00`) });
  const matches = [buildMatch({ tournamentId: tournament.id, date: '2027-01-23', ...matchFields })];
  return renderScreen('Tournaments', {
    records: { players: [player], tournaments: [tournament], matches },
  });
}

it.each([
  ['13:05', 'Aim to check in by 2:15 PM, in 1h 10m'],
  ['14:20', 'Starts in 0h 10m'],
  ['14:40', 'No score yet'],
])('at %s, says of a match at 14:30: %s', async (time, expected) => {
  await renderAt(`2027-01-23T${time}`, { time: '14:30' });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('opens the keypad for a match that ran past midnight', async () => {
  const { user, navigation } = await renderAt('2027-01-24T01:30', { time: '23:30' });

  await user.press(screen.getByRole('button', { name: 'Score' }));

  expect(navigation.getCurrentRoute().name).toBe('MatchScore');
});
