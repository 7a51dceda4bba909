import type { DocumentFields, DocumentInput, ReviewMarks } from '@/features/documents/headless';
import { isCountryCode } from '@/lib/countries';
import { spellings } from '@/lib/spellings';

import type { ChipHolder } from '../files/readHolder';

/** The number is not among them, as a read with another one fails. A date can differ in its century. */
const COMPARED_FIELDS = [
  'surname',
  'givenNames',
  'nationality',
  'issuingCountry',
  'sex',
  'birthDate',
  'expiryDate',
] as const;

export type ComparedField = (typeof COMPARED_FIELDS)[number];

/** Each way that an MRZ may write a name, word by word. */
function wordsOf(name: string): string[][] {
  return spellings(name.replace(/[-,]/g, ' ')).map((spelling) => spelling.trim().split(/\s+/));
}

function nameAgrees(recorded: string, onChip: string, mayBeCut: boolean): boolean {
  const [chipWords] = wordsOf(onChip);
  return wordsOf(recorded).some((words) => {
    if (!mayBeCut) return words.join('') === chipWords.join('');
    // An issuer may cut the end off, or shorten any of the words (ICAO 9303-4 §4.2.3).
    return (
      words.join('').startsWith(chipWords.join('')) ||
      chipWords.every((word, index) => words[index]?.startsWith(word))
    );
  });
}

function agrees(record: DocumentFields, holder: ChipHolder, field: ComparedField): boolean {
  if (field === 'surname' || field === 'givenNames') {
    return nameAgrees(record[field], holder[field], holder.namesMayBeCut);
  }
  return record[field] === holder[field];
}

/** What a chip leaves blank, or writes in a code that no record may hold, contradicts nothing. */
function isStated(holder: ChipHolder, field: ComparedField): boolean {
  if (field === 'nationality' || field === 'issuingCountry') return isCountryCode(holder[field]);
  return holder[field] !== null;
}

/** The fields in which the record differs by more than the way that an MRZ has to write them. */
export function findDifferences(record: DocumentFields, holder: ChipHolder): ComparedField[] {
  return COMPARED_FIELDS.filter(
    (field) => isStated(holder, field) && !agrees(record, holder, field),
  );
}

/** A field that the record only leaves blank is no contradiction. */
export function isContradicted(record: DocumentFields, holder: ChipHolder): boolean {
  return findDifferences(record, holder).some((field) => record[field]);
}

/** The record's marks, without those of the fields that the chip bears out. */
export function marksLeftBy(record: DocumentInput, holder: ChipHolder): ReviewMarks {
  const confirmed = ['number', ...COMPARED_FIELDS.filter((field) => agrees(record, holder, field))];
  // This mark points to no one field, so it takes the whole record to clear it.
  if (findDifferences(record, holder).length === 0) confirmed.push('mrzRaw');
  const marks = Object.entries(record.reviewMarks);
  return Object.fromEntries(marks.filter(([field]) => !confirmed.includes(field)));
}

/** The edit that takes the chip's values, after which those fields need no review. */
export function editTaking(record: DocumentInput, holder: ChipHolder): Partial<DocumentInput> {
  const fields = findDifferences(record, holder);
  const values = Object.fromEntries(fields.map((field) => [field, holder[field]]));
  return { ...values, reviewMarks: marksLeftBy({ ...record, ...values }, holder) };
}
