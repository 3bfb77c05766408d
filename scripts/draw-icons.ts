import { mkdirSync, readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../tests/support/chromium';

// Draws the phone apps' pictures from the web app's icon: a tile, a ticket on it, and a tick on that.
const logo = readFileSync('apps/mobile/public/icon.svg', 'utf8');
const [tile = '', ticket = '', tick = ''] = logo.match(/<(rect|path) [^>]+>/g) ?? [];
const accent = /fill="(#\w+)"/.exec(tile)?.[1] ?? '';

// White, with the tick cut out: Android uses only the shape, and adds the colour itself.
const cutOut = `<mask id="mark">${ticket}${tick.replace(accent, '#000')}</mask><rect width="64" height="64" fill="#fff" mask="url(#mark)"/>`;

/** `margin` is in the logo's own units, of which it has 64. */
const pictures = [
  // iOS rounds the corners itself, and the App Store refuses transparency.
  { name: 'icon', size: 1024, margin: 0, drawing: tile.replace(/ rx="\d+"/, '') + ticket + tick },
  // Launchers show the middle two thirds, in a shape of their choice.
  { name: 'adaptive-icon', size: 1024, margin: 18, drawing: cutOut },
  { name: 'notification-icon', size: 96, margin: -10, drawing: cutOut },
  { name: 'splash', size: 1024, margin: 0, drawing: tile + ticket + tick },
];

const browser = await chromium.launch(chromiumOptions);
mkdirSync('apps/mobile/assets', { recursive: true });
for (const { name, size, margin, drawing } of pictures) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const box = [-margin, -margin, 64 + 2 * margin, 64 + 2 * margin].join(' ');
  await page.setContent(`<svg viewBox="${box}" style="position: fixed; inset: 0">${drawing}</svg>`);
  await page.screenshot({ path: `apps/mobile/assets/${name}.png`, omitBackground: true });
}
await browser.close();
