import { expect, type Page, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { devAction, openApp, pickDate, pickFile, shown, tap, typeInto } from './support/app';

const LETTER = { name: 'letter.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') };

async function startPlan(page: Page) {
  await openApp(page, '/plans');
  await tap(page, 'New plan');
  await typeInto(page, 'Title', 'Visa for Japan');
}

async function openFamilyPlans(page: Page) {
  await openApp(page, '/plans');
  await devAction(page, 'Add the sample family');
}

test('a plan and its tick survive a reload', async ({ page }) => {
  await startPlan(page);
  await pickDate(page, 'Target date', '2027-03-01');
  await tap(page, 'Add a step');
  await page.keyboard.type('Book flights\nApply online');
  await tap(page, 'Save');
  await tap(page, 'Book flights', 'checkbox');
  await shown(page, '1/2 steps').waitFor();

  await page.goto('/plans');

  await expect(page.getByTestId('plan-card')).toContainText(/1\/2 steps.*By 1 Mar 2027/);
});

test('a renewal’s checklist is reworded, shortened and reordered', async ({ page }) => {
  await openFamilyPlans(page);
  await tap(page, 'Wallet', 'tab');
  await tap(page, /Residence permit · Canada/);
  await tap(page, /^Plan renewal/);

  await typeInto(page, 'Step 1', 'Ask the lawyer');
  await tap(page, 'Remove step 4');
  await tap(page, 'Reorder');
  await tap(page, 'Move down: Ask the lawyer');
  await tap(page, 'Save');

  await expect(page.getByRole('checkbox')).toHaveText([
    'Gather the papers',
    'Ask the lawyer',
    'Apply and keep the receipt',
    'Collect the new permit',
  ]);
});

test('an attached file comes back byte for byte', async ({ page }) => {
  await startPlan(page);
  await pickFile(page, 'Add a file', LETTER);
  await tap(page, 'Save');
  await shown(page, 'Standalone plan').waitFor();

  const download = page.waitForEvent('download');
  await tap(page, 'Open letter.pdf');
  await tap(page, 'Send a copy');

  expect(await readFile(await (await download).path())).toEqual(LETTER.buffer);
});

test('an attached photo opens in the viewer', async ({ page }) => {
  await startPlan(page);
  await pickFile(page, 'Add a photo', 'test/cases/mrz/specimens/td1.jpg');

  await tap(page, 'Open Photo 1.jpg');

  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 1.jpg' })).toBeVisible();
});

test('a third attachment opens the Paywall and loses nothing', async ({ page }) => {
  await startPlan(page);
  await pickFile(page, 'Add a file', LETTER);
  await pickFile(page, 'Add a file', LETTER);

  await tap(page, 'Add a file');
  await shown(page, 'the 2 attachments that a Free plan holds').waitFor();
  await tap(page, 'Back');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Visa for Japan');
  await expect(page.getByRole('button', { name: 'Open letter.pdf' })).toHaveCount(2);
});

test('an archived plan moves to its own list', async ({ page }) => {
  await openFamilyPlans(page);
  await tap(page, /^Visa for Australia/);

  await tap(page, 'Archive');
  await tap(page, 'Back');
  await tap(page, 'Archived', 'radio');

  await expect(page.getByTestId('plan-card')).toHaveText([/Visa for Australia/]);
});

test('a renewal becomes standalone when its document is deleted', async ({ page }) => {
  await openFamilyPlans(page);
  await tap(page, /^Renew passport/);
  await tap(page, /^Passport · Canada/);

  await tap(page, 'Delete');
  await tap(page, 'Delete');

  await expect(shown(page, 'Standalone plan')).toBeVisible();
});
