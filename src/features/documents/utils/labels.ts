import { countryName } from '@/lib/countries';
import { formatDate, isIsoDate } from '@/lib/dates';

import type { DocumentField, DocumentFields, DocumentStatus, DocumentType } from '../types';
import type { Ending } from './life';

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
export const VISA_KIND_LABELS = { short: 'Short stay', long: 'Long stay' };

export const ENDING_LABELS: Record<Ending, string> = {
  lost: 'Lost or stolen',
  replaced: 'Replaced',
  passportEnded: 'Ended',
};

export const FIELD_LABELS: Record<DocumentField, string> = {
  type: 'Type',
  title: 'Title',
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
  visaKind: 'Kind of visa',
  daysAllowed: 'Days allowed',
  validFrom: 'Valid from',
  isSchengen: 'Schengen visa',
  isElectronic: 'Electronic visa',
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
    case 'visaKind':
      return labelFor(VISA_KIND_LABELS, text);
    case 'nationality':
    case 'issuingCountry':
      return countryName(text);
    case 'birthDate':
    case 'issueDate':
    case 'validFrom':
    case 'expiryDate':
      return isIsoDate(text) ? formatDate(text) : text;
    default:
      return text;
  }
}

/** Any field as people read it. An empty one gives an empty text. */
export function fieldText(document: DocumentFields, field: DocumentField): string {
  const value = document[field];
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return formatField(field, String(value ?? ''));
}

type Titled = Pick<DocumentFields, 'type'> & Partial<Pick<DocumentFields, 'title'>>;

/** "Passport", or an "other" document's title. */
export function documentLabel({ type, title }: Titled): string {
  return title || TYPE_LABELS[type];
}

/** For the middle of a sentence: "passport", "travel insurance", but "Global Entry" and "NEXUS". */
export function documentNoun({ type, title }: Titled): string {
  if (!title) return TYPE_NOUNS[type];
  const rest = title.slice(1);
  return rest === rest.toLowerCase() ? title.toLowerCase() : title;
}

/** "Passport · Canada" */
export function documentTitle(document: Titled & Pick<DocumentFields, 'issuingCountry'>): string {
  return `${documentLabel(document)} · ${countryName(document.issuingCountry)}`;
}

/** "•••• 9079" */
export function maskedNumber(number: string): string {
  return number === '' ? '' : `••••\u00a0${number.replace(/[\s-]/g, '').slice(-4)}`;
}

/** "•••• 4817 · Expiry 17 Apr 2027" */
export function identify({ number, expiryDate }: DocumentFields): string {
  const expiry = expiryDate ? `Expiry ${formatDate(expiryDate)}` : STATUS_LABELS.no_expiry;
  return [maskedNumber(number), expiry].filter(Boolean).join(' · ');
}
