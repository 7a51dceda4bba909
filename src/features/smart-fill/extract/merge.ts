import type { DocumentField } from '@/features/documents/headless';
import { plainWords } from '@/lib/people/names';
import { bareText } from '@/lib/printedLetters';

import { confidenceOf, FIELDS, isSureOf, withDoubts } from './reading';
import type { Reading } from './types';

/** The same for Müller, the MULLER of an engine without accents, and a zone's MUELLER. */
export function plainValue(value: unknown): string {
  return bareText(plainWords(String(value)).join(''));
}

function agree(field: DocumentField, a: Reading, b: Reading): boolean {
  return plainValue(a.fields[field]) === plainValue(b.fields[field]);
}

function sourceOf(field: DocumentField, readings: Reading[]): Reading | undefined {
  const sources = readings.filter(({ fields }) => fields[field]);
  // A failed check digit must be seen, whatever the print says.
  if (sources[0]?.failedFields.includes(field)) return sources[0];

  const sure = sources.filter((reading) => isSureOf(reading, field));
  // OCR loses an accent more often than it makes one up, and a zone holds none.
  const accented = sure.find(
    (reading) => agree(field, reading, sure[0]) && /[^ -~]/.test(String(reading.fields[field])),
  );
  return accented ?? sure[0] ?? sources[0];
}

/** Each field from the first reading that is sure of it, or else from the first that has it. */
export function mergeReadings(readings: Reading[]): Reading {
  const chosen = FIELDS.flatMap((field) => {
    const source = sourceOf(field, readings);
    return source ? { field, source } : [];
  });
  const inList = (list: 'unsureFields' | 'failedFields'): DocumentField[] =>
    chosen.filter(({ field, source }) => source[list].includes(field)).map(({ field }) => field);

  const merged = {
    fields: Object.fromEntries(chosen.map(({ field, source }) => [field, source.fields[field]])),
    unsureFields: inList('unsureFields'),
    failedFields: inList('failedFields'),
    mismatchedFields: [...new Set(readings.flatMap(({ mismatchedFields }) => mismatchedFields))],
    extra: readings.reduce((earlier, { extra }) => ({ ...extra, ...earlier }), {}),
    mrzRaw: readings.find(({ mrzRaw }) => mrzRaw)?.mrzRaw ?? null,
  };
  // Any field may then be the other document's.
  return merged.mismatchedFields.length > 0 ? withDoubts(merged, FIELDS) : merged;
}

/** The fields for which some reading is sure of another value than the merged one. */
function disputedFields(readings: Reading[], merged: Reading): DocumentField[] {
  return FIELDS.filter((field) =>
    readings.some((reading) => isSureOf(reading, field) && !agree(field, reading, merged)),
  );
}

/** Merges readings of which none is more trusted, and marks what two are sure of but differ on. */
export function crossCheck(readings: Reading[]): Reading {
  const merged = mergeReadings([...readings].sort((a, b) => confidenceOf(b) - confidenceOf(a)));
  return withDoubts(merged, disputedFields(readings, merged));
}
