const { createAccount } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { addMember, createInvite, openFromMore, subscribe } = require('../support/family');
const { expect, test } = require('../support/fixtures');
const { launchApp, returnToForeground, setServerReachable } = require('../support/phone');

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('owner', async ({ page }) => {
  await launchApp(page, { account: await createAccount('dana@example.com') });
  await openFromMore(page, 'Family');
  await captureScreen(page, 'family-owner');

  await page.getByRole('button', { name: /^nana@example.com/ }).click();
  await captureScreen(page, 'family-invite-actions');

  await pressButton(page, 'Close');
  await page.getByRole('button', { name: /sam@example.com/ }).click();
  await captureScreen(page, 'family-member-actions');
});

test('view-only member', async ({ page }) => {
  await launchApp(page, { account: await createAccount('sam@example.com') });
  await openFromMore(page, 'Family');
  await captureScreen(page, 'family-view-only');

  await pressButton(page, 'Back');
  await captureScreen(page, 'more-view-only');
});

test('schedule-only member', async ({ page }) => {
  await launchApp(page, { account: await createAccount('rivera@example.com') });
  await openFromMore(page, 'Family');
  await captureScreen(page, 'family-schedule-only');
});

test('former member', async ({ page, account }) => {
  await account.request('PATCH', '/v1/me', { displayName: 'Dana' });
  const member = await addMember(account);
  await launchApp(page, { account: member });
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await member.request('DELETE', '/v1/me/membership');
  await returnToForeground(page);
  await expect(page.getByText(/no longer in Dana’s family/)).toBeVisible();
  await captureScreen(page, 'family-former-member');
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

  await page.getByLabel('Your name').fill('Dana');
  await page.getByLabel('Their e-mail').fill('coach@example.com');
  await page.getByRole('switch', { name: /Schedule only/ }).click();
  await captureScreen(page, 'invite-form-schedule-only');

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
