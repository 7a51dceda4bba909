import { expect, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Opens the preview at noon on 7 January 2027, with the clock running. */
export async function openApp(page: Page, url = '/', time = new Date(2027, 0, 7, 12)) {
  await page.clock.install({ time });
  await page.goto(url);
  await page.getByRole('button', { name: 'Dev panel' }).waitFor();
}

/** Presses the one control with this name on the screen in front. */
export async function tap(page: Page, name: string | RegExp, role: Role = 'button') {
  await page.getByRole(role, { name, exact: true }).click();
}

/** Text on the screen in front. The screens behind it stay in the page. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function devAction(page: Page, name: string) {
  await tap(page, 'Dev panel');
  const panel = page.getByTestId('dev-panel');
  await panel.getByRole('button', { name, exact: true }).click();
  await expect(panel).toBeHidden({ timeout: 30_000 });
}

export async function typeInto(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function pickDate(page: Page, label: string, date: string) {
  await tap(page, new RegExp(`^${label},`));
  await page.locator('input[type=date]').fill(date);
  await tap(page, 'Done');
}

export async function pickCountry(page: Page, label: string, name: string) {
  await tap(page, new RegExp(`^${label},`));
  await page.getByRole('searchbox', { name: 'Search countries' }).fill(name);
  await tap(page, name, 'radio');
}

/** Presses a button that opens a file or photo picker, and picks a file in it. */
export async function pickFile(
  page: Page,
  button: string | RegExp,
  file: string | { name: string; mimeType: string; buffer: Buffer },
) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, button);
  await (await chooser).setFiles(file);
}
