/** Draws the app's icon and splash mark: a loaded bar in the readout's dots. */
import { chromium } from '@playwright/test';
import { colors } from '@/theme/tokens';
import { launchOptions } from './chromium';

const SIDE = 1024;
const dots = [
  '..r.......r..',
  '.rr.......rr.',
  '.rr.......rr.',
  'arraaaaaaarra',
  '.rr.......rr.',
  '.rr.......rr.',
  '..r.......r..',
];
const fills: Record<string, string> = { r: colors.record, a: colors.action };

function drawing(pitch: number): string {
  const squares = dots.flatMap((row, y) =>
    [...row].map((dot, x) => {
      const [left, top] = [SIDE / 2 + (x - row.length / 2) * pitch, SIDE / 2 + (y - dots.length / 2) * pitch];
      const box = `x="${left + pitch * 0.06}" y="${top + pitch * 0.06}" width="${pitch * 0.88}" height="${pitch * 0.88}"`;
      return `<rect ${box} rx="${pitch * 0.16}" fill="${fills[dot] ?? 'none'}"/>`;
    }),
  );
  return `<svg width="${SIDE}" height="${SIDE}" style="display:block">${squares.join('')}</svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
  await page.setContent(`<body style="margin:0;background:${colors.page}">${drawing(64)}`);
  await page.screenshot({ path: 'mobile/assets/icon.png' });
  // Smaller, to stay inside the circle that Android may cut it to.
  await page.setContent(`<body style="margin:0">${drawing(44)}`);
  await page.screenshot({ path: 'mobile/assets/mark.png', omitBackground: true });
  await browser.close();
}

void drawIcons();
