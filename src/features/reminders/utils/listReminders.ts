import type { Plan } from '@/features/plans/headless';
import { addDays, formatDate, formatSpan, type IsoDate, toDayNumber, toIsoDate } from '@/lib/dates';

import { strings } from '../strings';
import type { Expiry, Reminder, ReminderSources, ReminderWords } from '../types';
import { documentName, listExpiries, whose } from './expiries';
import { reminderTime } from './reminderTimes';

function expiryWords({ name, expiryDate }: Expiry, daysBefore: number): ReminderWords {
  const timeLeft = formatSpan(addDays(expiryDate, -daysBefore), expiryDate);
  return { title: name, body: strings.expiryBody(timeLeft, formatDate(expiryDate)) };
}

function expiryReminders(expiry: Expiry, lastDay: number): Reminder[] {
  const { documentId, expiryDate, offsetsDays } = expiry;
  const expiryDay = toDayNumber(expiryDate);
  return offsetsDays
    .filter((days) => expiryDay - days <= lastDay)
    .map((days) => ({
      id: `${documentId}/${expiryDate}/${days}`,
      documentId,
      planId: null,
      at: reminderTime(expiryDate, days),
      link: `/document/${documentId}`,
      words: () => expiryWords(expiry, days),
    }));
}

// A plan's own title is free text that may hold a number, and a notification bypasses the lock.
function planWords(plan: Plan, { documents, profiles }: ReminderSources): ReminderWords {
  const document = documents.find(({ id }) => id === plan.documentId);
  const target = plan.targetDate ? strings.planTarget(formatDate(plan.targetDate)) : '';
  return {
    title: document
      ? documentName(document, profiles)
      : strings.planName(whose(plan.profileId, profiles)),
    body: `${strings.planBody[plan.kind]} ${target}`.trim(),
  };
}

function planReminders(plan: Plan, sources: ReminderSources): Reminder[] {
  if (plan.status !== 'open' || plan.remindAt === null) return [];
  return [
    {
      id: `${plan.id}/${plan.remindAt}`,
      documentId: null,
      planId: plan.id,
      // The instant was 09:00 where it was chosen, which may be the middle of the night here.
      at: reminderTime(toIsoDate(new Date(plan.remindAt)), 0),
      link: `/plan/${plan.id}`,
      words: () => planWords(plan, sources),
    },
  ];
}

/** The day by which more than `count` documents will have had their next reminder, if it comes. */
function dayWhenFull(expiries: Expiry[], today: IsoDate, count: number): number {
  const firstDay = toDayNumber(today) + 1;
  const nextDays = expiries.map(({ expiryDate, offsetsDays }) => {
    const expiryDay = toDayNumber(expiryDate);
    return Math.min(
      ...offsetsDays.map((days) => expiryDay - days).filter((day) => day >= firstDay),
    );
  });
  return (
    nextDays
      .filter(Number.isFinite)
      .sort((a, b) => a - b)
      .at(count) ?? Infinity
  );
}

/**
 * The reminders of documents and open plans, past ones too, earliest first. With more documents
 * than the phone has `slots`, it stops where no later reminder of theirs could get one.
 */
export function listReminders(sources: ReminderSources, today: IsoDate, slots: number): Reminder[] {
  const expiries = listExpiries(sources);
  const lastDay = dayWhenFull(expiries, today, slots);
  return [
    ...expiries.flatMap((expiry) => expiryReminders(expiry, lastDay)),
    ...sources.plans.flatMap((plan) => planReminders(plan, sources)),
  ].sort((a, b) => a.at.getTime() - b.at.getTime());
}
