const path = require('node:path');
const { expect } = require('@playwright/test');
const { listSeriousViolations } = require('./axe');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const COLOR_SCHEMES = ['light', 'dark'];
const VIEWPORTS = [
  { width: 320, height: 693 },
  { width: 430, height: 932 },
];
const LAYOUT_DELAY_MS = 400;

/**
 * Approximates the system's 200% text size, which a browser lacks. As on a phone, icons and the tab
 * bar keep their size and display sizes grow less. Runs in the page.
 */
function enlargeText() {
  const textElements = [...document.querySelectorAll('[dir="auto"]')].filter(
    (element) =>
      !getComputedStyle(element).fontFamily.includes('MaterialDesignIcons') &&
      !element.closest('[role="tablist"]'),
  );
  const rules = textElements.map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = parseFloat(fontSize) >= 24 ? 1.3 : 2;
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  document.head.insertAdjacentHTML('beforeend', `<style id="large-text">${rules.join('')}</style>`);
}

async function saveScreenshot(page, fileName) {
  // Reanimated and onLayout settle over several frames and expose no event to wait for.
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
}

/**
 * Saves the current screen in both themes at both widths and once with enlarged text, and reports
 * axe's serious findings in both themes.
 */
async function captureScreen(page, name) {
  const initialViewport = page.viewportSize();
  await page.mouse.move(0, 0);

  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, `${name}.${colorScheme}-${viewport.width}`);
    }
    expect.soft(await listSeriousViolations(page), `axe: ${name}, ${colorScheme}`).toEqual([]);
  }

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(initialViewport);
  await page.evaluate(enlargeText);
  await saveScreenshot(page, `${name}.text-200`);
  await page.evaluate(() => document.getElementById('large-text').remove());
}

module.exports = { captureScreen };
