import { FIELD_LABELS } from '@/features/documents/headless';
import { addDays, type IsoDate } from '@/lib/dates';

import { strings } from '../strings';
import { findDocumentType } from './documentTypes';
import { countryNamed } from '../table/rowCells';
import type { ColumnRule, DateOrder, Layout, RowTexts } from '../table/types';

const LABELS = { ...FIELD_LABELS, ...strings.documentColumns };

export type DocumentColumn = keyof typeof LABELS;

// prettier-ignore
const RULES: Record<DocumentColumn, Omit<ColumnRule, 'label'>> = {
  type: { headings: ['type', 'documenttype', 'doctype', 'typeofdocument', 'idtype', 'kind', 'document', 'doc'] },
  number: {
    headings: ['number', 'documentnumber', 'documentno', 'docnumber', 'docno', 'passportnumber', 'passportno'],
    // "No." may count the rows, and "Passport" may say "yes" or when it expires.
    vague: { heading: /^(no\.?|nr\.?|#|passport|document id)$/i, cell: /^(?=.*\d)[a-z\d]{6,}$/i },
  },
  name: { holdsNames: true, headings: [
    'fullname', 'holdername', 'nameonpassport', 'nameondocument', 'travellername', 'travelername',
    'passengername', 'holder', 'name', 'traveller', 'traveler', 'passenger', 'person', 'familymember', 'who',
    'owner', 'employeename', 'studentname', 'guestname',
  ] },
  surname: { holdsNames: true, headings: ['surname', 'surnames', 'lastname', 'familyname', 'last'] },
  givenNames: { holdsNames: true, headings: ['givennames', 'givenname', 'firstnames', 'firstname', 'forenames', 'forename', 'first'] },
  middleName: { holdsNames: true, headings: ['middlename', 'middlenames', 'middle'] },
  issuingCountry: { headings: [
    'issuingcountry', 'countryofissue', 'countryofissuance', 'issuecountry', 'country', 'issuingstate',
    'countrycode', 'issuedby',
  ] },
  expiryDate: { century: 'nearest', headings: [
    'expirydate', 'expirationdate', 'dateofexpiry', 'dateofexpiration', 'expdate', 'expiredate', 'expiry',
    'expiration', 'expireson', 'expires', 'exp', 'validuntil', 'validto', 'validtill', 'validthrough', 'validthru',
  ] },
  issueDate: { century: 'past', headings: [
    'issuedate', 'dateofissue', 'dateissued', 'issueddate', 'issuancedate', 'dateofissuance', 'issuedon', 'issued',
    'issuingdate', 'issue',
  ] },
  birthDate: { century: 'past', headings: ['birthdate', 'dateofbirth', 'dob', 'birthday', 'born', 'birth'] },
  nationality: { headings: ['nationality', 'citizenship'] },
  sex: { headings: ['sex', 'gender'] },
  profile: { headings: ['profile', 'profilename'] },
  // "Title" alone is Mr or Ms.
  title: { isRare: true, headings: ['documenttitle'] },
  visaCategory: { isRare: true, headings: ['visacategory', 'visatype', 'visaclass'] },
  visaKind: { isRare: true, headings: ['visakind'] },
  entries: { isRare: true, headings: ['entries', 'numberofentries'] },
  daysAllowed: { isRare: true, headings: ['daysallowed'] },
  validFrom: { isRare: true, century: 'nearest', headings: ['validfrom'] },
  isSchengen: { isRare: true, headings: ['isschengen'] },
  isElectronic: { isRare: true, headings: ['iselectronic'] },
  lostOn: { isRare: true, century: 'nearest', headings: ['loston'] },
  passportEndedOn: { isRare: true, century: 'nearest', headings: ['passportendedon'] },
  stampfoldId: { isRare: true, headings: ['stampfoldid'] },
  replacedById: { isRare: true, headings: ['replacedbyid'] },
  inPassportId: { isRare: true, headings: ['inpassportid'] },
};

const WRITE_BOTH_WAYS = ['CAN', 'PHL'];
const ROWS_SAMPLED = 50;

/** "passport" for "Passport number": the words before a column's heading that name a type. */
function typesBefore(column: DocumentColumn, spellings: string[]): string[] {
  return spellings.flatMap((spelling) =>
    RULES[column].headings
      .filter((heading) => spelling.endsWith(heading))
      .map((heading) => spelling.slice(0, -heading.length))
      .filter(findDocumentType),
  );
}

/** With "Passport number" beside "Visa expiry", the headings do not say what a row is. */
function findSubject(spellings: string[]): string | undefined {
  const numbered = typesBefore('number', spellings);
  const expiring = typesBefore('expiryDate', spellings);
  const named = [...new Set([...numbered, ...expiring])];
  const hasNumberHeading = RULES.number.headings.some((heading) => spellings.includes(heading));
  if (named.length === 0 && !hasNumberHeading && spellings.includes('passport')) return 'passport';
  return named.length === 1 ? named[0] : numbered.find((type) => expiring.includes(type));
}

function endsOnEveOfAnniversary(issueDate: IsoDate, expiryDate: IsoDate): boolean {
  return addDays(expiryDate, 1).slice(4) === issueDate.slice(4);
}

/** A visa's country is not where its holder lives. */
function homeOf({ texts }: RowTexts<DocumentColumn>): string | undefined {
  const { type = '', nationality = '', issuingCountry } = texts;
  return countryNamed((findDocumentType(type) !== 'visa' && issuingCountry) || nationality);
}

function usualOrder(rows: RowTexts<DocumentColumn>[]): DateOrder | undefined {
  // In an exported row, it was a spreadsheet that wrote the dates.
  const typedRows = rows.filter(({ texts }) => !texts.stampfoldId).slice(0, ROWS_SAMPLED);
  const homes = typedRows.map(homeOf).filter((code) => code && !WRITE_BOTH_WAYS.includes(code));
  if (homes.length === 0) return undefined;
  const americans = homes.filter((code) => code === 'USA').length;
  if (americans === homes.length / 2) return undefined;
  return americans > homes.length / 2 ? 'monthFirst' : 'dayFirst';
}

export const DOCUMENT_LAYOUT: Layout<DocumentColumn> = {
  columns: Object.fromEntries(
    Object.entries(RULES).map(([column, rule]) => [
      column,
      { ...rule, label: LABELS[column as DocumentColumn] },
    ]),
  ) as Record<DocumentColumn, ColumnRule>,
  needed: [
    ['type'],
    ['number'],
    ['name', 'surname', 'givenNames'],
    ['issuingCountry', 'nationality'],
  ],
  period: { start: 'issueDate', end: 'expiryDate', isLikely: endsOnEveOfAnniversary },
  subject: { column: 'type', find: findSubject },
  usualOrder,
};
