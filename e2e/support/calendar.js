const moment = require('moment-timezone');
const { openFromMore } = require('./family');
const { launchApp } = require('./phone');

const openCalendar = (page) => page.getByRole('tab', { name: 'Calendar' }).click();

/** The grid's cell for `date`, a `YYYY-MM-DD` string. */
const getDayCell = (page, date) =>
  page.getByRole('button', { name: new RegExp(`^${moment(date).format('dddd, MMMM D')}\\b`) });

/** Opens the calendar on a phone whose clock is fixed at 10:00 UTC of `today`. */
async function launchOnCalendar(page, account, today) {
  await page.clock.setFixedTime(`${today}T10:00:00Z`);
  await launchApp(page, { account });
  await openCalendar(page);
}

async function launchOnCalendarLinks(page, account) {
  await launchApp(page, { account });
  await openFromMore(page, 'Family');
  await page.getByRole('button', { name: /^Add to your phone’s calendar/ }).click();
}

module.exports = { getDayCell, launchOnCalendar, launchOnCalendarLinks, openCalendar };
