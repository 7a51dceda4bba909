import type { DocumentLife, TravelDocument } from '@/features/documents/headless';
import {
  addDays,
  addMonths,
  daysBetween,
  firstReminderDay,
  type IsoDate,
  toIsoDate,
} from '@/lib/dates';

import { strings } from '../strings';

const MONTHS_ASKED_AT_BORDERS = 6;

export type NextReminder =
  { date: IsoDate; daysBefore: number } | { whyNone: keyof typeof strings.whyNone };

export interface TimelineStop {
  kind: 'today' | 'reminder' | 'sixMonths' | 'expiry';
  label: string;
  date: IsoDate;
  isPast: boolean;
}

/** What lies ahead for one document. */
export interface DocumentTimeline {
  next: NextReminder;
  /** In order. Empty for a document with no expiry ahead of it. */
  stops: TimelineStop[];
}

/** The first day on which a passport has less than six months left. */
function underSixMonthsFrom(expiryDate: IsoDate): IsoDate {
  return addDays(addMonths(expiryDate, -MONTHS_ASKED_AT_BORDERS), 1);
}

function nextReminder(expiryDate: IsoDate, offsetsDays: number[], firstDay: IsoDate): NextReminder {
  if (offsetsDays.length === 0) return { whyNone: 'muted' };
  const daysBefore = offsetsDays.find((days) => days <= daysBetween(firstDay, expiryDate));
  if (daysBefore === undefined) return { whyNone: 'allPast' };
  return { date: addDays(expiryDate, -daysBefore), daysBefore };
}

export function documentTimeline(
  { type, expiryDate, ending }: DocumentLife & Pick<TravelDocument, 'type'>,
  offsetsDays: number[],
  now: Date,
): DocumentTimeline {
  const today = toIsoDate(now);
  if (ending !== null) return { next: { whyNone: ending }, stops: [] };
  if (expiryDate === null) return { next: { whyNone: 'noExpiry' }, stops: [] };
  if (expiryDate < today) return { next: { whyNone: 'expired' }, stops: [] };

  const firstDay = firstReminderDay(now);
  const marks = offsetsDays.map<TimelineStop>((days) => ({
    kind: 'reminder',
    label: strings.daysBefore(days),
    date: addDays(expiryDate, -days),
    isPast: addDays(expiryDate, -days) < firstDay,
  }));
  if (type === 'passport') {
    const date = underSixMonthsFrom(expiryDate);
    marks.unshift({ kind: 'sixMonths', label: strings.underSixMonths, date, isPast: date < today });
  }
  marks.sort((a, b) => daysBetween(b.date, a.date));

  return {
    next: nextReminder(expiryDate, offsetsDays, firstDay),
    stops: [
      ...marks.filter(({ isPast }) => isPast),
      { kind: 'today', label: strings.today, date: today, isPast: false },
      ...marks.filter(({ isPast }) => !isPast),
      { kind: 'expiry', label: strings.expires, date: expiryDate, isPast: false },
    ],
  };
}
