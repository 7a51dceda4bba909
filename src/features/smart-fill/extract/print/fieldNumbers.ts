import { findDates, maskDates } from '@/lib/dates';
import type { TextLine } from '@/lib/services/textRecognizer';

import type { LabelSpan } from './findLabels';
import { lineBeside } from './layout';
import type { LabelKind } from '../vocabulary/labels';

// Each field's number as OCR gives it: rightly, or as a lookalike with its full stop.
// A bare digit counts only at the start of a line, since an address holds digits too.
const STOP = ' ?[.,:)]';
const digit = (number: number): string =>
  `^${number}(?:${STOP}| |$|(?=[A-Z][A-Za-z]{2}))| ${number}${STOP}(?!\\d\\b)`;

/** The fields of a licence, numbered as in Directive 2006/126/EC and ISO 18013. A date shows as #. */
const FIELDS: [LabelKind, string][] = [
  // Canadian licences put "1,2" before the label of both names.
  ['surname', `(?!1, ?2)(?:${digit(1)})|^[Iil|]${STOP}`],
  ['givenNames', `${digit(2)}|^[Zz]${STOP}`],
  ['birthDate', digit(3)],
  ['issueDate', `\\b4 ?[aA](?:${STOP}|\\b)|\\b(?:[Ad]a|4[28])(?:${STOP})?(?= ?#)`],
  ['expiryDate', `\\b4 ?[bB](?:${STOP}|\\b)|\\b(?:[Aad]b|4[6h])(?:${STOP})?(?= ?#)`],
  ['authority', `\\b4 ?[cC¢]{1,2}(?:${STOP}| |$)|\\b(?:[Ad]c|4e)${STOP}`],
  ['personalNumber', `\\b4 ?[dD](?:${STOP}|\\b)`],
  ['cardNumber', `${digit(5)}|^[Ss§](?:${STOP}|(?= \\w{9}))`],
  ['other', digit(7)],
  ['address', digit(8)],
  ['licenceClass', digit(9)],
  // North America numbers these too, and the digits must not join the value before them.
  ['other', '\\b\\d\\d?a?(?= ?(?:CLASS|END|REST|SEX|HGT|WGT|EYES|HAIR))'],
];
const FIELD_NUMBER = new RegExp(FIELDS.map(([, pattern]) => `(${pattern})`).join('|'), 'g');
const DATED: LabelKind[] = ['birthDate', 'issueDate', 'expiryDate'];

// There the licence's number is 4d, and 5 tells one printing of it from another.
export const NORTH_AMERICA = ['USA', 'CAN'];
const IN_NORTH_AMERICA: Partial<Record<LabelKind, LabelKind>> = {
  personalNumber: 'number',
  cardNumber: 'other',
};

export function findFieldNumbers(text: string, issuer: string = ''): LabelSpan[] {
  return [...maskDates(text).matchAll(FIELD_NUMBER)].map((match) => {
    const [kind] = FIELDS[match.slice(1).findIndex(Boolean)];
    return {
      kind: (NORTH_AMERICA.includes(issuer) && IN_NORTH_AMERICA[kind]) || kind,
      start: match.index,
      end: match.index + match[0].length,
    };
  });
}

/** Whether a page has both names numbered, or all three dates, or a date that follows a date's number. */
export function hasNumberedFields(lines: TextLine[]): boolean {
  const numbered = lines.flatMap((line) =>
    findFieldNumbers(line.text).map(({ kind, end }) => ({
      kind,
      text: line.text.slice(end) || (lineBeside(line, lines)?.text ?? ''),
    })),
  );
  const hasAll = (kinds: LabelKind[]): boolean =>
    kinds.every((wanted) => numbered.some(({ kind }) => kind === wanted));
  return (
    numbered.some(({ kind, text }) => DATED.includes(kind) && findDates(text).length > 0) ||
    hasAll(['surname', 'givenNames']) ||
    hasAll(DATED)
  );
}
