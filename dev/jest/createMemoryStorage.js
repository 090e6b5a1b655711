/** @returns {import('../../src/services/types').StorageService & {values: Map<string, string>}} */
export function createMemoryStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}

/** @returns {import('../../src/services/types').KeychainService} */
export function createMemoryKeychain(initialToken = null) {
  let token = initialToken;
  let signedOutTokens = [];
  return {
    getToken: async () => token,
    async setToken(nextToken) {
      token = nextToken;
    },
    async clearToken() {
      token = null;
    },
    discardOrphanedToken: async () => {},
    getSignedOutTokens: async () => signedOutTokens,
    async setSignedOutTokens(tokens) {
      signedOutTokens = tokens;
    },
  };
}
