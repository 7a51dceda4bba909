import { utf8ToBytes } from '@noble/hashes/utils.js';
import Papa from 'papaparse';

import { FORMULA_START } from './cellText';

export function writeTable<Column extends string>(
  columns: readonly Column[],
  rows: Record<NoInfer<Column>, string | number | null | undefined>[],
): Uint8Array {
  const cells = rows.map((row) => columns.map((column) => row[column]));
  const text = Papa.unparse([[...columns], ...cells], { escapeFormulae: FORMULA_START });
  // Without the byte-order mark, Excel reads UTF-8 as Windows text and garbles accents.
  return utf8ToBytes(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
}
