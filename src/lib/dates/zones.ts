import { millisecondsInHour } from 'date-fns/constants';

import type { IsoDate } from './calendar';

// After a flight, Hermes keeps `Date` in the old zone until some miss in its cache of offsets, so
// the zone can even change between two calls. `Intl` asks the phone each time. The date-fns zone
// packages go through `Date`'s local fields, so this file uses `Intl` alone.

const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
  formats.set(timeZone, format);
  return format;
}

/** Such as "America/Toronto". */
export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

type ClockReading = Record<'year' | 'month' | 'day' | 'hour' | 'minute' | 'second', number>;

/** What a zone's clocks read at a moment. January is month 1. */
export function clockReading(moment: Date, timeZone: string = deviceTimeZone()): ClockReading {
  const parts = formatFor(timeZone).formatToParts(moment);
  const read = (name: string): number => Number(parts.find(({ type }) => type === name)?.value);
  return {
    year: read('year'),
    month: read('month'),
    day: read('day'),
    // Hermes on Android can write the hour after midnight as 24.
    hour: read('hour') % 24,
    minute: read('minute'),
    second: read('second'),
  };
}

/** The moment at which UTC reads what the zone's clocks read. */
export function readingAsUtc(moment: Date, timeZone?: string): Date {
  const { year, month, day, hour, minute, second } = clockReading(moment, timeZone);
  return new Date(Date.UTC(year, month - 1, day, hour, minute, second));
}

/** The day on which a moment falls, in the device's zone unless another is given. */
export function toIsoDate(moment: Date, timeZone?: string): IsoDate {
  return readingAsUtc(moment, timeZone).toISOString().slice(0, 10);
}

/** How far a zone's clocks are ahead of UTC at a moment, to within a second. */
export function utcOffsetMs(moment: Date, timeZone: string): number {
  return readingAsUtc(moment, timeZone).getTime() - moment.getTime();
}

/** The moment of an hour on a day, in the device's zone unless another is given. */
export function momentAt(date: IsoDate, hour: number, timeZone: string = deviceTimeZone()): Date {
  const wanted = Date.parse(date) + hour * millisecondsInHour;
  const corrected = (guess: number): number => wanted - utcOffsetMs(new Date(guess), timeZone);
  // Twice, as the clocks may change between the first guess and the answer.
  return new Date(corrected(corrected(wanted)));
}
