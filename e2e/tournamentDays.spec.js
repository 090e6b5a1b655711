const { createEvent, createMatch, getEventDate, setEventTime } = require('./support/event');
const { addMember, subscribe } = require('./support/family');
const { expect, test } = require('./support/fixtures');
const { saveMatch, tapButton, typeScore } = require('./support/matches');
const { suggestMeals } = require('./support/meals');
const {
  dispatchDeviceEvent,
  launchApp,
  readDeviceState,
  returnToForeground,
  setServerReachable,
} = require('./support/phone');
const { getVisibleText } = require('./support/sync');
const { openTournament, pickValues } = require('./support/tournamentForm');

test.use({ reducedMotion: 'no-preference' });

// One tap opens the time picker and one confirms it.
const TIME_TAP_COUNT = 2;

const expectText = (page, text) => expect(getVisibleText(page, text).first()).toBeVisible();

/** The number of times that the screen is touched during `action`. */
async function countTaps(page, action) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), true);
    return state;
  });
  await action();
  return (await counter.jsonValue()).tapCount;
}

async function reconnect(page) {
  await setServerReachable(page, true);
  await returnToForeground(page);
}

test('a three-day event, from the flight through a rain delay to the result', async ({
  page,
  secondPhone,
  account,
}) => {
  const tournament = await createEvent(account);
  await setEventTime(page, 0, '14:05');
  await setEventTime(secondPhone, 1, '08:00');
  await launchApp(page, { account });
  await launchApp(secondPhone, { account: await addMember(account) });

  async function expectMemberSees(text) {
    await expect(async () => {
      await returnToForeground(secondPhone);
      await expect(getVisibleText(secondPhone, text).first()).toBeVisible({ timeout: 2000 });
    }).toPass();
  }

  await test.step('the flight leads, with its confirmation number', async () => {
    await expectText(page, 'In 3h 5m');
    await expectText(page, 'Southwest WN 1482 · then Foothills Inn');
    await tapButton(page, 'Copy confirmation number K7Q2PD');
    expect(await readDeviceState(page, 'clipboard')).toBe('K7Q2PD');
  });

  await test.step('the hotel leads after the landing', async () => {
    await setEventTime(page, 0, '19:00');
    await expect(
      page.getByRole('button', { name: 'Copy confirmation number 88412907' }),
    ).toBeVisible();
  });

  await test.step('the first match takes four taps besides its time', async () => {
    await setEventTime(page, 1, '08:00');
    await expectText(page, 'Day 1 of 3');
    const tapCount = await countTaps(page, async () => {
      await tapButton(page, 'Add match');
      await pickValues(page, 'Time at the venue', ['10:00']);
      await page.getByRole('button', { name: /^Round,/ }).click();
      await page.getByRole('radio', { name: 'Quarterfinal' }).click();
      await saveMatch(page);
    });
    expect(tapCount - TIME_TAP_COUNT).toBe(4);
    await expectText(page, 'Aim to check in by 9:45 AM, in 1h 45m');
  });

  await test.step('a view-only member sees the match and cannot change it', async () => {
    await expect(secondPhone.getByRole('tab', { name: 'Calendar' })).toBeVisible();
    await dispatchDeviceEvent(secondPhone, 'notificationpress', { tournamentId: tournament.id });
    await expectMemberSees('Today, 10:00 AM');
    await expect(
      secondPhone.getByRole('button', { name: /^(Delay|Enter score|Add match)$/ }),
    ).toHaveCount(0);
  });

  await test.step('a straight-sets score takes six taps, offline', async () => {
    await setServerReachable(page, false);
    await setEventTime(page, 1, '11:45');
    const tapCount = await countTaps(page, async () => {
      await tapButton(page, 'Score');
      await typeScore(page, '6475');
      await tapButton(page, 'Save and add the semifinal');
    });
    expect(tapCount).toBe(6);
  });

  await test.step('the offered semifinal takes two taps besides its time', async () => {
    const tapCount = await countTaps(page, async () => {
      await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
      await pickValues(page, 'Time at the venue', ['09:00']);
      await saveMatch(page);
    });
    expect(tapCount - TIME_TAP_COUNT).toBe(2);
    await expectText(page, 'Semifinal · Tomorrow, 9:00 AM');
    await reconnect(page);
    await expectMemberSees('6–4 7–5');
  });

  await test.step('rain delays the semifinal, and the family is told', async () => {
    await setEventTime(page, 2, '08:30');
    await setEventTime(secondPhone, 2, '08:30');
    await openTournament(page, tournament.name);
    await tapButton(page, 'Delay');
    await page.getByRole('button', { name: /^60 minutes/ }).click();
    await expectText(page, 'Today, 10:00 AM');
    await tapButton(page, 'Share');
    expect(await readDeviceState(page, 'sharedTexts')).toMatchObject([
      { message: expect.stringMatching(/^Maya’s semifinal at .* 10:00 AM MST, Saguaro/) },
    ]);
    await tapButton(page, 'Delay');
    await page.getByRole('button', { name: /^To be announced/ }).click();
    await expectMemberSees('Today, time to be announced');
  });

  await test.step('the semifinal ends in a match tiebreak', async () => {
    await tapButton(page, 'Enter score');
    await page.getByRole('checkbox', { name: 'Set 3 is a match tiebreak' }).click();
    await typeScore(page, '4663107');
    await tapButton(page, 'Save score');
    await expectText(page, '4–6 6–3 [10–7]');
    await tapButton(page, 'Back');
  });

  await test.step('the final is filled in, and the next third set starts as a tiebreak', async () => {
    await setEventTime(page, 3, '09:00');
    await tapButton(page, 'Add match');
    await saveMatch(page);
    await tapButton(page, 'Score');
    await typeScore(page, '6336108');
    await tapButton(page, 'Save score');
    await expectText(page, 'Final · Won 6–3 3–6 [10–8]');
  });

  await test.step('the day after, the tournament is marked completed', async () => {
    await setEventTime(page, 4, '09:00');
    await tapButton(page, 'Mark completed');
    await expectMemberSees('Champion');
    await expect
      .poll(() => account.listRecords('tournaments'))
      .toMatchObject([{ status: 'completed' }]);
    const dates = (await account.listRecords('matches')).map(({ date }) => date);
    expect(dates.sort()).toEqual([1, 2, 3].map(getEventDate));
  });
});

