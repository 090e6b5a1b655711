import axios from 'axios';
import { v4 as generateUuid } from 'uuid';
import { readSettings } from './settings';

const TOKEN_KEY = 'dev:pushToken';
const RECEIVED_IDS_KEY = 'dev:receivedPushIds';
const POLL_INTERVAL_MS = 1000;

/**
 * A `PushService` with a fixed token per device. It polls the dev server for deliveries.
 *
 * @param {object} options
 * @param {string} options.apiBaseUrl
 * @param {import('../../src/services/types').StorageService} options.storage
 * @param {Pick<import('../../src/services/types').PushService, 'getPermission' | 'requestPermission'>} options.permissions
 * @returns {import('../../src/services/types').PushService}
 */
export function createPushStandIn({ apiBaseUrl, storage, permissions }) {
  async function loadDeviceToken() {
    const token = (await storage.getItem(TOKEN_KEY)) ?? `dev-push-${generateUuid()}`;
    await storage.setItem(TOKEN_KEY, token);
    return token;
  }
  const deviceToken = loadDeviceToken();

  async function fetchNewPushes() {
    const { data: pushes } = await axios.get(`${apiBaseUrl}/dev/pushes`, {
      params: { token: await deviceToken },
    });
    const receivedIds = JSON.parse(await storage.getItem(RECEIVED_IDS_KEY)) ?? [];
    await storage.setItem(RECEIVED_IDS_KEY, JSON.stringify(pushes.map((push) => push.id)));
    return pushes.filter((push) => !receivedIds.includes(push.id)).reverse();
  }

  return {
    getPermission: permissions.getPermission,
    requestPermission: permissions.requestPermission,

    async getToken() {
      const { pushMode } = await readSettings(storage);
      return pushMode === 'token' ? deviceToken : null;
    },

    onMessage(listener) {
      let isSubscribed = true;

      async function pollPushes() {
        // While the dev server is unreachable, its pushes wait for a later poll.
        for (const { notification } of await fetchNewPushes().catch(() => [])) {
          console.info('Push received', notification);
          listener(notification);
        }
        setTimeout(() => isSubscribed && pollPushes(), POLL_INTERVAL_MS);
      }

      pollPushes();
      return () => {
        isSubscribed = false;
      };
    },
  };
}
