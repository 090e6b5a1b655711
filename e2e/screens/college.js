const { createAccount, getDateInDays } = require('../support/api');
const { captureScreen } = require('../support/captureScreen');
const { addRating, openCollege } = require('../support/college');
const { expect, test } = require('../support/fixtures');

const pressButton = (page, name) => page.getByRole('button', { name }).click();

test('filled, with its ratings and a school', async ({ page }) => {
  await openCollege(page, await createAccount('dana@example.com'));
  await captureScreen(page, 'college-filled');

  await pressButton(page, /^Profile for a coach/);
  await captureScreen(page, 'college-coach-profile');

  await pressButton(page, /^Close$/);
  await pressButton(page, /^Lakeside University/);
  await captureScreen(page, 'college-school');

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'WTN' }).click();
  await pressButton(page, 'Rating history');
  await captureScreen(page, 'college-ratings');
});

test('steps', async ({ page }) => {
  await openCollege(page, await createAccount('dana@example.com'));
  await pressButton(page, /^See all/);
  await captureScreen(page, 'college-steps');

  await pressButton(page, 'About: Talk with college coaches');
  await captureScreen(page, 'college-step-sheet');

  await pressButton(page, /^Close$/);
  await pressButton(page, /^Graduation year/);
  await captureScreen(page, 'college-graduation-year');
});

test('locked', async ({ page, account }) => {
  await account.createPlayer({ name: 'Leo', birthDate: getDateInDays(-10 * 366) });
  await openCollege(page, account);
  await captureScreen(page, 'college-locked');
});

test('view-only', async ({ page }) => {
  await openCollege(page, await createAccount('sam@example.com'));
  await captureScreen(page, 'college-view-only');
});

test('empty, then field errors', async ({ page, account }) => {
  await account.createPlayer();
  await openCollege(page, account);
  await captureScreen(page, 'college-empty');

  await pressButton(page, 'Add contact');
  await pressButton(page, 'Save contact');
  await expect(page.getByText('Enter the school’s name')).toBeVisible();
  await captureScreen(page, 'college-contact-errors');

  await pressButton(page, 'Close');
  await addRating(page, { system: 'UTR', value: '17' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'college-rating-errors');
});

test('long text, offline and waiting to sync', async ({ page, context, account }) => {
  const { id: playerId } = await account.createPlayer();
  const ratings = { utr: '6.42', wtn: '24.1', itf_ranking: '2310', tennis_recruiting: 'blue_chip' };
  for (const [system, value] of Object.entries({ ...ratings, usta_ranking: '12480' })) {
    const recordedOn = getDateInDays(-40);
    await account.createRecord('/v1/ratings', { playerId, system, value, recordedOn });
  }
  await account.createRecord('/v1/coach-contacts', {
    playerId,
    school: 'The Polytechnic Institute and State University of Northwestern Massachusetts',
    coachName: 'Associate Head Coach Maximiliana Featherstonehaugh',
    contactedOn: getDateInDays(-3),
    method: 'visit',
    notes: 'Toured the courts, met the team and talked about doubles. '.repeat(10),
  });
  await openCollege(page, account);

  await context.setOffline(true);
  await addRating(page, { system: 'USTA ranking', value: '10,204' });
  await page.getByRole('checkbox', { name: /Start tracking/ }).click();
  await captureScreen(page, 'college-offline');

  await pressButton(page, /^The Polytechnic/);
  await captureScreen(page, 'college-long-text');
});
