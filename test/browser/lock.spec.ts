import { expect, type Page, test } from '@playwright/test';

import { openApp, shown, tap, typeInto } from './support/app';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function enterPin(page: Page, pin: string) {
  for (const digit of pin) await tap(page, digit);
}

async function choosePin(page: Page, pin: string) {
  await enterPin(page, pin);
  await tap(page, 'Next');
  await enterPin(page, pin);
}

async function setVisibility(page: Page, state: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, '/app-lock');
  await tap(page, 'Turn on app lock');
  await choosePin(page, '2468');
  await tap(page, 'Not now');
  // The browser's step back from the PIN screen would otherwise overtake the next page load.
  await expect(page).toHaveURL('/app-lock');
});

test('a half-filled form is still there after 90 seconds away and the PIN', async ({ page }) => {
  await page.goto('/review');
  await enterPin(page, '2468');
  await typeInto(page, 'Surname', 'Okafor');

  await setVisibility(page, 'hidden');
  await page.clock.fastForward(90_000);
  await setVisibility(page, 'visible');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await enterPin(page, '2468');

  await expect(page.getByRole('textbox', { name: 'Surname' })).toHaveValue('Okafor');
});

test('five wrong PINs start a wait that a restart does not end', async ({ page }) => {
  await page.reload();
  for (let count = 0; count < 5; count += 1) {
    await enterPin(page, '9999');
    await expect(page.getByLabel('0 digits entered')).toBeVisible();
  }

  await page.reload();
  await expect(heading(page, 'Too many wrong PINs')).toBeVisible();
  await page.clock.runFor(30_000);
  await enterPin(page, '2468');

  await expect(heading(page, 'App lock is on')).toBeVisible();
});

test('Face ID opens the wallet at launch', async ({ page }) => {
  page.on('dialog', (prompt) => prompt.accept());
  const faceId = page.getByRole('switch', { name: 'Unlock with Face ID' });
  await faceId.click();
  await expect(faceId).toBeChecked();
  await expect(faceId).toBeEnabled();

  await page.reload();

  await expect(heading(page, 'App lock is on')).toBeVisible();
});

test('a changed PIN is the one that turns the lock off', async ({ page }) => {
  await tap(page, 'Change PIN');
  await enterPin(page, '2468');
  await expect(heading(page, 'Choose a new PIN')).toBeVisible();
  await choosePin(page, '13579');

  await tap(page, 'Turn off app lock');
  await enterPin(page, '13579');

  await expect(shown(page, 'Keep your wallet to yourself')).toBeVisible();
});
