const moment = require('moment-timezone');

const openCalendar = (page) => page.getByRole('tab', { name: 'Calendar' }).click();

/** The grid's cell for `date`, a `YYYY-MM-DD` string. */
const getDayCell = (page, date) =>
  page.getByRole('button', { name: new RegExp(`^${moment(date).format('dddd, MMMM D')}\\b`) });

/** Starts the phone's clock at noon UTC of `date`. Call it before `launchApp`. */
const setPhoneDate = (page, date) => page.clock.install({ time: `${date}T12:00:00Z` });

module.exports = { getDayCell, openCalendar, setPhoneDate };
