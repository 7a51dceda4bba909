import { documentFieldsSchema, type DocumentField } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

import type { DateField, Finding, Findings, Reading } from './types';

const FIELDS = Object.keys(documentFieldsSchema.shape) as DocumentField[];

function choose([best, ...others]: Finding[]): Finding {
  const isConfirmed = others.some(({ value, mark }) => value === best.value && !mark);
  return best.mark === 'unsure' && isConfirmed ? { value: best.value } : best;
}

/** Each field from the first reading that has a value which the form would take. */
export function mergeFields(readings: Reading[]): Findings {
  const merged: Findings = {};
  for (const field of FIELDS) {
    const findings = readings
      .flatMap(({ fields }) => fields[field] ?? [])
      .filter(({ value }) => documentFieldsSchema.shape[field].safeParse(value).success);
    if (findings.length > 0) merged[field] = choose(findings);
  }
  return merged;
}

export function mergeExtra(readings: Pick<Reading, 'extra'>[]): Record<string, string> {
  const merged: Record<string, string> = {};
  for (const [name, text] of readings.flatMap(({ extra = {} }) => Object.entries(extra))) {
    if (text?.trim()) merged[name] ??= text.trim();
  }
  return merged;
}

/** Dates that cannot all be right: birth, issue and expiry come in that order. */
export function datesOutOfOrder(fields: Findings, today: IsoDate): DateField[] {
  const present = (['birthDate', 'issueDate', 'expiryDate'] as const).flatMap((field) =>
    fields[field] ? { field, date: fields[field].value } : [],
  );
  return present
    .filter(
      ({ field, date }, index) =>
        (field !== 'expiryDate' && date > today) ||
        present.slice(0, index).some((earlier) => earlier.date >= date) ||
        present.slice(index + 1).some((later) => later.date <= date),
    )
    .map(({ field }) => field);
}
