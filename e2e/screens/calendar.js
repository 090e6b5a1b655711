const { createAccount, getDateInDays } = require('../support/api');
const { getDayCell, openCalendar } = require('../support/calendar');
const { captureScreen } = require('../support/captureScreen');
const { test } = require('../support/fixtures');
const { launchApp } = require('../support/phone');

test('calendar', async ({ page }) => {
  await launchApp(page, { account: await createAccount('dana@example.com') });
  await openCalendar(page);
  await captureScreen(page, 'calendar');

  await getDayCell(page, getDateInDays(13)).click();
  await captureScreen(page, 'calendar-day');
});
