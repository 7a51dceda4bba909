import { formatDate, type IsoDate } from '@/lib/dates';
import { countOf } from '@/lib/text';

import type { RollingLimit } from '../types';

function ruleName({ maxDays, windowDays }: RollingLimit): string {
  return `${maxDays}/${windowDays} rule`;
}

export const stayStrings = {
  rule: 'Stay rule',
  ruleInWords: ({ maxDays, windowDays }: RollingLimit): string =>
    `${countOf(maxDays, 'day')} in any ${windowDays}`,
  used: 'Used',
  remaining: 'Remaining',
  projected: 'Projected',
  pooled: (visas: number): string =>
    visas > 1
      ? `Days are pooled across ${visas} Schengen visas`
      : 'Days are pooled across a person’s Schengen visas',
  disclaimer: 'This is an estimate from what you logged. The border authority’s count decides.',

  offerTitle: 'Know when to leave',
  offerMessage:
    'A stay rule counts used, remaining and projected days, gives the day to leave by, and warns before a trip goes over.',
  seePro: 'Get stay rules with Pro',
  useSchengenRule: 'Use the 90/180 rule',
  setRule: 'Set a stay rule',
  setOtherRule: 'Set another rule',

  enterOn: 'Enter on',
  leaveBy: (day: string): string => `Leave by ${day}`,
  leaveToday: 'Leave today',
  overLimit: 'Over the limit',
  overLimitReason: (rule: RollingLimit): string =>
    `This visit has run past the ${ruleName(rule)}. If it has ended, add its exit date.`,
  outsideVisa: 'Outside the visa',
  outsideVisaReason: 'The visa is not valid today. If this visit has ended, add its exit date.',
  stayUpTo: (days: number): string => `Stay up to ${countOf(days, 'day')}`,
  returnFrom: (day: string): string => `Return from ${day}`,
  enterFrom: (day: string): string => `Enter from ${day}`,
  noDaysLeft: 'No days left',
  noEntriesLeft: 'No entries left',
  moreDays: (days: number): string => countOf(days, 'more day'),
  lastDay: 'The last day',
  until: (date: IsoDate): string => `Until ${formatDate(date)}`,
  setByRule: (rule: RollingLimit): string => `set by the ${ruleName(rule)}.`,
  setByVisaEnd: 'set by the visa’s end.',
  setByPlans: (rule: RollingLimit, otherwise: IsoDate): string =>
    `to keep planned trips within the ${ruleName(rule)}. Without them: ${formatDate(otherwise)}.`,
  noDaysByRule: (rule: RollingLimit): string =>
    `The ${ruleName(rule)} leaves no days on this date.`,
  noDaysBecause: {
    plans: 'Planned trips need all the days left on this date.',
    visaStart: 'The visa is not yet valid on this date.',
    visaEnd: 'The visa ends before this date.',
    entries: 'Logged visits use every entry that this visa allows.',
  },

  nearLimit: 'Close to the limit',
  usedOf: (used: number, maxDays: number): string => `${used} of ${maxDays} days are used.`,
  comingOverage: (date: IsoDate): string => `Over the limit from ${formatDate(date)}`,
  comingOverageMessage: (maxDays: number): string =>
    `Your plans take the count past ${maxDays} days. Shorten or move a trip.`,
  pastOverage: (date: IsoDate): string => `Overstay from ${formatDate(date)}`,
  pastOverageMessage: 'The logged visits went over the limit. Check their dates.',
  withinLimit: 'Within the limit',
  peak: (peak: number, maxDays: number): string => `The count peaks at ${peak} of ${maxDays} days.`,

  chartTitle: 'Days used over time',
  chartLimit: (maxDays: number): string => `Limit ${maxDays}`,
  chartToday: (used: number): string => `${used} today`,
  chartKey: { logged: 'Logged', planned: 'Planned', over: 'Over the limit' },
  chartNow: (used: number, { maxDays, windowDays }: RollingLimit): string =>
    `${used} of ${maxDays} days used in the last ${windowDays}.`,
  chartPeak: (days: number, date: IsoDate): string =>
    `Plans take it to ${days} on ${formatDate(date)}.`,
  chartOver: (date: IsoDate): string => `It passes the limit on ${formatDate(date)}.`,
  chartClear: (date: IsoDate): string => `It is back to 0 on ${formatDate(date)}.`,

  schengenPreset: 'Schengen 90/180',
  limitSection: 'Limit',
  limitNote: 'The window rolls forward each day. Entry and exit days both count.',
  maxDays: 'Days allowed',
  windowDays: 'Window in days',
  validitySection: 'Validity',
  validityNote:
    'Only needed where a stay must start later or end sooner than the visa’s own dates. Days outside still count.',
  validFrom: 'Valid from',
  validTo: 'Valid to',
  asOnVisa: (date: string): string => `${date}, as on the visa`,
  removeRule: 'Remove rule',
  removeTitle: 'Remove this stay rule?',
  removeMessage: 'The visits are kept.',
  badDayCount: (most: number): string => `Enter a whole number from 1 to ${most}`,
  windowTooShort: 'The window must be longer than the days allowed',
  endsBeforeStart: 'This is before the first valid day',
};
