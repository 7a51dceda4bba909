import { expect, test } from '@playwright/test';

import { devAction, openApp, shown, tap } from '../browser/support/app';

test('Share link revocation: the browser shows the summary, then "No longer available"', async ({
  page,
  browser,
}) => {
  // The server goes by the real time.
  await openApp(page, '/', new Date());
  await devAction(page, 'Add the sample family');
  await tap(page, /^Maya Raman Passport/);
  await tap(page, /^Share/);
  await tap(page, '24 hours', 'radio');
  await tap(page, 'Create link');
  await tap(page, 'Copy link');
  const recipient = await browser.newPage();

  await recipient.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(shown(recipient, 'AT204817')).toBeVisible();

  await tap(page, 'Close');
  await tap(page, 'Revoke');
  await shown(page, 'Link revoked').waitFor();
  await recipient.reload();
  await expect(shown(recipient, 'No longer available')).toBeVisible();
});
