import { expect, type Page, test } from '@playwright/test';

import { openApp, pickCountry, pickDate, shown, tap, typeInto } from './support/app';
import { openSampleFamily } from './support/tour';

async function fillInLicence(page: Page) {
  await openApp(page);
  await tap(page, 'Add a document');
  await tap(page, /^Manual entry/);
  await tap(page, 'Driver’s licence', 'radio');
  await typeInto(page, 'Document number', 'R0417-62958');
  await pickCountry(page, 'Issuing country', 'Canada');
  await pickDate(page, 'Expiry date', '2027-02-06');
  await typeInto(page, 'Surname', 'Raman');
  await typeInto(page, 'Given names', 'Priya');
}

test('a document that was typed in is in the Wallet after a restart', async ({ page }) => {
  await fillInLicence(page);
  await tap(page, 'Save');
  await shown(page, '30 days left').waitFor();

  await page.goto('/');

  await expect(page.getByTestId('document-card')).toHaveText(
    /Driver’s licence · CanadaPriya Raman.*2958Expiring/,
  );
});

test('a refused Save brings the wrong field back into view', async ({ page }) => {
  await fillInLicence(page);
  await typeInto(page, 'Document number', '');
  await tap(page, 'Add a detail');

  await tap(page, 'Save');

  await expect(page.getByRole('textbox', { name: 'Document number' })).toBeInViewport();
});

test('the Wallet shows an edit', async ({ page }) => {
  await fillInLicence(page);
  await tap(page, 'Save');

  await tap(page, 'Edit');
  await pickDate(page, 'Expiry date', '2032-02-06');
  await tap(page, 'Save');
  await shown(page, 'Expires on 6 Feb 2032').waitFor();
  await tap(page, 'Back');

  await expect(page.getByTestId('document-card')).toHaveText(/5 years.*Valid/);
});

test('a search finds one person’s passport', async ({ page }) => {
  await openSampleFamily(page);

  await page.getByRole('searchbox').fill('maya passport');

  await expect(page.getByTestId('document-card')).toHaveText([/Maya RamanPassport/]);
});

test('the type and status chips narrow the list together', async ({ page }) => {
  await openSampleFamily(page);

  await tap(page, 'Type', 'checkbox');
  await tap(page, 'Residence permit');
  await tap(page, 'Expiring', 'checkbox');

  await expect(page.getByTestId('document-card')).toHaveText([/Priya RamanResidence permit/]);
});

test('buying Pro at the Paywall lifts the cap that led to it', async ({ page }) => {
  await openApp(page, '/profiles');
  await tap(page, 'Add a profile');
  await shown(page, 'Free holds one profile').waitFor();

  await tap(page, 'Get Pro');
  await tap(page, 'Add a profile');

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
});

test('a new document is in view after saving, whatever was searched for', async ({ page }) => {
  await openSampleFamily(page);
  await page.getByRole('searchbox').fill('maya');
  await tap(page, 'Add');
  await tap(page, /^Manual entry/);
  await typeInto(page, 'Document number', 'ZZ123456');
  await pickCountry(page, 'Issuing country', 'Ireland');
  await pickDate(page, 'Expiry date', '2031-06-06');
  await typeInto(page, 'Surname', 'Byrne');
  await tap(page, 'Save');
  await shown(page, 'Expires on 6 Jun 2031').waitFor();

  await tap(page, 'Back');

  await expect(page.getByRole('button', { name: /^Byrne/ })).toBeInViewport({ ratio: 1 });
});

test('a date is copied for a form in the format chosen before a restart', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSampleFamily(page);
  await tap(page, 'Fill in a form');
  await tap(page, /^Copy dates as/);
  await tap(page, '31/12/2030', 'radio');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await tap(page, 'Copy Expiry date, 17 Apr 2027');

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('17/04/2027');
});
