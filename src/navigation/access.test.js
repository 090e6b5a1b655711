import { act, screen } from '@testing-library/react-native';
import { buildAccount, buildPlayer, buildTournament } from '../../dev/jest/builders';
import { renderScreen } from '../../dev/jest/render';
import { pullChanges } from '../store';

const viewOnlyAccount = buildAccount({ role: 'member', access: 'calendar' });
const fullAccount = { ...viewOnlyAccount, access: 'full' };
const player = buildPlayer();
const tournament = buildTournament({ playerId: player.id, name: 'Mesa Open' });
const records = { players: [player], tournaments: [tournament] };

const getHeading = (name) => screen.getByRole('heading', { name });

async function changeAccount({ api, store }, account) {
  api.setAccount(account);
  await act(() => store.dispatch(pullChanges()));
}

describe.each([
  ['with a player', { players: [{ id: player.id, name: 'Maya', colorIndex: 0 }] }],
  ['without players', {}],
])('a view-only member of a family %s', (_title, calendarRecords) => {
  const options = { account: viewOnlyAccount, records: calendarRecords };

  it.each(['Tournaments', 'Season', 'Assistant', 'Players', 'Meals', 'College'])(
    'is led from %s to the calendar',
    async (name) => {
      const { navigation, user } = await renderScreen(name, options);

      await user.press(screen.getByRole('button', { name: 'Open calendar' }));

      expect(navigation.getCurrentRoute().name).toBe('Calendar');
    },
  );

  it.each([
    ['More', 'Account'],
    ['Reminders', 'Reminders'],
    ['Family', 'Members'],
    ['CalendarFeed', 'Calendar links'],
    ['Paywall', 'Subscription'],
    ['Settings', 'Settings'],
  ])('can open %s', async (name, heading) => {
    await renderScreen(name, options);

    expect(getHeading(heading)).toBeOnTheScreen();
  });
});

it('opens the tournaments when the owner subscribes', async () => {
  const context = await renderScreen('Season', { account: viewOnlyAccount, records });

  await changeAccount(context, fullAccount);

  expect(screen.getByRole('button', { name: 'Add tournament' })).toBeOnTheScreen();
});

describe('when the subscription lapses', () => {
  const options = { account: fullAccount, records, params: { playerId: player.id } };

  it('replaces an open form with the calendar', async () => {
    const context = await renderScreen('PlayerForm', options);

    await changeAccount(context, viewOnlyAccount);

    expect(context.navigation.getCurrentRoute().name).toBe('Calendar');
  });

  it('closes an open dialog', async () => {
    const context = await renderScreen('PlayerForm', options);
    await context.user.press(screen.getByRole('button', { name: 'Delete player' }));

    await changeAccount(context, viewOnlyAccount);

    expect(screen.queryByText('Delete Maya?')).not.toBeOnTheScreen();
  });
});
