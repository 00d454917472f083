// Draws the icons and the splash image into assets/images. Run it with `npm run generate:images`.
import { chromium } from '@playwright/test';

import { findChromiumPath } from '../e2e/support/chromium';

const BRAND_COLOR = '#5457e6';
const WHITE = '#ffffff';

/** The logo's arrow on a 100 x 100 canvas, `scale` times the size it has in the app icon. */
function drawArrow(color: string, scale: number): string {
  return `<path d="M71 29 L25 50 L47 53 L50 75 Z" fill="${color}" stroke="${color}"
    stroke-width="5" stroke-linejoin="round"
    transform="translate(50 50) scale(${scale}) translate(-50 -50)" />`;
}

function drawSquare(color: string, cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${color}" />`;
}

const IMAGES = [
  // The system rounds the corners of app icons.
  { name: 'icon', sizePx: 1024, shapes: drawSquare(BRAND_COLOR, 0) + drawArrow(WHITE, 1) },
  { name: 'icon-dark', sizePx: 1024, shapes: drawArrow('#9a9eff', 1) },
  { name: 'icon-tinted', sizePx: 1024, shapes: drawSquare('#000000', 0) + drawArrow(WHITE, 1) },
  // Android shows the central two thirds of an adaptive icon.
  { name: 'adaptive-icon', sizePx: 1024, shapes: drawArrow(WHITE, 2 / 3) },
  // Android uses only the alpha channel of a notification icon.
  { name: 'notification-icon', sizePx: 96, shapes: drawArrow(WHITE, 1.7) },
  { name: 'splash-icon', sizePx: 512, shapes: drawSquare(BRAND_COLOR, 28) + drawArrow(WHITE, 1) },
];

async function drawImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  for (const { name, sizePx, shapes } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 100 100">${shapes}</svg>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawImages();
