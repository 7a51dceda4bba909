import { readFileSync } from 'node:fs';

import { EXPIRING_WITHIN_DAYS, TYPE_NOUNS } from '@/features/documents/headless';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';

import { setSummaryOn, voiceAndWatchStep } from './services/summary';

// Siri and the watch run without JavaScript, so their Swift repeats a few of the app's facts.
const summarySource = readFileSync('targets/watch/_shared/DocumentSummary.swift', 'utf8');
const expirySource = readFileSync('targets/watch/_shared/Expiry.swift', 'utf8');

async function firstEntry() {
  const services = await createTestServices();
  await storeDocument(services);
  await setSummaryOn(services, true);
  await voiceAndWatchStep.run(services, 'change');
  return services.voiceAndWatch.summary[0];
}

it('decodes the fields that the app publishes', async () => {
  const fields = [...summarySource.matchAll(/let (\w+): String/g)].map(([, name]) => name);

  expect(fields).toEqual(Object.keys(await firstEntry()));
});

it('knows the first profile’s name', async () => {
  expect(summarySource).toContain(`person == "${(await firstEntry()).person}"`);
});

it('names each type as the app does', () => {
  const cases = [...summarySource.matchAll(/(?:case "(\w+)"|default): return "(.+)"/g)];
  const nouns = cases.map(([, type = 'other', noun]) => [type, noun]);

  expect(Object.fromEntries(nouns)).toEqual(TYPE_NOUNS);
});

it('calls a document expiring from the same day as the app', () => {
  expect(expirySource).toContain(`expiringWithinDays = ${EXPIRING_WITHIN_DAYS}\n`);
});
