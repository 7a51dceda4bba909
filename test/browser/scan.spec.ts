import { expect, type Page, test } from '@playwright/test';
import sharp from 'sharp';

import { devAction, openApp, pickFile, shown, tap } from './support/app';

const SPECIMENS = 'test/cases/mrz/specimens';
const RED = 'rgb(168, 53, 43)';

function numberField(page: Page) {
  return page.getByRole('textbox', { name: 'Document number' });
}

async function scanAndSavePassport(page: Page) {
  await openApp(page);
  await tap(page, 'Add a document');
  await tap(page, /^Scan MRZ/);
  await expect(numberField(page)).toHaveValue('09HG29079');
  await tap(page, 'Save');
  await page.waitForURL(/\/document\//);
}

test('First document: a scanned passport is in the Wallet, also after a reload', async ({
  page,
}) => {
  await scanAndSavePassport(page);
  await tap(page, 'Back');
  const cards = page.getByTestId('document-card');
  await expect(cards).toHaveCount(1);

  await page.reload();

  await expect(cards).toHaveCount(1);
  await expect(cards).toContainText('9079');
  await cards.click();
  await expect(shown(page, 'Expires on 9 Nov 2031')).toBeVisible();
});

test('Check digit failure: the number is red, and the document needs review', async ({ page }) => {
  await openApp(page);
  await devAction(page, 'Show a passport with a bad check digit');
  await tap(page, 'Add a document');
  await tap(page, /^Scan MRZ/);

  await expect(numberField(page)).toHaveCSS('border-top-color', RED);
  await tap(page, 'Save');
  await expect(shown(page, 'Needs review')).toBeVisible();
});

test('Copy a detail: the clipboard holds exactly the scanned number', async ({ page }) => {
  await scanAndSavePassport(page);

  await tap(page, /^Copy Document number/);

  await expect(shown(page, 'Document number copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('09HG29079');
});

test('an imported photo of an ID card on its side is read', async ({ page }) => {
  const buffer = await sharp(`${SPECIMENS}/td1.jpg`).rotate(270).toBuffer();
  await openApp(page);
  await tap(page, 'Add a document');

  await pickFile(page, /^Import photo/, { name: 'card.jpg', mimeType: 'image/jpeg', buffer });

  await expect(numberField(page)).toHaveValue('X3325085');
});

test('a name that the zone cut off is completed from the print', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Add a document');

  await pickFile(page, /^Import photo/, 'test/cases/mrz/drawn/cut-name.jpg');

  const givenNames = page.getByRole('textbox', { name: 'Given names' });
  // The general OCR first loads its models.
  await expect(givenNames).toHaveValue('ANNA KATHARINA ELISABETH', { timeout: 90_000 });
});

test('an imported photo with no zone is kept for manual entry', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Add a document');
  await pickFile(page, /^Import photo/, 'test/cases/smartfill/health-card-front.jpg');

  await tap(page, 'Enter manually');

  await expect(page.getByRole('button', { name: 'Photo 1', exact: true })).toBeVisible();
});
