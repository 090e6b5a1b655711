import { Linking } from 'react-native';
import { createPhoneServices } from './phoneServices';
import { VenueMap } from './VenueMap';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-share', () => ({}));

const BUILD_SETTINGS = { apiUrl: 'https://api.example.com', hasMapsKey: true };

beforeEach(() => Linking.getInitialURL.mockResolvedValue(null));

test('removes a trailing slash from the API address', () => {
  const services = createPhoneServices({ ...BUILD_SETTINGS, apiUrl: 'https://api.example.com/' });

  expect(services.apiBaseUrl).toBe('https://api.example.com');
});

test('provides the map when a Maps key is configured', () => {
  expect(createPhoneServices(BUILD_SETTINGS).VenueMap).toBe(VenueMap);
});

test('provides no map without a Maps key', () => {
  expect(createPhoneServices({ ...BUILD_SETTINGS, hasMapsKey: false }).VenueMap).toBeNull();
});
