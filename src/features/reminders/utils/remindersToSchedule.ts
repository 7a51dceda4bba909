import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { strings } from '../strings';
import type { Reminder } from '../types';

const OPEN_THE_APP: Omit<Reminder, 'at'> = {
  id: 'open-the-app',
  documentId: null,
  planId: null,
  link: '/reminders',
  words: () => ({ title: strings.noteTitle, body: strings.noteBody }),
};

/** Each document's and plan's next reminder, then the others. Both groups stay in date order. */
function nextOnesFirst(coming: Reminder[]): Reminder[] {
  const served = new Set<string | null>();
  const next: Reminder[] = [];
  const later: Reminder[] = [];
  for (const reminder of coming) {
    const owner = reminder.documentId ?? reminder.planId;
    (served.has(owner) ? later : next).push(reminder);
    served.add(owner);
  }
  return [...next, ...later];
}

/** A week before the first one left out, or with as much warning as there is still time for. */
function noteBefore(leftOut: Reminder[], now: Date): Reminder[] {
  for (const { at } of leftOut) {
    const noteAt = [subDays(at, 7), subDays(at, 1), subMinutes(at, 1)].find((time) => time > now);
    if (noteAt) return [{ ...OPEN_THE_APP, at: noteAt }];
  }
  return [];
}

/** What the system should hold, most needed first, given all reminders in date order. */
export function remindersToSchedule(reminders: Reminder[], now: Date, limit: number): Reminder[] {
  const coming = reminders.filter(({ at }) => at > now);
  const ranked = nextOnesFirst(coming);
  if (ranked.length <= limit) return ranked;

  const chosen = new Set(ranked.slice(0, limit - 1));
  const leftOut = coming.filter((reminder) => !chosen.has(reminder));
  return [...noteBefore(leftOut, now), ...chosen];
}
