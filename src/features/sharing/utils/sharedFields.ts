import { FIELD_LABELS, type TravelDocument } from '@/features/documents/headless';

import { SHAREABLE_FIELDS, type ShareableField, type SharedFields } from '../contract';

/** Enough for a consulate to find the document, and no more. */
export const DEFAULT_FIELDS: ShareableField[] = [
  'type',
  'number',
  'surname',
  'givenNames',
  'issuingCountry',
];

/** Those of `fields` that the document has a value for, in the order that the recipient sees. */
export function filledFields(
  document: TravelDocument,
  fields: readonly ShareableField[] = SHAREABLE_FIELDS,
): ShareableField[] {
  return SHAREABLE_FIELDS.filter((field) => fields.includes(field) && Boolean(document[field]));
}

export function sharedFields(document: TravelDocument, fields: ShareableField[]): SharedFields {
  return Object.fromEntries(
    filledFields(document, fields).map((field) => [field, document[field]]),
  );
}

/** "Type, Document number, Surname" */
export function fieldNames(fields: ShareableField[]): string {
  return fields.map((field) => FIELD_LABELS[field]).join(', ');
}
