import Papa from 'papaparse';

import type { CsvRecord } from '../types';

export const SEPARATORS = [',', ';', '\t', '|'];

// Nothing but separators, or the fence around a table that was copied from a chat.
const EMPTY_LINE = /^([\s,;|"]*|```\w*)$/;

function splitCells(text: string, separator: string): string[] | null {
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
  for (let index = 0; index < lines.length && records.length < limit; index += 1) {
    if (EMPTY_LINE.test(lines[index])) continue;

    const line = index + 1;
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
