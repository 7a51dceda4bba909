import { countOf, listOf } from '@/lib/text';

const LONGEST_QUOTATION = 40;
const NAMES_LISTED = 5;
const SAVE_AS_UTF8 = 'Save it as “CSV UTF-8” and try again.';
const WRITE_ISO = 'Write it like 2031-11-09.';

function quoted(text: string): string {
  return text.length > LONGEST_QUOTATION ? `“${text.slice(0, LONGEST_QUOTATION)}…”` : `“${text}”`;
}

function firstFewOf(names: string[]): string {
  const restCount = names.length - NAMES_LISTED;
  return listOf(restCount > 1 ? [...names.slice(0, NAMES_LISTED), `${restCount} more`] : names);
}

export const strings = {
  exportTitle: 'Export CSV',
  exportHint: 'Document details, for a spreadsheet',
  nothingToExport: 'No documents to export yet',
  exportQuestion: (count: number): string => `Export ${countOf(count, 'document')}?`,
  exportWarning:
    'The file holds names, numbers and dates, but no photos. It isn’t encrypted, so anyone who gets it can read it.',
  exportConfirm: 'Export',

  importTitle: 'Import CSV',
  importHint: 'Add documents from a spreadsheet',
  introTitle: 'Bring in a spreadsheet',
  introMessage: 'Save it as CSV, one document a row. You’ll see every change before it’s made.',
  columnsLabel: 'Columns',
  neededTitle: 'Every row needs',
  needed: 'Type, number, issuing country and surname',
  optionalTitle: 'It can also have',
  optional: 'Given names, expiry date, issue date, birth date, nationality and profile',
  template: 'Get a blank template',
  chooseFile: 'Choose a file',
  chooseAnother: 'Choose another file',
  refusedTitle: 'This file can’t be imported',

  planned: { added: 'To add', updated: 'To update', skipped: 'To skip' },
  finished: { added: 'Added', updated: 'Updated', skipped: 'Skipped' },
  rowCount: (count: number): string => countOf(count, 'row'),
  line: (line: number): string => `Line ${line}`,
  showMore: (count: number): string => `Show more (${count} left)`,
  expires: (date: string): string => `Until ${date}`,
  noExpiry: 'No expiry date',

  updateExisting: 'Update existing?',
  duplicates: (count: number): string =>
    `${countOf(count, 'row has', 'rows have')} new details for a document with the same number. Empty cells erase nothing.`,
  losesVerification: 'Chip verification removed',
  verificationWarning: (count: number): string =>
    `Updating removes the chip verification of ${countOf(count, 'passport')}, because a date changes. You can read the chip again afterwards.`,
  needsPro: (count: number): string => `${countOf(count, 'row needs', 'rows need')} Pro`,
  freeHolds: (cap: number): string => `Free holds ${cap} documents.`,
  seePro: 'See Pro',
  newProfiles: (names: string[]): string =>
    `${countOf(names.length, 'new profile')}: ${firstFewOf(names)}.`,
  refusedProfiles: (names: string[], fallback: string): string =>
    `Free has one profile, so the documents of ${firstFewOf(names)} go to “${fallback}”.`,
  unusedColumns: (headings: string[]): string => `Not read: ${firstFewOf(headings.map(quoted))}`,
  confirmImport: 'Import',
  importing: 'Importing',
  imported: (count: number): string => `${countOf(count, 'document')} imported`,
  sealTop: 'Stampfold',
  sealImported: 'Imported',
  sealCsv: 'CSV',
  toWallet: 'Go to Wallet',

  /** Why a whole file is refused. */
  file: {
    tooLarge: (megabytes: number): string =>
      `The file is over ${megabytes} MB. Split it into smaller files.`,
    tooManyRows: (rows: number): string =>
      `The file has over ${rows.toLocaleString('en-GB')} rows. Split it into smaller files.`,
    lineTooLong: (line: number): string =>
      `Line ${line} is far too long for one document. Check that this is a CSV file.`,
    empty: 'The file is empty.',
    notText: `The file isn’t CSV text. It may be a workbook, or in another encoding. ${SAVE_AS_UTF8}`,
    noHeader: (columns: readonly string[]): string =>
      `The file has no header row. Add one that names the columns: ${columns.join(', ')}.`,
    missingColumns: (columns: string[]): string =>
      `The header has no ${columns.map(quoted).join(' or ')} column. Add it, or rename the one that holds it.`,
    hiddenExpiry: (heading: string): string =>
      `The header has no “expiryDate” column, but ${quoted(heading)} holds dates. Rename it if they are expiry dates, or else remove it.`,
    repeatedColumn: (heading: string): string =>
      `Two columns are named ${quoted(heading)}. Remove or rename one.`,
    noRows: 'The file has a header but no documents under it.',
  },

  /** Why a row is skipped. */
  row: {
    brokenQuotes: 'A quote mark (") is unclosed or out of place. Remove it or close it.',
    tooManyCells:
      'It has more cells than the header. Put quote marks around any cell that holds the separator.',
    cutShort: (label: string): string => `The row ends before its “${label}” cell.`,
    emptyCell: (label: string): string => `${label} is empty.`,
    badCell: (label: string, text: string, problem: string): string =>
      `${label} ${quoted(text)} ${problem}`,
    inWallet: 'Already in your wallet.',
    sameAsLine: (line: number): string => `The same document as line ${line}.`,
    pastCap: (cap: number): string => `Past the ${cap} documents that Free holds.`,
    readOnly: 'It would change a document that is read-only without Pro.',
  },

  /** What is wrong with a cell, and the cure. Each follows the column's name and the cell's text. */
  cell: {
    garbled: `has letters that didn’t decode. Check them in the file. ${SAVE_AS_UTF8}`,
    questionMark: `has a question mark, which may be a letter that didn’t decode. Check it in the file. ${SAVE_AS_UTF8}`,
    spreadsheetError: 'is a spreadsheet’s error. Type the value again.',
    mangledNumber:
      'was rewritten as a figure by a spreadsheet. Format the column as text and type it again.',
    unknownType:
      'isn’t known. Use passport, visa, ID card, driver’s licence, residence permit or other.',
    unknownCountry: 'isn’t a known country. Use its English name, or a code like CAN.',
    notADate: `isn’t a date. ${WRITE_ISO}`,
    impossibleDate: 'isn’t a real date. Check the day and the month.',
    shortYear: `is ambiguous: its year has two digits. ${WRITE_ISO}`,
    ambiguousDate: `is ambiguous: the day or the month could come first. ${WRITE_ISO}`,
    serialDate: 'is a spreadsheet’s serial number. Format the column as dates and save it again.',
  },
};
