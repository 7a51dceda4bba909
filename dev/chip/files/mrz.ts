import { checkDigit } from '@/lib/checkDigit';
import { spellings } from '@/lib/spellings';

import type { Holder } from '../types';

function field(text: string, length: number): string {
  return text.padEnd(length, '<').slice(0, length);
}

function checked(text: string): string {
  return text + checkDigit(text);
}

function mrzName(name: string): string {
  const [plain, spelledOut = plain] = spellings(name.replace(/-/g, ' '));
  return spelledOut
    .toUpperCase()
    .replace(/ +/g, '<')
    .replace(/[^A-Z<]/g, '');
}

function mrzCountry(code: string): string {
  return field(code === 'DEU' ? 'D' : code, 3);
}

function mrzNumber({ number }: Holder): string {
  return checked(
    number
      .toUpperCase()
      .replace(/[^A-Z0-9<]/g, '')
      .padEnd(9, '<'),
  );
}

export function mrzInformation(holder: Holder): string {
  return mrzNumber(holder) + checked(holder.birthDate) + checked(holder.expiryDate);
}

/** A passport's two MRZ lines, joined. A long number runs on into the optional data. */
export function writeMrz(holder: Holder): string {
  const whole = mrzNumber(holder);
  const isLong = whole.length > 10;
  const number = isLong ? `${whole.slice(0, 9)}<` : whole;
  const optional = checked(field(isLong ? whole.slice(9) : '', 14));
  const birth = checked(holder.birthDate);
  const expiry = checked(holder.expiryDate);
  return [
    'P<',
    mrzCountry(holder.issuingCountry),
    field(`${mrzName(holder.surname)}<<${mrzName(holder.givenNames)}`, 39),
    number,
    mrzCountry(holder.nationality),
    birth,
    holder.sex === 'F' || holder.sex === 'M' ? holder.sex : '<',
    expiry,
    optional,
    checkDigit(number + birth + expiry + optional),
  ].join('');
}
