const { createAccount, generateEmail } = require('./support/api');
const { openCalendar } = require('./support/calendar');
const {
  addExpense,
  createExpense,
  createTournamentToday,
  expectSeasonTotal,
  openSeason,
} = require('./support/expenses');
const {
  addMember,
  createInvite,
  lapseSubscription,
  openFromMore,
  subscribe,
} = require('./support/family');
const { expect, test } = require('./support/fixtures');
const {
  dispatchDeviceEvent,
  launchApp,
  readDeviceState,
  readStorage,
  returnToForeground,
} = require('./support/phone');
const { signInWithEmailedCode } = require('./support/signIn');

// Another phone's change arrives with the next 15-second poll.
const AFTER_POLL = { timeout: 45_000 };

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function expectViewOnly(page) {
  await openCalendar(page);
  await expect(page.getByRole('button', { name: /^Maya: Desert Winter Open/ })).toBeVisible();
  await openSeason(page);
  await expect(page.getByText(/You’ll see season costs once/)).toBeVisible();
  await expect(getButton(page, 'Add expense')).toBeHidden();
}

test('acceptance check 6: a member who accepts an invite is view-only', async ({
  page,
  secondPhone,
  account,
}) => {
  const memberEmail = generateEmail();
  await createTournamentToday(account, await account.createPlayer());
  await launchApp(page, { account });
  await openFromMore(page, 'Family');
  await getButton(page, 'Invite someone').click();
  await page.getByLabel('Your name').fill('Dana');
  await page.getByLabel('Their e-mail').fill(memberEmail);
  await getButton(page, 'Send invite').click();
  await getButton(page, 'Done').click();

  await launchApp(secondPhone);
  await signInWithEmailedCode(secondPhone, memberEmail);
  await getButton(secondPhone, 'Join family').click();

  await expectViewOnly(secondPhone);
});

test('acceptance check 6: a member adds an expense once the owner subscribes', async ({
  page,
  secondPhone,
  account,
}) => {
  await createTournamentToday(account, await account.createPlayer());
  await launchApp(secondPhone, { account: await addMember(account) });
  await expectViewOnly(secondPhone);
  await launchApp(page, { account });
  await openFromMore(page, 'Family');

  await getButton(page, 'Subscribe').click();
  await page.getByRole('button', { name: /^Subscribe for/ }).click();
  await expect(secondPhone.getByText(/You have full access/)).toBeVisible(AFTER_POLL);
  await openSeason(secondPhone);
  await addExpense(secondPhone, { amount: '42', category: 'Food' });

  await expectSeasonTotal(secondPhone, '$42');
  await expect.poll(() => account.listRecords('expenses')).toHaveLength(1);
});

test('a lapse makes a member view-only again', async ({ page, account }) => {
  await createTournamentToday(account, await account.createPlayer());
  await subscribe(account);
  await launchApp(page, { account: await addMember(account) });
  await expect(getButton(page, 'Add tournament')).toBeVisible();

  await lapseSubscription(account);
  await returnToForeground(page);

  await expect(page.getByText(/The subscription ended/)).toBeVisible();
  await expectViewOnly(page);
});

test('the owner limits a subscribed member to the schedule', async ({
  page,
  secondPhone,
  account,
}) => {
  const player = await account.createPlayer();
  await createTournamentToday(account, player);
  await createExpense(account, player, { note: 'Private lesson' });
  await subscribe(account);
  const coach = await addMember(account);
  await launchApp(secondPhone, { account: coach });
  await expect.poll(() => readStorage(secondPhone)).toContain('Private lesson');
  await launchApp(page, { account });
  await openFromMore(page, 'Family');

  await page.getByRole('button', { name: coach.email }).click();
  await page.getByRole('button', { name: /^Make schedule only/ }).click();
  await getButton(page, 'Share only the schedule').click();
  await expect(page.getByText('Schedule only', { exact: true })).toBeVisible();
  await returnToForeground(secondPhone);

  await expect(secondPhone.getByText(/gave you schedule-only access/)).toBeVisible();
  await expect.poll(() => readStorage(secondPhone)).not.toContain('Private lesson');
});

test("a lapse keeps a member's expense", async ({ page, account }) => {
  const player = await account.createPlayer();
  await subscribe(account);
  await createExpense(await addMember(account), player, { amountCents: 4200 });

  await lapseSubscription(account);

  await launchApp(page, { account });
  await openSeason(page);
  await expectSeasonTotal(page, '$42');
});

test('shares a pending invite again', async ({ page, account }) => {
  await account.createPlayer();
  const { url } = await createInvite(account);
  await launchApp(page, { account });
  await openFromMore(page, 'Family');

  await page.getByRole('button', { name: /^Share invite/ }).click();

  const [{ message }] = await readDeviceState(page, 'sharedTexts');
  expect(message).toContain(url);
});

test('joins from a link that launches the app', async ({ page, account }) => {
  await account.createPlayer();
  const { code, email } = await createInvite(account);
  await launchApp(page, {
    account: await createAccount(email),
    url: `changeover://invites/${code}`,
  });

  await getButton(page, 'Join family').click();

  await expect(page.getByRole('tab', { name: 'Calendar' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('keeps a link that arrives while signed out', async ({ page, account }) => {
  const { code } = await createInvite(account);
  await launchApp(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await dispatchDeviceEvent(page, 'openurl', `changeover://invites/${code}`);

  await signInWithEmailedCode(page, generateEmail());
  await getButton(page, 'Join family').click();

  await expect(page.getByText(/sent to a different address/)).toBeVisible();
});

test("clears a removed member's phone", async ({ page, secondPhone, account }) => {
  await account.createPlayer();
  const member = await addMember(account);
  await launchApp(secondPhone, { account: member });
  await expect(secondPhone.getByRole('tab', { name: 'More' })).toBeVisible();
  await launchApp(page, { account });
  await openFromMore(page, 'Family');

  await page.getByRole('button', { name: member.email }).click();
  await getButton(page, 'Remove from family').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByRole('button', { name: member.email })).toBeHidden();
  await returnToForeground(secondPhone);

  await expect(secondPhone.getByText(/You’re no longer in/)).toBeVisible();
});

test('picks up a purchase whose confirmation was lost at the next launch', async ({
  page,
  account,
}) => {
  await account.createPlayer();
  await launchApp(page, { account });
  await openFromMore(page, 'Subscription');
  await page.route('**/v1/subscription', (route) => route.abort());
  await page.getByRole('button', { name: /^Subscribe for/ }).click();
  await expect(page.getByText(/couldn’t confirm your purchase/)).toBeVisible();

  // The app is closed first, because a running one would retry by itself.
  await page.goto('/terms');
  await page.unroute('**/v1/subscription');
  await page.goBack();
  await openFromMore(page, 'Subscription');

  await expect(page.getByRole('heading', { name: 'Everyone has full access' })).toBeVisible();
});

test('deletes the account of a user who has no player', async ({ page, account }) => {
  await launchApp(page, { account });
  await getButton(page, 'Settings').click();

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(account.request('GET', '/v1/sync')).rejects.toThrow('401');
});
