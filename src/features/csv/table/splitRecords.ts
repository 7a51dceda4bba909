import Papa from 'papaparse';

import type { CsvRecord } from './types';

export const SEPARATORS = [',', ';', '\t', '|'];

// Nothing but separators, or the rule or fence of a table that was copied from a chat.
const EMPTY_LINE = /^([\s,;|":-]*|```\w*)$/;
// Excel obeys this first line, and shows no row for it.
const SEPARATOR_HINT = /^"?sep=."?$/i;

function splitCells(text: string, separator: string): string[] | null {
  if (!text.includes('"')) return text.split(separator);

  // Papa Parse takes a quote mark after a space for part of the cell.
  const paddedQuotes = new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*")`, 'g');
  const { data, errors } = Papa.parse<string[]>(`${text.replace(paddedQuotes, '$1$2')}\n`, {
    delimiter: separator,
    newline: '\n',
  });
  // The line end that was added makes an empty second row. Any more, and this was not one record.
  return errors.length === 0 && data.length === 2 ? data[0] : null;
}

function hasUnpairedQuote(line: string): boolean {
  return line.split('"').length % 2 === 0;
}

/** The line that closes a quote left open at `start`, or `start` if there is none. */
function closingLine(lines: string[], start: number): number {
  if (!hasUnpairedQuote(lines[start])) return start;
  for (let index = start + 1; index < lines.length; index += 1) {
    if (hasUnpairedQuote(lines[index])) return index;
  }
  return start;
}

/**
 * The records that are not empty, up to `limit` of them. Each is parsed alone: in one pass over
 * the file, a stray quote mark would swallow every row after it.
 */
export function splitRecords(lines: string[], separator: string, limit: number): CsvRecord[] {
  const records: CsvRecord[] = [];
  const start = SEPARATOR_HINT.test(lines[0]) ? 1 : 0;
  let line = 0;
  for (let index = start; index < lines.length && records.length < limit; index += 1) {
    line += 1;
    if (EMPTY_LINE.test(lines[index])) continue;

    let cells = splitCells(lines[index], separator);
    if (!cells) {
      const end = closingLine(lines, index);
      cells = splitCells(lines.slice(index, end + 1).join('\n'), separator);
      if (cells) index = end;
    }
    records.push({ line, cells });
  }
  return records;
}
