import { countOf, listOf } from '@/lib/text';

const LONGEST_QUOTATION = 40;
const NAMES_LISTED = 5;
const NOT_ENCRYPTED = 'It isn’t encrypted, so anyone who gets it can read it.';

export function quoted(text: string): string {
  return text.length > LONGEST_QUOTATION ? `“${text.slice(0, LONGEST_QUOTATION)}…”` : `“${text}”`;
}

function firstFewOf(names: string[]): string {
  const restCount = names.length - NAMES_LISTED;
  return listOf(restCount > 1 ? [...names.slice(0, NAMES_LISTED), `${restCount} more`] : names);
}

export const documentWords = {
  exportTitle: 'Export CSV',
  exportHint: 'Document details, for a spreadsheet',
  nothingToExport: 'No documents to export yet',
  exportQuestion: (count: number): string => `Export ${countOf(count, 'document')}?`,
  exportWarning: `The file holds names, numbers and dates, but no photos. ${NOT_ENCRYPTED}`,
  importTitle: 'Import CSV',
  importHint: 'Add documents from a spreadsheet',
  introTitle: 'Bring in a spreadsheet',
  introMessage: 'Save it as CSV, one document a row. You’ll see every change before it’s made.',
  needed: 'Name, number, type and country',
  optional: 'Expiry date, issue date, birth date, nationality and profile',
  imported: (count: number): string => `${countOf(count, 'document')} imported`,
  leave: 'Go to Wallet',
};

/** What differs between the two kinds of file. */
export type Words = typeof documentWords;

export const tripWords: Words = {
  exportTitle: 'Export trips',
  exportHint: 'Everyone’s countries and dates, as CSV',
  nothingToExport: 'No trips to export yet',
  exportQuestion: (count) => `Export ${countOf(count, 'trip')}?`,
  exportWarning: `The file holds names, trips, notes and document numbers. ${NOT_ENCRYPTED}`,
  importTitle: 'Import trips',
  importHint: 'Add past and planned trips from a spreadsheet',
  introTitle: 'Bring in your trips',
  introMessage: 'Save your list as CSV, one trip a row. You’ll see every trip before it’s added.',
  needed: 'Country, entry date, and exit date unless you’re still there',
  optional: 'Who went, a note and the number of the document used',
  imported: (count) => `${countOf(count, 'trip')} imported`,
  leave: 'Go to Visits',
};

export const strings = {
  exportConfirm: 'Export',
  columnsLabel: 'Columns',
  neededTitle: 'Every row needs',
  optionalTitle: 'It can also have',
  template: 'Get a blank template',
  chooseFile: 'Choose a file',
  chooseAnother: 'Choose another file',
  refusedTitle: 'This file can’t be imported',

  matchTitle: 'Match the columns',
  matchHint: 'Tap a detail to say which of the file’s columns holds it.',
  stillNeeded: (labels: string[]): string => `Still needed: ${listOf(labels).toLowerCase()}`,
  columnNumber: (number: number): string => `Column ${number}`,
  choose: 'Choose',
  notInFile: 'Not in the file',
  sameForAll: 'Same for all',
  allOfType: 'If they are all of one type',
  allOfCountry: 'If they are all from one country',
  allToCountry: 'If they are all to one country',
  continue: 'Continue',
  documentColumns: {
    name: 'Full name',
    middleName: 'Middle name',
    profile: 'Profile',
    lostOn: 'Lost on',
    passportEndedOn: 'Passport ended on',
    stampfoldId: 'Stampfold’s reference',
    replacedById: 'Replaced by',
    inPassportId: 'In passport',
  },
  tripColumns: {
    country: 'Country',
    entryDate: 'Entry date',
    exitDate: 'Exit date',
    traveller: 'Who went',
    surname: 'Surname',
    allowedUntil: 'Allowed until',
    note: 'Note',
    documentNumber: 'Document number',
    documentType: 'Document type',
  },

  namesQuestion: 'Do these names look right?',
  otherLetters: 'No, read them another way',
  lettersTitle: 'Which looks right?',
  dateQuestion: (text: string, line: number): string => `Which day is ${text} on line ${line}?`,
  dateHint: 'The file’s other dates are read the same way.',
  dateNeeded: 'Choose one to go on.',
  whoIs: (name: string): string => (name ? `Who is ${quoted(name)}?` : 'Who went?'),
  whoWentHint: 'For the rows that name nobody.',

  planned: { added: 'To add', updated: 'To update', skipped: 'To skip' },
  finished: { added: 'Added', updated: 'Updated', skipped: 'Skipped' },
  rowCount: (count: number): string => countOf(count, 'row'),
  line: (line: number): string => `Line ${line}`,
  showMore: (count: number): string => `Show more (${count} left)`,
  expires: (date: string): string => `Until ${date}`,
  noExpiry: 'No expiry date',
  guessedSurname: (surname: string): string => `Surname guessed: ${surname}`,

  updateExisting: 'Update existing?',
  duplicates: (count: number): string =>
    `${countOf(count, 'row has', 'rows have')} new details for a document with the same number. Empty cells erase nothing.`,
  linkedToPassport: 'Linked to its passport',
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
  sealTop: 'Stampfold',
  sealImported: 'Imported',
  sealCsv: 'CSV',
};
