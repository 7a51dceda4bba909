import { countryName } from '@/lib/countries';
import { formatDate, isIsoDate } from '@/lib/dates';

import type { DocumentField, DocumentFields, DocumentStatus, DocumentType } from '../types';

export const TYPE_LABELS: Record<DocumentType, string> = {
  passport: 'Passport',
  visa: 'Visa',
  id_card: 'ID card',
  driver_licence: 'Driver’s licence',
  residence_permit: 'Residence permit',
  other: 'Other document',
};

/** For the middle of a sentence. */
export const TYPE_NOUNS: Record<DocumentType, string> = {
  passport: 'passport',
  visa: 'visa',
  id_card: 'ID card',
  driver_licence: 'driver’s licence',
  residence_permit: 'residence permit',
  other: 'document',
};

export const STATUS_LABELS: Record<DocumentStatus, string> = {
  valid: 'Valid',
  expiring: 'Expiring',
  expired: 'Expired',
  no_expiry: 'No expiry',
};

export const SEX_LABELS = { F: 'Female', M: 'Male', X: 'Unspecified (X)' };
export const ENTRIES_LABELS = { single: 'Single', double: 'Double', multiple: 'Multiple' };

export const FIELD_LABELS: Record<DocumentField, string> = {
  type: 'Type',
  number: 'Document number',
  surname: 'Surname',
  givenNames: 'Given names',
  nationality: 'Nationality',
  issuingCountry: 'Issuing country',
  birthDate: 'Date of birth',
  sex: 'Sex',
  issueDate: 'Issue date',
  expiryDate: 'Expiry date',
  visaCategory: 'Visa category',
  entries: 'Entries',
  isSchengen: 'Schengen visa',
};

export const DOCUMENT_FIELDS = Object.keys(FIELD_LABELS) as DocumentField[];

function labelFor(labels: Record<string, string>, text: string): string {
  return Object.hasOwn(labels, text) ? labels[text] : text;
}

/** A stored value as people read it. Text that is no known code or date stays as it is. */
export function formatField(field: DocumentField, text: string): string {
  switch (field) {
    case 'type':
      return labelFor(TYPE_LABELS, text);
    case 'sex':
      return labelFor(SEX_LABELS, text);
    case 'entries':
      return labelFor(ENTRIES_LABELS, text);
    case 'nationality':
    case 'issuingCountry':
      return countryName(text);
    case 'birthDate':
    case 'issueDate':
    case 'expiryDate':
      return isIsoDate(text) ? formatDate(text) : text;
    default:
      return text;
  }
}

// Documents print names in capitals. A name that someone typed otherwise is theirs to spell.
function softenCapitals(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.replace(/[^\s'’.-]+/g, (word) => word[0] + word.slice(1).toLowerCase());
}

/** "Li Yuki Zhou" */
export function holderName(holder: Pick<DocumentFields, 'givenNames' | 'surname'>): string {
  return `${softenCapitals(holder.givenNames)} ${softenCapitals(holder.surname)}`.trim();
}

/** "Passport · Canada" */
export function documentTitle(document: Pick<DocumentFields, 'type' | 'issuingCountry'>): string {
  return `${TYPE_LABELS[document.type]} · ${countryName(document.issuingCountry)}`;
}

/** "•••• 9079" */
export function maskedNumber(number: string): string {
  return number === '' ? '' : `•••• ${number.replace(/[\s-]/g, '').slice(-4)}`;
}
