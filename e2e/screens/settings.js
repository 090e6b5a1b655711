const { createAccount } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { openFromMore } = require('../support/family');
const { expect, test } = require('../support/fixtures');
const { launchApp } = require('../support/phone');

test('owner with notifications denied', async ({ page }) => {
  const account = await createAccount('dana@example.com');
  await launchApp(page, { account, settings: { permissionAnswer: 'denied' } });
  await openFromMore(page, 'Settings');
  await captureScreen(page, 'settings-top');

  await page.getByRole('link', { name: 'Privacy' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-bottom');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'settings-delete');
});

test('view-only member', async ({ page }) => {
  await launchApp(page, { account: await createAccount('sam@example.com') });
  await openFromMore(page, 'Settings');
  await captureScreen(page, 'settings-view-only');
});

test('name form and privacy page', async ({ page, account }) => {
  await launchApp(page, { account });
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Edit your name/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).clear();
  await page.getByRole('button', { name: 'Save name' }).click();
  await expect(page.getByText('Enter your name')).toBeVisible();
  await captureScreen(page, 'settings-name-errors');

  await page.goto('/privacy');
  await captureScreen(page, 'privacy-page');
});
