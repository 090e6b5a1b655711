const { getDateInDays } = require('./support/api');
const { expect, test } = require('./support/fixtures');
const { readDeviceState, setServerReachable } = require('./support/phone');
const { chooseMenuAction, pickValues, saveTournament } = require('./support/tournamentForm');
const {
  buildFlight,
  buildHotel,
  getInstant,
  launchOnTrip,
  openTravelForm,
  submitConfirmation,
} = require('./support/travel');

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function openDirections(page) {
  await getButton(page, 'Directions').click();
  const [url] = await readDeviceState(page, 'openedUrls');
  return new URL(url).searchParams.get('destination');
}

test('saves a westbound flight that lands at an earlier clock time', async ({ page, account }) => {
  await launchOnTrip(page, account, {
    bookings: [buildFlight()],
  });

  await openTravelForm(page, 'Flight');
  await page.getByRole('textbox', { name: 'Airline' }).fill('Alaska');
  await pickValues(page, 'Departs', [getDateInDays(22), '18:00']);
  await pickValues(page, 'Arrives', ['17:55']);
  await getButton(page, 'Save flight').click();

  await expect(page.getByRole('button', { name: /^Alaska/ })).toHaveText(/6:00\sPM.*5:55\sPM/);
  await expect
    .poll(() => account.listRecords('travelItems'))
    .toContainEqual(
      expect.objectContaining({ arriveAt: getInstant(22, '17:55', 'America/Los_Angeles') }),
    );
});

test('a hotel added offline counts down and gets its reminder', async ({ page, account }) => {
  await launchOnTrip(page, account);
  await setServerReachable(page, false);

  await openTravelForm(page, 'Hotel');
  await page.getByRole('textbox', { name: 'Hotel name' }).fill('Foothills Inn');
  await pickValues(page, 'Check-in', [getDateInDays(19)]);
  await pickValues(page, 'Check-out', [getDateInDays(22)]);
  await pickValues(page, 'Free to cancel until', [getDateInDays(17), '18:00']);
  await getButton(page, 'Save hotel').click();

  await expect(page.getByRole('button', { name: /^Foothills Inn/ })).toHaveText(
    /3 nights.*1[67]d \d+h left.*Waiting to sync/,
  );
  await setServerReachable(page, true);
  await page.reload();
  await expect
    .poll(() => account.listRecords('reminders'))
    .toMatchObject([
      { kind: 'cancellation_deadline', fireAt: getInstant(16, '18:00', 'America/Phoenix') },
    ]);
});

test('deleting a booking removes it from the itinerary', async ({ page, account }) => {
  await launchOnTrip(page, account, { bookings: [buildHotel()] });

  await page.getByRole('button', { name: /^Foothills Inn/ }).click();
  await getButton(page, 'Delete hotel').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No bookings yet')).toBeVisible();
  await expect.poll(() => account.listRecords('travelItems')).toEqual([]);
});

test('Directions keeps the address whole', async ({ page, account }) => {
  await launchOnTrip(page, account);

  expect(await openDirections(page)).toBe('Courts #3 & 4, 12 Main St, Tucson, AZ');
});

test('Directions leads to a dropped pin', async ({ page, account }) => {
  await launchOnTrip(page, account);

  await chooseMenuAction(page, 'Edit');
  await getButton(page, 'Drop a pin').click();
  await getButton(page, 'Map').click();
  await getButton(page, 'Use this pin').click();
  await saveTournament(page);

  expect(await openDirections(page)).toMatch(/^32\.\d+,-110\.\d+$/);
  await page.getByRole('button', { name: /^Details/ }).click();
  await expect(getButton(page, 'Open in maps')).toBeVisible();
});

test('a pasted confirmation fills the form after consent', async ({ page, account }) => {
  await launchOnTrip(page, account);

  await openTravelForm(page, 'Flight');
  await getButton(page, 'Paste a confirmation').click();
  await getButton(page, 'Allow').click();
  await submitConfirmation(
    page,
    `Foothills Inn\nConfirmation: 88412907\nCheck-in: ${getDateInDays(19)}\nCheck-out: ${getDateInDays(22)}`,
  );
  await getButton(page, 'Save hotel').click();

  await expect
    .poll(() => account.listRecords('travelItems'))
    .toMatchObject([buildHotel({ address: '' })]);
});

test('shares the trip with the allergies that the parent includes', async ({ page, account }) => {
  await launchOnTrip(page, account, {
    player: { allergies: ['peanut'] },
    bookings: [buildHotel()],
  });

  await chooseMenuAction(page, 'Share trip');
  await page.getByRole('switch', { name: 'Include allergies' }).click();
  await getButton(page, 'Share').click();

  const [{ message }] = await readDeviceState(page, 'sharedTexts');
  expect(message).toMatch(/Saguaro Tennis Center.*Foothills Inn.*88412907.*allergies: peanut/s);
});
