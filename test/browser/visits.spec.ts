import { expect, test } from '@playwright/test';

import { devAction, openApp, pickDate, shown, tap } from './support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page, '/visits');
  await devAction(page, 'Add the sample family');
});

test('a trip for the whole family takes six taps', async ({ page }) => {
  await tap(page, 'Add visit');
  await tap(page, 'France', 'radio');
  await tap(page, 'Everyone', 'checkbox');
  await tap(page, 'Friday 22 January 2027', 'checkbox');
  await tap(page, 'Sunday 24 January 2027', 'checkbox');
  await tap(page, 'Save');

  await tap(page, 'Theo', 'radio');
  await expect(page.getByRole('button', { name: /France, 22–24 Jan 2027/ })).toBeVisible();
});

test('a family’s trip is changed once for all of them', async ({ page }) => {
  await tap(page, 'Add visit');
  await tap(page, 'France', 'radio');
  await tap(page, 'Everyone', 'checkbox');
  await pickDate(page, 'Entry date', '2027-01-22');
  await pickDate(page, 'Exit date', '2027-01-24');
  await tap(page, 'Save');

  await tap(page, /France, 22–24 Jan 2027/);
  await pickDate(page, 'Exit date', '2027-01-26');
  await tap(page, 'Save');

  await tap(page, 'Theo', 'radio');
  await expect(page.getByRole('button', { name: /France, 22–26 Jan 2027/ })).toBeVisible();
});

test('a trip that is too long is warned of, and stamped as over the limit', async ({ page }) => {
  await tap(page, 'Add visit');
  await tap(page, 'Spain', 'radio');
  await pickDate(page, 'Entry date', '2027-01-20');
  await pickDate(page, 'Exit date', '2027-04-15');
  await expect(shown(page, 'Over the limit from 3 Apr 2027')).toBeVisible();

  await tap(page, 'Save');

  await expect(
    page.getByRole('button', { name: /20 Jan – 15 Apr 2027, 86 days, Over limit/ }),
  ).toBeVisible();
});

test('leaving today gives an estimate of how long the EES file is kept', async ({ page }) => {
  await tap(page, /^Schengen area/);
  await tap(page, 'Log exit today');

  await expect(shown(page, '8 Jan 2030')).toBeVisible();
});

test('a changed EES date is still there after a restart', async ({ page }) => {
  const field = page.getByRole('button', { name: 'First EES registration, 19 Feb 2026' });
  await tap(page, /^Schengen area/);
  await pickDate(page, 'First EES registration', '2026-02-19');
  await expect(field).toBeVisible();

  await page.reload();

  await expect(field).toBeVisible();
});

for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the chart marks January with its year', async ({ page }) => {
      await tap(page, /^Schengen area/);

      await expect(page.getByRole('img', { name: 'Days used over time' })).toContainText('2027');
    });
  });
}
