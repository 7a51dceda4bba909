import type { DocumentField, ReviewMark } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';
import { foldText } from '@/lib/text';

import { datesOutOfOrder, mergeExtra, mergeFields } from './mergeReadings';
import type { Finding, Findings, SmartFillResult } from './types';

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

function mergeFindings(results: SmartFillResult[]): Findings {
  return mergeFields(results.map((result) => ({ fields: toFindings(result) })));
}

function toResult(findings: Findings, sources: SmartFillResult[], today: IsoDate): SmartFillResult {
  const summary = summarise(findings, today);
  if (sources.some(({ fields }) => fields.isSchengen)) summary.fields.isSchengen = true;
  const mrzRaw = sources.find((source) => source.mrzRaw)?.mrzRaw ?? null;
  return { ...summary, extra: mergeExtra(sources), mrzRaw };
}

/** The first result, with what it lacks taken from the others. */
export function fillGaps(results: SmartFillResult[], today: IsoDate): SmartFillResult {
  return toResult(mergeFindings(results), results, today);
}

function hasAccent({ value }: Finding): boolean {
  return foldText(value) !== value.toLowerCase();
}

function crossCheck(leader: Finding, findings: Finding[]): Finding {
  if (leader.mark === 'failed') return leader;

  const sure = findings.filter(({ mark }) => !mark);
  const isDisputed = sure.some(({ value }) => foldText(value) !== foldText(leader.value));
  if (isDisputed) return { ...sure[0], mark: 'unsure' };
  // OCR loses an accent more often than it makes one up.
  return sure.find(hasAccent) ?? leader;
}

/**
 * One result from several readings of a card. The most confident leads and the others fill its gaps.
 * A field is unsure where another reading is sure of a different value.
 */
export function combineResults(results: SmartFillResult[], today: IsoDate): SmartFillResult {
  const ranked = [...results].sort((a, b) => b.confidence - a.confidence);
  const readings = ranked.map(toFindings);
  const merged = mergeFindings(ranked);
  for (const [field, leader] of Object.entries(merged) as [DocumentField, Finding][]) {
    const findings = readings.flatMap((reading) => reading[field] ?? []);
    merged[field] = crossCheck(leader, findings);
  }
  return toResult(merged, ranked, today);
}
