import type { DocumentField, ReviewMark } from '@/features/documents/pure';
import type { IsoDate } from '@/shared/dates';
import { foldText } from '@/shared/text';

import { datesOutOfOrder, mergeFields } from './mergeReadings';
import type { Findings, SmartFillResult } from './types';

type MarkedFields = Pick<SmartFillResult, 'fields' | 'unsureFields' | 'failedFields'>;

const MAIN_FIELDS: DocumentField[] = [
  'type',
  'number',
  'surname',
  'givenNames',
  'issuingCountry',
  'birthDate',
  'expiryDate',
];

export function toFindings({ fields, unsureFields, failedFields }: MarkedFields): Findings {
  const findings: Findings = {};
  for (const [field, value] of Object.entries(fields) as [DocumentField, unknown][]) {
    if (typeof value !== 'string' || value === '') continue;
    findings[field] = { value };
    if (unsureFields.includes(field)) findings[field].mark = 'unsure';
    if (failedFields.includes(field)) findings[field].mark = 'failed';
  }
  return findings;
}

export function summarise(
  findings: Findings,
  today: IsoDate,
): Omit<SmartFillResult, 'extra' | 'mrzRaw'> {
  const names = Object.keys(findings) as DocumentField[];
  const disordered: DocumentField[] = datesOutOfOrder(findings, today);
  const markOf = (field: DocumentField): ReviewMark | undefined =>
    findings[field]?.mark ?? (disordered.includes(field) ? 'unsure' : undefined);

  const score = MAIN_FIELDS.filter((field) => findings[field] && markOf(field) !== 'failed').reduce(
    (sum, field) => sum + (markOf(field) ? 0.5 : 1),
    0,
  );
  return {
    fields: Object.fromEntries(names.map((field) => [field, findings[field]?.value])),
    confidence: Number((score / MAIN_FIELDS.length).toFixed(2)),
    unsureFields: names.filter((field) => markOf(field) === 'unsure'),
    failedFields: names.filter((field) => markOf(field) === 'failed'),
  };
}

/**
 * One result from several readings of a card. The most confident leads and the others fill its gaps.
 * Where two are sure of values that differ by more than accents, the field is unsure.
 */
export function combineResults(results: SmartFillResult[], today: IsoDate): SmartFillResult {
  const ranked = [...results].sort((a, b) => b.confidence - a.confidence);
  const readings = ranked.map((result) => ({ fields: toFindings(result) }));
  const merged = mergeFields(readings);
  for (const field of Object.keys(merged) as DocumentField[]) {
    const sure = readings.flatMap(({ fields }) => fields[field] ?? []).filter(({ mark }) => !mark);
    const isDisputed = new Set(sure.map(({ value }) => foldText(value))).size > 1;
    if (isDisputed) merged[field] = { ...sure[0], mark: 'unsure' };
  }

  const summary = summarise(merged, today);
  return { ...ranked[0], ...summary, fields: { ...ranked[0].fields, ...summary.fields } };
}
