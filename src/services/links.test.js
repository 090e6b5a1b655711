import { Linking } from 'react-native';
import { createLinkService } from './links';

const INVITE_URL = 'changeover://invite/ABCD1234';

async function launchApp(initialUrl) {
  const launch = Promise.resolve(initialUrl);
  Linking.getInitialURL.mockReturnValue(launch);
  const links = createLinkService();
  await launch;
  return links;
}

test('reports the URL that launched the app', async () => {
  const links = await launchApp(INVITE_URL);
  const listener = jest.fn();

  links.onUrl(listener);

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('reports nothing after a launch from the home screen', async () => {
  const links = await launchApp(null);
  const listener = jest.fn();

  links.onUrl(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('reports a URL that is opened while the app runs', async () => {
  const links = await launchApp(null);
  const listener = jest.fn();
  links.onUrl(listener);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({ url: INVITE_URL });

  expect(listener).toHaveBeenCalledWith(INVITE_URL);
});
