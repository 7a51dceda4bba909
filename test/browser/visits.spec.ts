import { expect, test } from '@playwright/test';

import { devAction, openApp, pickDate, shown, tap } from './support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page, '/visits');
  await devAction(page, 'Add the sample family');
});

test('a trip that is too long is warned of, and stamped as over the limit', async ({ page }) => {
  await tap(page, 'Add visit');
  await pickDate(page, 'Entry date', '2027-01-20');
  await pickDate(page, 'Exit date', '2027-04-15');
  await expect(shown(page, 'Over the limit from 3 Apr 2027')).toBeVisible();

  await tap(page, 'Save');

  await expect(
    page.getByRole('button', { name: /20 Jan – 15 Apr 2027, 86 days, Over limit/ }),
  ).toBeVisible();
});

test('leaving today gives an estimate of how long the EES file is kept', async ({ page }) => {
  await tap(page, 'I left today');

  await expect(shown(page, '8 Jan 2030')).toBeVisible();
});

test('a changed EES date is still there after a restart', async ({ page }) => {
  const seal = page.getByRole('img', { name: 'First EES registration, 19 Feb 2026' });
  await pickDate(page, 'First EES registration', '2026-02-19');
  await expect(seal).toBeVisible();

  await page.reload();

  await expect(seal).toBeVisible();
});
