// Draws the app's icons: a countdown ring around a tick.
import {chromium} from '@playwright/test';
import {fileURLToPath} from 'node:url';

const GROUND = '#DBE1FF';
const COLOURS = {ring: '#8E2FA8', tick: '#17181B'};
const WHITE = {ring: '#FFFFFF', tick: '#FFFFFF'};

// Android's launcher masks all but the middle 61% of an adaptive icon.
const ICONS = [
  {name: 'icon', size: 1024, scale: 0.72, ground: GROUND, ...COLOURS},
  {name: 'adaptive-icon', size: 1024, scale: 0.5, ...COLOURS},
  {name: 'monochrome-icon', size: 1024, scale: 0.5, ...WHITE},
  {name: 'notification-icon', size: 96, scale: 0.96, ...WHITE},
  {name: 'favicon', size: 48, scale: 0.86, ground: GROUND, ...COLOURS},
];

const draw = ({size, scale, ground = 'none', ring, tick}) => `
  <body style="margin: 0">
    <svg width="${size}" height="${size}" viewBox="-50 -50 100 100" display="block">
      <rect x="-50" y="-50" width="100" height="100" fill="${ground}" />
      <g transform="scale(${scale})" fill="none" stroke-width="11"
         stroke-linecap="round" stroke-linejoin="round">
        <path d="M0 -42 A42 42 0 1 1 -36.4 -21" stroke="${ring}" />
        <circle cx="-21" cy="-36.4" r="5.5" fill="${ring}" />
        <path d="M-17 2 L-5 14 L18 -11" stroke="${tick}" />
      </g>
    </svg>
  </body>`;

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH,
});
const page = await browser.newPage();
for (const icon of ICONS) {
  await page.setViewportSize({width: icon.size, height: icon.size});
  await page.setContent(draw(icon));
  const file = new URL(`../assets/${icon.name}.generated.png`, import.meta.url);
  await page.screenshot({path: fileURLToPath(file), omitBackground: true});
}
await browser.close();
