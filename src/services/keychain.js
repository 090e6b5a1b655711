import * as Keychain from 'react-native-keychain';

const SERVICE = 'com.changeover.app.session';

/** @type {import('./types').KeychainService} */
export const keychain = {
  async getToken() {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await Keychain.setGenericPassword('session', token, {
      service: SERVICE,
      // A session belongs to one phone, so a backup must not carry its token to another.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the token for service ${SERVICE}`);
    }
  },

  async clearToken() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
