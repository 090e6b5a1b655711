const { launchApp } = require('./phone');

async function openAssistant(page, account) {
  await launchApp(page, { account });
  await page.getByRole('tab', { name: 'Assistant' }).click();
}

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

const grantAiConsent = (account) => account.request('PATCH', '/v1/me', { hasAiConsent: true });

const buildHotelConfirmation = (checkIn, checkOut) =>
  `Foothills Inn\nConfirmation number: HX48213\nCheck-in: ${checkIn}\nCheck-out: ${checkOut}`;

module.exports = { buildHotelConfirmation, grantAiConsent, openAssistant, sendMessage };
