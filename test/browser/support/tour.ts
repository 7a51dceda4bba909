import type { Page } from '@playwright/test';

import { devAction, openApp, pickCountry, pickDate, pickFile, shown, tap } from './app';

async function openMayasPassport(page: Page) {
  await tap(page, /^Maya Raman Passport/);
  await shown(page, '100 days left').waitFor();
}

async function openSetting(page: Page, row: RegExp) {
  await tap(page, 'Settings', 'tab');
  await tap(page, row);
}

export async function openSampleFamily(page: Page) {
  await openApp(page);
  await devAction(page, 'Grant notifications');
  await devAction(page, 'Add the sample family');
}

/** The way to each main screen, from the sample family's Wallet. */
export const MAIN_SCREENS: Record<string, (page: Page) => Promise<void>> = {
  wallet: (page) => shown(page, 'Maya Raman').waitFor(),
  document: openMayasPassport,
  async review(page) {
    await tap(page, 'Add');
    await pickFile(page, /^Import photo/, 'test/cases/mrz/specimens/td3-bad-number-check.jpg');
    await shown(page, 'before you save').waitFor();
  },
  async reminders(page) {
    await openMayasPassport(page);
    await tap(page, /^Reminders/);
  },
  async share(page) {
    await openMayasPassport(page);
    await tap(page, /^Share/);
  },
  async card(page) {
    await openMayasPassport(page);
    for (const button of [
      /^Verify with NFC/,
      'Continue',
      'Start reading',
      'Go to verified card',
      'Create card',
    ]) {
      await tap(page, button);
    }
    await shown(page, 'Export as image').waitFor();
  },
  async trip(page) {
    await tap(page, 'Trip check');
    await pickCountry(page, 'Destination', 'Spain');
    await pickDate(page, 'Arriving', '2027-03-20');
    await pickDate(page, 'Leaving', '2027-03-28');
    await tap(page, 'Check the trip');
  },
  plans: (page) => tap(page, 'Plans', 'tab'),
  visits: (page) => tap(page, 'Visits', 'tab'),
  async place(page) {
    await tap(page, 'Visits', 'tab');
    await tap(page, /^Schengen area/);
  },
  async 'new visit'(page) {
    await tap(page, 'Visits', 'tab');
    await tap(page, 'Add visit');
  },
  settings: (page) => tap(page, 'Settings', 'tab'),
  'all reminders': (page) => openSetting(page, /^Reminders/),
  backup: (page) => openSetting(page, /^Back up/),
  async 'CSV preview'(page) {
    await openSetting(page, /^Import CSV/);
    await pickFile(page, 'Choose a file', 'test/cases/csv/family-spreadsheet.csv');
    await shown(page, 'To add').waitFor();
  },
};
