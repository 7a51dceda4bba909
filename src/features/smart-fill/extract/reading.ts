import type { DocumentField } from '@/features/documents/headless';

import { fieldsSchema } from './schema';
import type { Reading } from './types';

/** One value that was read. */
export interface Finding<Value = string> {
  value: Value;
  isUnsure: boolean;
}

type Findings = Partial<Record<DocumentField, Finding<unknown>>>;

export const FIELDS: DocumentField[] = fieldsSchema.keyof().options;
const MAIN_FIELDS: DocumentField[] = [
  'type',
  'number',
  'surname',
  'givenNames',
  'issuingCountry',
  'birthDate',
  'expiryDate',
];

/** Nothing for an empty value, so that the next source gets its turn. */
export function found<Value>(
  value: Value | null | undefined,
  isUnsure: boolean = false,
): Finding<Value> | undefined {
  return value ? { value, isUnsure } : undefined;
}

export function guessed<Value>(value: Value | null | undefined): Finding<Value> | undefined {
  return found(value, true);
}

export function doubtedIf<Value>(
  isInDoubt: boolean,
  finding: Finding<Value> | undefined,
): Finding<Value> | undefined {
  return isInDoubt ? guessed(finding?.value) : finding;
}

/** Leaves out any value that the form would not take. */
export function toReading(
  findings: Findings,
  extra: Record<string, string | undefined> = {},
): Reading {
  const names = FIELDS.filter(
    (name) => findings[name] && fieldsSchema.shape[name].safeParse(findings[name].value).success,
  );
  return {
    fields: Object.fromEntries(names.map((name) => [name, findings[name]?.value])),
    unsureFields: names.filter((name) => findings[name]?.isUnsure),
    failedFields: [],
    mismatchedFields: [],
    extra: Object.fromEntries(
      Object.entries(extra).flatMap(([name, text]) => (text ? [[name, text]] : [])),
    ),
    mrzRaw: null,
  };
}

export function isSureOf(reading: Reading, field: DocumentField): boolean {
  const marked = [...reading.unsureFields, ...reading.failedFields];
  return Boolean(reading.fields[field]) && !marked.includes(field);
}

/** Marks those of the fields that have a value, and no graver mark. */
export function withDoubts(reading: Reading, doubted: DocumentField[]): Reading {
  const unsureFields = FIELDS.filter(
    (field) =>
      reading.unsureFields.includes(field) || (doubted.includes(field) && isSureOf(reading, field)),
  );
  return { ...reading, unsureFields };
}

/** From 0 to 1: the share of the main fields that were found, an unsure one counting half. */
export function confidenceOf(reading: Reading): number {
  const sure = MAIN_FIELDS.filter((field) => isSureOf(reading, field));
  const unsure = MAIN_FIELDS.filter((field) => reading.unsureFields.includes(field));
  return Number(((sure.length + unsure.length / 2) / MAIN_FIELDS.length).toFixed(2));
}
