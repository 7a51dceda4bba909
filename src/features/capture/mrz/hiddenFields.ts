import type { DocumentField } from '@/features/documents/headless';
import { LAYOUTS, numberPositions, positionsOf } from '@/lib/mrzFormats';

import type { MrzReading } from './parseMrz';
import { mayStartEnding } from './parseSchengenVisa';

/** `before` is the name up to the hidden character. Once its padding has begun, no more is hidden. */
function namesAfter(before: string): DocumentField[] {
  if (/<<<|<<.+<</.test(before)) return [];
  return before.includes('<<') ? ['givenNames'] : ['surname', 'givenNames'];
}

/** The fields that rest on a guess when the characters at these positions could not be read. */
export function hiddenFields(
  { format, fields, mrzRaw }: MrzReading,
  hidden: number[],
): DocumentField[] {
  const { parts } = LAYOUTS[format];
  const text = mrzRaw.replace(/\n/g, '');
  const inNumber = numberPositions(format, text).slice(0, -1);
  const inCountries = positionsOf(format, 'issuer', 'nationality');
  const hiddenCountryLetters = hidden.filter((position) => inCountries.includes(position)).length;

  return hidden.flatMap((position): DocumentField[] => {
    if (inNumber.includes(position)) return ['number'];
    const part = parts[position];
    const before = text.slice(parts.indexOf(part), position);
    switch (part) {
      case 'code':
        if (position === 0 || !/^[PV]/.test(text)) return ['type'];
        return fields.isSchengen ? ['visaCategory'] : [];
      case 'name':
      case 'givenNames':
        if (format !== 'French card') return namesAfter(before);
        return before.includes('<<<') ? [] : [part === 'name' ? 'surname' : part];
      case 'birth':
      case 'expiry':
        // A check digit that gives back one digit can no longer vouch for its half-hidden neighbour.
        return [`${part}Date`];
      case 'number':
        // On a card, a filler in place of the check digit would make the number run on.
        return format === 'TD1' || format === 'TD2' ? ['number'] : [];
      case 'issuer':
      case 'nationality':
        // If another country fits in place of one hidden letter, it is a rival.
        if (hiddenCountryLetters === 1) return [];
        return [part === 'issuer' ? 'issuingCountry' : part];
      case 'sex':
        return [part];
      case 'optional':
        if (!fields.isSchengen || !mayStartEnding(before)) return [];
        return ['entries', 'daysAllowed', 'validFrom'];
      case 'personalNumber':
      case 'composite':
        return [];
    }
  });
}
