import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { type Finding, found, guessed, toReading } from '../reading';
import { readFullName } from '../text/names';
import type { Reading } from '../types';
import { countryOfRegion, SEXES } from './aamva';

// Region, city, name and address. A city or name that fills its field has no ^ after it.
const FIRST_TRACK = /^%([A-Z]{2})([^^]{0,13})\^?([^^]{0,35})\^?([^^?]*)/;
// The issuer's six digits, then the number, the expiry as YYMM, the birth date and any more digits.
const SECOND_TRACK = /;\d{6}(\d{1,13})=(\d\d)(\d\d)(\d{4})(\d\d)(\d\d)(\d*)/;
// The sex follows two version marks, the postal code, class, restrictions and endorsements.
const THIRD_TRACK = /\?[^%;#+]*[%#+].{29}([MFX12])/;

const NEVER_EXPIRES = '77';
const END_OF_BIRTH_MONTH = '88';
const ON_BIRTHDAY = '99';

/** The tracks hold no day of expiry. One in the month of birth falls on the birthday. */
function readExpiry(
  year: string,
  code: string,
  birthMonth: string,
  birthDay: string,
): Finding | undefined {
  if (code === NEVER_EXPIRES) return undefined;
  if (code === ON_BIRTHDAY || code === birthMonth)
    return found(`20${year}-${birthMonth}-${birthDay}`);

  const month = code === END_OF_BIRTH_MONTH ? birthMonth : code;
  const lastDay = getDaysInMonth(new Date(Number(`20${year}`), Number(month) - 1));
  return guessed(`20${year}-${month}-${lastDay}`);
}

/** A barcode that repeats AAMVA's three magnetic-stripe tracks, as British Columbia's does. */
export function readStripeTracks(barcode: string): Reading | null {
  const first = FIRST_TRACK.exec(barcode);
  const second = SECOND_TRACK.exec(barcode);
  if (!first || !second) return null;

  const [, region, , name, address] = first;
  const [, number, expiryYear, expiryMonth, birthYear, birthMonth, birthDay, moreDigits] = second;
  return toReading(
    {
      // ID cards carry the same tracks.
      type: guessed('driver_licence'),
      number: found(number + moreDigits),
      ...readFullName(name.replace(/,?\$/g, ',')),
      issuingCountry: countryOfRegion(region),
      birthDate: found(`${birthYear}-${birthMonth}-${birthDay}`),
      sex: found(SEXES[THIRD_TRACK.exec(barcode)?.[1] ?? '']),
      expiryDate: readExpiry(expiryYear, expiryMonth, birthMonth, birthDay),
    },
    { Address: address.replace(/\$/g, ', ').replace(/ +/g, ' ') },
  );
}
