const { randomUUID } = require('node:crypto');
const { expect, test } = require('./support/fixtures');
const { launchApp } = require('./support/phone');
const { addChecklistItem, openChecklist, swipeItem } = require('./support/checklist');
const { launchOnTournament, openTournament } = require('./support/tournamentForm');

test.use({ reducedMotion: 'no-preference' });

const getItem = (page, name) => page.getByRole('checkbox', { name });
const listLabels = async (account) =>
  (await account.listRecords('checklistItems')).map(({ label }) => label);

test('a checked item is checked on a second phone', async ({ page, secondPhone, account }) => {
  const { name } = await launchOnTournament(page, account);
  await openChecklist(page);

  await getItem(page, 'Grips').click();

  await expect
    .poll(() => account.listRecords('checklistItems'))
    .toContainEqual(expect.objectContaining({ label: 'Grips', done: true }));
  await launchApp(secondPhone, { account });
  await openTournament(secondPhone, name);
  await openChecklist(secondPhone);
  await expect(getItem(secondPhone, 'Grips')).toBeChecked();
});

test('an item added offline is sent on reconnect', async ({ page, context, account }) => {
  await launchOnTournament(page, account);
  await openChecklist(page);
  await context.setOffline(true);

  await addChecklistItem(page, 'Sun hat');

  await expect(getItem(page, 'Sun hat')).toContainText('Waiting to sync');
  await context.setOffline(false);
  await expect.poll(() => listLabels(account)).toContain('Sun hat');
});

test('one tap fits the list to a drive, and another to a trip abroad', async ({
  page,
  account,
}) => {
  await launchOnTournament(page, account);
  await openChecklist(page);

  await getItem(page, 'We’re driving').click();
  await getItem(page, 'Abroad').click();

  await expect.poll(() => listLabels(account)).toContain('Passport');
  expect((await listLabels(account)).filter((label) => label.endsWith('booked'))).toEqual([
    'Hotel booked',
  ]);
});

test('swiping an item deletes it', async ({ page, account }) => {
  await launchOnTournament(page, account);
  await openChecklist(page);

  await swipeItem(page, 'Car booked');
  await page.getByRole('button', { name: 'Delete Car booked' }).click();

  await expect(page.getByText('0 of 10 done')).toBeVisible();
  await expect.poll(() => listLabels(account)).not.toContain('Car booked');
});

test('Back works under the Undo toast on a narrow phone', async ({ page, account }) => {
  await page.setViewportSize({ width: 320, height: 693 });
  await launchOnTournament(page, account);
  await openChecklist(page);
  await swipeItem(page, 'Entry confirmed');
  await page.getByRole('button', { name: 'Delete Entry confirmed' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).last().click();

  await expect(page.getByRole('button', { name: /^Open checklist/ })).toBeVisible();
  expect(await page.getByRole('button', { name: 'Undo' }).isVisible()).toBe(true);
});

test('swiping a second item closes the first', async ({ page, account }) => {
  await launchOnTournament(page, account);
  await openChecklist(page);
  await swipeItem(page, 'Car booked');

  await swipeItem(page, 'Hotel booked');

  await expect(page.getByRole('button', { name: /^Delete / })).toHaveCount(1);
});

test('tapping a swiped item closes it without checking it', async ({ page, account }) => {
  await launchOnTournament(page, account);
  await openChecklist(page);
  await swipeItem(page, 'Car booked');
  await expect(page.getByRole('button', { name: 'Delete Car booked' })).toBeVisible();
  const { x, y, width, height } = await getItem(page, 'Car booked').boundingBox();

  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(page.getByRole('button', { name: 'Delete Car booked' })).toBeHidden();
  await expect(getItem(page, 'Car booked')).not.toBeChecked();
});

test('swiping an item back closes it', async ({ page, account }) => {
  await launchOnTournament(page, account);
  await openChecklist(page);
  await swipeItem(page, 'Car booked');
  const { x, y, height } = await page
    .getByRole('button', { name: 'Delete Car booked' })
    .boundingBox();

  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Delete Car booked' })).toBeHidden();
  await expect(getItem(page, 'Car booked')).not.toBeChecked();
});

test('adding an item closes a swiped one', async ({ page, account }) => {
  await launchOnTournament(page, account);
  await openChecklist(page);
  await swipeItem(page, 'Car booked');

  await addChecklistItem(page, 'Sun hat');

  await expect(getItem(page, 'Car booked')).toBeEnabled();
});

test('the last item of a long checklist can be checked', async ({ page, account }) => {
  const checklistItems = Array.from({ length: 100 }, (_, sortOrder) => ({
    id: randomUUID(),
    category: 'equipment',
    label: `Item ${sortOrder + 1}`,
    sortOrder,
  }));
  await launchOnTournament(page, account, { checklistItems });
  await openChecklist(page);

  await getItem(page, /Item 100/).click();

  await expect(getItem(page, /Item 100/)).toBeChecked();
});
