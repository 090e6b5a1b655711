const moment = require('moment-timezone');
const { getDateInDays } = require('./support/api');
const { expect, test } = require('./support/fixtures');
const { launchApp, movePhoneToZone, readDeviceState } = require('./support/phone');
const { openTournament, pickValues } = require('./support/tournamentForm');
const { getInstant, openTravelForm, saveHotel } = require('./support/travel');

const LOS_ANGELES = 'America/Los_Angeles';
const TUCSON = 'America/Phoenix';
const CHICAGO = 'America/Chicago';
const NEW_YORK = 'America/New_York';
const WITHOUT_TOKEN = { pushMode: 'none' };

const formatTime = (instant, timezone) => moment.tz(instant, timezone).format('h:mm\u00a0A z');
const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const listScheduled = async (page) => (await readDeviceState(page, 'scheduledNotifications')) ?? [];

async function saveBooking(page, label) {
  await getButton(page, label).click();
  await getButton(page, label).waitFor({ state: 'hidden' });
}

async function enterTucsonTrip(page) {
  await openTravelForm(page, 'Flight');
  await page.getByRole('textbox', { name: 'Airline' }).fill('Southwest');
  await page.getByRole('textbox', { name: 'From', exact: true }).fill('SAN');
  await page.getByRole('textbox', { name: 'To', exact: true }).fill('TUS');
  await pickValues(page, 'Departs', [getDateInDays(19), '16:10']);
  await pickValues(page, 'Arrives', ['18:25']);
  await saveBooking(page, 'Save flight');

  await openTravelForm(page, 'Car');
  await page.getByRole('textbox', { name: 'Rental company' }).fill('Sunway Rentals');
  await pickValues(page, 'Pick-up', [getDateInDays(19), '19:00']);
  await pickValues(page, 'Drop-off', [getDateInDays(22), '17:00']);
  await saveBooking(page, 'Save car');

  await saveHotel(page, { freeCancelUntil: `${getDateInDays(17)}T18:00` });
}

test('a Tucson trip with an Eastern deadline stays right when the phone changes zone', async ({
  page,
  account,
}) => {
  const entryDeadline = getInstant(10, '11:59', NEW_YORK);
  const freeCancelUntil = getInstant(17, '18:00', TUCSON);
  const { name } = await account.createTournament(await account.createPlayer(), {
    city: 'Tucson, AZ',
    timezone: NEW_YORK,
    entryDeadline,
  });
  await launchApp(page, { account, settings: WITHOUT_TOKEN });
  await openTournament(page, name);
  await enterTucsonTrip(page);

  await movePhoneToZone(page, CHICAGO);

  const getShownText = (text) => page.getByText(text).filter({ visible: true }).first();
  await expect(getShownText(formatTime(entryDeadline, CHICAGO))).toBeVisible();
  await expect(getShownText(formatTime(entryDeadline, NEW_YORK))).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Southwest|Sunway|Foothills)/ })).toHaveText([
    /4:10\sPM.*6:25\sPM/,
    /7:00\sPM.*5:00\sPM/,
    /6:00\sPM MST/,
  ]);
  await expect
    .poll(() => account.listRecords('travelItems'))
    .toMatchObject([
      { departAt: getInstant(19, '16:10', LOS_ANGELES), arriveAt: getInstant(19, '18:25', TUCSON) },
      { pickupAt: getInstant(19, '19:00', TUCSON), dropoffAt: getInstant(22, '17:00', TUCSON) },
      { freeCancelUntil },
    ]);
  const buildExpected = (deadline, leadHours) => ({
    timestamp: moment(deadline).subtract(leadHours, 'hours').valueOf(),
    body: expect.stringContaining(formatTime(deadline, CHICAGO)),
  });
  await expect
    .poll(() => listScheduled(page))
    .toMatchObject([
      buildExpected(entryDeadline, 72),
      buildExpected(entryDeadline, 24),
      buildExpected(freeCancelUntil, 24),
    ]);
});

test('a reminder entered after a move fires at its time in the new zone', async ({
  page,
  account,
}) => {
  await account.createPlayer();
  await launchApp(page, { account, settings: WITHOUT_TOKEN });
  await getButton(page, 'Reminders').click();

  await movePhoneToZone(page, NEW_YORK);
  await getButton(page, 'Add reminder').click();
  await page.getByLabel('Remind us to').fill('Restring');
  await pickValues(page, 'When', [getDateInDays(3), '17:00']);
  await getButton(page, 'Save reminder').click();

  await expect
    .poll(() => listScheduled(page))
    .toMatchObject([{ timestamp: Date.parse(getInstant(3, '17:00', NEW_YORK)) }]);
});

test('a reminder keeps its instant when the phone moves while its form is open', async ({
  page,
  account,
}) => {
  const { id: playerId } = await account.createPlayer();
  const fireAt = getInstant(3, '17:00', LOS_ANGELES);
  await account.createRecord('/v1/reminders', { playerId, title: 'Restring', fireAt });
  await launchApp(page, { account });
  await getButton(page, 'Reminders').click();
  await page.getByRole('button', { name: /^Restring/ }).click();
  await page.getByLabel('Remind us to').fill('Regrip');

  await movePhoneToZone(page, NEW_YORK);
  await getButton(page, 'Save reminder').click();

  await expect
    .poll(() => account.listRecords('reminders'))
    .toMatchObject([{ title: 'Regrip', fireAt }]);
});
