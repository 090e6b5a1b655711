const moment = require('moment-timezone');
const { FAMILY_TIMEZONE } = require('./support/api');
const {
  buildHotelConfirmation,
  grantAiConsent,
  openAssistant,
  sendMessage,
} = require('./support/assistant');
const { expect, test } = require('./support/fixtures');
const { launchApp, setServerReachable } = require('./support/phone');

test.beforeEach(({ account }) => account.createPlayer());

test('acceptance check 9: the assistant sets a reminder, and Undo cancels it', async ({
  page,
  account,
}) => {
  await openAssistant(page, account);

  await sendMessage(page, 'remind me Friday 6pm to restring');

  await expect(page.getByText('Reminder set')).toBeVisible();
  const [reminder] = await account.listRecords('reminders');
  expect(reminder).toMatchObject({ kind: 'custom', title: 'Restring', status: 'scheduled' });
  expect(moment.tz(reminder.fireAt, FAMILY_TIMEZONE).format('dddd HH:mm')).toBe('Friday 18:00');

  await page.getByRole('button', { name: /^Undo/ }).click();

  await expect
    .poll(() => account.listRecords('reminders'))
    .toMatchObject([{ status: 'cancelled' }]);
  await page.reload();
  await page.getByRole('tab', { name: 'Assistant' }).click();
  await expect(page.getByText('Reminder cancelled')).toBeVisible();
});

test('a lookup asks for consent and returns a draft with its source', async ({ page, account }) => {
  await openAssistant(page, account);

  await sendMessage(page, 'Find the Valley Spring Open');
  await page.getByRole('button', { name: 'Allow', exact: true }).click();

  await expect(page.getByRole('link', { name: 'playtennis.usta.com' })).toBeVisible();
  await expect(page.getByText('Entry deadline not found')).toBeVisible();
  expect(await account.listRecords('tournaments')).toEqual([]);
});

test('a draft fills the form, and the saved tournament is on the list', async ({
  page,
  account,
}) => {
  await grantAiConsent(account);
  await launchApp(page, { account });
  await page.getByRole('button', { name: 'Ask assistant' }).click();
  await sendMessage(page, 'Find the Lakeside Junior Championships');

  await page.getByRole('button', { name: 'Add this tournament' }).click();
  await page.getByRole('button', { name: 'Save tournament' }).click();

  await expect
    .poll(() => account.listRecords('tournaments'))
    .toMatchObject([
      {
        name: 'Lakeside Junior Championships',
        city: 'Sacramento, CA',
        timezone: 'America/New_York',
        entryDeadline: expect.stringContaining(':59:00'),
      },
    ]);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Open tournament' })).toBeVisible();
});

test('a pasted hotel confirmation is saved through the travel form', async ({ page, account }) => {
  const [player] = await account.listRecords('players');
  const { id, startDate, endDate } = await account.createTournament(player);
  await grantAiConsent(account);
  await openAssistant(page, account);
  await sendMessage(page, buildHotelConfirmation(startDate, endDate));

  await page.getByRole('button', { name: 'Add this booking' }).click();
  await page.getByRole('button', { name: 'Save hotel' }).click();

  await expect
    .poll(() => account.listRecords('travelItems'))
    .toMatchObject([{ tournamentId: id, confirmation: 'HX48213', checkIn: startDate }]);
});

test('on a small phone, a referral opens at the emergency signs', async ({ page, account }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAssistant(page, account);

  await sendMessage(page, 'She has a fever. Remind me in 2 hours to withdraw');

  await expect(page.getByText('Call emergency services now for any of these')).toBeInViewport();
});

test('a failed request keeps the text and offers Retry', async ({ page, account }) => {
  await grantAiConsent(account);
  await openAssistant(page, account);

  await sendMessage(page, 'simulate 500');

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('simulate 500');
});

test('offline, the chat stays readable and Send is disabled', async ({ page, account }) => {
  await grantAiConsent(account);
  await openAssistant(page, account);
  await sendMessage(page, 'Any tips for her second serve?');
  await expect(page.getByText(/not a replacement for Maya’s coach/)).toBeVisible();

  await setServerReachable(page, false);
  await page.reload();
  await page.getByRole('tab', { name: 'Assistant' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('And the volley?');

  await expect(page.getByText(/not a replacement for Maya’s coach/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
});
