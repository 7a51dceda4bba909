import { expect, type Locator, test } from '@playwright/test';

import { devAction, openApp, shown, tap } from './support/app';

/** The second tap goes to the same place on the screen, whatever is there by then. */
async function tapTwice(control: Locator) {
  const page = control.page();
  await control.hover();
  for (let count = 0; count < 2; count += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.waitForTimeout(150);
  }
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await devAction(page, 'Add the sample family');
  await page.getByTestId('document-card').first().click();
});

test('a second tap on Delete neither answers nor closes its question', async ({ page }) => {
  await tapTwice(page.getByRole('button', { name: /^Delete/ }));

  await expect(page.getByRole('dialog', { name: /^Delete/ })).toBeVisible();
});

test('a second tap on the confirmation opens nothing behind it', async ({ page }) => {
  await tap(page, /^Delete/);

  await tapTwice(page.getByRole('dialog').getByRole('button', { name: /^Delete/ }));

  await expect(shown(page, /deleted/i)).toBeVisible();
  await expect(page).toHaveURL('/');
});
