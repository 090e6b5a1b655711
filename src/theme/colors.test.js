import { darkColors, lightColors, PLAYER_PALETTE, TONES } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

// The formulas are those of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(Object.entries(TONES))(
    'keeps %s text readable',
    (_tone, { foreground, background }) => {
      const contrasts = [background, 'surface', 'background'].map((token) =>
        getContrast(colors[foreground], colors[token]),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

test.each(PLAYER_PALETTE)('keeps an initial readable on $name', ({ fill }) => {
  expect(getContrast(fill, lightColors.onAccent)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
