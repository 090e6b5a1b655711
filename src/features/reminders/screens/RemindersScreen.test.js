import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildAccount,
  buildPlayer,
  buildReminder,
  buildTournament,
} from '../../../../dev/jest/builders';
import { renderComponent } from '../../../../dev/jest/render';
import { HOUR_MS } from '../../../../server/src/domain/dates.js';
import { RemindersScreen } from './RemindersScreen';

const player = buildPlayer();
const getInstant = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();
const buildCustom = (fields) =>
  buildReminder({ playerId: player.id, title: 'Restring', fireAt: getInstant(5), ...fields });

const renderReminders = ({ account, ...records } = {}) =>
  renderComponent(<RemindersScreen />, { account, records: { players: [player], ...records } });

it('says how to get a reminder when there is none', async () => {
  await renderReminders();

  expect(screen.getByText('No reminders coming up')).toBeOnTheScreen();
});

it('names the player and the tournament of a deadline reminder', async () => {
  await renderReminders({
    tournaments: [buildTournament({ playerId: player.id, entryDeadline: getInstant(240) })],
  });

  expect(screen.getByText('Maya · Desert Junior Classic')).toBeOnTheScreen();
});

it('lists a sent reminder under Sent', async () => {
  const reminders = [buildCustom({ status: 'sent', sentAt: getInstant(-1) })];
  const { user } = await renderReminders({ reminders });

  await user.press(screen.getByRole('radio', { name: 'Sent 1' }));

  expect(screen.getByText('Restring')).toBeOnTheScreen();
});

it('cancels a custom reminder after confirmation', async () => {
  const { api, user } = await renderReminders({ reminders: [buildCustom()] });

  await user.press(screen.getByRole('button', { name: 'Cancel Restring' }));
  await user.press(screen.getByRole('button', { name: 'Cancel reminder' }));

  await waitFor(() => expect(api.list('reminders')).toMatchObject([{ status: 'cancelled' }]));
});

it('offers a view-only member no way to add', async () => {
  await renderReminders({ account: buildAccount({ access: 'calendar', role: 'member' }) });

  expect(screen.queryByRole('button', { name: 'Add reminder' })).toBeNull();
});

it("opens the phone's settings when the permission is denied", async () => {
  const { services, user } = await renderReminders();
  services.push.getPermission.mockResolvedValue('denied');
  await act(async () => services.lifecycle.emit(true));

  await user.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(services.notifications.openSettings).toHaveBeenCalledTimes(1);
});
