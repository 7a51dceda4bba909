import type { DocumentFields, DocumentInput, ReviewMarks } from '@/features/documents/headless';
import { addYears, findDates, type IsoDate, isIsoDate, latestUpTo } from '@/lib/dates';

import { completeName } from './completeName';
import type { MrzReading } from '../mrz/parseMrz';

const LONGEST_VALIDITY_YEARS = 21;
const PIECE_OF_ZONE = /[<«‹]/;

/** Each printed date, as the one or two days that it can mean. */
function datesIn(lines: string[], latest: IsoDate): IsoDate[][] {
  return lines.flatMap(findDates).map(({ day, month, year, mayBeMonthFirst }) => {
    const orders = mayBeMonthFirst
      ? [
          [month, day],
          [day, month],
        ]
      : [[month, day]];
    return orders
      .map((order) => [year, ...order.map((part) => String(part).padStart(2, '0'))].join('-'))
      .flatMap((date) => (year.length === 2 ? (latestUpTo(date, latest) ?? []) : date))
      .filter(isIsoDate);
  });
}

function theOnly(dates: IsoDate[]): IsoDate | null {
  return new Set(dates).size === 1 ? dates[0] : null;
}

/** The only printed date that the zone does not explain, and that could be the day of issue. */
function issueDateAmong(
  dates: IsoDate[][],
  fields: DocumentFields,
  today: IsoDate,
): IsoDate | null {
  const { birthDate, expiryDate, validFrom } = fields;
  const end = expiryDate ?? today;
  const earliest = addYears(end, -LONGEST_VALIDITY_YEARS);
  return theOnly(
    dates
      .filter(
        (meanings) => !meanings.some((date) => [birthDate, expiryDate, validFrom].includes(date)),
      )
      .flat()
      .filter(
        (date) => date <= today && date <= end && date >= earliest && date > (birthDate ?? ''),
      ),
  );
}

/** A visa's zone gives its first day without the year. */
function firstDayAmong(
  dates: IsoDate[][],
  { validFrom, expiryDate, birthDate }: DocumentFields,
): IsoDate | null {
  if (!validFrom) return null;
  const sameDay = dates.flat().filter((date) => date.slice(4) === validFrom.slice(4));
  return theOnly(
    sameDay.filter((date) => date <= validFrom && date !== birthDate && date !== expiryDate),
  );
}

/** What a page's ordinary print adds to its zone. It changes nothing that the zone gives in full. */
export function valuesFromPrint(
  { fields, cutNames }: MrzReading,
  allLines: string[],
  today: IsoDate,
): Partial<DocumentInput> {
  const lines = allLines.filter((line) => !PIECE_OF_ZONE.test(line));
  const dates = datesIn(lines, fields.expiryDate ?? today);
  const validFrom = firstDayAmong(dates, fields);
  const issueDate = issueDateAmong(dates, { ...fields, validFrom }, today);

  const suggested: Partial<DocumentFields> = issueDate ? { issueDate } : {};
  for (const field of cutNames) {
    const name = completeName(fields[field], lines);
    if (name) suggested[field] = name;
  }
  const reviewMarks: ReviewMarks = Object.fromEntries(
    Object.keys(suggested).map((field) => [field, 'suggested']),
  );
  return { ...suggested, ...(validFrom && { validFrom }), reviewMarks };
}
