// The app icon and its variants as SVG. Coordinates are those of Android's adaptive icon: a
// 108-unit square of which launchers show the central 72.

const BALL_COLOR = '#DFF23A';
const FULL_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';
const BALL_VIEW_BOX = '31 31 46 46';

const COURT = `
  <rect width="108" height="108" fill="#000000" />
  <path d="M27 0V81H81V0M33.5 0V81M74.5 0V81M33.5 27H74.5M54 0V27M54 81V78"
    fill="none" stroke="#FFFFFF" stroke-opacity="0.42" stroke-width="1.3" />`;

const BALL_OUTLINE = '<circle cx="54" cy="54" r="22.5" fill="#000000" />';

const drawBall = (color) => `
  <mask id="seams">
    <rect width="108" height="108" fill="#FFFFFF" />
    <path d="M37 37C50 45 50 63 37 71M71 37C58 45 58 63 71 71" transform="rotate(35 54 54)"
      fill="none" stroke="#000000" stroke-width="2.6" />
  </mask>
  <circle cx="54" cy="54" r="20.5" fill="${color}" mask="url(#seams)" />`;

const drawSvg = (viewBox, content, cornerRadius = '0') =>
  `<svg viewBox="${viewBox}" style="display: block; border-radius: ${cornerRadius}">${content}</svg>`;

const FOREGROUND = BALL_OUTLINE + drawBall(BALL_COLOR);

export const icons = {
  square: drawSvg(VISIBLE_VIEW_BOX, COURT + FOREGROUND),
  rounded: drawSvg(VISIBLE_VIEW_BOX, COURT + FOREGROUND, '22%'),
  background: drawSvg(FULL_VIEW_BOX, COURT),
  foreground: drawSvg(FULL_VIEW_BOX, FOREGROUND),
  monochrome: drawSvg(FULL_VIEW_BOX, drawBall('#FFFFFF')),
  notification: drawSvg(BALL_VIEW_BOX, drawBall('#FFFFFF')),
};
