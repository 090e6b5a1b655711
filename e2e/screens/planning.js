const { grantAiConsent } = require('../support/assistant');
const { captureScreen } = require('../support/captureScreen');
const { openChecklist } = require('../support/checklist');
const { test } = require('../support/fixtures');
const { launchAfterLastSeason } = require('../support/planning');
const {
  fillTournamentForm,
  launchOnTournament,
  openTournamentForm,
  pickValues,
  showCalendarDay,
} = require('../support/tournamentForm');

const getButton = (page, name) => page.getByRole('button', { name });

test('planning a tournament', async ({ page, account }) => {
  await launchAfterLastSeason(page, account);
  await openTournamentForm(page);
  await fillTournamentForm(page, {
    name: 'Spring Championships',
    startDate: '2027-03-20',
    endDate: '2027-03-26',
  });
  await page.getByRole('radio', { name: 'L3' }).click();
  await pickValues(page, 'Entry closes', ['2027-02-25']);
  await page.getByRole('radio', { name: '11:59 AM Eastern' }).click();
  await getButton(page, 'Paste its page').scrollIntoViewIfNeeded();
  await captureScreen(page, 'planning-form');

  await page.getByRole('textbox', { name: 'Venue' }).fill('ref');
  await getButton(page, /^More details/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'planning-venue');

  await getButton(page, /^Dates,/).click();
  await captureScreen(page, 'planning-dates');

  await (await showCalendarDay(page, '2027-06-05')).click();
  await getButton(page, 'Done').click();
  await captureScreen(page, 'planning-age-warning');
});

test('planning from a draft', async ({ page, account }) => {
  await grantAiConsent(account);
  await launchAfterLastSeason(page, account);
  await captureScreen(page, 'planning-header');

  await openTournamentForm(page);
  await getButton(page, 'From last year').click();
  await captureScreen(page, 'planning-last-year');

  await page.getByRole('radio', { name: /^Tucson Fall Classic/ }).click();
  await getButton(page, 'Paste its page').click();
  await captureScreen(page, 'planning-paste');
});

test('planning the entry', async ({ page, account }) => {
  await launchOnTournament(page, account);
  await openChecklist(page);
  await page.getByRole('checkbox', { name: 'Entry submitted' }).click();
  await captureScreen(page, 'planning-entry-offer');
});
