const { getInstantInHours } = require('../support/api');
const { grantAiConsent } = require('../support/assistant');
const { captureScreen } = require('../support/captureScreen');
const { openChecklist } = require('../support/checklist');
const { expect, test } = require('../support/fixtures');
const { chooseMenuAction } = require('../support/tournamentForm');
const {
  buildCar,
  buildFlight,
  buildHotel,
  buildRoundTripText,
  getInstant,
  launchOnTrip,
  openTravelForm,
  submitConfirmation,
} = require('../support/travel');

const getButton = (page, name) => page.getByRole('button', { name });

const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());

test('itinerary and sharing', async ({ page, account }) => {
  await launchOnTrip(page, account, {
    player: { allergies: ['peanut', 'sesame'] },
    bookings: [buildFlight(), buildHotel({ freeCancelUntil: getInstantInHours(400) }), buildCar()],
  });
  await scrollToHeading(page, 'Travel');
  await captureScreen(page, 'travel-itinerary');

  await chooseMenuAction(page, 'Share trip');
  await captureScreen(page, 'travel-share');
});

test('long text, overnight, urgent and cancelled', async ({ page, account }) => {
  await launchOnTrip(page, account, {
    tournament: { status: 'withdrawn' },
    bookings: [
      buildFlight({
        carrier: 'Aerolíneas Argentinas operated by Austral Líneas Aéreas',
        departAirport: 'Buenos Aires Ministro Pistarini International',
        arriveAirport: 'Phoenix Sky Harbor International',
        arriveAt: getInstant(20, '06:15', 'America/Phoenix'),
        confirmation: 'AR-2027-000918273645-K7Q2PD-000918273645',
      }),
      buildHotel({
        name: 'Residence Suites by the Foothills, Tucson Airport North and Convention Center',
        freeCancelUntil: getInstantInHours(5),
      }),
      buildCar({ isCancelled: true }),
    ],
  });
  await scrollToHeading(page, 'Travel');
  await captureScreen(page, 'travel-long-text');
});

test('empty, then the form with errors', async ({ page, account }) => {
  await launchOnTrip(page, account);
  await captureScreen(page, 'travel-empty');

  await openTravelForm(page, 'Flight');
  await captureScreen(page, 'travel-form-flight');

  await page.getByRole('radio', { name: 'Car' }).click();
  await getButton(page, 'Save car').click();
  await captureScreen(page, 'travel-form-errors');
});

test('editing offline', async ({ page, context, account }) => {
  await launchOnTrip(page, account, {
    bookings: [buildHotel({ freeCancelUntil: getInstantInHours(400) })],
  });
  await context.setOffline(true);
  await getButton(page, /^Foothills Inn/).click();
  await captureScreen(page, 'travel-form-hotel');

  await page.getByRole('switch', { name: 'Cancelled' }).click();
  await getButton(page, 'Save hotel').click();
  await scrollToHeading(page, 'Travel');
  await captureScreen(page, 'travel-waiting');
});

test('pasting a confirmation', async ({ page, account }) => {
  await grantAiConsent(account);
  await launchOnTrip(page, account);
  await openTravelForm(page, 'Flight');
  await getButton(page, 'Paste a confirmation').click();
  await submitConfirmation(page, 'See you on Saturday!');
  await expect(page.getByText('We couldn’t find a flight')).toBeVisible();
  await captureScreen(page, 'travel-paste-error');

  await submitConfirmation(page, 'Foothills Inn\nConfirmation: 88412907\nCheck-in: March 5');
  await expect(page.getByText('Filled in from your text')).toBeVisible();
  await captureScreen(page, 'travel-paste-filled');
});

test('a pasted round trip', async ({ page, account }) => {
  await grantAiConsent(account);
  await launchOnTrip(page, account);
  await openTravelForm(page, 'Flight');
  await getButton(page, 'Paste a confirmation').click();
  await submitConfirmation(page, buildRoundTripText());
  await scrollToHeading(page, 'Return flight');
  await captureScreen(page, 'travel-round-trip');

  await getButton(page, 'Save 2 flights').click();
  await getButton(page, /^Southwest WN 1482/).click();
  await page.getByText('Already in Expenses').scrollIntoViewIfNeeded();
  await captureScreen(page, 'travel-price-saved');
});

test('a checklist for a drive abroad', async ({ page, account }) => {
  await launchOnTrip(page, account);
  await openChecklist(page);
  await page.getByRole('checkbox', { name: 'We’re driving' }).click();
  await page.getByRole('checkbox', { name: 'Abroad' }).click();
  await expect(page.getByText('0 of 15 done')).toBeVisible();
  await captureScreen(page, 'checklist-drive-abroad');
});

test('venue map and pin', async ({ page, account }) => {
  await launchOnTrip(page, account, { tournament: { lat: 32.2226, lng: -110.9747 } });
  await getButton(page, /^Details/).click();
  await captureScreen(page, 'venue-map');

  await getButton(page, 'Back').last().click();
  await chooseMenuAction(page, 'Edit');
  await getButton(page, /^Move pin/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'venue-pin-field');

  await getButton(page, /^Move pin/).click();
  await captureScreen(page, 'venue-pin-sheet');
});
