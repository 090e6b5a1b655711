import { act, render, screen, userEvent } from '@testing-library/react-native';
import { buildPlayer } from '../dev/jest/builders';
import { createProblem } from '../dev/jest/createFakeApi';
import { createTestDevice } from '../dev/jest/createTestDevice';
import { App } from './App';

async function launchApp({ services }) {
  render(<App services={services} />);
  await act(async () => {});
}

const createDevice = () => createTestDevice({ records: { players: [buildPlayer()] } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('opens on sign-in without a session', async () => {
  await launchApp(createTestDevice({ isSignedIn: false }));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('shows a skeleton during the first download', async () => {
  const device = createDevice();
  device.api.on('get', '/v1/sync', () => new Promise(() => {}));

  await launchApp(device);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('opens the tabs when a failed first download is retried', async () => {
  const device = createDevice();
  device.api.isReachable = false;
  await launchApp(device);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  device.api.isReachable = true;
  await userEvent.press(retryButton);

  expect(await screen.findByRole('tab', { name: 'Tournaments' })).toBeOnTheScreen();
});

it('asks for a player when the family has none', async () => {
  await launchApp(createTestDevice());

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

it('says why it returned to sign-in when the session has expired', async () => {
  const device = createDevice();
  device.api.failNext('get', '/v1/sync', createProblem(401, 'unauthorized'));

  await launchApp(device);

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});
