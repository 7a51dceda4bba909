import { ChipDataError } from '../ber/errors';
import { type BerNode, expectTag, readBer } from '../ber/readBer';

/** An elementary file of the Logical Data Structure (ICAO 9303-10 §4). */
export interface ChipFile {
  name: string;
  id: number;
  /** The tag that the file starts with. */
  tag: number;
  /** Several times what real passports hold. */
  maxLength: number;
}

/** A chip's files, byte for byte. */
export interface ChipFiles {
  sod: Uint8Array;
  /** By number. DG1 is always there; DG2, DG14 and DG15 are where they were read. */
  dataGroups: Record<number, Uint8Array>;
}

export const DATA_GROUP = { mrz: 1, portrait: 2, securityInfos: 14, chipKey: 15 };

const KB = 1024;

export const CHIP_FILES = {
  cardAccess: { name: 'EF.CardAccess', id: 0x011c, tag: 0x31, maxLength: 4 * KB },
  cardSecurity: { name: 'EF.CardSecurity', id: 0x011d, tag: 0x30, maxLength: 32 * KB },
  mrz: { name: 'DG1', id: 0x0101, tag: 0x61, maxLength: KB },
  portrait: { name: 'DG2', id: 0x0102, tag: 0x75, maxLength: 256 * KB },
  securityInfos: { name: 'DG14', id: 0x010e, tag: 0x6e, maxLength: 8 * KB },
  chipKey: { name: 'DG15', id: 0x010f, tag: 0x6f, maxLength: 4 * KB },
  sod: { name: 'EF.SOD', id: 0x011d, tag: 0x77, maxLength: 32 * KB },
} satisfies Record<string, ChipFile>;

export function refuseOversized(file: ChipFile, length: number): void {
  if (length <= file.maxLength) return;
  throw new ChipDataError(`${file.name} has ${length} bytes; the limit is ${file.maxLength}.`);
}

/** The file's outermost value. */
export function openFile(file: ChipFile, bytes: Uint8Array): BerNode {
  refuseOversized(file, bytes.length);
  return expectTag(readBer(bytes), file.tag);
}
