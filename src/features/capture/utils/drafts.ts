import type { DocumentField, DocumentInput, ReviewMarks } from '@/features/documents/headless';

import type { MrzReading } from '../mrz/readMrz';
import type { SmartFillResult } from '../smartfill';

interface Doubts {
  failedFields: DocumentField[];
  unsureFields: DocumentField[];
}

function marksFor({ failedFields, unsureFields }: Doubts): ReviewMarks {
  return Object.fromEntries([
    ...unsureFields.map((field) => [field, 'unsure']),
    ...failedFields.map((field) => [field, 'failed']),
  ]);
}

/** What Review starts from after a machine-readable zone was read. */
export function valuesFromMrz(reading: MrzReading): Partial<DocumentInput> {
  const values = { ...reading.fields, mrzRaw: reading.mrzRaw, reviewMarks: marksFor(reading) };
  if (reading.suggestedIssueDate && !values.issueDate) {
    values.issueDate = reading.suggestedIssueDate;
    values.reviewMarks.issueDate = 'suggested';
  }
  return values;
}

/** What Review starts from after smart fill. A card that names no type is likeliest an ID card. */
export function valuesFromCard(result: SmartFillResult, images: string[]): Partial<DocumentInput> {
  const { fields, extra, mrzRaw } = result;
  const reviewMarks = marksFor(result);
  if (!fields.type) reviewMarks.type = 'unsure';
  return { type: 'id_card', ...fields, extra, mrzRaw, images, reviewMarks, source: 'smartfill' };
}
