import { marksFor } from '@/features/capture/headless';
import type { Draft } from '@/features/documents';
import type { DocumentType } from '@/features/documents/headless';

import type { Reading } from '../extract';

export function isEmpty({ fields }: Reading): boolean {
  return Object.keys(fields).length === 0;
}

/** What Review starts from. A document that names no type gets the likeliest, marked. */
export function valuesFrom(reading: Reading, likeliestType: DocumentType): Draft['values'] {
  const { fields, extra, mrzRaw } = reading;
  const reviewMarks = marksFor(reading);
  if (!fields.type) reviewMarks.type = 'unsure';
  return { type: likeliestType, ...fields, extra, mrzRaw, reviewMarks, source: 'smartfill' };
}
