import type { IsoDate } from '@/lib/dates';

import type { Encoding } from './encodings';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface ColumnRule {
  label: string;
  /** As `spellingOf` gives them. Of "Issuing country" and "Country", the one listed first is read. */
  headings: string[];
  /** A heading that means this column only where no other does, and every cell fits. */
  vague?: { heading: RegExp; cell: RegExp };
  /** Names show whether the file was read in the right encoding. */
  holdsNames?: boolean;
  /** Makes it a column of dates, and says where a year of two digits falls. */
  century?: 'past' | 'nearest';
  /** Listed for matching only when the file has it. */
  isRare?: boolean;
}

/** What one kind of file holds. */
export interface Layout<Column extends string> {
  columns: Record<Column, ColumnRule>;
  /** A file needs one column of each group. */
  needed: Column[][];
  /** The two dates between which a row runs. */
  period: { start: Column; end: Column; isLikely(start: IsoDate, end: IsoDate): boolean };
  /** A word that headings start with, as in "Passport number", and the column that it stands for. */
  subject?: { column: Column; find(spellings: string[]): string | undefined };
  /** How the people in this file probably write dates. */
  usualOrder?(rows: RowTexts<Column>[]): DateOrder | undefined;
}

/** Where each column stands in a row. Null says that the file has no such column. */
export type Positions<Column extends string> = Partial<Record<Column, number | null>>;

/** The user's answers to what a file leaves open. */
export interface Choices<Column extends string> {
  encoding?: Encoding;
  dateOrder?: DateOrder;
  positions?: Positions<Column>;
  /** One text for every row, under a column that the file lacks. */
  sameForAll?: Partial<Record<Column, string>>;
}

/** The cells of one row. A cell in quotes can carry it over several lines of text. */
export interface CsvRecord {
  /** The row that a spreadsheet shows, from 1. */
  line: number;
  /** Null when its quote marks do not pair up. */
  cells: string[] | null;
}

export interface RowTexts<Column extends string> {
  line: number;
  texts: Partial<Record<Column, string>>;
}

export interface SkippedRow {
  line: number;
  reason: string;
}

export interface FileColumn {
  heading: string;
  /** Its first few cells that are not empty. */
  samples: string[];
}

export interface ColumnMatch<Column extends string> {
  fileColumns: FileColumn[];
  positions: Map<Column, number>;
  sameForAll: Partial<Record<Column, string>>;
  /** No row is read until the user has said where these are. */
  unmatched: Column[];
  /** Headings of the columns that are not read. */
  unusedColumns: string[];
}

/** A date to ask about, when the order of the file's dates rests on little. */
export interface DateQuestion {
  line: number;
  text: string;
  answers: [DateOrder, IsoDate][];
  /** How it was read. Until there is an order, rows with such a date are skipped. */
  order: DateOrder | null;
}

export interface CsvContents<Column extends string, Row> extends ColumnMatch<Column> {
  rows: Row[];
  skipped: SkippedRow[];
  encoding: Encoding;
  dateQuestion: DateQuestion | null;
}

export type CsvReader<Column extends string, Row> = (
  bytes: Uint8Array,
  today: IsoDate,
  choices?: Choices<Column>,
) => CsvContents<Column, Row>;
