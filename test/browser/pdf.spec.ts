import { expect, type Page, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { openApp, pickFile, shown, tap } from './support/app';
import { E_VISA, pdfFile } from './support/pdfFile';

const TERMS = ['Carry a printed copy when you travel.'];

async function importPdf(page: Page, file: ReturnType<typeof pdfFile>) {
  await openApp(page);
  await tap(page, 'Add a document');
  await pickFile(page, /^Import PDF/, file);
}

async function view(page: Page, file: ReturnType<typeof pdfFile>) {
  await openApp(page, '/review');
  await pickFile(page, 'Add a file', file);
  await tap(page, 'Open visa.pdf');
}

function pageImage(page: Page, position: number) {
  return page.getByRole('img', { name: `Page ${position}`, exact: true });
}

test('an e-visa is read from its PDF, which comes back byte for byte', async ({ page }) => {
  const file = pdfFile([E_VISA, TERMS]);
  await importPdf(page, file);
  await tap(page, 'Save');
  await shown(page, 'Expires on 9 Mar 2028').waitFor();
  await page.reload();

  const download = page.waitForEvent('download');
  await tap(page, /^Send a copy/);

  expect(await readFile(await (await download).path())).toEqual(file.buffer);
});

test('a locked PDF can still be kept', async ({ page }) => {
  await importPdf(page, pdfFile([E_VISA], { isLocked: true }));
  await shown(page, 'This PDF has a password').waitFor();

  await tap(page, 'Keep it and type the details');

  await expect(page.getByRole('button', { name: 'Open visa.pdf' })).toBeVisible();
});

test('a download that was cut short is called damaged', async ({ page }) => {
  const file = pdfFile([E_VISA]);

  await importPdf(page, { ...file, buffer: file.buffer.subarray(0, 100) });

  await expect(shown(page, 'only partly downloaded')).toBeVisible();
});

test('a swipe turns the page', async ({ page }) => {
  await view(page, pdfFile([E_VISA, TERMS]));
  await pageImage(page, 1).waitFor();

  await page.mouse.move(350, 500);
  await page.mouse.down();
  await page.mouse.move(30, 500, { steps: 10 });
  await page.mouse.up();

  await expect(shown(page, 'Page 2 of 2')).toBeVisible();
});

test('a PDF of 500 pages holds three at a time', async ({ page }) => {
  await view(page, pdfFile(Array(500).fill(TERMS)));

  await tap(page, 'Page 1 of 500');
  await tap(page, 'Page 9', 'radio');

  await expect(pageImage(page, 9)).toBeInViewport();
  await expect(page.getByRole('img', { name: /^Page \d+$/ })).toHaveCount(3);
});

test('a page five metres wide is drawn no larger than a letter', async ({ page }) => {
  await view(page, pdfFile([E_VISA], { size: [14_400, 14_400] }));

  // A square of as many pixels as A4 has.
  await expect(pageImage(page, 1)).toHaveJSProperty('naturalWidth', 1967);
});

test('a web page that was saved in one piece is read', async ({ page }) => {
  await importPdf(page, pdfFile([E_VISA], { size: [390, 6000] }));

  await expect(page.getByRole('textbox', { name: 'Document number' })).toHaveValue('947F3927P', {
    timeout: 60_000,
  });
});