test('two parents who enter the court and the score of one match offline both win', async ({
  page,
  secondPhone,
  account,
}) => {
  const tournament = await createEvent(account);
  await createMatch(account, tournament, { time: '09:00' });
  await subscribe(account);
  for (const [phone, parent] of [
    [page, account],
    [secondPhone, await addMember(account)],
  ]) {
    await launchApp(phone, { account: parent });
    await openTournament(phone, tournament.name);
    await setServerReachable(phone, false);
  }

  await page.getByRole('button', { name: /9:00 AM/ }).click();
  await page.getByRole('textbox', { name: 'Court' }).fill('7');
  await saveMatch(page);
  await tapButton(secondPhone, 'Enter score');
  await typeScore(secondPhone, '6162');
  await tapButton(secondPhone, 'Save score');
  await reconnect(secondPhone);
  await expect
    .poll(() => account.listRecords('matches'))
    .toMatchObject([{ result: { isWin: true } }]);
  await reconnect(page);

  await expect
    .poll(() => account.listRecords('matches'))
    .toMatchObject([{ court: '7', result: { isWin: true } }]);
  await expectText(page, '6–1 6–2');
});

test('the gap between two matches leads to the meals that suit it', async ({ page, account }) => {
  const tournament = await createEvent(account);
  await createMatch(account, tournament, { time: '09:00' });
  await createMatch(account, tournament, { time: '12:30', event: 'doubles' });
  await launchApp(page, { account });
  await openTournament(page, tournament.name);

  await page.getByRole('button', { name: /^3h 30m between starts/ }).click();
  await suggestMeals(page);

  await expect(page.getByRole('radio', { name: /^Between/ })).toBeChecked();
});

test('the add button slides away while the list scrolls down', async ({ page, account }) => {
  const player = await account.createPlayer();
  for (let index = 0; index < 20; index += 1) {
    await account.createTournament(player, { name: `Open ${index}` });
  }
  await launchApp(page, { account });
  const addButton = page.getByRole('button', { name: 'Add tournament' });
  const { y: restingY } = await addButton.boundingBox();
  const pollY = () => expect.poll(async () => (await addButton.boundingBox()).y);
  await page.getByText('Open 0').hover();

  await page.mouse.wheel(0, 200);
  await pollY().toBeGreaterThan(restingY + 70);
  await page.mouse.wheel(0, -100);

  await pollY().toBe(restingY);
});
