import axios from 'axios';
import { buildAccount } from './builders';
import { createFakeApi } from './createFakeApi';
import { createFakeServices } from './createFakeServices';

/** Returns fake services and the fake API, which serves every axios client created afterwards. */
export function createTestDevice({
  account = buildAccount(),
  records,
  isSignedIn = true,
  services: serviceOverrides,
} = {}) {
  const api = createFakeApi({ account, records });
  const services = {
    ...createFakeServices({ token: isSignedIn ? 'token' : null }),
    ...serviceOverrides,
  };
  services.connectivity.onChange((isConnected) => {
    api.isReachable = isConnected;
  });
  axios.defaults.adapter = api.adapter;
  return { api, services, account };
}
