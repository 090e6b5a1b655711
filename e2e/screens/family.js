const { createAccount } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { addMember, createInvite, openFromMore, subscribe } = require('../support/family');
const { expect, test } = require('../support/fixtures');
const { launchApp, setServerReachable } = require('../support/phone');

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('owner', async ({ page }) => {
  await launchApp(page, { account: await createAccount('dana@example.com') });
  await openFromMore(page, 'Family');
  await captureScreen(page, 'family-owner');

  await page.getByRole('button', { name: /^nana@example.com/ }).click();
  await captureScreen(page, 'family-invite-actions');
});

test('view-only member', async ({ page }) => {
  await launchApp(page, { account: await createAccount('sam@example.com') });
  await openFromMore(page, 'Family');
  await captureScreen(page, 'family-view-only');

  await pressButton(page, 'Back');
  await captureScreen(page, 'more-view-only');
});

test('subscribed, long text and offline', async ({ page, account }) => {
  await account.createPlayer();
  const member = await addMember(account);
  await member.request('PATCH', '/v1/me', { displayName: 'Anastasia Konstantinopoulou-Wright' });
  await createInvite(account);
  await subscribe(account);
  await launchApp(page, { account });
  await openFromMore(page, 'Family');
  await page.context().setOffline(true);
  await setServerReachable(page, false);
  await expect(page.getByText(/^You need a connection to invite/)).toBeVisible();
  await captureScreen(page, 'family-offline');
});

test('invite form', async ({ page, account }) => {
  await account.createPlayer();
  await launchApp(page, { account });
  await openFromMore(page, 'Family');
  await pressButton(page, 'Invite someone');
  await pressButton(page, 'Send invite');
  await expect(page.getByText('Enter their e-mail address')).toBeVisible();
  await captureScreen(page, 'invite-form-errors');

  await page.getByLabel('Their e-mail').fill('grandpa@example.com');
  await pressButton(page, 'Send invite');
  await expect(page.getByText('Invite sent')).toBeVisible();
  await captureScreen(page, 'invite-sent');
});

test('invite offer', async ({ page }) => {
  await launchApp(page, { account: await createAccount('nana@example.com') });
  await expect(page.getByRole('button', { name: 'Join family' })).toBeVisible();
  await captureScreen(page, 'invite-offer');

  await pressButton(page, 'Not now');
  await captureScreen(page, 'invite-first-player');
});

test('invite for another address, and its page', async ({ page, account }) => {
  const owner = await createAccount();
  await owner.request('PATCH', '/v1/me', { displayName: 'Dana' });
  const { code } = await createInvite(owner);
  await launchApp(page, { account, url: `changeover://invites/${code}` });
  await pressButton(page, 'Join family');
  await expect(page.getByText(/different address/)).toBeVisible();
  await captureScreen(page, 'invite-wrong-address');

  await page.goto(`/invites/${code}`);
  await captureScreen(page, 'invite-page');
});
