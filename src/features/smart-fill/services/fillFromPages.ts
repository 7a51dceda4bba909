import type { Draft } from '@/features/documents';
import type { Services } from '@/lib/services';

import { extractFields, type Page } from '../extract';
import { strings } from '../strings';
import { isEmpty, valuesFrom } from './draftValues';
import { readPage } from './readPage';

/**
 * Review's draft from plain images of a letter's pages, such as an e-visa's. They are read on the
 * phone, whatever the smart-fill mode, and stay the caller's to remove.
 */
export async function fillFromPages(services: Services, uris: string[]): Promise<Draft> {
  const pages: Page[] = [];
  for (const uri of uris) pages.push(await readPage(services, uri));

  const reading = extractFields(pages, services.clock.today());
  const values = valuesFrom(reading, 'other');
  if (isEmpty(reading)) return { values, notice: strings.nothingInPages };
  if (reading.mismatchedFields.length === 0) return { values };
  return { values, notice: strings.pagesDiffer(reading.mismatchedFields) };
}
