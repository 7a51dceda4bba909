import { foldText } from '@/lib/text';

import { type ChipAccess, compactNumber } from '../access/accessKey';
import { type ChipMrz, readChipMrz } from '../files/readHolder';

interface Names {
  surname: string;
  givenNames: string;
}

export interface RecordComparison {
  /** Any entry means that the chip's data is that of another document. */
  mismatches: (keyof ChipAccess)[];
  /** The names differ by more than the way that an MRZ has to write them. */
  namesDiffer: boolean;
}

/** Letters that ICAO 9303-3 §6 always spells out. */
const SPELLED_OUT: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ĳ: 'ij',
  ł: 'l',
  ø: 'oe',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** Letters that an issuer may either spell out or write without their marks. */
const MAYBE_SPELLED_OUT: Record<string, string> = { ä: 'ae', å: 'aa', ö: 'oe', ü: 'ue' };

function spell({ surname, givenNames }: Names, spellings: Record<string, string> = {}): string {
  const letters = [...`${surname}<${givenNames}`.normalize('NFC').toLowerCase()];
  const spelled = letters.map((letter) => spellings[letter] ?? letter).join('');
  return foldText(spelled).replace(/[^a-z0-9<]/g, '');
}

function namesAgree(chip: ChipMrz, record: Names): boolean {
  const onChip = spell(chip);
  return [SPELLED_OUT, { ...SPELLED_OUT, ...MAYBE_SPELLED_OUT }]
    .map((spellings) => spell(record, spellings))
    .some((recorded) => (chip.namesMayBeCut ? recorded.startsWith(onChip) : recorded === onChip));
}

export function compareWithRecord(dg1: Uint8Array, record: ChipAccess & Names): RecordComparison {
  const chip = readChipMrz(dg1);
  const mismatches: RecordComparison['mismatches'] = [];
  if (compactNumber(chip.number) !== compactNumber(record.number)) mismatches.push('number');
  if (chip.birthDate !== record.birthDate) mismatches.push('birthDate');
  if (chip.expiryDate !== record.expiryDate) mismatches.push('expiryDate');
  return { mismatches, namesDiffer: !namesAgree(chip, record) };
}
