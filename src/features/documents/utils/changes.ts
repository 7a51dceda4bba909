import { strings } from '../strings';
import type { DocumentFields } from '../types';
import { DOCUMENT_FIELDS, FIELD_LABELS, fieldText } from './labels';

/** A line for each printed detail that differs: "Expiry date: 1 Jan 2033 (was 9 Nov 2031)". */
export function describeChanges(before: DocumentFields, after: DocumentFields): string[] {
  return DOCUMENT_FIELDS.filter((field) => after[field] !== before[field]).map((field) =>
    strings.change(FIELD_LABELS[field], fieldText(before, field), fieldText(after, field)),
  );
}
