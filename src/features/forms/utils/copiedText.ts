import {
  type DocumentField,
  FIELD_LABELS,
  fieldText,
  type TravelDocument,
} from '@/features/documents/headless';
import { formatDate } from '@/lib/dates';

/** What an airline asks of a passport, in its usual order, as lines of the screen. */
export const FORM_LINES: DocumentField[][] = [
  ['givenNames', 'surname'],
  ['birthDate', 'sex'],
  ['number'],
  ['nationality', 'issuingCountry'],
  ['issueDate', 'expiryDate'],
];

const DATE_FIELDS: DocumentField[] = ['birthDate', 'issueDate', 'validFrom', 'expiryDate'];

export function copiedField(
  document: TravelDocument,
  field: DocumentField,
  dateFormat: string,
): string {
  const value = document[field];
  const isDate = DATE_FIELDS.includes(field) && typeof value === 'string';
  return isDate ? formatDate(value, dateFormat) : fieldText(document, field);
}

/** A line for each detail that is filled in, and a blank line between passports. */
export function copiedPassports(passports: TravelDocument[], dateFormat: string): string {
  const blocks = passports.map((passport) =>
    FORM_LINES.flat()
      .filter((field) => passport[field])
      .map((field) => `${FIELD_LABELS[field]}: ${copiedField(passport, field, dateFormat)}`)
      .join('\n'),
  );
  return blocks.join('\n\n');
}
