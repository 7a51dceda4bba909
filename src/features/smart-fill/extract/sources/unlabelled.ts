import { addYears } from '@/lib/dates';
import type { TextLine } from '@/lib/services/textRecognizer';

import { guessed } from '../finding';
import { findLabels } from '../text/findLabels';
import { findDates } from '../text/printedDates';
import { resolveDate, type DateContext } from '../text/readDate';
import { readName } from '../text/values';
import { findPhrase } from '../text/words';
import type { Findings, Reading } from '../types';
import { places } from '../vocabulary/places';
import { TITLES } from '../vocabulary/titles';

// Few cards are valid for longer, so an older date is likely the holder's birth.
const LONGEST_USUAL_YEARS = 15;
const LONE_NUMBER = /^(?=(?:.*\d){3})[A-Z\d-]{7,20}$/;

/** A licence prints the surname, the given names and the birth date one under another. */
function guessLicenceNames(front: TextLine[]): Findings {
  const birth = front.find(({ text }) => findDates(text).length > 0);
  if (!birth) return {};
  const [surname, givenNames] = front
    .slice(0, front.indexOf(birth))
    .filter(({ box }) => Math.abs(box.left - birth.box.left) < birth.box.height)
    .filter(({ text }) => !/\d/.test(text) && !findPhrase(text, TITLES) && !findLabels(text)[0])
    .filter(({ text }) => !findPhrase(text, places().issuers))
    .slice(-2);
  if (!givenNames) return {};
  return {
    surname: guessed(readName(surname.text)?.value),
    givenNames: guessed(readName(givenNames.text)?.value),
  };
}

function guessDates(front: TextLine[], known: Findings, context: DateContext): Findings {
  const { today } = context;
  const longAgo = addYears(today, -LONGEST_USUAL_YEARS);
  const farAhead = addYears(today, LONGEST_USUAL_YEARS);
  const claimed = Object.values(known).map(({ value }) => value);

  const dates = front
    .flatMap(({ text }) => findDates(text))
    .flatMap((date) => {
      // These differ in their century when the year has two digits.
      const asBirth = resolveDate(date, 'birthDate', context)?.value;
      const asExpiry = resolveDate(date, 'expiryDate', context)?.value;
      if (!asBirth || !asExpiry || claimed.includes(asBirth) || claimed.includes(asExpiry))
        return [];
      return asExpiry <= farAhead ? asExpiry : asBirth;
    })
    .sort();

  const birthDate = known.birthDate ?? guessed(dates.find((date) => date < longAgo));
  const expiryDate = known.expiryDate ?? guessed(dates.filter((date) => date > today).at(-1));
  // With either of those missing, a recent date may be a child's birth or a past expiry.
  const issueDate =
    birthDate && expiryDate && guessed(dates.find((date) => date >= longAgo && date <= today));
  return { birthDate, issueDate, expiryDate };
}

/** Guesses from values on the front that no label claimed. */
export function guessUnlabelled(front: TextLine[], known: Findings, context: DateContext): Reading {
  const type = known.type?.value;
  const number = front.find(({ text }) => LONE_NUMBER.test(text) && findDates(text).length === 0);
  return {
    fields: {
      ...(type === 'driver_licence' && guessLicenceNames(front)),
      ...guessDates(front, known, context),
      number: guessed(number?.text),
      issuingCountry: guessed(type === 'id_card' ? known.nationality?.value : null),
    },
  };
}
