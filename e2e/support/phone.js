const { expect } = require('@playwright/test');

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/**
 * Launches the app in `page`, with a phone's safe areas.
 *
 * @param {import('@playwright/test').Page} page
 * @param {object} [options]
 * @param {{token: string}} [options.account] Starts signed in.
 * @param {object} [options.settings] Overrides of the stand-ins' settings.
 * @param {string} [options.url] The link that launches the app.
 */
async function launchApp(page, { account, settings = {}, url } = {}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  await page.addInitScript(
    (deviceState) => {
      // A reload keeps what the app has stored since the first launch.
      if (localStorage.length === 0) {
        for (const [name, value] of Object.entries(deviceState)) {
          localStorage.setItem(`dev:${name}`, JSON.stringify(value));
        }
      }
    },
    { settings, sessionToken: account?.token ?? null },
  );
  await page.goto(url ? `/app.html?${new URLSearchParams({ url })}` : '/app.html');
}

/** Everything that the app has stored, as one string. */
const readStorage = (page) => page.context().storageState({ indexedDB: true }).then(JSON.stringify);

async function relaunchOnceStored(page, text) {
  await expect.poll(() => readStorage(page)).toContain(text);
  await page.reload();
}

function readDeviceState(page, name) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key)), `dev:${name}`);
}

function writeDeviceState(page, name, value) {
  return page.evaluate(
    ([key, json]) => localStorage.setItem(key, json),
    [`dev:${name}`, JSON.stringify(value)],
  );
}

/** @param {'notificationpress' | 'openurl' | 'timezonechange'} name */
function dispatchDeviceEvent(page, name, detail) {
  return page.evaluate((event) => window.dispatchEvent(new CustomEvent(event.name, event)), {
    name,
    detail,
  });
}

/** Makes the app pull now, without waiting for its next poll. */
function returnToForeground(page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Changes the phone's time zone without a restart, and returns to the app. */
async function movePhoneToZone(page, timezone) {
  await dispatchDeviceEvent(page, 'timezonechange', timezone);
  await returnToForeground(page);
}

/** Confirms the open system picker with a `YYYY-MM-DD` or `HH:mm` value. */
async function confirmPicker(page, value) {
  await page.getByTestId('system-picker').fill(value);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
}

/** Makes the API unreachable while the page itself still loads, as on Wi-Fi with no route out. */
async function setServerReachable(page, isReachable) {
  const apiRoutes = /\/(v1\/|health$|dev\/pushes)/;
  await (isReachable ? page.unroute(apiRoutes) : page.route(apiRoutes, (route) => route.abort()));
}

module.exports = {
  confirmPicker,
  dispatchDeviceEvent,
  launchApp,
  movePhoneToZone,
  readDeviceState,
  readStorage,
  relaunchOnceStored,
  returnToForeground,
  setServerReachable,
  writeDeviceState,
};
