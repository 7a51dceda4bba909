import { asDigits, asLetters } from '@/lib/printedLetters';

import { doubtedIf, type Finding, found } from '../reading';

// Capitals and digits in groups, such as "EA 123456" or "D6101-40706-60905".
const NUMBER =
  /\b(?:[A-Z]{1,3}[ -])?[A-Za-z/-]*\d[A-Za-z\d/-]*(?:(?: ?- ?|[ .])[A-Z]*\d[A-Z\d/-]*\b| [A-Z]{1,2}$)*/g;
// OCR runs the next column into a long number: a short code such as "4a", or a second long number.
const NEXT_CODE = /(?<=[\w-]{8}\w) \w?\d\w?\b.*/;
const NEXT_NUMBER = /(?<=\w{8}) \w{5}.*/;
// Where a number starts or ends is unclear at a space after a long group, or after capitals.
const UNCLEAR_BREAK = /[\w-]{6}\w \w|[A-Z]{4} [A-Z]*\d/;
const SHORTEST_NUMBER = 5;
// Six digits are more often the key to the card's chip.
export const ACCESS_NUMBER = /^\d{6}$/;

/** Without its spaces, as an MRZ would give it. */
export function readNumber(text: string): Finding | undefined {
  // A series and a number make one: "RX NR 123456".
  const candidates = text.replace(/(?<=^[A-Z]{2}) ?N[Rr]\.? ?(?=\d)/, '').match(NUMBER) ?? [];
  return doubtedIf(UNCLEAR_BREAK.test(text), candidates.map(numberFrom).find(Boolean));
}

function numberFrom(groups: string): Finding | undefined {
  const number = groups.replace(NEXT_CODE, '').replace(NEXT_NUMBER, '').replace(/ /g, '');
  if (number.length < SHORTEST_NUMBER || /[a-z]{3}/.test(number)) return undefined;
  // No check digit guards a printed number, and OCR takes 0 and 1 for O and I.
  const likeliest = number.toUpperCase().replace(/O+(?=\d)|(?<=\d)O+/g, asDigits);
  const hasLookalikes = likeliest !== number || /I\d|\dI/.test(number);
  return found(likeliest, hasLookalikes || ACCESS_NUMBER.test(number));
}

// Five letters of the surname, six digits of the birth date, initials, a digit and two letters.
// The two digits printed after it count the cards issued, and are no part of it.
const BRITISH_NUMBER = /^([A-Z][A-Z019]{4})([\dOISB]{6})([A-Z\d]{2})([A-Z\d]{3})(?:\d\d)?$/;

export function readBritishNumber(text: string): Finding | undefined {
  const printed = text.replace(/ /g, '');
  const [, name, birth, initials, ending] = printed.match(BRITISH_NUMBER) ?? [];
  if (!name) return undefined;
  const number = asLetters(name) + asDigits(birth) + asLetters(initials) + ending;
  return found(number, !printed.startsWith(number) || !/^\d\D\D$/.test(ending));
}

/** Most personal numbers are built on the date of birth, and no card's number is. */
export function holdsBirthDate(number: string, birthDate: string | null | undefined): boolean {
  if (!birthDate) return false;
  const [year, month, day] = birthDate.slice(2).split('-');
  const digits = number.replace(/\D/g, '');
  return digits.includes(year + month + day) || digits.startsWith(day + month + year);
}
