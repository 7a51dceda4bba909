import { asciiToBytes } from '@noble/curves/utils.js';

import { checkDigit } from '@/lib/checkDigit';

import { HASHES } from '../crypto/hashes';
import { statusText } from '../messaging/apdu';

/** The three facts from the data page that open a chip. Dates are YYMMDD, as in the MRZ. */
export interface ChipAccess {
  number: string;
  birthDate: string;
  expiryDate: string;
}

export class AccessDeniedError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`The chip refused access (${statusText(status)}).`);
    this.status = status;
  }
}

const NUMBER_FIELD_LENGTH = 9;

/** A number's letters and digits alone. */
export function compactNumber(number: string): string {
  return number.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** What the MRZ may hold for "AB-12345": most issuers drop the separator, and some write `<`. */
function numberSpellings(number: string): string[] {
  const withFillers = number
    .trim()
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '<');
  const spellings = [compactNumber(number), withFillers];
  return [...new Set(spellings.map((spelling) => spelling.padEnd(NUMBER_FIELD_LENGTH, '<')))];
}

/** The hash of the "MRZ information" (ICAO 9303-11 §9.7.2 and §9.7.3), for each spelling. */
export function accessKeys({ number, birthDate, expiryDate }: ChipAccess): Uint8Array[] {
  return numberSpellings(number).map((spelling) => {
    const fields = [spelling, birthDate, expiryDate];
    const information = fields.map((field) => field + checkDigit(field)).join('');
    return HASHES.sha1.digest(asciiToBytes(information));
  });
}
