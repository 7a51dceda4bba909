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
  await tap(page, /^Notifications/);
  await shown(page, 'On. They come at 09:00.').waitFor();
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

test('the calendar file has an event on a reminder day', async ({ page }) => {
  await tap(page, /^Reminders/);
  const download = page.waitForEvent('download');

  await tap(page, /^Share a calendar file/);

  const calendar = await readFile(await (await download).path(), 'utf8');
  expect(calendar).toContain('DTSTART:20270117T090000');
});

test.describe('with the calendar turned on in the first step', () => {
  test.beforeEach(async ({ page }) => {
    await tap(page, /^Your calendar/);
    await tap(page, 'Add to my calendar');
    await shown(page, 'On. Reminders go to “Stampfold”.').waitFor();
  });

  async function listedEvents(page: Page) {
    await tap(page, 'Dev panel');
    await tap(page, 'List calendar events');
    return page.getByTestId('dev-panel').getByText(/^\d+ events/);
  }

  test('an edit moves the events', async ({ page }) => {
    await tap(page, 'Edit');
    await pickDate(page, 'Expiry date', '2027-02-20');
    await tap(page, 'Save');
    await shown(page, 'Next on 21 Jan 2027').waitFor();

    await expect(await listedEvents(page)).toContainText(/^3 events\s+21 Jan 2027, 09:00/);
  });

  test('a new phone doubles no event', async ({ page }) => {
    await tap(page, /^Recovery key/);
    const key = await shown(page, /^(\w{4}\s){7}\w{4}$/).innerText();
    await tap(page, 'I’ve kept this key');
    await shown(page, 'Set for ten years').waitFor();

    await devAction(page, 'Move to a new phone');
    await typeInto(page, 'Recovery key', key.replace('\n', ' '));
    await tap(page, 'Open the wallet');
    await tap(page, /^Calendar/);
    await tap(page, 'Add to my calendar');
    await tap(page, /Used before/);

    await expect(await listedEvents(page)).toContainText(/^4 events/);
  });
});
