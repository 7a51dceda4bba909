import { expect, test } from '@playwright/test';

import { devAction, openApp, pickDate, shown, tap, typeInto } from './support/app';

// Finishes the renewal of Maya's passport, AT204817, and types in the new one.
test.beforeEach(async ({ page }) => {
  await openApp(page, '/plans');
  await devAction(page, 'Add the sample family');
  await tap(page, /^Renew passport/);
  await tap(page, 'Mark as done');
  await tap(page, 'Type it in');
  await typeInto(page, 'Document number', 'ZK770412');
  await pickDate(page, 'Expiry date', '2032-01-04');
  await tap(page, 'Save');
});

test('the old passport is marked as replaced, with a note on the visa in it', async ({ page }) => {
  await tap(page, 'Replace it');

  await tap(page, /^Replaces an older passport/);

  await expect(shown(page, 'AT204817')).toBeVisible();
  await expect(shown(page, 'Replaced by a newer passport')).toBeVisible();
  await expect(shown(page, '1 valid visa may be in it: India')).toBeVisible();
});

test('a replacement is undone', async ({ page }) => {
  await tap(page, 'Replace it');
  await tap(page, /^Replaces an older passport/);

  await tap(page, 'Undo');

  await expect(shown(page, 'Has this passport been replaced?')).toBeVisible();
});
