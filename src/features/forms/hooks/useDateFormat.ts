import { definePreference } from '@/lib/database';
import { type StoredQuery, useStored } from '@/lib/queries';

/** Patterns for `formatDate`. The first is the one that the app shows. */
export const DATE_FORMATS = [
  'd MMM yyyy',
  'dd/MM/yyyy',
  'MM/dd/yyyy',
  'yyyy-MM-dd',
  'dd.MM.yyyy',
  'dd-MM-yyyy',
  'yyyy/MM/dd',
  'ddMMyyyy',
  'MMddyyyy',
];

export const copiedDateFormat = definePreference('copiedDateFormat', DATE_FORMATS[0]);

const dateFormatQuery: StoredQuery<string> = {
  key: ['copiedDateFormat'],
  load: ({ database }) => copiedDateFormat.read(database),
};

/** The pattern in which dates are copied. */
export function useDateFormat(): string {
  return useStored(dateFormatQuery, { gcTime: Infinity }).data ?? DATE_FORMATS[0];
}
