import type { Draft } from '@/features/documents';
import type { Services } from '@/lib/services';

import { extractFields, isSureOf, type Page, type Reading } from '../extract';
import { strings } from '../strings';
import { isEmpty, valuesFrom } from './draftValues';
import { readPage } from './readPage';

/** The pages after the details are mostly terms, whose dense print is slow to read. */
async function readUntilComplete(services: Services, uris: string[]): Promise<Reading> {
  const today = services.clock.today();
  const pages: Page[] = [];
  let reading = extractFields(pages, today);
  for (const uri of uris) {
    pages.push(await readPage(services, uri));
    reading = extractFields(pages, today);
    if (reading.fields.number && reading.fields.surname && isSureOf(reading, 'expiryDate')) break;
  }
  return reading;
}

/**
 * Review's draft from plain images of a letter's pages, such as an e-visa's. They are read on the
 * phone, whatever the smart-fill mode, and stay the caller's to remove.
 */
export async function fillFromPages(services: Services, uris: string[]): Promise<Draft> {
  const reading = await readUntilComplete(services, uris);
  const values = valuesFrom(reading, 'other');
  if (isEmpty(reading)) return { values, notice: strings.nothingInPages };
  if (reading.mismatchedFields.length === 0) return { values };
  return { values, notice: strings.pagesDiffer(reading.mismatchedFields) };
}
