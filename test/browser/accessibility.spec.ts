import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { aShare, postShare } from '../server';
import { MAIN_SCREENS, openSampleFamily } from './support/tour';

// Long enough for a seal to land, which fades in.
const SETTLE_MS = 600;

async function seriousProblems(page: Page) {
  const problems = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    const { violations } = await new AxeBuilder({ page }).analyze();
    problems.push(
      ...violations.filter(({ impact }) => impact === 'serious' || impact === 'critical'),
    );
  }
  return problems.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const [name, open] of Object.entries(MAIN_SCREENS)) {
  test(`axe finds nothing serious on the ${name} screen`, async ({ page }) => {
    await openSampleFamily(page);

    await open(page);

    expect(await seriousProblems(page)).toEqual([]);
  });
}

test('axe finds nothing serious on the share page', async ({ page, baseURL }) => {
  const share = aShare();
  await postShare({ url: baseURL }, share);

  await page.goto(`/s/${share.token}`);
  await page.getByText('AB123456').waitFor();

  expect(await seriousProblems(page)).toEqual([]);
});
