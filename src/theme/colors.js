const BALL_YELLOW = '#DFF23A';
const NEAR_BLACK = '#111111';

export const lightColors = {
  background: '#F5F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEFF3',
  surfaceEmphasis: NEAR_BLACK,
  border: '#E2E5EA',
  text: NEAR_BLACK,
  textMuted: '#565C64',
  accent: BALL_YELLOW,
  onAccent: NEAR_BLACK,
  accentText: '#4F5C00',
  accentSurface: '#F3F9C8',
  danger: '#C4261D',
  dangerSurface: '#FDE9E7',
  success: '#11733B',
  successSurface: '#E1F6E9',
  warning: '#8A4B00',
  warningSurface: '#FFF1DC',
  info: '#0B5FB0',
  infoSurface: '#E3F0FD',
  tabActive: NEAR_BLACK,
  chartMuted: '#C9CBCE',
  track: 'rgba(86, 92, 100, 0.13)',
  scrim: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

export const darkColors = {
  background: '#000000',
  surface: '#141414',
  surfaceMuted: '#222222',
  surfaceEmphasis: '#1B1E0C',
  border: '#2A2A2A',
  text: '#FFFFFF',
  textMuted: '#A0AAB5',
  accent: BALL_YELLOW,
  onAccent: NEAR_BLACK,
  accentText: BALL_YELLOW,
  accentSurface: '#24280B',
  danger: '#FF7A70',
  dangerSurface: '#331311',
  success: '#5BDB8E',
  successSurface: '#0F2A1A',
  warning: '#FFB454',
  warningSurface: '#30210B',
  info: '#7DBBFF',
  infoSurface: '#0E2236',
  tabActive: BALL_YELLOW,
  chartMuted: '#41454A',
  track: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

// Players store an index into this array, so its order is fixed.
export const PLAYER_PALETTE = [
  { name: 'Yellow', fill: BALL_YELLOW },
  { name: 'Blue', fill: '#9CCBFF' },
  { name: 'Peach', fill: '#FFC9A8' },
  { name: 'Mint', fill: '#9FE8C5' },
  { name: 'Lilac', fill: '#CDB9FF' },
  { name: 'Pink', fill: '#FFB3D4' },
];

/** The color tokens of each `tone` that badges, banners and icon squares accept. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  accent: { foreground: 'accentText', background: 'accentSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  info: { foreground: 'info', background: 'infoSurface' },
};
