import { expect, test } from '@playwright/test';

import { devAction, openApp, pickFile, shown, tap } from './support/app';

test('a family’s spreadsheet is imported, and its mangled number reported', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Add a document');
  await tap(page, /^Import CSV/);

  await pickFile(page, 'Choose a file', 'test/cases/csv/family-spreadsheet.csv');
  await tap(page, 'Import');

  await expect(shown(page, '3 documents imported')).toBeVisible();
  await expect(shown(page, 'Line 8')).toBeVisible();
  await tap(page, 'Go to Wallet');
  await expect(page.getByRole('button', { name: /Jörg Müller/ })).toBeVisible();
});

test('importing the wallet’s own export finds nothing to change', async ({ page }) => {
  await openApp(page, '/settings');
  await devAction(page, 'Add the sample family');
  const download = page.waitForEvent('download');
  await tap(page, /^Export CSV/);
  await tap(page, 'Export');

  await tap(page, /^Import CSV/);
  await pickFile(page, 'Choose a file', await (await download).path());

  await expect(shown(page, 'Already in your wallet.')).toBeVisible();
  await expect(page.getByLabel('To add: 0')).toBeVisible();
  await expect(page.getByLabel('To update: 0')).toBeVisible();
});

test('a list of trips is imported for everyone who went', async ({ page }) => {
  await openApp(page, '/import-csv');
  await pickFile(page, 'Choose a file', 'test/cases/csv/family-spreadsheet.csv');
  await tap(page, 'Import');
  await tap(page, 'Go to Wallet');

  await tap(page, /Visits/, 'tab');
  await tap(page, 'Import trips');
  await pickFile(page, 'Choose a file', 'test/cases/csv/family-trips.csv');
  await tap(page, 'Import');
  await tap(page, 'Go to Visits');

  await expect(page.getByRole('button', { name: /Japan/ }).first()).toBeVisible();
});

test('importing the wallet’s own trips finds nothing to add', async ({ page }) => {
  await openApp(page, '/settings');
  await devAction(page, 'Add the sample family');
  const download = page.waitForEvent('download');
  await tap(page, /^Export trips/);
  await tap(page, 'Export');

  await tap(page, /^Import trips/);
  await pickFile(page, 'Choose a file', await (await download).path());

  await expect(shown(page, 'This trip is there already.')).toBeVisible();
  await expect(page.getByLabel('To add: 0')).toBeVisible();
});
