const { createAccount } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { openFromMore } = require('../support/family');
const { expect, test } = require('../support/fixtures');
const { launchApp, writeDeviceState } = require('../support/phone');

async function openPaywall(page, account, settings) {
  await launchApp(page, { account, settings });
  await openFromMore(page, 'Subscription');
}

test('offer and nothing to restore', async ({ page }) => {
  await openPaywall(page, await createAccount('dana@example.com'));
  await captureScreen(page, 'paywall-offer');

  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await expect(page.getByText(/Nothing to restore/)).toBeVisible();
  await captureScreen(page, 'paywall-nothing-to-restore');
});

test('unavailable', async ({ page }) => {
  await openPaywall(page, await createAccount('dana@example.com'), {
    purchaseOutcome: 'unavailable',
  });
  await captureScreen(page, 'paywall-unavailable');
});

test('failed, slow and active', async ({ page, account }) => {
  await account.createPlayer();
  await page.clock.install();
  await openPaywall(page, account, { purchaseOutcome: 'failed' });
  const subscribeButton = page.getByRole('button', { name: /^Subscribe for/ });
  await subscribeButton.click();
  await expect(page.getByText(/didn’t go through/)).toBeVisible();
  await captureScreen(page, 'paywall-failed');

  await writeDeviceState(page, 'settings', { purchaseOutcome: 'slow' });
  await subscribeButton.click();
  await page.clock.fastForward(10_000);
  await expect(page.getByText(/taking a while/)).toBeVisible();
  await captureScreen(page, 'paywall-slow');

  await page.clock.fastForward(10_000);
  await expect(page.getByText(/Your family is unlocked/)).toBeVisible();
  await captureScreen(page, 'paywall-active');
});

test('view-only member', async ({ page }) => {
  await openPaywall(page, await createAccount('sam@example.com'));
  await captureScreen(page, 'paywall-view-only');
});

test('unconfirmed and offline', async ({ page, account, context }) => {
  await account.createPlayer();
  await openPaywall(page, account);
  await page.route('**/v1/subscription', (route) => route.abort());
  await page.getByRole('button', { name: /^Subscribe for/ }).click();
  await expect(page.getByText(/couldn’t confirm your purchase/)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(/^You need a connection/)).toBeVisible();
  await captureScreen(page, 'paywall-unconfirmed-offline');
});

test('cancelled', async ({ page }) => {
  await openPaywall(page, await createAccount('dana@example.com'), {
    purchaseOutcome: 'cancelled',
  });
  await page.getByRole('button', { name: /^Subscribe for/ }).click();
  await expect(page.getByText(/Purchase cancelled/)).toBeVisible();
  await captureScreen(page, 'paywall-cancelled');
});
