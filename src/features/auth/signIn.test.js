import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPlayer } from '../../../dev/jest/builders';
import { createProblem } from '../../../dev/jest/createFakeApi';
import { renderApp } from '../../../dev/jest/render';
import { selectSessionStatus } from '../../store';

const getButton = (name) => screen.getByRole('button', { name });
const listRequests = (api, url) => api.requests.filter((request) => request.url === url);
const enterText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const renderSignIn = () => renderApp({ isSignedIn: false, records: { players: [buildPlayer()] } });

async function submitEmail(email) {
  await enterText('E-mail', email);
  await act(async () => fireEvent.press(getButton('Sign in')));
}

async function renderCodeScreen() {
  const context = await renderSignIn();
  await submitEmail('dana@example.com');
  return context;
}

it('requests a code for the trimmed, lowercase address', async () => {
  const { api } = await renderSignIn();

  await submitEmail('  Dana@Example.com ');

  expect(listRequests(api, '/v1/auth/codes')[0].data).toEqual({ email: 'dana@example.com' });
  expect(screen.getByRole('heading', { name: 'Check your e-mail' })).toBeOnTheScreen();
});

it('shows an error for an incomplete address', async () => {
  await renderSignIn();

  await submitEmail('dana@');

  expect(screen.getByText('That doesn’t look like an e-mail address')).toBeOnTheScreen();
});

it('disables Sign in while offline and says why', async () => {
  const { services } = await renderSignIn();

  await act(async () => services.connectivity.emit(false));

  expect(getButton('Sign in')).toBeDisabled();
  expect(screen.getByText(/You need a connection to sign in/)).toBeOnTheScreen();
});

it('enables Sign in again when the server answers', async () => {
  const { api } = await renderSignIn();
  api.failNext('post', '/v1/auth/codes', 'timeout');
  await submitEmail('dana@example.com');

  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(getButton('Sign in')).toBeEnabled();
});

it("signs in at the sixth digit, with the phone's zone and currency", async () => {
  const { api, store } = await renderCodeScreen();

  await enterText('Code', '012345');

  expect(listRequests(api, '/v1/auth/sessions')[0].data).toEqual({
    email: 'dana@example.com',
    code: '012345',
    timezone: 'America/Los_Angeles',
    currency: 'USD',
  });
  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

it('finds the code in a pasted message', async () => {
  const { api, services } = await renderCodeScreen();
  services.clipboard.getText.mockResolvedValue('For 10 minutes, your code is 123 456.');

  await act(async () => fireEvent.press(getButton('Paste code')));

  expect(listRequests(api, '/v1/auth/sessions')[0].data.code).toBe('123456');
});

it('keeps a wrong code and explains it', async () => {
  const { api } = await renderCodeScreen();
  api.failNext('post', '/v1/auth/sessions', createProblem(422, 'invalid_code'));

  await enterText('Code', '111111');

  expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('111111');
});

it('sends a new code after 30 seconds', async () => {
  const { api } = await renderCodeScreen();
  expect(getButton('Send a new code in 30s')).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await act(async () => fireEvent.press(getButton('Send a new code')));

  expect(listRequests(api, '/v1/auth/codes')).toHaveLength(2);
});
