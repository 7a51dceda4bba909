import { plainWords } from '@/lib/people';

import { strings } from '../strings';
import type { DocumentChanges, DocumentInput, MarkedField, TravelDocument } from '../types';
import { describeChange } from './changes';
import { DOCUMENT_FIELDS } from './labels';
import { editedDocument } from './records';

/** One line of "Update existing?". */
export interface Update {
  description: string;
  changes: DocumentChanges;
  /** It would undo a choice of the user's, so it is made only if they tick it. */
  needsTick?: boolean;
}

// The two numbers differ at most in spacing and case, which is no reason to lose a chip read.
const UPDATED_FIELDS = DOCUMENT_FIELDS.filter((field) => field !== 'number');
const ZONE_SPELLING = /^[A-Z ]+$/;

/** The same name as a machine read it: without its accents, or cut off. */
function isPoorerName(stored: DocumentInput, input: DocumentInput, field: MarkedField): boolean {
  if (field !== 'surname' && field !== 'givenNames') return false;
  const wasTyped = input.source === 'manual' || input.source === 'csv';
  if (wasTyped && !ZONE_SPELLING.test(input[field])) return false;
  return plainWords(stored[field]).join('').startsWith(plainWords(input[field]).join(''));
}

function isDoubted({ reviewMarks }: DocumentInput, field: MarkedField): boolean {
  if (field !== 'mrzRaw') return field in reviewMarks;
  return Object.values(reviewMarks).some((mark) => mark !== 'suggested');
}

/** A blank replaces nothing, and a doubtful or poorer reading replaces nothing sound. */
function replaces(stored: DocumentInput, input: DocumentInput, field: MarkedField): boolean {
  if (!input[field] || input[field] === stored[field]) return false;
  if (!stored[field] || isDoubted(stored, field)) return true;
  return !isDoubted(input, field) && !isPoorerName(stored, input, field);
}

function withItsMark(input: DocumentInput, field: MarkedField): DocumentChanges {
  const mark = input.reviewMarks[field];
  return { [field]: input[field], reviewMarks: mark ? { [field]: mark } : {} };
}

function fieldUpdates(stored: TravelDocument, input: DocumentInput): Update[] {
  const isNewCategory = replaces(stored, input, 'visaCategory') && stored.visaCategory !== null;
  return UPDATED_FIELDS.filter((field) => replaces(stored, input, field)).map((field) => ({
    description: describeChange(field, stored, input),
    changes: withItsMark(input, field),
    needsTick: field === 'isSchengen' || (field === 'visaKind' && !isNewCategory),
  }));
}

/** A stored note always stays. A new one of the same name goes beside it, as "Note 2". */
function extraUpdates(stored: TravelDocument, input: DocumentInput): Update[] {
  return Object.entries(input.extra).flatMap(([wanted, value]) => {
    let name = wanted;
    for (let count = 2; Object.hasOwn(stored.extra, name) && stored.extra[name]; count += 1) {
      if (stored.extra[name] === value) return [];
      name = `${wanted} ${count}`;
    }
    if (value === '') return [];
    return { description: strings.change(name, '', value), changes: { extra: { [name]: value } } };
  });
}

/** Everything that a second record of a stored document would change, but for whose it is. */
export function listUpdates(stored: TravelDocument, input: DocumentInput): Update[] {
  const updates = [...fieldUpdates(stored, input), ...extraUpdates(stored, input)];
  const { passportId, images, attachments } = input;

  if (passportId && passportId !== stored.passportId) {
    const needsTick = stored.passportId !== null || stored.passportEndedOn !== null;
    updates.push({ description: strings.updates.passport, changes: { passportId }, needsTick });
  }
  if (replaces(stored, input, 'mrzRaw')) {
    updates.push({ description: strings.updates.zone, changes: withItsMark(input, 'mrzRaw') });
  }
  if (images.length > 0) {
    const changes = { images: [...new Set([...stored.images, ...images])] };
    updates.push({ description: strings.updates.photos(images.length), changes });
  }
  if (attachments.length > 0) {
    updates.push({
      description: strings.updates.files(attachments.map(({ name }) => name)),
      changes: { attachments: [...stored.attachments, ...attachments] },
    });
  }
  if (stored.lostOn) {
    // A licence is reissued under its old number.
    updates.push({
      description: strings.updates.notLost,
      changes: { lostOn: null },
      needsTick: true,
    });
  }
  return updates;
}

/** The accepted updates as one edit. A marked value that was read again cleanly loses its mark. */
export function combineUpdates(
  stored: TravelDocument,
  input: DocumentInput,
  accepted: Update[],
): DocumentChanges {
  const all = accepted.map(({ changes }) => changes);
  const changes: DocumentChanges = Object.assign({}, ...all);
  const keptMarks = (Object.keys(stored.reviewMarks) as MarkedField[])
    .filter((field) => !(field in changes))
    .filter(
      (field) => input[field] !== stored[field] || field in input.reviewMarks || !input[field],
    )
    .map((field) => ({ [field]: stored.reviewMarks[field] }));

  return {
    ...changes,
    extra: Object.assign({}, stored.extra, ...all.map(({ extra }) => extra)),
    reviewMarks: Object.assign({}, ...keptMarks, ...all.map(({ reviewMarks }) => reviewMarks)),
  };
}

/** The document after every update that needs no tick. */
export function mergedDocument(
  stored: TravelDocument,
  input: DocumentInput,
  now: Date,
): TravelDocument {
  const accepted = listUpdates(stored, input).filter(({ needsTick }) => !needsTick);
  return editedDocument(stored, combineUpdates(stored, input, accepted), now);
}
