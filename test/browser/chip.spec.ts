import { expect, type Page, test } from '@playwright/test';
import { zipSync } from 'fflate';
import sharp from 'sharp';

import { testMasterList } from '@dev/chip/issuer/testIssuer';

import { devAction, openApp, pickFile, shown, tap } from './support/app';

async function readPassport(page: Page, scenario: string) {
  await openApp(page);
  await devAction(page, 'Add the sample family');
  await devAction(page, scenario);
  await page.getByRole('searchbox').fill('AT204817');
  await tap(page, /Maya Raman.*4817/);
  await tap(page, /^Verify with NFC/);
  await tap(page, 'Continue');
  await tap(page, 'Start reading');
}

test('a JPEG 2000 portrait is decoded and shown', async ({ page }) => {
  await readPassport(page, 'Reads: JPEG 2000 portrait');
  await shown(page, 'Go to verified card').waitFor();

  const photo = page.getByRole('img', { name: 'Photo from the chip' });
  await expect(photo).toHaveJSProperty('naturalWidth', 420);
});

test('a chip that the details do not open is refused with the reason', async ({ page }) => {
  await readPassport(page, 'Access denied');

  await expect(shown(page, 'Access denied – check number/dates')).toBeVisible();
});

test('a copy that leaves out its key is not verified', async ({ page }) => {
  await readPassport(page, 'Copy: leaves out DG15');

  await expect(shown(page, 'The chip didn’t prove itself')).toBeVisible();
});

test('a zipped list is imported from “Issuer not checked”', async ({ page }) => {
  const buffer = Buffer.from(zipSync({ 'list.ml': testMasterList(['DEU', 'CAN']) }));
  await readPassport(page, 'Reads: Chip Authentication');

  await tap(page, /^Issuer not checked/);
  await pickFile(page, 'Import a file', { name: 'list.zip', mimeType: 'application/zip', buffer });
  await tap(page, 'Trust and import');
  await tap(page, 'Back');

  await expect(shown(page, 'Signed by Canada')).toBeVisible();
});

test('a card is exported as an image on the chosen paper', async ({ page }) => {
  await readPassport(page, 'Reads: PACE, AES-128');
  await tap(page, 'Go to verified card');
  await tap(page, 'Create card');
  await tap(page, 'Midnight', 'radio');
  await tap(page, 'Export as image');

  const download = page.waitForEvent('download');
  await tap(page, 'Share image');

  const { dominant } = await sharp(await (await download).path()).stats();
  // Midnight's navy, to the nearest of the 16 steps that sharp counts in.
  expect(dominant).toEqual({ r: 24, g: 24, b: 56 });
});
