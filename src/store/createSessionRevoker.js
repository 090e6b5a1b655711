import { reportUnlessApiError } from '../api/ApiError';
import { createApiClient } from '../api/createApiClient';
import { createSerialRunner } from './createSerialRunner';

/**
 * Revokes the sessions that this phone has signed out of. Until the server confirms that, it
 * keeps pushing to the phone, so a token stays in the keychain for the next attempt.
 */
export function createSessionRevoker({ apiBaseUrl, keychain, reportError }) {
  const runSerially = createSerialRunner();

  const handleError = (error) => reportUnlessApiError(error, reportError);
  const updateTokens = (transform) =>
    runSerially(async () =>
      keychain.setSignedOutTokens(transform(await keychain.getSignedOutTokens())),
    );

  async function revokeSession(token) {
    // A client of its own, so that the outcome does not affect the current session.
    const api = createApiClient({ baseUrl: apiBaseUrl, getToken: () => token });
    try {
      await api.delete('/v1/auth/sessions/current');
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
    }
    await updateTokens((tokens) => tokens.filter((storedToken) => storedToken !== token));
  }

  return {
    /** Never rejects. When the keychain fails, the session gets a single attempt. */
    addToken: (token) =>
      updateTokens((tokens) => [...tokens, token]).catch((error) => {
        reportError(error);
        revokeSession(token).catch(handleError);
      }),

    /** Never rejects: a token that fails is tried again by the next call. */
    async revokeSessions() {
      try {
        const tokens = await keychain.getSignedOutTokens();
        await Promise.all(tokens.map((token) => revokeSession(token).catch(handleError)));
      } catch (error) {
        reportError(error);
      }
    },
  };
}
