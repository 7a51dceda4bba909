import { formatDate, type IsoDate } from '@/lib/dates';
import { countOf } from '@/lib/text';

import type { Deadline, RollingLimit } from '../types';

const MAY_LIMIT_ONLY_ENTRY = 'That may limit only the entry: the date given at the border decides.';

export const stayStrings = {
  used: 'Used',
  remaining: 'Remaining',
  projected: 'Projected',
  daysComeBack: (days: number): string =>
    `The remaining days include ${days} that you get back as older visits stop counting.`,
  disclaimer: 'This is an estimate from what you logged. The border authority’s count decides.',

  inPlace: (place: string): string => `In ${place}`,
  leaveBy: (day: string): string => `Leave by ${day}`,
  leaveToday: 'Leave today',
  visaEnds: (day: string): string => `Visa ends ${day}`,
  mayLimitOnlyEntry: MAY_LIMIT_ONLY_ENTRY,
  daysOver: (days: number): string => `${countOf(days, 'day')} over`,
  lastDayWas: ({ date, setBy }: Deadline): string =>
    `The last day was ${formatDate(date)}, set by ${setBy}. If this visit has ended, add its exit date.`,
  moreDays: (days: number, setBy: string): string =>
    `${days === 0 ? 'The last day' : countOf(days, 'more day')}, set by ${setBy}.`,
  atTheLatest: (setBy: string): string => `At the latest, set by ${setBy}.`,
  dayOfStay: (day: number): string => `Day ${day}`,
  lengthUnknown: 'How long this stay may last isn’t known.',
  limitUncounted: 'Without Pro, the limit you entered isn’t counted and sends no reminder.',
  schengenUncounted: 'Schengen allows 90 days in any 180, which Pro counts.',
  noLimit: {
    citizen: 'Citizens have no limit here.',
    resident: 'Residents have no limit at home.',
    residentElsewhere:
      'Residents of one Schengen state have 90 days in any 180 in the others. Those aren’t counted here.',
  },
  addAllowedUntil: 'Add the date given at the border',
  changeDates: 'Change the dates',
  reminderReason: ({ kind, setBy }: Deadline): string =>
    kind === 'entryEnd'
      ? `The visa ends then. ${MAY_LIMIT_ONLY_ENTRY}`
      : `The day is set by ${setBy}.`,

  nextTrip: 'Next trip',
  tomorrow: 'tomorrow',
  inTime: (span: string): string => `in ${span}`,
  lastTrip: (visit: string): string => `The last trip: ${visit}.`,
  usedShort: (used: number, maxDays: number): string => `${used} of ${maxDays} days used`,
  notTravelling: 'Not on a trip',

  wallet: {
    leaveBy: (day: string): string => `leave by ${day}`,
    leaveByOrSooner: (day: string): string => `leave by ${day}, maybe sooner`,
    visaEnds: (day: string): string => `visa ends ${day}`,
    day: (day: number): string => `day ${day}`,
    haveYouLeft: (place: string): string => `Have you left ${place}?`,
    lastDayWas: (date: IsoDate, names?: string): string =>
      `${names ? `${names}: the` : 'The'} last day was ${formatDate(date)}.`,
  },

  enterOn: 'Enter on',
  stayUpTo: (days: number): string => `Stay up to ${countOf(days, 'day')}`,
  until: ({ date, setBy }: Deadline): string => `Until ${formatDate(date)}, set by ${setBy}.`,
  noDaysLeft: 'No days left',
  noDaysBecause: (setBy: string): string => `On this date, because of ${setBy}.`,
  noLastDay: {
    citizen: { figure: 'No limit', detail: 'Citizens have no limit here.' },
    resident: { figure: 'No limit', detail: 'A resident’s days aren’t counted.' },
    noVisa: {
      figure: 'No visa for this day',
      detail: 'No visa here is both valid on this date and has an entry left.',
    },
    unknown: {
      figure: 'Limit not known',
      detail: 'Enter it below, and Stampfold gives the day to leave by.',
    },
  },

  planner: 'When can I go?',
  plannerForSeveral: 'When can we go?',
  plannerDays: 'Length in days',
  startFrom: (date: IsoDate): string => `From ${formatDate(date)}`,
  startToday: 'From today',
  forDays: (days: number): string => `For ${countOf(days, 'day')}`,
  allBack: (maxDays: number): string => `For the full ${maxDays} days`,
  ifVisitEndsToday: 'That is if the current visit ends today.',

  nearLimit: 'Close to the limit',
  usedOf: (used: number, maxDays: number): string => `${used} of ${maxDays} days are used.`,
  comingOverage: {
    title: (date: IsoDate): string => `Over the limit from ${formatDate(date)}`,
    message: (visit: string, setBy: string): string =>
      `${visit}, runs past ${setBy}. Shorten or move a trip.`,
  },
  pastOverage: {
    title: (date: IsoDate): string => `Overstay from ${formatDate(date)}`,
    message: (visit: string, setBy: string): string =>
      `${visit}, ran past ${setBy}. Check its dates.`,
  },

  chartTitle: 'Days used over time',
  chartLimit: (maxDays: number): string => `Limit ${maxDays}`,
  chartToday: (used: number): string => `${used} today`,
  chartKey: { logged: 'Logged', planned: 'Planned', over: 'Over the limit' },
  chartNow: (used: number, { maxDays, windowDays }: RollingLimit): string =>
    `${used} of ${maxDays} days used in the last ${windowDays}.`,
  chartPeak: (days: number, date: IsoDate): string =>
    `Plans take it to ${days} on ${formatDate(date)}.`,
};
