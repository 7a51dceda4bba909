import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { type IsoDate, latestUpTo, nearestTo } from '@/lib/dates';

import { reasons } from '../reasons';
import { cellText } from './cellText';
import { isMisreadName } from './damageTo';
import { type DatedRow, findDateStyle } from './dateOrder';
import { detectEncoding, isRegional } from './encodings';
import { columnsOf, matchColumns } from './matchColumns';
import { checkFileSize, openTable } from './openTable';
import { parseDate } from './parseDate';
import { type RowCells, rowCells } from './rowCells';
import type {
  Choices,
  ColumnMatch,
  CsvContents,
  CsvRecord,
  Layout,
  RowTexts,
  SkippedRow,
} from './types';

interface ReadOptions<Column extends string, Row> {
  layout: Layout<Column>;
  today: IsoDate;
  choices: Choices<Column>;
  readRow(cells: RowCells<Column>): Row;
}

const CENTURY_RULES = { past: latestUpTo, nearest: nearestTo };

export function byLine(one: { line: number }, other: { line: number }): number {
  return one.line - other.line;
}

/** Null for a row with nothing but a remark, or its place in a numbered list. */
function underColumns<Column extends string>(
  { line, cells }: CsvRecord,
  { fileColumns, positions, sameForAll }: ColumnMatch<Column>,
  { columns, period }: Layout<Column>,
): RowTexts<Column> | SkippedRow | null {
  if (!cells) return { line, reason: reasons.row.brokenQuotes };
  if (cells.slice(fileColumns.length).some((cell) => cell.trim() !== '')) {
    return { line, reason: reasons.row.tooManyCells };
  }
  // Empty cells at a row's end are often left off. But a lost expiry date means no reminders.
  if (cells.length <= (positions.get(period.end) ?? -1)) {
    return { line, reason: reasons.row.cutShort(columns[period.end].label) };
  }

  const texts = { ...sameForAll };
  let isEmpty = true;
  for (const [column, position] of positions) {
    texts[column] = cellText(cells[position] ?? '');
    if (texts[column] !== '') isEmpty = false;
  }
  return isEmpty ? null : { line, texts };
}

function withDates<Column extends string>(
  { line, texts }: RowTexts<Column>,
  { columns }: Layout<Column>,
  today: IsoDate,
): DatedRow<Column> {
  const row: DatedRow<Column> = { line, texts, dates: new Map() };
  for (const column of Object.keys(texts) as Column[]) {
    const { century } = columns[column];
    const text = texts[column];
    if (!century || !text) continue;

    const date = parseDate(text, (short) => CENTURY_RULES[century](short, today));
    if (date) row.dates.set(column, date);
  }
  return row;
}

function namesIn<Column extends string>(
  rows: RowTexts<Column>[],
  layout: Layout<Column>,
): string[] {
  return columnsOf(layout)
    .filter((column) => layout.columns[column].holdsNames)
    .flatMap((column) => rows.map(({ texts }) => texts[column] ?? ''));
}

/** Throws a UserError for a file that cannot be read at all. A bad row is only skipped. */
export function readTable<Column extends string, Row>(
  bytes: Uint8Array,
  { layout, today, choices, readRow }: ReadOptions<Column, Row>,
): CsvContents<Column, Row> {
  checkFileSize(bytes.length);
  const marked = getBOMEncoding(bytes);
  const encoding = marked ?? choices.encoding ?? detectEncoding(bytes);
  const { header, records, fileColumns } = openTable(legacyHookDecode(bytes, encoding), layout);
  const match = matchColumns(fileColumns, layout, choices);

  if (match.unmatched.length > 0) {
    const reason = reasons.row.unmatched(match.unmatched.map((each) => layout.columns[each].label));
    const skipped = records.map(({ line }) => ({ line, reason }));
    return { ...match, rows: [], skipped, encoding, dateQuestion: null };
  }

  const skipped: SkippedRow[] = [];
  const datedRows: DatedRow<Column>[] = [];
  for (const record of records) {
    const row = underColumns(record, match, layout);
    if (row && 'reason' in row) skipped.push(row);
    else if (row) datedRows.push(withDates(row, layout, today));
  }

  const style = findDateStyle(datedRows, header.headings, layout, choices.dateOrder);
  const isMisread = isRegional(encoding) && namesIn(datedRows, layout).some(isMisreadName);
  const risks = { isMisread, mayLackLetters: !marked };
  const headings = new Map(
    [...match.positions].map(([column, at]) => [column, header.headings[at]]),
  );
  const rows: Row[] = [];
  for (const datedRow of datedRows) {
    const cells = rowCells(datedRow, { columns: layout.columns, headings, style, risks });
    const row = readRow(cells);
    if (cells.problems.length === 0) rows.push(row);
    else skipped.push({ line: cells.line, reason: cells.problems[0] });
  }
  return { ...match, rows, skipped: skipped.sort(byLine), encoding, dateQuestion: style.question };
}
