import { documentNoun, type TravelDocument } from '@/features/documents/headless';
import { addDays, addMonths, type IsoDate } from '@/lib/dates';
import type { Services } from '@/lib/services';

import type { Plan, PlanInput } from '../types';
import { RENEWAL_TEMPLATES } from './renewalTemplates';

// The time allowed for a renewal that should have begun already.
const DAYS_WHEN_LATE = 28;
// The first of these that is still ahead is suggested.
const REMINDER_DAYS_BEFORE_TARGET = [90, 30, 7];

export function blankPlan(profileId: string): PlanInput {
  return {
    kind: 'standalone',
    documentId: null,
    profileId,
    title: '',
    targetDate: null,
    remindAt: null,
    notes: '',
    steps: [],
    attachments: [],
  };
}

function earlier(one: IsoDate, other: IsoDate): IsoDate {
  return one < other ? one : other;
}

function later(one: IsoDate, other: IsoDate): IsoDate {
  return one > other ? one : other;
}

function usualTarget({ type, expiryDate }: TravelDocument, today: IsoDate): IsoDate {
  const soon = addDays(today, DAYS_WHEN_LATE);
  if (expiryDate === null || expiryDate < today) return soon;

  const inGoodTime = addMonths(expiryDate, -RENEWAL_TEMPLATES[type].monthsEarly);
  return later(inGoodTime, earlier(soon, expiryDate));
}

function usualReminder(targetDate: IsoDate, today: IsoDate): IsoDate | null {
  const dates = REMINDER_DAYS_BEFORE_TARGET.map((days) => addDays(targetDate, -days));
  return dates.find((date) => date > today) ?? null;
}

/** A renewal to start from. `neededBy`, such as a trip's first day, brings its target forward. */
export function renewalDraft(
  { clock, random }: Pick<Services, 'clock' | 'random'>,
  document: TravelDocument,
  neededBy?: IsoDate,
): PlanInput {
  const today = clock.today();
  const usual = usualTarget(document, today);
  const targetDate = later(today, earlier(usual, neededBy ?? usual));

  return {
    ...blankPlan(document.profileId),
    kind: 'renewal',
    documentId: document.id,
    title: `Renew ${documentNoun(document)}`,
    targetDate,
    remindAt: usualReminder(targetDate, today),
    steps: RENEWAL_TEMPLATES[document.type].steps.map((text) => ({
      id: random.id(),
      text,
      done: false,
    })),
  };
}

/** A plan's dates for an earlier target. A reminder that would then come too late moves with it. */
export function broughtForward(
  { remindAt }: Pick<Plan, 'remindAt'>,
  targetDate: IsoDate,
  today: IsoDate,
): Pick<Plan, 'targetDate' | 'remindAt'> {
  const isTooLate = remindAt !== null && remindAt >= targetDate;
  return { targetDate, remindAt: isTooLate ? usualReminder(targetDate, today) : remindAt };
}

export function findOpenRenewal(plans: Plan[], documentId: string): Plan | undefined {
  return plans.find((plan) => plan.documentId === documentId && plan.status === 'open');
}
