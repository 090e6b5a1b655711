import * as Keychain from 'react-native-keychain';
import { storage } from './storage';

const SESSION_SERVICE = 'com.changeover.app.session';
const SIGNED_OUT_SERVICE = 'com.changeover.app.signedOut';

async function readSecret(service) {
  const credentials = await Keychain.getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeSecret(service, secret) {
  const result = await Keychain.setGenericPassword('session', secret, {
    service,
    // A session belongs to one phone, so a backup must not carry its token to another.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain did not store the token for service ${service}`);
  }
}

/** @type {import('./types').KeychainService} */
export const keychain = {
  getToken: () => readSecret(SESSION_SERVICE),
  setToken: (token) => writeSecret(SESSION_SERVICE, token),

  async clearToken() {
    await Keychain.resetGenericPassword({ service: SESSION_SERVICE });
  },

  getSignedOutTokens: async () => JSON.parse(await readSecret(SIGNED_OUT_SERVICE)) ?? [],
  setSignedOutTokens: (tokens) => writeSecret(SIGNED_OUT_SERVICE, JSON.stringify(tokens)),

  // The iOS keychain outlives an uninstall. Sign-in stores the cache before the token, so a token
  // beside empty storage is an earlier installation's.
  async discardOrphanedToken() {
    const isNewInstallation = (await storage.getAllKeys()).length === 0;
    const token = isNewInstallation ? await keychain.getToken() : null;
    if (token) {
      await keychain.clearToken();
      await keychain.setSignedOutTokens([...(await keychain.getSignedOutTokens()), token]);
    }
  },
};
