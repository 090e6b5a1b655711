const { addExpense, expectSeasonTotal, launchOnSeason } = require('./support/expenses');
const { addMember, subscribe } = require('./support/family');
const { expect, test } = require('./support/fixtures');
const { returnToForeground, setServerReachable } = require('./support/phone');
const { openSharedCosts, turnOnSharedCosts } = require('./support/sharedCosts');

async function createParents(dana) {
  await dana.createPlayer();
  const sam = await addMember(dana);
  await subscribe(dana);
  await dana.request('PATCH', '/v1/me', { displayName: 'Dana' });
  await sam.request('PATCH', '/v1/me', { displayName: 'Sam' });
  return sam;
}

/** Pulls until the phone shows `text` as the balance. */
function waitForBalance(page, text) {
  return expect(async () => {
    await returnToForeground(page);
    await expect(page.getByRole('heading', { name: text, exact: true })).toBeVisible({
      timeout: 1000,
    });
  }).toPass();
}

test('two phones log costs offline, agree on the balance and settle it', async ({
  page: danaPhone,
  secondPhone: samPhone,
  account: dana,
}) => {
  const phones = [danaPhone, samPhone];
  const sam = await createParents(dana);
  await launchOnSeason(danaPhone, dana);
  await launchOnSeason(samPhone, sam);

  for (const phone of phones) {
    await setServerReachable(phone, false);
    await turnOnSharedCosts(phone, { percent: '60' });
  }
  await addExpense(danaPhone, { amount: '468.01', note: 'Foothills Inn' });
  await addExpense(samPhone, { amount: '90', note: 'Private lesson' });
  for (const phone of phones) {
    await openSharedCosts(phone);
    await setServerReachable(phone, true);
    await returnToForeground(phone);
  }

  await waitForBalance(danaPhone, 'Sam owes you $133.20');
  await waitForBalance(samPhone, 'You owe Dana $133.20');
  expect(await dana.listRecords('costAgreements')).toHaveLength(1);

  await samPhone.getByRole('button', { name: 'Record a repayment' }).click();
  await samPhone.getByRole('button', { name: 'Save repayment' }).click();

  for (const phone of phones) {
    await waitForBalance(phone, 'Settled up');
    await phone.getByRole('button', { name: 'Back' }).click();
    await expectSeasonTotal(phone, '$558.01');
  }
});
