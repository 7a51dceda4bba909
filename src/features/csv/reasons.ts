import { listOf } from '@/lib/text';

import { quoted } from './strings';

const SAVE_AS_UTF8 = 'Save it as “CSV UTF-8” and try again.';
const WRITE_ISO = 'Write it like 2031-11-09.';

/** Why something is not imported, and the cure. */
export const reasons = {
  file: {
    tooLarge: (megabytes: number): string =>
      `The file is over ${megabytes} MB. Split it into smaller files.`,
    tooManyRows: (rows: number): string =>
      `The file has over ${rows.toLocaleString('en-GB')} rows. Split it into smaller files.`,
    lineTooLong: (line: number): string =>
      `Line ${line} is far too long for one row. Check that this is a CSV file.`,
    empty: 'The file is empty.',
    notText: `The file isn’t CSV text. It may be a workbook. ${SAVE_AS_UTF8}`,
    noTable: 'The file has no header row with other rows under it. The template shows how.',
    noRows: 'The file has a header but nothing under it.',
  },

  row: {
    unmatched: (labels: string[]): string =>
      `The header doesn’t say which column holds ${listOf(labels.map(quoted))}.`,
    brokenQuotes: 'A quote mark (") is unclosed or out of place. Remove it or close it.',
    tooManyCells:
      'It has more cells than the header. Put quote marks around any cell that holds the separator.',
    cutShort: (label: string): string => `The row ends before its “${label}” cell.`,
    emptyCell: (label: string): string => `${label} is empty.`,
    badCell: (label: string, text: string, problem: string): string =>
      `${label} ${quoted(text)} ${problem}`,
  },

  /** Each follows the column's name and the cell's text. */
  cell: {
    garbled: `has letters that didn’t decode. Check them in the file. ${SAVE_AS_UTF8}`,
    questionMark: `has a question mark, which may be a letter that didn’t decode. Check it in the file. ${SAVE_AS_UTF8}`,
    spreadsheetError: 'is a spreadsheet’s error. Type the value again.',
    mangledNumber:
      'was rewritten as a figure by a spreadsheet. Format the column as text and type it again.',
    unknownType:
      'isn’t known. Use passport, visa, ID card, driver’s licence, residence permit or other.',
    unknownValue: (values: string[]): string => `isn’t known. Use ${values.join(' or ')}.`,
    unknownCountry: 'isn’t a known country. Use its English name, or a code like CAN.',
    notDays: 'isn’t a number of days.',
    notADate: `isn’t a date. ${WRITE_ISO}`,
    impossibleDate: 'isn’t a real date. Check the day and the month.',
    ambiguousDate: `is ambiguous: the day or the month could come first. ${WRITE_ISO}`,
    turnedDate: `is in another order than the file’s other dates. ${WRITE_ISO}`,
    notItsOwn: (heading: string): string =>
      `is under ${quoted(heading)}, so it may be another document’s. If not, head the column “Expiry”.`,
    centuryTooEarly: 'looks a century too early. Type its year in full.',
    serialDate: 'is a spreadsheet’s serial number. Format the column as dates and save it again.',
  },

  document: {
    inWallet: 'Already in your wallet.',
    sameAsLine: (line: number): string => `The same document as line ${line}.`,
    numberTaken: (name: string): string =>
      `${name} has a document with this number. Check the number and the name.`,
    visaFree: 'A visa-free stay is no document. Add the trip under Visits.',
    noReplacement: 'It was replaced by a document that isn’t being imported.',
    noPassport: 'The passport that this visa belongs to isn’t being imported.',
    pastCap: (cap: number): string => `Past the ${cap} documents that Free holds.`,
    readOnly: 'It would change a document that is read-only without Pro.',
  },

  trip: {
    nobody: (name: string): string =>
      name ? `It isn’t clear who ${quoted(name)} is.` : 'It doesn’t say who went.',
    logged: 'This trip is there already.',
    noDocument: 'No passport or ID card to log it on.',
    readOnly: 'Its document is read-only without Pro.',
  },
};
