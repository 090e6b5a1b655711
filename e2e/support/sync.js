const { expect } = require('@playwright/test');
const { launchApp } = require('./phone');
const { openPlayers } = require('./players');

/** Launches the app with the player Maya and opens the Players screen. */
async function launchOnPlayers(page, account) {
  const player = await account.createPlayer({ name: 'Maya' });
  await launchApp(page, { account });
  await openPlayers(page);
  return player;
}

/** Starts and ends on the Players screen. */
async function renamePlayer(page, name, newName) {
  await page.getByRole('button', { name: new RegExp(`^(Edit )?${name}`) }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(newName);
  await page.getByRole('button', { name: 'Save player' }).click();
  await expect(page.getByRole('button', { name: 'Save player' })).toBeHidden();
}

const buildProblemResponse = (problem) => ({
  status: problem.status,
  contentType: 'application/problem+json',
  json: problem,
});

/** Answers the next request that matches `urlPattern` with a problem document. */
function rejectNextRequest(page, urlPattern, problem) {
  const response = buildProblemResponse(problem);
  return page.route(urlPattern, (route) => route.fulfill(response), { times: 1 });
}

/** Covered screens and hidden tabs keep their texts mounted, the tabs behind the open one. */
const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *)'));

module.exports = {
  buildProblemResponse,
  getVisibleText,
  launchOnPlayers,
  rejectNextRequest,
  renamePlayer,
};
