const { expect, test } = require('@playwright/test');
const { pullChanges, selectCollection } = require('../src/store');
const { createDevice } = require('./convergence/device');
const { createAccount } = require('./support/api');

// With the longest note, these fill more than one page.
const EXPENSE_COUNT = 520;
const EXPENSE = { amountCents: 500, category: 'food', date: '2027-01-10', note: 'x'.repeat(5000) };

test("the app's store downloads a family that is larger than one page", async () => {
  test.slow();
  const account = await createAccount();
  const { id: playerId } = await account.createPlayer();
  for (let index = 0; index < EXPENSE_COUNT; index += 1) {
    await account.createRecord('/v1/expenses', { ...EXPENSE, playerId });
  }
  const faults = { wrapStorage: (storage) => storage };
  const device = createDevice({ apiUrl: process.env.PREVIEW_URL, email: account.email, faults });
  await device.renewToken();
  await device.restart();

  await device.dispatch(pullChanges());

  const expenses = device.select(selectCollection, 'expenses');
  await device.kill();
  expect(Object.keys(expenses)).toHaveLength(EXPENSE_COUNT);
});
