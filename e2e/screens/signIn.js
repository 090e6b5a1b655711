const { generateEmail } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { expect, test } = require('../support/fixtures');
const { launchApp, returnToForeground } = require('../support/phone');
const { launchOnPlayers, rejectNextRequest, renamePlayer } = require('../support/sync');

test('sign-in', async ({ page, context }) => {
  const signInButton = page.getByRole('button', { name: 'Sign in' });
  await launchApp(page);
  await expect(signInButton).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByLabel('E-mail').fill('dana@');
  await signInButton.click();
  await context.setOffline(true);
  await expect(signInButton).toBeDisabled();
  await captureScreen(page, 'sign-in-offline-error');

  await context.setOffline(false);
  await page.getByLabel('E-mail').fill(generateEmail());
  await signInButton.click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreen(page, 'sign-in-code');

  await page.getByRole('textbox', { name: 'Code' }).fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');
});

test('signed out with a waiting change', async ({ page, account }) => {
  await launchOnPlayers(page, account);
  await rejectNextRequest(page, '**/v1/players/*', { status: 401, code: 'unauthorized' });
  await renamePlayer(page, 'Maya', 'Mia');
  await expect(page.getByText(/1 change waiting/)).toBeVisible();
  await captureScreen(page, 'sign-in-waiting-change');
});

test('account deleted from another phone', async ({ page, account }) => {
  await launchOnPlayers(page, account);
  await account.request('DELETE', '/v1/me');
  await returnToForeground(page);
  await expect(page.getByText(/Your account was deleted/)).toBeVisible();
  await captureScreen(page, 'sign-in-account-deleted');
});
