import { expect, test } from '@playwright/test';

import { devAction, openApp, pickFile, shown, tap, typeInto } from './support/app';

test('a backup brings the family to a new phone', async ({ page, browser }) => {
  await openApp(page, '/backup');
  await devAction(page, 'Add the sample family');
  await tap(page, 'Copy key');
  const key = await page.evaluate(() => navigator.clipboard.readText());
  await tap(page, 'I’ve kept this key', 'switch');
  const download = page.waitForEvent('download');
  await tap(page, 'Make a backup');

  const newPhone = await browser.newPage();
  await openApp(newPhone);
  await tap(newPhone, 'Restore a backup');
  await pickFile(newPhone, 'Choose the file', await (await download).path());
  await typeInto(newPhone, 'Recovery key', key);
  await tap(newPhone, 'Open the backup');
  await tap(newPhone, 'Restore');
  await tap(newPhone, 'Replace');

  await expect(shown(newPhone, 'Maya Raman')).toBeVisible();
});

test('a transferred wallet opens with the recovery key', async ({ page }) => {
  await openApp(page, '/recovery-key');
  await devAction(page, 'Add the sample family');
  await tap(page, 'Copy key');
  const key = await page.evaluate(() => navigator.clipboard.readText());
  await tap(page, 'I’ve kept this key');
  await expect(shown(page, 'Maya Raman')).toBeVisible();

  await devAction(page, 'Move to a new phone');
  await typeInto(page, 'Recovery key', key);
  await tap(page, 'Open the wallet');
  await tap(page, 'Done');

  await expect(shown(page, 'Maya Raman')).toBeVisible();
});
