import { expect, test } from '@playwright/test';

import { openApp, pickCountry, pickFile, shown, tap, typeInto } from './support/app';

const COUPLE = `type,number,surname,givenNames,nationality,issuingCountry,birthDate,expiryDate
passport,TB100001,BECKER,TOM,GBR,GBR,,2031-11-09
passport,AM200002,Müller,Anna,GBR,GBR,1986-03-11,2032-05-02`;

test.beforeEach(async ({ page }) => {
  await openApp(page, '/import-csv');
  await pickFile(page, 'Choose a file', {
    name: 'us.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(COUPLE),
  });
  await tap(page, 'Import');
  await tap(page, 'Go to Wallet');
});

test('a couple in one profile each have their own passport', async ({ page }) => {
  await tap(page, /^Anna Müller/);

  await expect(shown(page, 'Anna’s passport')).toBeVisible();
});

test('an ESTA ends when its passport is lost', async ({ page }) => {
  await tap(page, 'Add');
  await tap(page, /^Manual entry/);
  await tap(page, 'Visa', 'radio');
  await typeInto(page, 'Document number', 'ESTA7731');
  await pickCountry(page, 'Issuing country', 'United States');
  await tap(page, 'Anna', 'radio');
  await typeInto(page, 'Visa category', 'ESTA');
  await tap(page, 'Save');

  await tap(page, /^Its passport/);
  await tap(page, 'Lost or stolen');
  await tap(page, 'Mark as lost or stolen');
  await expect(shown(page, 'Apply for a new passport')).toBeVisible();
  await tap(page, 'Back');

  await expect(shown(page, '1 electronic visa ended with the old passport')).toBeVisible();
});
