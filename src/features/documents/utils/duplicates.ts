import type { DocumentFields, DocumentInput, MarkedField, TravelDocument } from '../types';
import { DOCUMENT_FIELDS } from './labels';
import { editedDocument } from './records';

type Identity = Pick<DocumentFields, 'type' | 'number' | 'issuingCountry'>;

/** The same for two records of one document. Without a number there is no telling, so null. */
export function duplicateKey({ type, number, issuingCountry }: Identity): string | null {
  const plainNumber = number.replace(/[\s-]/g, '').toUpperCase();
  return plainNumber === '' ? null : `${type} ${issuingCountry} ${plainNumber}`;
}

export function findDuplicate(
  documents: TravelDocument[],
  identity: Identity,
): TravelDocument | undefined {
  const key = duplicateKey(identity);
  return key === null ? undefined : documents.find((document) => duplicateKey(document) === key);
}

const MERGED_FIELDS: MarkedField[] = [...DOCUMENT_FIELDS, 'mrzRaw'];

/** A blank overwrites nothing, and a reading that failed its check overwrites nothing sound. */
function overwrites(incoming: DocumentInput, existing: DocumentInput, field: MarkedField): boolean {
  if (!incoming[field]) return false;
  const isSound = Boolean(existing[field]) && !existing.reviewMarks[field];
  return incoming.reviewMarks[field] !== 'failed' || !isSound;
}

/** "Update existing": images and extra details add up, and the document keeps its profile. */
export function mergedDocument(
  existing: TravelDocument,
  input: DocumentInput,
  now: Date,
): TravelDocument {
  // The two numbers differ at most in spacing and case, which is no reason to lose a chip read.
  const incoming = { ...input, number: existing.number };
  const given = MERGED_FIELDS.filter((field) => overwrites(incoming, existing, field));

  const reviewMarks = { ...existing.reviewMarks };
  for (const field of given) {
    const mark = incoming.reviewMarks[field];
    if (!mark) delete reviewMarks[field];
    else if (incoming[field] !== existing[field]) reviewMarks[field] = mark;
  }

  const givenExtra = Object.entries(incoming.extra).filter(([, value]) => value !== '');
  const changes = {
    ...Object.fromEntries(given.map((field) => [field, incoming[field]])),
    images: [...new Set([...existing.images, ...incoming.images])],
    extra: { ...existing.extra, ...Object.fromEntries(givenExtra) },
    reviewMarks,
  };
  return editedDocument(existing, changes, now);
}
