import { strings } from '../strings';
import type { DocumentField, DocumentFields } from '../types';
import { DOCUMENT_FIELDS, FIELD_LABELS, fieldText } from './labels';

/** "Expiry date: 1 Jan 2033 (was 9 Nov 2031)" */
export function describeChange(
  field: DocumentField,
  before: DocumentFields,
  after: DocumentFields,
): string {
  return strings.change(FIELD_LABELS[field], fieldText(before, field), fieldText(after, field));
}

/** A line for each printed detail that differs. */
export function describeChanges(before: DocumentFields, after: DocumentFields): string[] {
  return DOCUMENT_FIELDS.filter((field) => after[field] !== before[field]).map((field) =>
    describeChange(field, before, after),
  );
}
