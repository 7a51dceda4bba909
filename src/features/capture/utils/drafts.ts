import type { DocumentField, DocumentInput, ReviewMarks } from '@/features/documents/headless';

import type { MrzReading } from '../mrz/parseMrz';

interface Doubts {
  failedFields: DocumentField[];
  unsureFields: DocumentField[];
}

export function marksFor({ failedFields, unsureFields }: Doubts): ReviewMarks {
  return Object.fromEntries([
    ...unsureFields.map((field) => [field, 'unsure']),
    ...failedFields.map((field) => [field, 'failed']),
  ]);
}

/** What Review starts from after a machine-readable zone was read. */
export function valuesFromMrz(reading: MrzReading): Partial<DocumentInput> {
  const values = { ...reading.fields, mrzRaw: reading.mrzRaw, reviewMarks: marksFor(reading) };
  // A visa's zone gives its first day no year, and one for many entries can run for five.
  if (values.validFrom && values.entries === 'multiple')
    values.reviewMarks.validFrom ??= 'suggested';
  return values;
}
