import type { TravelDocument } from '@/features/documents/headless';
import { addDays, daysBetween, type IsoDate, toIsoDate } from '@/lib/dates';

import { strings } from '../strings';
import { reminderTime, reminderTimes, underSixMonthsFrom } from './reminderTimes';

/** Why a document has no reminder to come. */
export type Silence = keyof typeof strings.silences;

export type NextReminder = { date: IsoDate; daysBefore: number } | { silence: Silence };

export interface TimelineStop {
  kind: 'today' | 'reminder' | 'sixMonths' | 'expiry';
  label: string;
  date: IsoDate;
  isPast: boolean;
}

/** What lies ahead for one document. */
export interface Outlook {
  next: NextReminder;
  /** In order. Empty for a document with no expiry ahead of it. */
  stops: TimelineStop[];
}

function nextReminder(expiryDate: IsoDate, offsetsDays: number[], now: Date): NextReminder {
  if (offsetsDays.length === 0) return { silence: 'muted' };
  const time = reminderTimes(expiryDate, offsetsDays, now).at(0);
  if (!time) return { silence: 'allPast' };

  const date = toIsoDate(time);
  return { date, daysBefore: daysBetween(date, expiryDate) };
}

export function outlookFor(
  { type, expiryDate, replacedById }: TravelDocument,
  offsetsDays: number[],
  now: Date,
): Outlook {
  const today = toIsoDate(now);
  if (replacedById !== null) return { next: { silence: 'replaced' }, stops: [] };
  if (expiryDate === null) return { next: { silence: 'noExpiry' }, stops: [] };
  if (expiryDate < today) return { next: { silence: 'expired' }, stops: [] };

  const marks = offsetsDays.map<TimelineStop>((days) => ({
    kind: 'reminder',
    label: strings.daysBefore(days),
    date: addDays(expiryDate, -days),
    isPast: reminderTime(expiryDate, days) <= now,
  }));
  if (type === 'passport') {
    const date = underSixMonthsFrom(expiryDate);
    marks.unshift({ kind: 'sixMonths', label: strings.underSixMonths, date, isPast: date < today });
  }
  marks.sort((a, b) => daysBetween(b.date, a.date));

  return {
    next: nextReminder(expiryDate, offsetsDays, now),
    stops: [
      ...marks.filter(({ isPast }) => isPast),
      { kind: 'today', label: strings.today, date: today, isPast: false },
      ...marks.filter(({ isPast }) => !isPast),
      { kind: 'expiry', label: strings.expires, date: expiryDate, isPast: false },
    ],
  };
}
