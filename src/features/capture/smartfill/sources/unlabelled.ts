import type { TextLine } from '@/lib/services/textRecognizer';
import { addYears } from '@/shared/dates';

import { guessed } from '../finding';
import { findLabels } from '../text/findLabels';
import { wrappedLine } from '../text/layout';
import { findDates } from '../text/printedDates';
import { resolveDate, type DateContext } from '../text/readDate';
import { readName } from '../text/values';
import { findPhrase } from '../text/words';
import type { Findings, Reading } from '../types';
import { TITLES } from '../vocabulary/titles';

// Few cards are valid for longer, so an older date is likely the holder's birth.
const LONGEST_USUAL_YEARS = 15;
const LONE_NUMBER = /^(?=(?:.*\d){3})[A-Z\d-]{7,20}$/;

/** A licence prints the surname, the given names and the birth date one under another. */
function guessLicenceNames(front: TextLine[]): Findings {
  const lineOver = (line: TextLine | undefined): TextLine | undefined =>
    line &&
    front.find(
      (other) =>
        !/\d/.test(other.text) &&
        findLabels(other.text).length === 0 &&
        wrappedLine(other, front) === line,
    );
  const givenNames = lineOver(front.find(({ text }) => findDates(text).length > 0));
  const surname = lineOver(givenNames);
  if (!surname || !givenNames) return {};
  return {
    surname: guessed(readName(surname.text)?.value),
    givenNames: guessed(readName(givenNames.text)?.value),
  };
}

/** Guesses from values on the front that no label claimed. */
export function guessUnlabelled(front: TextLine[], known: Findings, context: DateContext): Reading {
  const claimed = Object.values(known).map(({ value }) => value);
  const unclaimed = front
    .flatMap(({ text }) => findDates(text))
    .map((date) => ({
      asBirth: resolveDate(date, 'birthDate', context)?.value ?? '',
      asExpiry: resolveDate(date, 'expiryDate', context)?.value ?? '',
    }))
    .filter(
      ({ asBirth, asExpiry }) =>
        asBirth && !claimed.includes(asBirth) && !claimed.includes(asExpiry),
    );

  const [earliest] = unclaimed.map(({ asBirth }) => asBirth).sort();
  const isLongAgo = earliest < addYears(context.today, -LONGEST_USUAL_YEARS);
  const farAhead = addYears(context.today, LONGEST_USUAL_YEARS);
  const expiry = unclaimed
    .filter(({ asExpiry }) => asExpiry > context.today && asExpiry <= farAhead)
    .at(-1);
  const body = front.filter(({ text }) => !findPhrase(text, TITLES));
  const number = front.find(({ text }) => LONE_NUMBER.test(text) && findDates(text).length === 0);
  return {
    fields: {
      ...(known.type?.value === 'driver_licence' && guessLicenceNames(body)),
      number: guessed(number?.text),
      birthDate: guessed(isLongAgo && earliest !== expiry?.asBirth ? earliest : null),
      expiryDate: guessed(expiry?.asExpiry),
      issuingCountry: guessed(known.type?.value === 'id_card' ? known.nationality?.value : null),
    },
  };
}
