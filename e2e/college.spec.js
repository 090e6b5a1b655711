const moment = require('moment-timezone');
const { getDateInDays } = require('./support/api');
const { addContact, addRating, openCollege } = require('./support/college');
const { expect, test } = require('./support/fixtures');
const { confirmPicker, readDeviceState } = require('./support/phone');

const getButton = (page, name) => page.getByRole('button', { name });

/** The birth date of a player who is still 12 today and 13 as soon after as the calendar allows. */
function getBirthDateTurning13Tomorrow() {
  const latestEligibleDate = moment.utc(getDateInDays(0)).subtract(13, 'years');
  return latestEligibleDate.add(1, 'day').format('YYYY-MM-DD');
}

test('acceptance check 7: College is locked until the birth date makes the player 13', async ({
  page,
  account,
}) => {
  const birthDate = getBirthDateTurning13Tomorrow();
  await account.createPlayer({ birthDate });
  await openCollege(page, account);
  await expect(page.getByRole('heading', { name: 'Available from age 13' })).toBeVisible();

  await getButton(page, 'Check date of birth').click();
  await getButton(page, /^Date of birth,/).click();
  await confirmPicker(page, moment.utc(birthDate).subtract(1, 'day').format('YYYY-MM-DD'));
  await getButton(page, 'Save player').click();

  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();
  await expect(page.getByText('Available from age 13')).toHaveCount(0);
});

test.describe('a player aged 14', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.createPlayer();
    await openCollege(page, account);
  });

  test('stores a step that is checked and then unchecked as one record', async ({
    page,
    account,
  }) => {
    const step = page.getByRole('checkbox', { name: /Start tracking a rating/ });

    await step.click();
    await expect.poll(() => account.listRecords('collegeSteps')).toMatchObject([{ done: true }]);
    // A quicker press would be the second half of a double tap.
    await step.click({ delay: 500 });

    await expect.poll(() => account.listRecords('collegeSteps')).toMatchObject([{ done: false }]);
  });

  test('opens the official page of a step', async ({ page }) => {
    await getButton(page, 'About: Create an NCAA profile').click();
    await page.getByRole('link', { name: /NCAA Eligibility Center/ }).click();

    expect(await readDeviceState(page, 'openedUrls')).toEqual(['https://web3.ncaa.org/ecwr3']);
  });

  test('dates the steps from the graduation year', async ({ page, account }) => {
    const graduationYear = moment(getDateInDays(0)).year() + 3;

    await getButton(page, /^See all 14 steps/).click();
    await getButton(page, /^Graduation year/).click();
    await page.getByRole('radio', { name: `Class of ${graduationYear}` }).click();

    await expect(page.getByText(`From Jun 15, ${graduationYear - 2}`)).toBeVisible();
    await expect.poll(() => account.listRecords('players')).toMatchObject([{ graduationYear }]);
  });

  test('charts a falling WTN as an improvement', async ({ page }) => {
    await addRating(page, { system: 'WTN', value: '26,3', date: getDateInDays(-90) });
    await addRating(page, { system: 'WTN', value: '24.1' });

    await expect(page.getByRole('img', { name: /^WTN trend.*Better by 2\.20/ })).toBeVisible();
  });

  test('edits and deletes a rating', async ({ page, account }) => {
    await addRating(page, { system: 'UTR', value: '6.4' });
    await getButton(page, 'Rating history').click();

    await getButton(page, /6\.40/).click();
    await page.getByRole('textbox', { name: 'Rating' }).fill('6.52');
    await getButton(page, 'Save rating').click();
    await expect.poll(() => account.listRecords('ratings')).toMatchObject([{ value: '6.52' }]);
    await getButton(page, /6\.52/).click();
    await getButton(page, 'Delete rating').click();
    await getButton(page, /^Delete$/).click();

    await expect.poll(() => account.listRecords('ratings')).toEqual([]);
  });

  test('lists two contacts with one school under that school', async ({ page, account }) => {
    await addContact(page, { school: 'Lakeside University', method: 'Camp' });
    await addContact(page, { school: 'lakeside university ', method: 'Call' });

    await getButton(page, /^Lakeside University.*2 contacts/i).click();

    await expect(getButton(page, /^(Camp|Call) ·/)).toHaveCount(2);
    await expect.poll(() => account.listRecords('coachContacts')).toHaveLength(2);
  });

  test('returns to College when the last contact of a school is deleted', async ({ page }) => {
    await addContact(page, { school: 'Lakeside University', method: 'Camp' });
    await getButton(page, /^Lakeside University/).click();

    await getButton(page, /^Camp ·/).click();
    await getButton(page, 'Delete contact').click();
    await getButton(page, /^Delete$/).click();

    await expect(page.getByText('No contacts yet')).toBeVisible();
  });
});
