import { UserError } from '@/lib/errors';

import { reasons } from '../reasons';
import { strings } from '../strings';
import { cellText } from './cellText';
import { findHeader, type Header, RECORDS_SEARCHED } from './findHeader';
import { splitRecords } from './splitRecords';
import type { CsvRecord, FileColumn, Layout } from './types';

interface Table {
  header: Header;
  records: CsvRecord[];
  fileColumns: FileColumn[];
}

const MOST_MEGABYTES = 5;
const MOST_ROWS = 10_000;
const LONGEST_LINE = 100_000;
// Pasted text can bring a zero byte along. A workbook or a picture is full of them.
const MOST_STRAY_ZEROS = 5;
// Enough to tell what a column holds.
const CELLS_SAMPLED = 50;

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MOST_MEGABYTES * 2 ** 20)
    throw new UserError(reasons.file.tooLarge(MOST_MEGABYTES));
}

function recordsUnder(header: Header, lines: string[]): CsvRecord[] {
  const records = splitRecords(lines, header.separator, RECORDS_SEARCHED + MOST_ROWS + 1).filter(
    ({ line }) => line > header.line,
  );
  if (records.length > MOST_ROWS) throw new UserError(reasons.file.tooManyRows(MOST_ROWS));

  // Two files pasted together have the header twice.
  return records.filter(
    ({ cells }) =>
      !cells || header.headings.some((heading, at) => heading !== cellText(cells[at] ?? '')),
  );
}

function columnsUnder({ headings }: Header, records: CsvRecord[]): FileColumn[] {
  const columns = headings.map((heading, position): FileColumn => ({
    heading: heading || strings.columnNumber(position + 1),
    samples: [],
  }));
  for (const { cells } of records) {
    cells?.slice(0, columns.length).forEach((cell, position) => {
      const { samples } = columns[position];
      if (samples.length < CELLS_SAMPLED && cell.trim() !== '') samples.push(cellText(cell));
    });
  }
  return columns;
}

/** Throws a UserError for a text that holds no table, or too large a one. */
export function openTable<Column extends string>(text: string, layout: Layout<Column>): Table {
  if (text.trim() === '') throw new UserError(reasons.file.empty);
  if ((text.match(/\0+/g) ?? []).length > MOST_STRAY_ZEROS)
    throw new UserError(reasons.file.notText);

  const lines = text.split(/\r\n|\r|\n/);
  const overlong = lines.findIndex((line) => line.length > LONGEST_LINE);
  if (overlong !== -1) throw new UserError(reasons.file.lineTooLong(overlong + 1));

  const header = findHeader(lines, layout);
  if (!header) throw new UserError(reasons.file.noTable);
  const records = recordsUnder(header, lines);
  return { header, records, fileColumns: columnsUnder(header, records) };
}
