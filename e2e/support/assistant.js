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

module.exports = { grantAiConsent, openAssistant, sendMessage };
