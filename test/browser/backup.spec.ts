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
