import type { DocumentField, DocumentFields } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

import { findLines } from './findLines';
import { isConvincing } from './isConvincing';
import { candidatesIn } from './lineCandidates';
import { isPrinted } from './nameCost';
import { type PrintedZone, readPrintedZone } from './printedZone';
import { readFrenchCard } from './readFrenchCard';
import { readZone } from './readTextZone';
import { suggestIssueDate } from './suggestIssueDate';
import { toFields } from './toFields';
import type { MrzReading, Part, Verdict, Zone } from './types';

export type { MrzFormat, MrzReading } from './types';

/** Only this many of the latest frames are read. */
export const MAX_FRAMES = 8;
const MAX_ROWS = 80;
const MAX_ROW_LENGTH = 160;

function withinLimits(frames: string[][]): string[][] {
  return frames
    .slice(-MAX_FRAMES)
    .map((rows) => rows.filter((row) => row.length <= MAX_ROW_LENGTH).slice(-MAX_ROWS));
}

function fieldsJudged(zone: Zone, verdict: Verdict): DocumentField[] {
  const parts: [DocumentField, Part][] = [
    ['type', zone.code],
    ['number', zone.number],
    ['surname', zone.surname],
    ['givenNames', zone.givenNames],
    ['nationality', zone.nationality],
    ['issuingCountry', zone.issuer],
    ['birthDate', zone.birth],
    ['sex', zone.sex],
    ['expiryDate', zone.expiry],
  ];
  return parts.filter(([, part]) => part.verdict === verdict).map(([field]) => field);
}

function isAllPrinted(
  { surname, givenNames, number }: DocumentFields,
  printed: PrintedZone,
): boolean {
  const names = `${surname} ${givenNames}`.trim().split(' ');
  return printed.numbers.includes(number) && names.every((name) => isPrinted(name, printed.words));
}

/**
 * Reads the machine-readable zone of one document from the OCR text of one or more frames, each a
 * list of lines. Null if they show no zone. docs/scanning.md explains the steps.
 */
export function readMrz(allFrames: string[][], today: IsoDate): MrzReading | null {
  const frames = withinLimits(allFrames);
  const candidates = frames.map(candidatesIn);
  const allCandidates = candidates.flat();
  const found = findLines(frames, candidates);
  const printed = readPrintedZone(found?.printed ?? frames);
  const zone = readFrenchCard(allCandidates) ?? (found && readZone(found, printed, today));
  if (!zone || !isConvincing(zone, allCandidates)) return null;

  const fields = toFields(zone, today);
  const failedFields = fieldsJudged(zone, 'failed');
  const unsureFields = fieldsJudged(zone, 'unsure');
  const needsReview = failedFields.length + unsureFields.length > 0;
  return {
    format: zone.format,
    fields,
    failedFields,
    unsureFields,
    needsReview,
    isSettled: !needsReview && (zone.frameCount > 1 || isAllPrinted(fields, printed)),
    mrzRaw: zone.lines.join('\n'),
    suggestedIssueDate: suggestIssueDate(printed, fields, today),
  };
}
