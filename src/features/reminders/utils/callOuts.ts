import { byId } from '@/features/documents/headless';
import {
  addDays,
  daysBetween,
  deviceTimeZone,
  firstReminderDay,
  type IsoDate,
  type IsoInstant,
} from '@/lib/dates';

import type { CallOut, Deadline, ReminderSources } from '../types';
import { expiryDeadlines, planDeadlines, tenYearDeadlines } from './deadlines';

/** The user has seen a deadline's warnings from before a day. It ends if the date changes. */
export interface SeenMark extends Pick<Deadline, 'documentId' | 'planId' | 'date'> {
  id: string;
  seenBefore: IsoDate;
}

const DAY_AFTER = -1;

export function markId({ kind, subjectId }: Deadline): string {
  return `${kind}/${subjectId}`;
}

/** The latest that has come of its reminder days and the day after its date. */
function latestWarningDay(
  { kind, date, offsetsDays }: Deadline,
  firstDay: IsoDate,
): IsoDate | null {
  const canLapse = kind !== 'plan' && offsetsDays.length > 0;
  const daysLeft = daysBetween(firstDay, date);
  const warnings = canLapse ? [...offsetsDays, DAY_AFTER] : offsetsDays;
  const daysBefore = warnings.filter((days) => days > daysLeft).at(-1);
  return daysBefore === undefined ? null : addDays(date, -daysBefore);
}

function isAfterReminderOn(day: IsoDate, moment: IsoInstant, timeZone: string): boolean {
  // Reading a zone's clock is slow, and no zone is more than a day from UTC.
  const daysLater = daysBetween(day, moment.slice(0, 10));
  if (Math.abs(daysLater) > 1) return daysLater > 0;
  return firstReminderDay(new Date(moment), timeZone) > day;
}

/** What has fallen due unseen, as a notification may be lost or swiped away. Soonest date first. */
export function findCallOuts(sources: ReminderSources, marks: SeenMark[], now: Date): CallOut[] {
  const timeZone = deviceTimeZone();
  const firstDay = firstReminderDay(now, timeZone);
  const documents = byId(sources.documents);
  // A flight west takes the date back by a day. A later mark was made by a wrong clock.
  const soundMarks = byId(marks.filter(({ seenBefore }) => seenBefore <= addDays(firstDay, 1)));

  function reasonFor(deadline: Deadline, warningDay: IsoDate): CallOut['reason'] | null {
    const mark = soundMarks.get(markId(deadline));
    if (mark?.date === deadline.date && mark.seenBefore > warningDay) return null;

    // A moment in the future was stored by a wrong clock too, and tells nothing.
    const isAfterWarning = (moment: IsoInstant): boolean =>
      new Date(moment) <= now && isAfterReminderOn(warningDay, moment, timeZone);

    const document = deadline.kind === 'expiry' && documents.get(deadline.subjectId);
    const isLastReminder = daysBetween(warningDay, deadline.date) === deadline.offsetsDays.at(-1);
    if (document && isLastReminder && isAfterWarning(document.updatedAt)) return 'tooLate';
    if (document && isAfterWarning(document.createdAt)) return null;
    return warningDay > deadline.date ? 'passed' : 'due';
  }

  const expiries = expiryDeadlines(sources);
  const unexpired = expiries.filter(({ date }) => date >= firstDay);
  return [...expiries, ...tenYearDeadlines(unexpired, sources.documents), ...planDeadlines(sources)]
    .flatMap((deadline) => {
      const warningDay = latestWarningDay(deadline, firstDay);
      const reason = warningDay === null ? null : reasonFor(deadline, warningDay);
      return reason ? { ...deadline, reason } : [];
    })
    .sort((a, b) => daysBetween(b.date, a.date));
}
