import { addYears } from '@/lib/dates';

import { type Finding, guessed, toReading } from '../reading';
import { holdsBirthDate, readNumber } from '../text/numbers';
import type { Reading } from '../types';
import { type Dates, type DateStyle, resolveDate } from './dates';
import { type Form, looseValues, pairsOf } from './form';
import { guessNames } from './guessNames';
import { isGarbled } from './pieces';
import { findIssuers } from '../vocabulary/places';

// Few cards are valid for longer, so dates further apart are the holder's birth and another.
const LONGEST_USUAL_YEARS = 15;
const EUROPEAN_HEALTH_CARD_NUMBER = /^80\d{18}$/;

/** The earliest date is likely the birth, and the latest the expiry. */
function guessDates(form: Form, { fields }: Reading, style: DateStyle): Dates {
  const farAhead = addYears(style.today, LONGEST_USUAL_YEARS);
  const taken: unknown[] = Object.values(fields);
  const others = pairsOf(form, 'otherDate').map(({ value }) => value);
  const loose = form.values
    .filter((value) => !isGarbled(value) && !others.includes(value))
    .flatMap(({ date }) => {
      // These differ in their century when the year has two digits.
      const asBirth = resolveDate(date, 'birthDate', style)?.value;
      const asExpiry = resolveDate(date, 'expiryDate', style)?.value;
      if (!asBirth || !asExpiry || taken.includes(asBirth) || taken.includes(asExpiry)) return [];
      return asExpiry <= farAhead ? asExpiry : asBirth;
    });
  const dates = [...new Set(loose)].sort();

  const isLongAgo = dates[0] < addYears(style.today, -LONGEST_USUAL_YEARS);
  const birth = fields.birthDate ?? (isLongAgo || dates.length > 2 ? dates.shift() : undefined);
  const later = dates.filter((date) => date > (fields.issueDate ?? birth ?? ''));
  const expiry = fields.expiryDate ?? later.pop();
  const issue = birth && later.find((date) => date <= style.today && date < (expiry ?? ''));
  return { birthDate: guessed(birth), issueDate: guessed(issue), expiryDate: guessed(expiry) };
}

function likenessToNumber(number: string): number {
  if (EUROPEAN_HEALTH_CARD_NUMBER.test(number)) return 4;
  // Six digits are most often the chip's access number.
  if (!/^(?=(?:.*\d){3})[A-Z\d-]{7,20}$/.test(number)) return 0;
  return 1 + Number(number.length <= 9) + Number(/[A-Z]/.test(number));
}

function guessNumber(form: Form, birthDate: string | undefined): Finding | undefined {
  const passportNumber = pairsOf(form, 'passportNumber').at(0)?.value;
  const [number] = looseValues(form)
    .filter((value) => !value.date && !isGarbled(value) && value !== passportNumber)
    // A number among words is more likely a postcode.
    .filter(({ text }) => !/\p{L}{3}[ ,.]+\p{L}{2}/u.test(text))
    .flatMap(({ text }) => readNumber(text)?.value ?? [])
    .filter((value) => likenessToNumber(value) > 0 && !holdsBirthDate(value, birthDate))
    .sort((a, b) => likenessToNumber(b) - likenessToNumber(a));
  return guessed(number);
}

/** Guesses from the values of a card's front that no label claimed. All are marked. */
export function guessUnlabelled(form: Form, known: Reading, style: DateStyle): Reading {
  const { type, issuingCountry, nationality, surname } = known.fields;
  const dates = guessDates(form, known, style);
  const names = type || issuingCountry || dates.birthDate ? guessNames(form, known) : {};
  const isIdCard = type ? type === 'id_card' : issuingCountry && (surname ?? names.surname);
  const [named] = looseValues(form).flatMap(({ text }) =>
    issuingCountry ? [] : findIssuers(text),
  );
  return toReading({
    type: guessed(isIdCard && 'id_card'),
    ...names,
    ...dates,
    number: guessNumber(form, dates.birthDate?.value),
    issuingCountry: guessed((isIdCard && nationality) || named?.key),
  });
}
