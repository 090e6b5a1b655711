const { getDayCell, launchOnCalendar, launchOnCalendarLinks } = require('./support/calendar');
const { addMember } = require('./support/family');
const { expect, test } = require('./support/fixtures');
const { readDeviceState } = require('./support/phone');

test.use({ reducedMotion: 'no-preference' });

const TODAY = '2027-06-02';
const MESA_OPEN = { name: 'Mesa Open', startDate: '2027-06-11', endDate: '2027-06-13' };

const getHeading = (page, name) => page.getByRole('heading', { name });
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function addSiblings(account, { maya, leo } = {}) {
  await account.createTournament(await account.createPlayer(), maya);
  await account.createTournament(await account.createPlayer({ name: 'Leo', colorIndex: 1 }), {
    name: 'Harbor Cup',
    ...leo,
  });
}

async function swipeFrom(page, date, distance) {
  const { x, y, width, height } = await getDayCell(page, date).boundingBox();
  const start = { x: x + width / 2, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + distance, start.y, { steps: 10 });
  await page.mouse.up();
}

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a tournament on June 11 to 13 covers those three days', async ({ page, account }) => {
      await account.createTournament(await account.createPlayer(), MESA_OPEN);

      await launchOnCalendar(page, account, TODAY);

      const cells = page.getByRole('button', { name: /day, June \d+\. Maya: Mesa Open/ });
      await expect(cells).toHaveText(['11', '12', '13']);
    });
  });
}

test.describe('on a phone in the United Kingdom', () => {
  test.use({ locale: 'en-GB' });

  test('the week starts on Monday', async ({ page, account }) => {
    await account.createPlayer();

    await launchOnCalendar(page, account, TODAY);

    const firstCell = page.getByRole('button', { name: /^\w+day, / }).first();
    await expect(firstCell).toHaveAccessibleName('Monday, May 31');
  });
});

for (const [direction, distance, title] of [
  ['left', -150, 'July 2027'],
  ['right', 150, 'May 2027'],
]) {
  test(`swiping ${direction} shows ${title}`, async ({ page, account }) => {
    await account.createPlayer();
    await launchOnCalendar(page, account, TODAY);

    await swipeFrom(page, TODAY, distance);

    await expect(getHeading(page, title)).toBeVisible();
    await expect(getHeading(page, /day, \w+ 1$/)).toBeVisible();
  });
}

test("a view-only member opens a tournament from a day's list", async ({ page, account }) => {
  await account.createTournament(await account.createPlayer(), MESA_OPEN);
  await launchOnCalendar(page, await addMember(account), TODAY);

  await getDayCell(page, '2027-06-12').click();
  await page.getByRole('button', { name: /^Maya: Mesa Open, Day 2 of 3/ }).click();

  await expect(getHeading(page, 'Mesa Open')).toBeVisible();
});

test('adding from a day saves the tournament on that day', async ({ page, account }) => {
  await account.createPlayer();
  await launchOnCalendar(page, account, TODAY);
  await getDayCell(page, '2027-06-19').click();

  await page.getByRole('button', { name: 'Add tournament on Jun 19' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Mesa Open');
  await pressButton(page, 'Save tournament');

  await expect
    .poll(() => account.listRecords('tournaments'))
    .toMatchObject([{ startDate: '2027-06-19', endDate: '2027-06-19' }]);
});

test('a tap on a bar selects the day under it', async ({ page, account }) => {
  await account.createTournament(await account.createPlayer(), MESA_OPEN);
  await launchOnCalendar(page, account, TODAY);

  await getDayCell(page, '2027-06-12').click({ position: { x: 20, y: 40 } });

  await expect(getHeading(page, 'Saturday, Jun 12')).toBeVisible();
});

test('a warning about two cities can be dismissed', async ({ page, account }) => {
  await addSiblings(account, {
    maya: { ...MESA_OPEN, city: 'Mesa, AZ' },
    leo: { startDate: '2027-06-13', endDate: '2027-06-14', city: 'Carlsbad, CA' },
  });
  await launchOnCalendar(page, account, TODAY);
  const sharedDay = getDayCell(page, '2027-06-13');
  await sharedDay.click();
  await expect(page.getByText('Maya is in Mesa, AZ and Leo is in Carlsbad, CA')).toBeVisible();

  await pressButton(page, 'Dismiss');

  await expect(page.getByText('Two cities at once')).toBeHidden();
  await expect(sharedDay).toHaveAccessibleName(/^Sunday, June 13\. Maya: Mesa Open/);
});

test("a member's link serves the family's calendar until they turn it off", async ({
  page,
  account,
  request,
}) => {
  await addSiblings(account);
  await launchOnCalendarLinks(page, await addMember(account));

  await pressButton(page, 'Create my link');
  await page.getByRole('button', { name: /^Copy link/ }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const url = await readDeviceState(page, 'clipboard');
  expect(await (await request.get(url)).text()).toContain('SUMMARY:Leo · Harbor Cup');

  await pressButton(page, 'Turn off my link');
  await pressButton(page, 'Turn off');
  await expect(page.getByRole('button', { name: 'Create my link' })).toBeVisible();
  expect((await request.get(url)).status()).toBe(404);
});

test("the owner shares one player's calendar with a coach", async ({ page, account, request }) => {
  await addSiblings(account);
  await launchOnCalendarLinks(page, account);

  await pressButton(page, 'Create link for Leo');
  await pressButton(page, 'Share Leo’s link');

  const [{ message }] = await readDeviceState(page, 'sharedTexts');
  const calendar = await (await request.get(message.match(/http\S+/)[0])).text();
  expect(calendar.match(/^SUMMARY:.*/gm)).toEqual(['SUMMARY:Leo · Harbor Cup']);
});
