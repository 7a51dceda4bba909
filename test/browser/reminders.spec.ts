import { expect, type Page, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { devAction, openApp, pickCountry, pickDate, shown, tap, typeInto } from './support/app';

async function addPassportWith100DaysLeft(page: Page) {
  await openApp(page, '/review');
  await typeInto(page, 'Document number', 'AT204817');
  await pickCountry(page, 'Issuing country', 'Canada');
  await pickDate(page, 'Expiry date', '2027-04-17');
  await typeInto(page, 'Surname', 'Raman');
  await tap(page, 'Save');
  await tap(page, 'Turn on reminders');
  await expect(shown(page, 'Turn on reminders')).toBeHidden();
}

test.beforeEach(({ page }) => addPassportWith100DaysLeft(page));

test('a new passport’s three reminders are still pending after a restart', async ({ page }) => {
  await page.reload();

  await tap(page, 'Dev panel');
  await tap(page, 'List pending notifications');

  await expect(shown(page, '3 pending')).toContainText('It expires in 90 days, on 17 Apr 2027.');
});

test('a typed offset appears on the document’s line', async ({ page }) => {
  await devAction(page, 'Switch to Pro');
  await tap(page, /^Reminders/);

  await tap(page, 'Other');
  await typeInto(page, 'Days before expiry', '45');
  await tap(page, 'Add reminder');

  await expect(page.getByRole('listitem', { name: '45 days before, 3 Mar 2027' })).toBeVisible();
});

test('a tapped notification opens its document', async ({ page }) => {
  await tap(page, 'Back');

  await devAction(page, 'Tap the next notification');

  await expect(shown(page, 'Next on 17 Jan 2027')).toBeVisible();
});

test('Add to calendar gives a file with the expiry date', async ({ page }) => {
  await tap(page, /^Reminders/);
  const download = page.waitForEvent('download');

  await tap(page, /^Add to calendar/);

  const calendar = await readFile(await (await download).path(), 'utf8');
  expect(calendar).toContain('DTSTART;VALUE=DATE:20270417');
});
