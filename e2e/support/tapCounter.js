const { confirmPicker } = require('./phone');

const TAPS_PER_PICKER = 2;

/** Actions that count the taps that they would take on a phone. */
function createTapCounter(page) {
  let tapCount = 0;

  async function tap(locator) {
    tapCount += 1;
    await locator.click();
  }

  async function typeText(label, text) {
    await tap(page.getByRole('textbox', { name: label, exact: true }).last());
    await page.keyboard.insertText(text);
  }

  async function pickValues(label, values) {
    await tap(page.getByRole('button', { name: new RegExp(`^${label},`) }).last());
    for (const value of values) {
      tapCount += TAPS_PER_PICKER;
      await confirmPicker(page, value);
    }
  }

  return { tap, typeText, pickValues, getTapCount: () => tapCount };
}

module.exports = { createTapCounter };
