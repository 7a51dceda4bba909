import type { TravelDocument } from '@/features/documents/headless';
import { addDays, fromDayNumber, type IsoDate, toDayNumber } from '@/lib/dates';

import type { StayRule, TravelLog, Visit } from '../types';
import { type DaySpan, daysPresent, findOverages } from './daySpans';
import { type StayAllowance, stayAllowance } from './stayAllowance';
import { type StayChart, stayChart } from './stayChart';
import { type StayUsage, stayUsage } from './stayUsage';
import {
  effectiveRule,
  entriesAllowed,
  pooledVisas,
  pooledVisits,
  validityOf,
  visitsOn,
} from './visas';
import { currentVisit, isUnderWayOn, visitState } from './visitDates';

export interface StayAnswer extends StayAllowance {
  /** Today during a visit, and otherwise the day of entry. */
  fromDate: IsoDate;
  isDuringVisit: boolean;
}

export interface StayPanel extends StayUsage {
  rule: StayRule;
  visasPooled: number;
  answer: StayAnswer;
  overages: DaySpan[];
  pastOverageDate: IsoDate | null;
  comingOverageDate: IsoDate | null;
  /** With no visit under way or planned: when the last day used will have left the window. */
  clearDate: IsoDate | null;
  chart: StayChart;
}

const NO_ENTRY_LEFT: StayAllowance = {
  days: 0,
  limit: 'entries',
  lastDateWithoutPlans: null,
  returnDate: null,
};

function likeliestEntry(visits: Visit[], today: IsoDate): IsoDate {
  const planned = visits.find(({ entryDate }) => entryDate > today);
  if (planned) return planned.entryDate;
  return visits.some(({ exitDate }) => exitDate === today) ? addDays(today, 1) : today;
}

function stayAnswer(
  visa: TravelDocument,
  rule: StayRule,
  log: TravelLog,
  today: IsoDate,
  pickedDate: IsoDate | null,
): StayAnswer {
  const visits = pooledVisits(visa, log);
  const current = currentVisit(visits, today);
  if (current) {
    const visaInUse = log.documents.find(({ id }) => id === current.documentId) ?? visa;
    const allowance = stayAllowance(
      { ...rule, ...validityOf(visaInUse, log) },
      visits,
      today,
      today,
    );
    // Today is spent already, even if a planned trip needed it.
    const days = allowance.limit === 'plans' ? Math.max(allowance.days, 1) : allowance.days;
    return { ...allowance, days, fromDate: today, isDuringVisit: true };
  }

  const fromDate =
    pickedDate !== null && pickedDate >= today ? pickedDate : likeliestEntry(visits, today);
  const otherEntries = visitsOn([visa], log).filter(
    (visit) => !isUnderWayOn(visit, fromDate, today),
  );
  const hasEntry = otherEntries.length < entriesAllowed(visa);
  const allowance = hasEntry ? stayAllowance(rule, visits, fromDate, today) : NO_ENTRY_LEFT;
  return { ...allowance, fromDate, isDuringVisit: false };
}

function firstDateOf(span: DaySpan | undefined): IsoDate | null {
  return span ? fromDayNumber(span.first) : null;
}

/**
 * All that the stay panel shows, or null for a visa without a rule. Between visits it answers for
 * `pickedDate`, or else for the likeliest next entry.
 */
export function stayPanel(
  visa: TravelDocument,
  log: TravelLog,
  today: IsoDate,
  pickedDate: IsoDate | null = null,
): StayPanel | null {
  const rule = effectiveRule(visa, log);
  if (!rule) return null;

  const visas = pooledVisas(visa, log);
  const visits = visitsOn(visas, log);
  const spans = daysPresent(visits, today);
  const day = toDayNumber(today);

  const overages = findOverages(rule, spans);
  const overstays = overages.filter(({ first }) => first <= day);
  const overstayInWindow = overstays.find(({ last }) => last > day - rule.windowDays);
  const clearDay = (spans.at(-1)?.last ?? -Infinity) + rule.windowDays;
  const isClearing = clearDay > day && visits.every((visit) => visitState(visit, today) === 'past');

  return {
    ...stayUsage(rule, visits, today),
    rule,
    visasPooled: visas.length,
    answer: stayAnswer(visa, rule, log, today, pickedDate),
    overages,
    pastOverageDate: firstDateOf(overstayInWindow ?? overstays.at(-1)),
    comingOverageDate: firstDateOf(overages.find(({ first }) => first > day)),
    clearDate: isClearing ? fromDayNumber(clearDay) : null,
    chart: stayChart(rule, spans, overages, day),
  };
}
