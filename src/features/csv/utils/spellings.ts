import { DOCUMENT_TYPES, type DocumentType } from '@/features/documents/headless';
import { foldText } from '@/lib/text';

import type { Column } from './columns';

/** "dateofbirth" for "Date of Birth (optional)", and "passportno" for "Passport #". */
export function spellingOf(text: string): string {
  return foldText(text.normalize('NFKC'))
    .replace(/#\s*$/, 'no')
    .replace(/\([^()]*\)|[^a-z\d]/g, '');
}

/** Surest first: of "Issuing country" and "Country" in one file, the first is read. */
export const HEADING_SPELLINGS: Record<Column, string[]> = {
  type: ['type', 'documenttype', 'doctype', 'typeofdocument', 'kind', 'document'],
  number: [
    'number',
    'documentnumber',
    'documentno',
    'docnumber',
    'docno',
    'passportnumber',
    'passportno',
  ],
  surname: ['surname', 'surnames', 'lastname', 'familyname'],
  givenNames: ['givennames', 'givenname', 'firstnames', 'firstname', 'forenames', 'forename'],
  nationality: ['nationality', 'citizenship'],
  issuingCountry: ['issuingcountry', 'countryofissue', 'issuecountry', 'country', 'issuingstate'],
  birthDate: ['birthdate', 'dateofbirth', 'dob', 'birthday', 'born'],
  issueDate: ['issuedate', 'dateofissue', 'dateissued', 'issuedon', 'issued', 'validfrom'],
  expiryDate: [
    'expirydate',
    'expirationdate',
    'dateofexpiry',
    'dateofexpiration',
    'expdate',
    'expiry',
    'expiration',
    'expireson',
    'expires',
    'validuntil',
    'validto',
  ],
  profile: ['profile', 'profilename'],
};

const TYPE_SPELLINGS: Record<DocumentType, RegExp> = {
  passport: /^e?passports?$/,
  visa: /^e?visas?$/,
  id_card: /^(national)?(id|identity)(card)?$/,
  driver_licence: /^(drivers?|driving)licen[cs]e$/,
  residence_permit: /^residen(ce|cy|t)(permit|card)$/,
  other: /^other(document)?$/,
};

export function findDocumentType(text: string): DocumentType | undefined {
  const spelling = spellingOf(text);
  return DOCUMENT_TYPES.find((type) => TYPE_SPELLINGS[type].test(spelling));
}
