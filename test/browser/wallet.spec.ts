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
    /Priya RamanDriver’s licence · Canada.*2958Expiring/,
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
