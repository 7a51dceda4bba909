import {
  blankInput,
  describeChanges,
  DOCUMENT_FIELDS,
  type DocumentInput,
  ENDING_LABELS,
  losesVerification,
  mergedDocument,
  type TravelDocument,
} from '@/features/documents/headless';

import { strings } from '../strings';
import type { DocumentRow } from '../types';

/** The documents that a row names. */
export interface Links {
  replacement?: TravelDocument;
  passport?: TravelDocument;
}

const BLANK_INPUT: DocumentInput = { ...blankInput(''), source: 'csv' };

export function inputFrom(row: DocumentRow, profileId: string): DocumentInput {
  const fields = Object.fromEntries(DOCUMENT_FIELDS.map((field) => [field, row[field]]));
  return { ...BLANK_INPUT, ...fields, profileId, reviewMarks: row.reviewMarks };
}

export function mergeRow(before: TravelDocument, row: DocumentRow, now: Date): TravelDocument {
  // A doubtful value that went out in an export and came back has still not been checked.
  const kept = { ...before.reviewMarks };
  for (const field of DOCUMENT_FIELDS) {
    if (row[field] !== before[field]) delete kept[field];
  }
  const reviewMarks = { ...row.reviewMarks, ...kept };
  return mergedDocument(before, { ...inputFrom(row, before.profileId), reviewMarks }, now);
}

/** A row can take a document out of use, but never brings one back. */
export function withLife(
  document: TravelDocument,
  row: DocumentRow,
  { replacement, passport }: Links,
): TravelDocument {
  const isUnlinked = !document.passportId && !document.passportEndedOn;
  return {
    ...document,
    lostOn: document.lostOn ?? row.lostOn,
    replacedById: document.replacedById ?? replacement?.id ?? null,
    passportId: isUnlinked ? (passport?.id ?? null) : document.passportId,
    passportEndedOn: isUnlinked ? row.passportEndedOn : document.passportEndedOn,
  };
}

/** A line for each thing that a row changes. */
export function listChanges(before: TravelDocument, after: TravelDocument): string[] {
  const changes = describeChanges(before, after);
  if (after.lostOn !== before.lostOn) changes.push(ENDING_LABELS.lost);
  if (after.replacedById !== before.replacedById) changes.push(ENDING_LABELS.replaced);
  if (after.passportEndedOn !== before.passportEndedOn) changes.push(ENDING_LABELS.passportEnded);
  if (after.passportId !== before.passportId) changes.push(strings.linkedToPassport);
  if (losesVerification(before, after)) changes.push(strings.losesVerification);
  return changes;
}
