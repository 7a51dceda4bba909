import { daysBetween, formatSpan, type IsoDate } from '@/lib/dates';
import { LATEST_DATE } from '@/shared/schemas';
import type { Tone } from '@/shared/theme';

import { strings } from '../strings';
import type { Plan, PlanStatus, Step } from '../types';

type Timing = Pick<Plan, 'status' | 'targetDate'>;

const STATUS_TONES: Record<PlanStatus, Tone> = {
  open: 'planned',
  done: 'valid',
  archived: 'textQuiet',
};

export function isOverdue({ status, targetDate }: Timing, today: IsoDate): boolean {
  return status === 'open' && targetDate !== null && targetDate < today;
}

export function statusBadge(plan: Timing, today: IsoDate): { label: string; tone: Tone } {
  if (isOverdue(plan, today)) return { label: strings.overdue, tone: 'expired' };
  return { label: strings.statuses[plan.status], tone: STATUS_TONES[plan.status] };
}

/** "28 days to go" */
export function describeTimeLeft(targetDate: IsoDate, today: IsoDate): string {
  if (targetDate === today) return strings.dueToday;
  if (targetDate < today) return strings.timeOver(formatSpan(targetDate, today));
  return strings.timeLeft(formatSpan(today, targetDate));
}

export function progressOf(steps: Step[]): { label: string; fraction: number } {
  const done = steps.filter((step) => step.done).length;
  return { label: strings.progress(done, steps.length), fraction: done / (steps.length || 1) };
}

/** Sorts dates, with a missing one last. */
export function soonestFirst(one: IsoDate | null, other: IsoDate | null): number {
  return daysBetween(other ?? LATEST_DATE, one ?? LATEST_DATE);
}
