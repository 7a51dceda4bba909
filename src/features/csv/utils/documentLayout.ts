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
  number: { headings: ['number', 'documentnumber', 'documentno', 'docnumber', 'docno', 'passportnumber', 'passportno'] },
  name: { headings: [
    'fullname', 'holdername', 'nameonpassport', 'nameondocument', 'travellername', 'travelername',
    'passengername', 'holder', 'name', 'traveller', 'traveler', 'passenger', 'person', 'familymember', 'who',
  ] },
  surname: { headings: ['surname', 'surnames', 'lastname', 'familyname', 'last'] },
  givenNames: { headings: ['givennames', 'givenname', 'firstnames', 'firstname', 'forenames', 'forename', 'first'] },
  middleName: { headings: ['middlename', 'middlenames', 'middle'] },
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
  ] },
  birthDate: { century: 'past', headings: ['birthdate', 'dateofbirth', 'dob', 'birthday', 'born'] },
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

// Canadians and Filipinos write dates both ways.
const MONTH_FIRST_COUNTRIES = ['USA', 'CAN', 'PHL'];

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
  return named.length === 1 ? named[0] : numbered.find((type) => expiring.includes(type));
}

function endsOnEveOfAnniversary(issueDate: IsoDate, expiryDate: IsoDate): boolean {
  return addDays(expiryDate, 1).slice(4) === issueDate.slice(4);
}

function homeOf({ texts }: RowTexts<DocumentColumn>): string {
  const { type = '', nationality, issuingCountry = '' } = texts;
  return nationality || (findDocumentType(type) === 'passport' ? issuingCountry : '');
}

function usualOrder(rows: RowTexts<DocumentColumn>[]): DateOrder | undefined {
  const countries = [...new Set(rows.map(homeOf))].flatMap((name) => countryNamed(name) ?? []);
  if (countries.length === 0) return undefined;
  if (countries.every((code) => !MONTH_FIRST_COUNTRIES.includes(code))) return 'dayFirst';
  return countries.every((code) => code === 'USA') ? 'monthFirst' : undefined;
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
