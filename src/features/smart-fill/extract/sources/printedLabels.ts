import { findCountryCode, isCountryCode } from '@/lib/countries';
import type { TextLine } from '@/lib/services/textRecognizer';

import { found, guessed } from '../finding';
import { labelledTexts, type LabelledText } from '../text/labelledTexts';
import { findDates, maskDates } from '../text/printedDates';
import { readDate, resolveDate, type DateContext } from '../text/readDate';
import { readFullName, readName, readNumber, readSex } from '../text/values';
import { findPhrase } from '../text/words';
import type { DateField, Finding, Findings, Reading } from '../types';
import type { LabelKind } from '../vocabulary/labels';
import { places } from '../vocabulary/places';

type Reader = (text: string) => Finding | undefined;

/** The first text with this kind of label that reads as such a value. */
function valueOf(texts: LabelledText[], kind: LabelKind, read: Reader): Finding | undefined {
  for (const { text, isGuess } of texts.filter((candidate) => candidate.kind === kind)) {
    const finding = read(text);
    if (finding) return isGuess ? guessed(finding.value) : finding;
  }
  return undefined;
}

function countryAmong(names: Map<string, string>): Reader {
  return (text) => {
    const codes = maskDates(text, ' ').match(/\b[A-Z]{3}\b/g);
    return found(findPhrase(text, names) ?? codes?.find(isCountryCode) ?? findCountryCode(text));
  };
}

function readNames(texts: LabelledText[]): Findings {
  const [first, second, givenNames, name] = (
    ['surname', 'secondSurname', 'givenNames', 'name'] as const
  ).map((kind) => valueOf(texts, kind, readName));
  const surname =
    first && second ? { ...first, ...second, value: `${first.value} ${second.value}` } : first;

  if (surname) return { surname, givenNames: givenNames ?? name };
  if (givenNames)
    return { surname: name, givenNames: name ? givenNames : guessed(givenNames.value) };

  const whole = valueOf(texts, 'name', (text) => readName(text) && found(text));
  const parts = readFullName(whole?.value ?? '');
  if (!whole?.mark) return parts;
  return { surname: guessed(parts.surname?.value), givenNames: guessed(parts.givenNames?.value) };
}

function readDates(texts: LabelledText[], context: DateContext): Findings {
  const labelled = (field: DateField): Finding | undefined =>
    valueOf(texts, field, (text) => readDate(text, field, context));
  const rangeStart: Reader = (text) =>
    findDates(text).length === 2 ? readDate(text, 'issueDate', context) : undefined;
  const rangeEnd: Reader = (text) => {
    const [, end] = findDates(text);
    return end && resolveDate(end, 'expiryDate', context);
  };

  return {
    birthDate: labelled('birthDate'),
    issueDate: labelled('issueDate') ?? valueOf(texts, 'validity', rangeStart),
    expiryDate:
      labelled('expiryDate') ??
      valueOf(
        texts,
        'validity',
        (text) => rangeEnd(text) ?? readDate(text, 'expiryDate', context),
      ) ??
      guessed(valueOf(texts, 'issueDate', rangeEnd)?.value),
  };
}

/** Values after, beside or under labels in English, French, German or Spanish. */
export function readPrintedLabels(sides: TextLine[][], context: DateContext): Reading {
  const texts = sides.flatMap(labelledTexts);
  // Review has no way to mark an extra detail unsure, so a guess is left out.
  const detail = (kind: LabelKind): string | undefined =>
    texts.find((candidate) => candidate.kind === kind && !candidate.isGuess)?.text;

  return {
    fields: {
      number:
        valueOf(texts, 'number', readNumber) ??
        valueOf(texts, 'cardNumber', readNumber) ??
        guessed(valueOf(texts, 'anyNumber', readNumber)?.value),
      ...readNames(texts),
      ...readDates(texts, context),
      sex: valueOf(texts, 'sex', readSex),
      nationality: valueOf(texts, 'nationality', countryAmong(places().nationalities)),
      issuingCountry:
        valueOf(texts, 'issuingCountry', countryAmong(places().issuers)) ??
        guessed(findPhrase(detail('authority') ?? '', places().issuers)),
    },
    extra: {
      'Place of birth': detail('birthPlace'),
      'Issued by': detail('authority'),
      'Permit type': detail('permitType'),
      'Personal number': readNumber(detail('personalNumber') ?? '')?.value,
    },
  };
}
