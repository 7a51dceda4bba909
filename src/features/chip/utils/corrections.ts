import type { DocumentFields, DocumentInput } from '@/features/documents/headless';
import { isCountryCode } from '@/lib/countries';

import type { ChipHolder } from '../files/readHolder';
import type { Corrections } from '../types';

/** What a chip leaves blank, or writes in a code that no record may hold, corrects nothing. */
export function findCorrections(
  record: DocumentFields,
  { surname, givenNames, sex, ...countries }: ChipHolder,
  namesDiffer: boolean,
): Corrections {
  const corrections: Corrections = namesDiffer ? { surname, givenNames } : {};
  for (const field of ['nationality', 'issuingCountry'] as const) {
    const code = countries[field];
    if (isCountryCode(code) && code !== record[field]) corrections[field] = code;
  }
  if (sex !== null && sex !== record.sex) corrections.sex = sex;
  return corrections;
}

/** The edit that takes the chip's values, after which those fields need no review. */
export function correctingEdit(
  { reviewMarks }: DocumentInput,
  corrections: Corrections,
): Partial<DocumentInput> {
  const otherMarks = Object.entries(reviewMarks).filter(([field]) => !(field in corrections));
  return { ...corrections, reviewMarks: Object.fromEntries(otherMarks) };
}
