import { act, screen } from '@testing-library/react-native';
import { buildPlayer } from '../../../../dev/jest/builders';
import { createFakeServices } from '../../../../dev/jest/createFakeServices';
import { renderApp } from '../../../../dev/jest/render';
import { createEventBuffer } from '../../../services/eventBuffer';

const records = { players: [buildPlayer()] };

it('opens Reminders when the pressed notification names a deleted tournament', async () => {
  const { services } = await renderApp({ records });

  await act(async () => services.notifications.emit({ tournamentId: 'deleted' }));

  expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
});

it('follows the press that launched the app', async () => {
  const presses = createEventBuffer();
  const notifications = { ...createFakeServices({}).notifications, onPress: presses.subscribe };
  presses.emit({});

  await renderApp({ records, services: { notifications } });

  expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
});
