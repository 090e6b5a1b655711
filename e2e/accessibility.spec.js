// A quick pass over the demo family's tabs. `npm run screenshots` checks every screen and state.
const { createAccount } = require('./support/api');
const { listSeriousViolations } = require('./support/axe');
const { expect, test } = require('./support/fixtures');
const { launchApp } = require('./support/phone');

const TAB_NAMES = ['Tournaments', 'Season', 'Calendar', 'Assistant', 'More'];

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on the tabs in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await launchApp(page, { account: await createAccount('dana@example.com') });

    for (const name of TAB_NAMES) {
      await page.getByRole('tab', { name }).click();
      await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();

      expect.soft(await listSeriousViolations(page), name).toEqual([]);
    }
  });
}
