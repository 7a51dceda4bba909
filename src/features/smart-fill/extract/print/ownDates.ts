import { doubtedIf, guessed } from '../reading';
import { type Dates, type DateStyle, readDates, resolveDate } from './dates';
import { firstPairs, type Form, pairsOf } from './form';
import { isSentence } from './labelsByLine';
import { inReadingOrder } from './layout';
import type { Pair } from './pairs';
import type { Label, Value } from './pieces';
import { phraseFinder } from '../text/phrases';
import type { LabelKind } from '../vocabulary/labels';
import { findTitles } from '../vocabulary/titles';

const findPassport = phraseFinder(() => [
  {
    passport: `passport, travel document, travel doc, passeport, pass, passnummer, reisepass,
      pasaporte, passaporto, passaporte, paspoort`,
  },
]);
// No passport has these.
const OWN_KINDS: LabelKind[] = ['letterNumber', 'validFrom', 'entries', 'daysAllowed'];

const namesPassport = (text: string): boolean => findPassport(text).length > 0;
const namesTitle = (text: string): boolean => findTitles(text).length > 0;

function namesOwnDocument(piece: Label | Value): boolean {
  return ('kind' in piece && OWN_KINDS.includes(piece.kind)) || namesTitle(piece.text);
}

/** A label is likely about the document that was last named before it. */
function piecesAboutPassport(form: Form): Set<Label | Value> {
  const aboutPassport = new Set<Label | Value>();
  let isAboutPassport = false;
  for (const piece of inReadingOrder([...form.labels, ...form.values])) {
    isAboutPassport = namesPassport(piece.text) || (isAboutPassport && !namesOwnDocument(piece));
    if (isAboutPassport) aboutPassport.add(piece);
  }
  return aboutPassport;
}

export function ownPairs(form: Form): Pair[] {
  const aboutPassport = piecesAboutPassport(form);
  // Such as "You may cancel for a refund until 16 May 2027".
  const isAside = ({ line }: Label): boolean => isSentence(line) && !namesTitle(line.text);
  return form.pairs.filter(({ label }) => !aboutPassport.has(label) && !isAside(label));
}

/** The dates of a visa, permit or letter, which may give the passport's too under the same labels. */
export function readOwnDates(form: Form, style: DateStyle): Dates {
  const any = readDates(form, style);
  const own = readDates({ ...form, pairs: ownPairs(form) }, style);
  // Few outlast the passport, and of two guesses the earlier does not let the document lapse.
  const [earliest] = firstPairs(pairsOf(form, 'expiryDate'))
    .map(({ value }) => resolveDate(value.date, 'expiryDate', style))
    .concat(any.expiryDate)
    .flatMap((date) => date?.value ?? [])
    .sort();
  return {
    ...any,
    issueDate: own.issueDate ?? doubtedIf(true, any.issueDate),
    expiryDate: own.expiryDate
      ? doubtedIf(earliest < own.expiryDate.value, own.expiryDate)
      : guessed(earliest),
  };
}
