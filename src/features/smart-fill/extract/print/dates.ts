import { type IsoDate, isIsoDate, latestUpTo, nearestTo, type PrintedDate } from '@/lib/dates';

import { doubtedIf, type Finding, found, isSureOf } from '../reading';
import type { Reading } from '../types';
import { type Form, isDoubtful, pairsOf, valueOf } from './form';
import { isSameRow } from './layout';
import type { LabelKind } from '../vocabulary/labels';

type DateField = 'birthDate' | 'issueDate' | 'validFrom' | 'expiryDate';
export type Dates = Partial<Record<DateField, Finding>>;

/** How a document's dates, such as 03/04/31, are to be read. */
export interface DateStyle {
  today: IsoDate;
  isMonthFirst: boolean;
  isOrderCertain: boolean;
  /** The card prints 03 for 3, so a lone digit has lost the one beside it. */
  isPadded: boolean;
}

const MONTH_FIRST_COUNTRIES = ['USA', 'PHL'];
const EITHER_ORDER_COUNTRIES = ['CAN', 'PHL'];
const CARD_TYPES = ['id_card', 'driver_licence', 'residence_permit'];
const MONTHS_IN_YEAR = 12;

function joinDate(year: string, month: number, day: number): string {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

/**
 * A date such as 25/12/1990 decides the order for its document, and so does one that the MRZ or
 * barcode holds too. Failing that, a state's own cards follow its custom. A letter may not.
 */
export function dateStyleOf(forms: Form[], known: Reading, today: IsoDate): DateStyle {
  const values = forms.flatMap((form) => form.values);
  const dates = values
    .flatMap(({ date }) => date ?? [])
    .filter(({ mayBeMonthFirst, day, month }) => mayBeMonthFirst && day !== month);
  const fits = (year: string, month: number, day: number): boolean =>
    day > MONTHS_IN_YEAR ||
    Object.values(known.fields).some((value) => String(value).endsWith(joinDate(year, month, day)));

  const { type = '', issuingCountry = '' } = known.fields;
  const isCard = CARD_TYPES.includes(type);
  const isPadded = isCard && values.some(({ date, text }) => date && /\b0\d/.test(text));
  const showsDayFirst = dates.some(({ year, month, day }) => fits(year, month, day));
  const showsMonthFirst = dates.some(({ year, month, day }) => fits(year, day, month));
  if (showsDayFirst !== showsMonthFirst) {
    return { today, isMonthFirst: showsMonthFirst, isOrderCertain: true, isPadded };
  }

  const followsCustom =
    isCard && isSureOf(known, 'issuingCountry') && !EITHER_ORDER_COUNTRIES.includes(issuingCountry);
  return {
    today,
    isMonthFirst: MONTH_FIRST_COUNTRIES.includes(issuingCountry),
    isOrderCertain: followsCustom && !showsDayFirst,
    isPadded,
  };
}

export function resolveDate(
  date: PrintedDate | undefined,
  field: DateField,
  { today, isMonthFirst, isOrderCertain, isPadded }: DateStyle,
): Finding | undefined {
  if (!date) return undefined;
  const { day, month, year } = date;
  const withCentury = field === 'birthDate' || field === 'issueDate' ? latestUpTo : nearestTo;
  const orders = new Set([joinDate(year, month, day)]);
  if (date.mayBeMonthFirst) orders.add(joinDate(year, day, month));
  const dates = [...orders]
    .flatMap((order) => (year.length === 2 ? (withCentury(order, today) ?? []) : order))
    .filter(isIsoDate);

  const isAmbiguous = dates.length > 1 && !isOrderCertain;
  const isMisread = date.isRepaired || (isPadded && date.isUnpadded);
  return found(dates.at(isMonthFirst ? -1 : 0), isAmbiguous || isMisread);
}

/** Two dates side by side under one label. */
function readPeriod(form: Form, style: DateStyle): (Finding | undefined)[] {
  for (const kind of ['validity', 'validFrom', 'issueDate', 'expiryDate'] as const) {
    const pairs = pairsOf(form, kind).slice(0, 2);
    if (pairs.length < 2 || !isSameRow(pairs[0].value.box, pairs[1].value.box)) continue;
    const isGuess = kind === 'issueDate' || kind === 'expiryDate';
    return pairs
      .sort((a, b) => a.value.box.left - b.value.box.left)
      .map((pair) =>
        doubtedIf(isGuess || isDoubtful(pair), resolveDate(pair.value.date, 'expiryDate', style)),
      );
  }
  return [];
}

export function readDates(form: Form, style: DateStyle): Dates {
  const labelled = (field: DateField, kind: LabelKind = field): Finding | undefined =>
    valueOf(form, kind, ({ date }) => resolveDate(date, field, style));
  const [from, until] = readPeriod(form, style);
  // A lone date under "Validity" may be the start of a period whose end OCR lost.
  const expiryDate = labelled('expiryDate') ?? doubtedIf(true, labelled('expiryDate', 'validity'));
  const isEndOfPeriod = !expiryDate || [from?.value, until?.value].includes(expiryDate.value);
  const periodEndsElsewhere = until !== undefined && !until.isUnsure;

  return {
    birthDate: labelled('birthDate'),
    issueDate: labelled('issueDate'),
    validFrom: labelled('validFrom') ?? from,
    expiryDate: isEndOfPeriod ? until : doubtedIf(periodEndsElsewhere, expiryDate),
  };
}

/** If a card seems to have a date before the birth or after the expiry, a label was misread. */
export function withoutMislabelled(dates: Dates, form: Form, style: DateStyle): Dates {
  const printed = form.values
    .filter(({ date, doubted }) => date?.year.length === 4 && !/\d/.test(doubted))
    .flatMap(({ date }) => resolveDate(date, 'expiryDate', style)?.value ?? []);
  const { birthDate, expiryDate } = dates;
  return {
    ...dates,
    birthDate: birthDate && printed.some((date) => date < birthDate.value) ? undefined : birthDate,
    expiryDate:
      expiryDate && printed.some((date) => date > expiryDate.value) ? undefined : expiryDate,
  };
}
