import { expect, test } from '@playwright/test';

import { devAction } from './support/app';
import { MAIN_SCREENS, openSampleFamily } from './support/tour';

// What a phone has inside the app: its code and assets, SQLite, and the text recogniser.
const OWN_FILES = /^\/(_expo|assets|vendor)\/|\.bundle$/;

for (const name of ['review', 'reminders', 'card', 'trip', 'plans', 'visits']) {
  test(`the way to the ${name} screen needs no network`, async ({ page }) => {
    await openSampleFamily(page);
    await devAction(page, 'Go offline');
    const requests = [];
    await page.route(
      ({ pathname }) => !OWN_FILES.test(pathname),
      (route) => {
        requests.push(route.request().url());
        return route.abort();
      },
    );

    await MAIN_SCREENS[name](page);

    expect(requests).toEqual([]);
  });
}
