const { getDateInDays } = require('./support/api');
const { grantAiConsent } = require('./support/assistant');
const { expect, test } = require('./support/fixtures');
const { createTapCounter } = require('./support/tapCounter');
const {
  buildRoundTripText,
  getInstant,
  launchOnTrip,
  openTravelForm,
  saveHotel,
  submitConfirmation,
} = require('./support/travel');

const HOME = 'America/Los_Angeles';
const TUCSON = 'America/Phoenix';
const EASTERN_DEADLINES = { tournament: { timezone: 'America/New_York' } };

const getButton = (page, name) => page.getByRole('button', { name }).last();
const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true }).last();

async function expectRoundTrip(account) {
  const listFlights = async () =>
    (await account.listRecords('travelItems')).sort((a, b) => a.departAt.localeCompare(b.departAt));
  await expect.poll(listFlights).toMatchObject([
    {
      flightNumber: 'WN 1482',
      departAt: getInstant(19, '16:10', HOME),
      arriveAt: getInstant(19, '18:25', TUCSON),
      confirmation: 'K7Q2PD',
    },
    {
      carrier: 'Southwest',
      flightNumber: 'WN 2210',
      departAirport: 'TUS',
      departAt: getInstant(22, '19:05', TUCSON),
      arriveAirport: 'SAN',
      arriveAt: getInstant(22, '19:25', HOME),
      confirmation: 'K7Q2PD',
    },
  ]);
}

async function pasteConfirmation(page, text) {
  await openTravelForm(page, 'Flight');
  await getButton(page, 'Paste a confirmation').click();
  await submitConfirmation(page, text);
}

test('a round trip typed by hand takes at most 24 taps', async ({ page, account }) => {
  await launchOnTrip(page, account, EASTERN_DEADLINES);
  const { tap, typeText, pickValues, getTapCount } = createTapCounter(page);

  await tap(getButton(page, 'Add travel'));
  await typeText('Airline', 'Southwest');
  await typeText('Flight number', 'WN 1482');
  await typeText('From', 'SAN');
  await typeText('To', 'TUS');
  await pickValues('Departs', [getDateInDays(19), '16:10']);
  await pickValues('Arrives', ['18:25']);
  await tap(getButton(page, 'Add return'));
  await expect(getTextbox(page, 'Flight number')).toBeFocused();
  await page.keyboard.insertText('WN 2210');
  await pickValues('Departs', [getDateInDays(22), '19:05']);
  await pickValues('Arrives', ['19:25']);
  await typeText('Confirmation number', 'K7Q2PD');
  await tap(getButton(page, 'Save 2 flights'));

  await expectRoundTrip(account);
  expect(getTapCount()).toBeLessThanOrEqual(24);
});

test('one paste gives every leg', async ({ page, account }) => {
  await grantAiConsent(account);
  await launchOnTrip(page, account, EASTERN_DEADLINES);

  await pasteConfirmation(page, buildRoundTripText());
  await getButton(page, 'Save 2 flights').click();

  await expectRoundTrip(account);
});

test('a confirmation that is pasted again adds no flight and no expense', async ({
  page,
  account,
}) => {
  await grantAiConsent(account);
  const tournament = await launchOnTrip(page, account);
  await pasteConfirmation(page, buildRoundTripText());
  await getButton(page, 'Save 2 flights').click();

  await pasteConfirmation(page, buildRoundTripText());

  await expect(page.getByText('Already on this trip')).toBeVisible();
  await expect(getTextbox(page, 'Flight number')).toHaveValue('');
  await expect
    .poll(() => account.listRecords('expenses'))
    .toMatchObject([{ amountCents: 41260, category: 'travel', tournamentId: tournament.id }]);
});

test('a zone in pasted text wins over the venue’s', async ({ page, account }) => {
  await grantAiConsent(account);
  await launchOnTrip(page, account);

  await pasteConfirmation(
    page,
    `Foothills Inn\nCheck-in: ${getDateInDays(19)}\nCheck-out: ${getDateInDays(22)}
Free cancellation until ${getDateInDays(17)} at 6:00 PM EST`,
  );
  await getButton(page, 'Save hotel').click();

  await expect
    .poll(() => account.listRecords('travelItems'))
    .toMatchObject([{ freeCancelUntil: getInstant(17, '18:00', 'America/New_York') }]);
});

test('the venue’s zone is asked at the first booking only', async ({ page, account }) => {
  await launchOnTrip(page, account, EASTERN_DEADLINES);
  await saveHotel(page, {});

  await openTravelForm(page, 'Car');

  await expect(getButton(page, 'Pick-up time is in Arizona (MST)')).toBeVisible();
  await expect(page.getByText('What time zone is Tucson in?')).toBeHidden();
  await expect
    .poll(() => account.listRecords('tournaments'))
    .toMatchObject([{ timezone: 'America/New_York', venueTimezone: TUCSON }]);
});

test('saving a booking checks its checklist item', async ({ page, account }) => {
  await launchOnTrip(page, account);

  await saveHotel(page, {});

  await expect
    .poll(async () => (await account.listRecords('checklistItems')).filter(({ done }) => done))
    .toMatchObject([{ label: 'Hotel booked' }]);
});
