const { captureScreen } = require('../support/captureScreen');
const { expect, test } = require('../support/fixtures');
const { launchApp, setServerReachable } = require('../support/phone');

test('first load', async ({ page, account }) => {
  await page.route('**/v1/sync*', () => {});
  await launchApp(page, { account });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'first-load-skeleton');

  await setServerReachable(page, false);
  await page.reload();
  await expect(page.getByText('We couldn’t load your season')).toBeVisible();
  await captureScreen(page, 'first-load-offline');
});
