import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { push } from './push';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

function setAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => createAsyncStorage('device').clear());

test('reports the permission as undetermined before the first prompt', async () => {
  setAuthorizationStatus(
    Platform.select({
      ios: AuthorizationStatus.NOT_DETERMINED,
      android: AuthorizationStatus.DENIED,
    }),
  );

  expect(await push.getPermission()).toBe('undetermined');
});

test('reports the permission as denied after the user declines', async () => {
  setAuthorizationStatus(AuthorizationStatus.DENIED);

  await push.requestPermission();

  expect(await push.getPermission()).toBe('denied');
});

test.each(['AUTHORIZED', 'PROVISIONAL'])('treats the status %s as granted', async (status) => {
  setAuthorizationStatus(AuthorizationStatus[status]);

  expect(await push.requestPermission()).toBe('granted');
});
