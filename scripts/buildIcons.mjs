// Renders assets/icons.mjs into the image files of both native projects.
import { chromium } from '@playwright/test';
import { icons } from '../assets/icons.mjs';
import { findChromium } from '../e2e/support/chromium.js';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Changeover/Images.xcassets';
const LAUNCH_LOGO_SIZE = 120;

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', svg: icons.rounded, size: 48 },
  { type: 'mipmap', name: 'ic_launcher_background', svg: icons.background, size: 108 },
  { type: 'mipmap', name: 'ic_launcher_foreground', svg: icons.foreground, size: 108 },
  { type: 'mipmap', name: 'ic_launcher_monochrome', svg: icons.monochrome, size: 108 },
  { type: 'drawable', name: 'ic_notification', svg: icons.notification, size: 24 },
  { type: 'drawable', name: 'launch_logo', svg: icons.rounded, size: LAUNCH_LOGO_SIZE },
];

const images = [
  // App Store Connect rejects an app icon with an alpha channel.
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    svg: icons.square,
    size: 1024,
    isOpaque: true,
  },
  ...[2, 3].map((scale) => ({
    path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    svg: icons.rounded,
    size: LAUNCH_LOGO_SIZE * scale,
  })),
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    ANDROID_IMAGES.map(({ type, name, svg, size }) => ({
      path: `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      svg,
      size: size * scale,
    })),
  ),
];

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { path, svg, size, isOpaque } of images) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin: 0">${svg}</body>`);
  await page.screenshot({ path, omitBackground: !isOpaque });
}
await browser.close();
