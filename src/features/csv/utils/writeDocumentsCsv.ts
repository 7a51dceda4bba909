import { utf8ToBytes } from '@noble/hashes/utils.js';
import Papa from 'papaparse';

import type { TravelDocument } from '@/features/documents/headless';
import type { Profile } from '@/features/profiles/headless';

import { FORMULA_START } from './cellText';
import { COLUMNS, DOCUMENT_COLUMNS } from './columns';

export function writeDocumentsCsv(documents: TravelDocument[], profiles: Profile[]): Uint8Array {
  const profileNames = new Map(profiles.map(({ id, name }) => [id, name]));
  const rows = documents.map((document) => [
    ...DOCUMENT_COLUMNS.map((column) => document[column]),
    profileNames.get(document.profileId),
  ]);
  const text = Papa.unparse([[...COLUMNS], ...rows], { escapeFormulae: FORMULA_START });
  // Without the byte-order mark, Excel reads UTF-8 as Windows text and garbles accents.
  return utf8ToBytes(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
}
