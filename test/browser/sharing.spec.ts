import { expect, test } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { devAction, openApp, shown, tap } from './support/app';

async function shareMayasPassport(page, phoneTime) {
  await openApp(page, '/', phoneTime);
  await devAction(page, 'Add the sample family');
  await tap(page, /^Maya Raman Passport/);
  await tap(page, /^Share/);
  await tap(page, 'Create link');
  await tap(page, 'Copy link');
  await tap(page, 'Close');
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a 24-hour link from a phone five days ahead ends in 24 hours', async ({ page }) => {
  const link = await shareMayasPassport(page, addDays(new Date(), 5));

  expect(await (await fetch(link)).text()).toMatch(/ends in <span>2[34] hours/);
});

test('the link of a document deleted offline is pending until the phone reconnects', async ({
  page,
  context,
}) => {
  const link = await shareMayasPassport(page, new Date());
  await context.setOffline(true);
  await tap(page, 'Back');
  await tap(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, 'An emergency link may still work')).toBeVisible();

  await context.setOffline(false);

  await expect(shown(page, 'An emergency link may still work')).toBeHidden();
  expect((await fetch(link)).status).toBe(410);
});
