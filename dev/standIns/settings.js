const SETTINGS_KEY = 'dev:settings';

export const DEFAULT_SETTINGS = {
  /** @type {'token' | 'none'} */
  pushMode: 'token',
  /** @type {'granted' | 'denied'} */
  permissionAnswer: 'granted',
  /** @type {'success' | 'cancelled' | 'failed' | 'slow' | 'unavailable'} */
  purchaseOutcome: 'success',
};

/** Reads the stand-ins' behavior for this device, which the dev panel edits. */
export async function readSettings(storage) {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(await storage.getItem(SETTINGS_KEY)) };
}
