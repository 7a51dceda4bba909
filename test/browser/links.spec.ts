import { expect, test } from '@playwright/test';

import { devAction, openApp, shown, tap } from './support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await devAction(page, 'Add the sample family');
});

test('a question about expiry is answered, and leads on to the document', async ({ page }) => {
  await page.goto('/expiry?q=next');
  await expect(shown(page, /^Expires on /)).toBeVisible();

  await tap(page, 'Open document');

  await expect(shown(page, 'Document number')).toBeVisible();
});

test('a question that fits several documents offers a choice', async ({ page }) => {
  await page.goto('/expiry?type=passport');

  await expect(shown(page, 'Which document?')).toBeVisible();
});

test('a stale link has a way back to the Wallet', async ({ page }) => {
  await page.goto('/document/deleted-long-ago');
  await expect(shown(page, 'Document not found')).toBeVisible();

  await tap(page, /wallet/i);

  await expect(page.getByTestId('document-card').first()).toBeVisible();
});

test('turning Voice and watch on fills the summary', async ({ page }) => {
  await tap(page, 'Settings', 'tab');
  await expect(page.getByRole('switch', { name: 'Voice and watch' })).not.toBeChecked();

  await tap(page, 'Voice and watch', 'switch');

  await tap(page, 'Dev panel');
  await tap(page, 'Show the summary');
  await expect(shown(page, /Maya · passport · Canada/)).toBeVisible();
});
