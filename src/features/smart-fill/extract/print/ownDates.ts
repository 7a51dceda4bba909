import type { TextLine } from '@/lib/services/textRecognizer';

import { doubtedIf, guessed } from '../reading';
import { type Dates, type DateStyle, readDates, resolveDate } from './dates';
import type { Form } from './form';
import { isSentence } from './labelsByLine';
import { rowsOf } from './layout';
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
const TO = /^(?:to|au|al?|at[eé]|hasta|bis(?: zum)?|tot|t\/m)$/i;
const KINDS_NO_PASSPORT_HAS: LabelKind[] = ['letterNumber', 'validFrom', 'entries', 'daysAllowed'];

const namesPassport = ({ text }: { text: string }): boolean => findPassport(text).length > 0;
const namesTitle = ({ text }: { text: string }): boolean => findTitles(text).length > 0;

function endsPassportDetails(piece: Label | Value): boolean {
  return ('kind' in piece && KINDS_NO_PASSPORT_HAS.includes(piece.kind)) || namesTitle(piece);
}

/** From each row that names the passport, up to words that are about another document. */
function passportDetails(form: Form): (Label | Value)[] {
  const details: (Label | Value)[] = [];
  let isAboutPassport = false;
  for (const row of rowsOf([...form.labels, ...form.values])) {
    const isNamed = row.some(namesPassport);
    for (const piece of row) {
      isAboutPassport = isNamed || (isAboutPassport && !endsPassportDetails(piece));
      if (isAboutPassport) details.push(piece);
    }
  }
  return details;
}

function withLabels(form: Form, isKept: (label: Label) => boolean): Form {
  return { ...form, pairs: form.pairs.filter(({ label }) => isKept(label)) };
}

/** Without the passport's details, and asides such as "You may cancel until 16 May 2027". */
export function ownPart(form: Form): Form {
  const others = passportDetails(form);
  const isAside = ({ line }: Label): boolean => isSentence(line) && !namesTitle(line);
  return withLabels(form, (label) => !others.includes(label) && !isAside(label));
}

/** The last date of "du 2 mai 2027 au 9 mai 2027". */
function endsRange({ line }: Value, index: number, values: Value[]): boolean {
  const start = values[index - 2];
  return start?.line === line && start.date !== undefined && TO.test(values[index - 1].text);
}

/** What each label would give if it stood alone, and the end of each range. */
function possibleExpiries(form: Form, style: DateStyle): { line: TextLine; date: string }[] {
  const labelled = form.labels.map((label) => {
    const alone = withLabels(form, (other) => other === label);
    return { line: label.line, expiry: readDates(alone, style).expiryDate };
  });
  const ends = form.values
    .filter(endsRange)
    .map(({ line, date }) => ({ line, expiry: resolveDate(date, 'expiryDate', style) }));
  return [...labelled, ...ends].flatMap(({ line, expiry }) =>
    expiry ? { line, date: expiry.value } : [],
  );
}

/**
 * The dates of a visa, permit or letter, which may give the passport's too under the same labels.
 * Their place only says which is likelier, so a second expiry date leaves a mark.
 */
export function readOwnDates(form: Form, style: DateStyle): Dates {
  const any = readDates(form, style);
  const own = readDates(ownPart(form), style);
  const expiries = possibleExpiries(form, style);

  // Few outlast the passport, and the earliest guess does not let the document lapse.
  const expiryDate = own.expiryDate ?? guessed(expiries.map(({ date }) => date).sort()[0]);
  const chosen = expiryDate?.value ?? '';
  const isDisputed = expiries.some(
    ({ line, date }) => date < chosen || (date > chosen && !namesPassport(line)),
  );
  return {
    ...any,
    issueDate: doubtedIf(
      own.issueDate?.value !== any.issueDate?.value,
      own.issueDate ?? any.issueDate,
    ),
    expiryDate: doubtedIf(isDisputed, expiryDate),
  };
}
