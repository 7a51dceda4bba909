import { expect, type Page, test } from '@playwright/test';

import { devAction, openApp, pickFile, shown, tap } from './support/app';
import { SPECIMENS } from '../cases/smartfill/specimens';

// The OCR first loads its models, in WebAssembly.
const OCR = { timeout: 90_000 };

function field(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function pickBothSides(page: Page, card: string) {
  for (const side of ['front', 'back']) {
    const photo = `test/cases/smartfill/${card}-${side}.jpg`;
    await pickFile(page, `Choose the ${side} from photos`, photo);
  }
}

async function fillIn(page: Page) {
  await page.getByRole('button', { name: 'Fill in the details' }).click(OCR);
}

for (const [card, source, expiry] of [
  ['id-card', 'its MRZ', '11 Feb 2032'],
  ['us-licence', 'its barcode', '4 Mar 2032'],
  ['uk-licence', 'its numbered fields', '4 Jan 2033'],
  ['residence-permit', 'its labels', '30 Sep 2029'],
]) {
  test(`photos of the ${card} are read on the device by ${source}`, async ({ page }) => {
    await openApp(page, '/smart-fill');

    await pickBothSides(page, card);
    await fillIn(page);

    await expect(field(page, 'Document number')).toHaveValue(SPECIMENS[card].number);
    await expect(field(page, 'Surname')).toHaveValue(SPECIMENS[card].surname);
    await expect(page.getByRole('button', { name: `Expiry date, ${expiry}` })).toBeVisible();
  });
}

test('the camera takes the front, then the back with its barcode', async ({ page }) => {
  await openApp(page, '/smart-fill');
  await devAction(page, 'Show a US licence');

  await tap(page, 'Photograph the front');
  await tap(page, 'Take photo');
  await expect(shown(page, 'Barcode read')).toBeVisible();
  await tap(page, 'Take photo');
  await fillIn(page);

  await expect(field(page, 'Document number')).toHaveValue('A4827315');
  await expect(page.getByRole('button', { name: /^Photo \d$/ })).toHaveCount(2);
});

test('the private cloud reads the card once it is allowed', async ({ page }) => {
  await openApp(page, '/settings');
  await tap(page, /^Smart fill/);
  await tap(page, /^Allow private cloud/, 'radio');
  await tap(page, 'Wallet', 'tab');
  await tap(page, 'Add a document');
  await tap(page, /^Smart fill/);

  await pickBothSides(page, 'health-card');
  const answer = page.waitForResponse('**/smartfill', OCR);
  await fillIn(page);

  expect((await (await answer).json()).fields).toEqual(SPECIMENS['health-card']);
  await expect(field(page, 'Given names')).toHaveValue('MARTA');
});

test('one person’s front and another’s back are not joined in silence', async ({ page }) => {
  await openApp(page, '/smart-fill');

  await pickFile(
    page,
    'Choose the front from photos',
    'test/cases/smartfill/residence-permit-front.jpg',
  );
  await pickFile(page, 'Choose the back from photos', 'test/cases/smartfill/id-card-back.jpg');
  await fillIn(page);

  await expect(shown(page, /^The front and back show different names/)).toBeVisible();
});
