import { mergeReadings } from '../merge';
import { doubtedIf, type Finding, found, guessed, toReading } from '../reading';
import { type Dates, type DateStyle, readDates, withoutMislabelled } from './dates';
import { type Form, pairsOf, valueOf } from './form';
import { readNames } from './names';
import { ownPart, readOwnDates } from './ownDates';
import { readVisaTerms } from './visaTerms';
import { holdsBirthDate, readBritishNumber, readNumber } from '../text/numbers';
import { readCountry, readSex } from '../text/sexAndCountry';
import type { Reading } from '../types';
import type { LabelKind } from '../vocabulary/labels';
import { findIssuers } from '../vocabulary/places';

function numberOf(form: Form, kind: LabelKind): Finding | undefined {
  return valueOf(form, kind, ({ text }) => readBritishNumber(text) ?? readNumber(text));
}

/** The value of a bare "No." outside the passport's details, unless it is a personal number. */
function guessBareNumber(form: Form, birthDate?: string): Finding | undefined {
  const number = numberOf(ownPart(form), 'anyNumber')?.value;
  return guessed(number && !holdsBirthDate(number, birthDate) ? number : null);
}

function readOwnNumber(
  form: Form,
  { fields: { type } }: Reading,
  birthDate?: string,
): Finding | undefined {
  const reference = doubtedIf(true, numberOf(form, 'reference'));
  // A visa's "document number" is that of the passport, and an insurer's may be.
  if (type === 'visa') return numberOf(form, 'letterNumber') ?? reference ?? guessBareNumber(form);

  return (
    numberOf(form, 'letterNumber') ??
    doubtedIf(type === 'other', numberOf(form, 'number')) ??
    numberOf(form, 'cardNumber') ??
    reference ??
    guessBareNumber(form, birthDate)
  );
}

function datesOf(form: Form, { fields: { type } }: Reading, style: DateStyle): Dates {
  if (type !== 'id_card' && type !== 'driver_licence') return readOwnDates(form, style);

  const labelled = readDates(form, style);
  const dates = withoutMislabelled(labelled, form, style);
  // A young driver's licence may name a birthday after its expiry.
  const kept = type === 'driver_licence' ? guessed(labelled.expiryDate?.value) : undefined;
  return { ...dates, expiryDate: dates.expiryDate ?? kept };
}

/** Review has no way to mark an extra detail, so a doubtful one is left out. */
function detailOf(form: Form, kind: LabelKind): string | undefined {
  const detail = valueOf(form, kind, ({ text }) => found(text));
  return detail?.isUnsure ? undefined : detail?.value;
}

/** A licence prints the place of birth after the date. */
function placeAfterBirthDate(form: Form): string | undefined {
  const date = pairsOf(form, 'birthDate').find(({ label }) => label.text.includes('3'))?.value;
  const next = date && form.values[form.values.indexOf(date) + 1];
  const isLoose = form.pairs.every(({ value }) => value !== next);
  return next?.line === date?.line && isLoose && !next?.doubted ? next?.text : undefined;
}

/** The values that labels or field numbers point to. */
export function readLabelled(form: Form, known: Reading, style: DateStyle): Reading {
  const isVisa = known.fields.type === 'visa';
  const { birthDate, issueDate, validFrom, expiryDate } = datesOf(form, known, style);
  const number = readOwnNumber(form, known, birthDate?.value);
  const countryOf = (kind: LabelKind): Finding | undefined =>
    valueOf(form, kind, ({ text }) => readCountry(text));
  const authority = detailOf(form, 'authority');

  const reading = toReading(
    {
      number,
      ...readNames(form, known),
      birthDate,
      ...(isVisa ? { issueDate, validFrom } : { issueDate: issueDate ?? validFrom }),
      expiryDate,
      sex: valueOf(form, 'sex', ({ text }) => readSex(text)),
      nationality: countryOf('nationality'),
      issuingCountry:
        // On a visa, that is the country of the passport.
        (isVisa ? undefined : countryOf('issuingCountry')) ??
        found(readBritishNumber(number?.value ?? '') && 'GBR', authority !== 'DVLA') ??
        guessed(findIssuers(authority ?? '')[0]?.key),
    },
    {
      'Place of birth': detailOf(form, 'birthPlace') ?? placeAfterBirthDate(form),
      'Issued by': authority,
      'Permit type': detailOf(form, 'permitType'),
      'Personal number': detailOf(form, 'personalNumber'),
      'Passport number': detailOf(form, 'passportNumber'),
      Address: detailOf(form, 'address'),
      Categories: detailOf(form, 'licenceClass'),
    },
  );
  return isVisa ? mergeReadings([reading, readVisaTerms(form)]) : reading;
}
