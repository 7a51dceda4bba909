import type { DocumentFields } from '@/features/documents/headless';

import type { DocumentRow } from '../types';
import { saysVisaFree } from './documentTypes';

/** For comparing. A spreadsheet that opens an export drops the zeros before an all-digit number. */
export function plainNumber(number: string): string {
  return number
    .replace(/[\s-]/g, '')
    .replace(/^0+(?=\d+$)/, '')
    .toUpperCase();
}

export function passportNumbers(documents: DocumentFields[]): Set<string> {
  const passports = documents.filter(({ type }) => type === 'passport');
  return new Set(passports.map(({ number }) => plainNumber(number)));
}

/** Version 1.0 exported a visa-free stay as a visa with a passport's number and no expiry date. */
export function isVisaFreeStay(row: DocumentRow, passports: Set<string>): boolean {
  if (row.type !== 'visa' || row.expiryDate || row.stampfoldId) return false;
  return row.visaCategory ? saysVisaFree(row.visaCategory) : passports.has(plainNumber(row.number));
}
