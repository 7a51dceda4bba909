import { FIELD_LABELS } from '@/features/documents/headless';

export const DATE_COLUMNS = ['birthDate', 'issueDate', 'expiryDate'] as const;
export const DOCUMENT_COLUMNS = [
  'type',
  'number',
  'surname',
  'givenNames',
  'nationality',
  'issuingCountry',
  ...DATE_COLUMNS,
] as const;
export const COLUMNS = [...DOCUMENT_COLUMNS, 'profile'] as const;

export type DocumentColumn = (typeof DOCUMENT_COLUMNS)[number];
export type Column = (typeof COLUMNS)[number];

export const COLUMN_LABELS: Record<Column, string> = { ...FIELD_LABELS, profile: 'Profile' };
