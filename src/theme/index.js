export { PLAYER_PALETTE, TONES } from './colors';
export { layout } from './layout';
export { durations, radius, sizes, spacing } from './metrics';
export { createThemedStyles, ThemeProvider, useTheme } from './ThemeProvider';
export { fonts, typography } from './typography';
