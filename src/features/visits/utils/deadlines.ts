import {
  addDays,
  addMonths,
  addYears,
  fromDayNumber,
  type IsoDate,
  toDayNumber,
} from '@/lib/dates';

import { limitNames } from '../strings';
import type {
  Deadline,
  Journey,
  Permission,
  RollingLimit,
  StayRule,
  Traveller,
  Visit,
} from '../types';
import { clipSpans, type DaySpan, daysIn, daysPresent } from './daySpans';
import { SCHENGEN } from './places';
import { admitsTo, hasDates, isCitizen, isValidOn, residencesOn, visaFreeRuleOn } from './rights';
import { isMadeOn, type Stay } from './stays';
import { SCHENGEN_LIMIT } from './stayUsage';
import { termsOf } from './terms';

/** Of equals, the first. */
export function earliest(deadlines: Deadline[]): Deadline | null {
  return deadlines.reduce<Deadline | null>(
    (first, deadline) => (first && first.date <= deadline.date ? first : deadline),
    null,
  );
}

export function deadlineBefore(overage: DaySpan, limit: RollingLimit): Deadline {
  return {
    date: fromDayNumber(overage.first - 1),
    kind: 'length',
    setBy: limitNames.rolling(limit),
  };
}

/** The day before the same date, or the last day of a month that has no such date. */
function lastDateOfMonths(entryDate: IsoDate, months: number): IsoDate {
  const later = addMonths(entryDate, months);
  return later.slice(-2) === entryDate.slice(-2) ? addDays(later, -1) : later;
}

function eachVisitDeadline(rule: StayRule | undefined, entryDate: IsoDate): Deadline | null {
  if (rule?.daysPerVisit) {
    const date = addDays(entryDate, rule.daysPerVisit - 1);
    return { date, kind: 'length', setBy: limitNames.eachVisit(rule) };
  }
  if (rule?.monthsPerVisit) {
    const date = lastDateOfMonths(entryDate, rule.monthsPerVisit);
    return { date, kind: 'length', setBy: limitNames.eachVisit(rule) };
  }
  return null;
}

/** A Schengen visa that says 90 means 90 in any 180, however many years it runs. */
function daysAllowedOn({ document: { daysAllowed }, place }: Permission): number | null {
  return place === SCHENGEN && (daysAllowed ?? 0) >= SCHENGEN_LIMIT.maxDays ? null : daysAllowed;
}

/** Outside Schengen, a visa that runs for years gives its days for each stay, as China's does. */
function givesDaysForEachStay({ document: { expiryDate }, place, validFrom }: Permission): boolean {
  if (place === SCHENGEN || !validFrom || !expiryDate) return false;
  return expiryDate > addYears(validFrom, 1);
}

function daysSpentBefore(date: IsoDate, visa: Permission, visits: Visit[], today: IsoDate): number {
  if (givesDaysForEachStay(visa)) return 0;
  const onVisa = visits.filter((visit) => isMadeOn(visa, visit));
  return daysIn(clipSpans(daysPresent(onVisa, today), -Infinity, toDayNumber(date) - 1));
}

function ownDeadlines(
  visa: Permission,
  visits: Visit[],
  from: IsoDate,
  today: IsoDate,
): Deadline[] {
  const deadlines: Deadline[] = [];
  const allowed = daysAllowedOn(visa);
  if (allowed !== null) {
    const left = allowed - daysSpentBefore(from, visa, visits, today);
    const date = addDays(from, Math.max(0, left) - 1);
    deadlines.push({ date, kind: 'length', setBy: limitNames.visaDays(allowed) });
  }
  if (visa.validTo !== null) {
    deadlines.push({
      date: visa.validTo,
      kind: visa.place === SCHENGEN ? 'documentEnd' : 'entryEnd',
      setBy: visa.document.type === 'visa' ? limitNames.visaEnd : limitNames.permitEnd,
    });
  }
  return deadlines;
}

function canTakeOver(next: Permission, country: string, date: IsoDate): boolean {
  const isAtHand = next.ending === null || next.ending === 'replaced';
  const needsNoEntry = next.place === SCHENGEN || next.isResidence;
  return (
    isValidOn(next, date) && isAtHand && needsNoEntry && hasDates(next) && admitsTo(next, country)
  );
}

/** The limits of a visa, or of the last of those that take over from it without a day's gap. */
export function visaDeadlines(
  { permissions, visits }: Pick<Traveller, 'permissions' | 'visits'>,
  visa: Permission,
  { country, entryDate }: Pick<Journey, 'country' | 'entryDate'>,
  today: IsoDate,
): Deadline[] {
  const deadlines = ownDeadlines(visa, visits, entryDate, today);
  const lastDate = earliest(deadlines)?.date;
  const others = permissions.filter((held) => held !== visa && held.place === visa.place);
  if (!lastDate || others.length === 0) return deadlines;

  const nextDate = lastDate < entryDate ? entryDate : addDays(lastDate, 1);
  const next = others.find((held) => canTakeOver(held, country, nextDate));
  if (!next) return deadlines;
  return visaDeadlines(
    { permissions: others, visits },
    next,
    { country, entryDate: nextDate },
    today,
  );
}

/** Every limit on one leg of a stay, but for a rolling count and the passport. */
export function deadlinesOf(
  traveller: Traveller,
  stay: Stay,
  visit: Visit,
  today: IsoDate,
): Deadline[] {
  if (isCitizen(traveller, visit.country)) return [];
  const allowedUntil = stay.filter((leg) => leg.allowedUntil).at(-1)?.allowedUntil;
  if (allowedUntil) return [{ date: allowedUntil, kind: 'length', setBy: limitNames.allowedUntil }];

  const { permission, rule } = termsOf(traveller, visit);
  const deadlines = permission ? visaDeadlines(traveller, permission, visit, today) : [];
  const eachVisit = eachVisitDeadline(rule, stay[0].entryDate);
  if (eachVisit) deadlines.unshift(eachVisit);
  if (!permission && rule?.validTo) {
    deadlines.push({ date: rule.validTo, kind: 'documentEnd', setBy: limitNames.ruleEnd });
  }

  if (!traveller.permissions.some(({ isResidence }) => isResidence)) return deadlines;

  // No limit binds someone who is by then a resident, or a former resident who needs no visa.
  return deadlines.filter(({ date }) => {
    const nextDate = addDays(date, 1);
    if (residencesOn(traveller, visit.country, nextDate).length > 0) return false;
    const isFormerResident = permission?.isResidence === true && date < today;
    return !isFormerResident || !visaFreeRuleOn(traveller, permission.place, nextDate);
  });
}
