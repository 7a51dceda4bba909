import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { documentFieldsSchemaOn } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';
import { UserError } from '@/lib/errors';

import { strings } from '../strings';
import type { CsvContents, CsvRecord, SkippedRow } from '../types';
import { cellText } from './cellText';
import { COLUMN_LABELS, COLUMNS, DATE_COLUMNS } from './columns';
import {
  checkHeader,
  findHeader,
  type Header,
  RECORDS_SEARCHED,
  unusedHeadings,
} from './findHeader';
import { findDateOrder, looksLikeDate } from './readDate';
import { readRow, type RowTexts } from './readRow';
import { splitRecords } from './splitRecords';

const MOST_MEGABYTES = 5;
const MOST_ROWS = 10_000;
const LONGEST_LINE = 100_000;
// Enough to tell what a column holds.
const RECORDS_SAMPLED = 50;

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MOST_MEGABYTES * 2 ** 20)
    throw new UserError(strings.file.tooLarge(MOST_MEGABYTES));
}

function whyNoHeader(text: string): string {
  if (text.trim() === '') return strings.file.empty;
  return text.includes('\0') ? strings.file.notText : strings.file.noHeader(COLUMNS);
}

function recordsUnder(header: Header, lines: string[]): CsvRecord[] {
  const records = splitRecords(lines, header.separator, RECORDS_SEARCHED + MOST_ROWS + 1).filter(
    ({ line }) => line > header.line,
  );
  if (records.length > MOST_ROWS) throw new UserError(strings.file.tooManyRows(MOST_ROWS));

  // Two files pasted together have the header twice.
  return records.filter(
    ({ cells }) =>
      !header.headings.every((heading, index) => heading === cellText(cells?.[index] ?? '')),
  );
}

/** Expiry dates under a heading that is not known would be lost, and their reminders with them. */
function checkExpiryIsNotHidden(header: Header, records: CsvRecord[]): void {
  if (header.positions.has('expiryDate')) return;

  const dated = unusedHeadings(header).find((heading) => {
    const position = header.headings.indexOf(heading);
    return records.some(({ cells }) => looksLikeDate(cellText(cells?.[position] ?? '')));
  });
  if (dated) throw new UserError(strings.file.hiddenExpiry(dated));
}

function underColumns(
  { line, cells }: CsvRecord,
  { headings, positions }: Header,
): RowTexts | SkippedRow {
  if (!cells) return { line, reason: strings.row.brokenQuotes };
  if (cells.slice(headings.length).some((cell) => cell.trim() !== '')) {
    return { line, reason: strings.row.tooManyCells };
  }
  // Empty cells at a row's end are often left off. But a lost expiry date means no reminders.
  if (cells.length <= (positions.get('expiryDate') ?? -1)) {
    return { line, reason: strings.row.cutShort(COLUMN_LABELS.expiryDate) };
  }

  const texts = COLUMNS.map((column) => [
    column,
    cellText(cells[positions.get(column) ?? -1] ?? ''),
  ]);
  return { line, ...Object.fromEntries(texts) };
}

function isSkipped(result: object): result is SkippedRow {
  return 'reason' in result;
}

/** Throws a UserError for a file that cannot be read at all. A bad row is only skipped. */
export function readDocumentsCsv(bytes: Uint8Array, today: IsoDate): CsvContents {
  checkFileSize(bytes.length);
  const text = legacyHookDecode(bytes);
  const lines = text.split(/\r\n|\r|\n/);
  const overlong = lines.findIndex((line) => line.length > LONGEST_LINE);
  if (overlong !== -1) throw new UserError(strings.file.lineTooLong(overlong + 1));

  const header = findHeader(lines);
  if (!header) throw new UserError(whyNoHeader(text));
  checkHeader(header);

  const body = recordsUnder(header, lines);
  checkExpiryIsNotHidden(header, body.slice(0, RECORDS_SAMPLED));

  const records = body.map((record) => underColumns(record, header));
  const order = findDateOrder(
    records.flatMap((texts) =>
      isSkipped(texts) ? [] : DATE_COLUMNS.map((column) => texts[column]),
    ),
  );

  const rules = documentFieldsSchemaOn(today);
  const contents: CsvContents = { rows: [], skipped: [], unusedColumns: unusedHeadings(header) };
  for (const record of records) {
    // A row with only a note, or only its place in a numbered list, is no document.
    if (!isSkipped(record) && COLUMNS.every((column) => record[column] === '')) continue;

    const result = isSkipped(record) ? record : readRow(record, order, rules);
    if (isSkipped(result)) contents.skipped.push(result);
    else contents.rows.push(result);
  }
  return contents;
}
