const moment = require('moment-timezone');
const { getInstantInHours } = require('./support/api');
const { addChecklistItem, openChecklist } = require('./support/checklist');
const { expect, test } = require('./support/fixtures');
const { launchApp } = require('./support/phone');
const { getVisibleText } = require('./support/sync');
const {
  chooseMenuAction,
  launchOnTournament,
  openTournament,
  saveTournament,
} = require('./support/tournamentForm');

async function getCopy(account, original) {
  await expect.poll(() => account.listRecords('tournaments')).toHaveLength(2);
  return (await account.listRecords('tournaments')).find(({ id }) => id !== original.id);
}

async function copyToNextYear(page) {
  await chooseMenuAction(page, 'Copy to next year');
  await saveTournament(page);
  await expect(page.getByRole('heading', { name: 'New tournament' })).toBeHidden();
}

test('a tournament is copied to a sibling while offline', async ({ page, context, account }) => {
  const maya = await account.createPlayer();
  const leo = await account.createPlayer({ name: 'Leo', colorIndex: 1 });
  const entryDeadline = getInstantInHours(240);
  const original = await account.createTournament(maya, { entryDeadline, status: 'entered' });
  await launchApp(page, { account });
  await openTournament(page, original.name);
  await context.setOffline(true);

  await chooseMenuAction(page, 'Copy to Leo');
  await saveTournament(page);

  await expect(getVisibleText(page, '0 of 11')).toBeVisible();
  await expect(getVisibleText(page, 'For Leo')).toBeVisible();
  await context.setOffline(false);
  expect(await getCopy(account, original)).toMatchObject({
    playerId: leo.id,
    startDate: original.startDate,
    status: 'planned',
  });
});

test('next year’s copy keeps its weekdays and has no deadlines', async ({ page, account }) => {
  const original = await launchOnTournament(page, account, {
    entryDeadline: getInstantInHours(240),
  });

  await copyToNextYear(page);

  const copy = await getCopy(account, original);
  expect(moment(copy.startDate).year()).toBe(moment(original.startDate).year() + 1);
  expect(moment(copy.startDate).day()).toBe(moment(original.startDate).day());
  expect(copy.entryDeadline).toBeNull();
});

test('an item kept while offline is on the next tournament’s checklist', async ({
  page,
  context,
  account,
}) => {
  await launchOnTournament(page, account);
  await context.setOffline(true);
  await openChecklist(page);

  await addChecklistItem(page, 'Sun hat', { shouldKeep: true });
  await page.getByRole('button', { name: 'Back' }).click();
  await copyToNextYear(page);

  await openChecklist(page);
  await expect(page.getByRole('checkbox', { name: 'Sun hat' })).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => account.listRecords('checklistItems')).toHaveLength(24);
});

test('an item that is no longer kept is left off the next checklist', async ({ page, account }) => {
  await account.createRecord('/v1/checklist-templates', { category: 'travel', label: 'Cooler' });
  await launchOnTournament(page, account);
  await openChecklist(page);

  await page.getByRole('button', { name: 'Stop keeping Cooler' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await copyToNextYear(page);

  await expect(getVisibleText(page, '0 of 11')).toBeVisible();
  await expect.poll(() => account.listRecords('checklistTemplates')).toEqual([]);
});
