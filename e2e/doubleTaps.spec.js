const { openChecklist, swipeItem } = require('./support/checklist');
const { createExpense, launchOnSeason } = require('./support/expenses');
const { expect, test } = require('./support/fixtures');
const { launchOnTournament } = require('./support/tournamentForm');
const { buildFlight, launchOnTrip } = require('./support/travel');

test.use({ reducedMotion: 'no-preference' });

// Each press is held this long, so that the screen changes between the two.
const DOUBLE_TAP = { delay: 60 };

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test.describe('in a list of expenses', () => {
  test.beforeEach(async ({ page, account }) => {
    const player = await account.createPlayer();
    for (let index = 0; index < 12; index += 1) {
      await createExpense(account, player, { note: `Lesson ${index}` });
    }
    await launchOnSeason(page, account);
    await page
      .getByRole('button', { name: /Lesson/ })
      .first()
      .click();
  });

  test('a double tap on a confirmation opens nothing beneath it', async ({ page, account }) => {
    await getButton(page, 'Delete expense').click();

    await getButton(page, 'Delete').dblclick(DOUBLE_TAP);

    await expect.poll(() => account.listRecords('expenses')).toHaveLength(11);
    await expect(getButton(page, 'Save expense')).toBeHidden();
    await expect(page.getByRole('tab', { name: 'Season' })).toBeVisible();
  });

  test('a double tap that opens a dialog does not answer it', async ({ page }) => {
    await getButton(page, 'Delete expense').dblclick(DOUBLE_TAP);

    await expect(getButton(page, 'Delete')).toBeVisible();
  });

  test("a double tap on a sheet's Save presses no tab beneath it", async ({ page }) => {
    await getButton(page, 'Save expense').dblclick(DOUBLE_TAP);

    await expect(page.getByRole('tab', { name: 'Season', selected: true })).toBeVisible();
  });
});

test("a double tap on a form's Save opens no booking beneath it", async ({ page, account }) => {
  const bookings = Array.from({ length: 6 }, () => buildFlight());
  await launchOnTrip(page, account, { bookings });
  await page
    .getByRole('button', { name: /^Southwest/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Airline' }).fill('Delta');

  await getButton(page, 'Save flight').dblclick(DOUBLE_TAP);

  await expect
    .poll(() => account.listRecords('travelItems'))
    .toContainEqual(expect.objectContaining({ carrier: 'Delta' }));
  await expect(getButton(page, 'Tournament options')).toBeVisible();
});

test("a double tap on a swiped row's Delete does not check the next row", async ({
  page,
  account,
}) => {
  await launchOnTournament(page, account);
  await openChecklist(page);
  await swipeItem(page, 'Hotel booked');

  await getButton(page, 'Delete Hotel booked').dblclick(DOUBLE_TAP);

  await expect(page.getByRole('checkbox', { name: 'Hotel booked' })).toBeHidden();
  await page.getByRole('checkbox', { name: 'Grips' }).click();
  await expect(page.getByRole('checkbox', { name: 'Grips' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Car booked' })).not.toBeChecked();
});
