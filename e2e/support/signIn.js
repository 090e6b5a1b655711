const { expect } = require('@playwright/test');
const { listMail } = require('./api');

async function signInWithEmailedCode(page, email) {
  const findCode = async () => (await listMail(email))[0]?.subject.match(/^\d{6}/)?.[0];
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect.poll(findCode).toBeTruthy();
  await page.getByRole('textbox', { name: 'Code' }).fill(await findCode());
}

module.exports = { signInWithEmailedCode };
