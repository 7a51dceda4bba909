import { checkDigit } from '@/lib/checkDigit';
import { formatOf, numberPositions, positionsOf, textAt } from '@/lib/mrzFormats';

import type { DocumentField, DocumentFields, DocumentInput, ReviewMarks } from '../types';
import { DOCUMENT_FIELDS } from './labels';

type Marked = DocumentFields & Pick<DocumentInput, 'mrzRaw' | 'reviewMarks'>;

/** A field as the zone has it, ending in its check digit. Null where it has none. */
function checkedText(mrzRaw: string | null, field: DocumentField): string | null {
  const lines = mrzRaw?.split('\n') ?? [];
  const format = formatOf(lines);
  if (!format) return null;

  const zone = lines.join('');
  const positions: Partial<Record<DocumentField, number[]>> = {
    number: numberPositions(format, zone),
    birthDate: positionsOf(format, 'birth'),
    expiryDate: positionsOf(format, 'expiry'),
  };
  return textAt(zone, positions[field] ?? []) || null;
}

function isCorrected(field: DocumentField, asRead: DocumentFields, edited: Marked): boolean {
  const [before, after] = [asRead, edited].map((values) => String(values[field] ?? '').trim());
  if (after === before) return false;

  const checked = checkedText(edited.mrzRaw, field);
  if (checked === null) return true;
  const plain = after.toUpperCase().replace(/[^A-Z\d]/g, '');
  // A zone leaves out a date's century.
  return checked.endsWith(checkDigit(field === 'number' ? plain : plain.slice(2)));
}

/** A mark goes when its value is changed, to one that fits its check digit if it has one. */
export function remainingMarks(asRead: DocumentFields, edited: Marked): ReviewMarks {
  const marks = { ...edited.reviewMarks };
  for (const field of DOCUMENT_FIELDS) {
    if (marks[field] && isCorrected(field, asRead, edited)) delete marks[field];
  }
  return marks;
}
