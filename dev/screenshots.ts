import { chromium } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';

import { CHROMIUM, PHONE } from '@test/browser/support/chromium';
import { servePreview } from '@test/browser/support/servePreview';
import { MAIN_SCREENS, openSampleFamily } from '@test/browser/support/tour';

const FOLDER = 'docs/screenshots';
const SHOTS = {
  wallet: 'light',
  review: 'light',
  reminders: 'dark',
  visits: 'light',
  card: 'dark',
  trip: 'light',
} as const;

// Long enough for a seal to land and a toast to go.
const SETTLE_MS = 3000;

async function main(): Promise<void> {
  mkdirSync(FOLDER, { recursive: true });
  const preview = await servePreview();
  const browser = await chromium.launch(CHROMIUM);

  for (const [name, colorScheme] of Object.entries(SHOTS)) {
    const page = await browser.newPage({
      ...PHONE,
      baseURL: preview.url,
      colorScheme,
      deviceScaleFactor: 2,
    });
    await openSampleFamily(page);
    await MAIN_SCREENS[name](page);
    await page.waitForTimeout(SETTLE_MS);
    const shot = await page.screenshot({ style: '[aria-label="Dev panel"] { display: none }' });
    await sharp(shot).png({ palette: true }).toFile(`${FOLDER}/${name}.png`);
  }

  await browser.close();
  preview.stop();
}

main();
