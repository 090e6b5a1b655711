// The root module of debug builds: the phone's services, with stand-ins for billing and push.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { registerApp } from '../src/registerApp';
import { createNotificationService } from '../src/services/notifications';
import { createPhoneServices } from '../src/services/phoneServices';
import { createBillingStandIn } from './standIns/billing';
import { createPushStandIn } from './standIns/push';

const DEV_SERVER_URL = 'http://127.0.0.1:4000';

const notifications = createNotificationService();
const storage = createAsyncStorage('changeover-dev');

registerApp(({ apiUrl, hasMapsKey }) => {
  const services = createPhoneServices({
    apiUrl: apiUrl || DEV_SERVER_URL,
    hasMapsKey,
    notifications,
  });
  const { apiBaseUrl, push } = services;

  return {
    ...services,
    billing: createBillingStandIn({ storage }),
    push: createPushStandIn({ apiBaseUrl, storage, permissions: push }),
  };
});
