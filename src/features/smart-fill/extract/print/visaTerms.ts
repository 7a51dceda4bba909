import { type Finding, found, toReading } from '../reading';
import { phraseFinder } from '../text/phrases';
import type { Reading } from '../types';
import { type Form, valueOf } from './form';

const findEntries = phraseFinder(() => [
  {
    single: 'single, one, 1, 01, simple, unique, única, einmalig',
    double: 'double, two, 2, 02, doble',
    multiple: 'multiple, multiples, mult, multi, unlimited, mehrfach',
  },
]);

const DAYS = /^(\d{1,4})$|(\d{1,4})\)? ?(?:days?|jours|d[ií]as|tage|giorni)/i;
const ENTRIES_IN_A_SENTENCE = /\b(single|double|multiple)[ -]?entr/gi;

/** Months are not read, since states count their days in different ways. */
function readDays(text: string): Finding<number> | undefined {
  const [, alone, counted] = DAYS.exec(text) ?? [];
  return found(Number(alone ?? counted));
}

/** A form may list all the kinds, and tick one. */
function readEntries(text: string): Finding | undefined {
  const kinds = new Set(findEntries(text).map(({ key }) => key));
  return kinds.size === 1 ? found([...kinds][0]) : undefined;
}

/** What a visa allows. */
export function readVisaTerms(form: Form): Reading {
  const mentions = form.values.flatMap(({ line }) => line.text.match(ENTRIES_IN_A_SENTENCE) ?? []);
  return toReading({
    visaCategory: valueOf(form, 'visaCategory', ({ text }) => found(text)),
    entries:
      valueOf(form, 'entries', ({ text }) => readEntries(text)) ??
      found(readEntries(mentions.join(' ').replace(/entr/gi, ''))?.value, true),
    daysAllowed: valueOf(form, 'daysAllowed', ({ text }) => readDays(text)),
  });
}
