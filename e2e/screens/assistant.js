const { createAccount, getInstantInHours } = require('../support/api');
const {
  buildHotelConfirmation,
  grantAiConsent,
  openAssistant,
  sendMessage,
} = require('../support/assistant');
const { captureScreen } = require('../support/captureScreen');
const { expect, test } = require('../support/fixtures');

const MESSAGES_ROUTE = /\/v1\/assistant\/messages/;

async function sendAndWait(page, text, expectedReply) {
  await sendMessage(page, text);
  await expect(page.getByText(expectedReply)).toBeVisible();
}

test('first use', async ({ page, account }) => {
  await account.createPlayer();
  await page.route(MESSAGES_ROUTE, () => {});
  await openAssistant(page, account);
  await captureScreen(page, 'assistant-loading');

  await page.unroute(MESSAGES_ROUTE);
  await page.reload();
  await page.getByRole('tab', { name: 'Assistant' }).click();
  await expect(page.getByText('How can I help?')).toBeVisible();
  await captureScreen(page, 'assistant-empty');

  await sendAndWait(page, 'Any tips for her second serve?', 'Allow AI features?');
  await captureScreen(page, 'assistant-consent');
});

test('replies', async ({ page, account }) => {
  await account.createPlayer();
  await grantAiConsent(account);
  await openAssistant(page, account);
  await sendAndWait(page, 'Find the Valley Spring Open', 'Add this tournament');
  await sendAndWait(page, 'remind me Friday 6pm to restring', 'Reminder set');
  await captureScreen(page, 'assistant-cards');

  await sendAndWait(page, 'Any tips for her second serve?', /not a replacement/);
  await sendAndWait(page, 'She is dizzy and has stopped sweating', /Call emergency services now/);
  await captureScreen(page, 'assistant-notices');
});

test('referral', async ({ page, account }) => {
  await account.createPlayer();
  await openAssistant(page, account);
  await sendAndWait(page, 'She has a fever. Remind me in 2 hours to withdraw', 'Reminder set');
  await captureScreen(page, 'assistant-referral');

  await sendAndWait(page, 'She looks strange', 'Allow AI features?');
  await page.getByRole('button', { name: 'Not now' }).click();
  await captureScreen(page, 'assistant-unanswered');

  await page.getByRole('button', { name: 'Signs of an emergency' }).click();
  await captureScreen(page, 'assistant-emergency-signs');
});

test('records', async ({ page, account }) => {
  const player = await account.createPlayer({ allergies: ['peanut'] });
  const { startDate, endDate } = await account.createTournament(player);
  await grantAiConsent(account);
  await openAssistant(page, account);
  await sendAndWait(page, 'How much have we spent on travel this year?', /You’ve spent/);
  await sendAndWait(page, 'What is a good snack?', 'Match-day meals');
  await captureScreen(page, 'assistant-records');

  await sendAndWait(page, buildHotelConfirmation(startDate, endDate), 'Add this booking');
  await captureScreen(page, 'assistant-booking');
});

test('a question about a reminder’s time', async ({ page, account }) => {
  await account.createPlayer();
  await openAssistant(page, account);
  await sendAndWait(page, 'remind me Friday at 6 to restring', 'Is that a.m. or p.m.?');
  await captureScreen(page, 'assistant-reminder-question');

  await page.getByRole('button', { name: /6:00 PM/ }).click();
  await sendAndWait(page, 'Do I have a reminder Friday 6pm?', /I haven’t set or changed/);
  await captureScreen(page, 'assistant-reminder-answered');
});

test('long text, errors and offline', async ({ page, account, context }) => {
  const player = await account.createPlayer({ name: 'Maximiliana Wolfeschlegelstein' });
  await account.createTournament(player, { entryDeadline: getInstantInHours(100) });
  await grantAiConsent(account);
  await openAssistant(page, account);
  await sendAndWait(page, 'Which deadlines are next?', /Withdrawal deadline: not saved/);
  const task = 'ask the stringer about a hybrid setup, and pick up both racquets on the way home';
  await sendAndWait(page, `remind me in 2 hours to ${task}`, 'Reminder set');
  await sendAndWait(page, 'simulate 429', /The assistant is busy/);
  await captureScreen(page, 'assistant-error');

  await context.setOffline(true);
  await page.getByRole('button', { name: /^Undo/ }).click();
  await captureScreen(page, 'assistant-offline');

  await context.setOffline(false);
  await page.route(MESSAGES_ROUTE, () => {});
  await sendMessage(page, 'Find the Lakeside Junior Championships');
  await captureScreen(page, 'assistant-typing');
});

test('view-only member', async ({ page }) => {
  await openAssistant(page, await createAccount('sam@example.com'));
  await captureScreen(page, 'assistant-view-only');
});
