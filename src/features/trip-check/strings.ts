import { formatDate, type IsoDate } from '@/lib/dates';
import { countOf } from '@/lib/text';

export const strings = {
  title: 'Trip check',
  travellers: 'Who is going?',
  destination: 'Destination',
  arrival: 'Arriving',
  departure: 'Leaving',
  check: 'Check the trip',
  change: 'Change trip',
  scope:
    'This checks what is in your wallet. It doesn’t know who needs a visa, so ask the destination’s authorities.',
  pickSomeone: 'Pick at least one person',
  inThePast: 'Pick today or a later day',
  endsBeforeStart: 'This is before the day you arrive',

  headlines: {
    fine: 'No problem found',
    unchecked: 'Not everything was checked',
    look: 'Something to look at',
    stop: 'Not ready to go yet',
  },
  verdicts: {
    fine: 'No problem found',
    unchecked: 'Not all checked',
    look: 'Look at this',
    stop: 'Will not work',
  },
  steps: {
    renew: 'Plan renewal',
    edit: 'Edit the document',
    addPassport: 'Add a passport',
    markVisaFree: 'Mark as visa-free',
    setRule: 'Enter the limit',
    getPro: 'Count the days with Pro',
    openVisit: 'Open that visit',
    seeDays: 'See the days',
  },
  save: 'Save as a planned visit',
  update: 'Update the planned visit',
  inPlaceOf: (dates: string): string => `Checked in place of the planned visit, ${dates}.`,
  countBoth: 'It is a second trip',
  saved: 'Saved. See it in Visits',
};

/** `name` is a document's, as in "Passport (Canada)", and `limit` is as in "the 90/180 rule". */
export const reasons = {
  noPassport: 'There is no passport for this person. Add it, then check again.',
  lost: (name: string): string => `${name} is marked lost or stolen.`,
  serves: (name: string, expiry: IsoDate): string =>
    `${name} is valid until ${formatDate(expiry)}.`,
  citizen: 'The rules for visitors don’t apply to this citizenship.',
  ownPassportLapsed: (name: string): string =>
    `${name} can’t be used for this trip, and some countries make their citizens enter on it.`,
  idCardOutsideEurope: (name: string): string =>
    `${name} served for an earlier visit. Check that it still does, as no passport will.`,
  noExpiry: (name: string): string => `${name} has no expiry date here, so it can’t be checked.`,
  noDates: (name: string): string => `${name} has no dates here, so it can’t be checked.`,
  expired: (name: string, expiry: IsoDate): string => `${name} expired on ${formatDate(expiry)}.`,
  endsTooSoon: (name: string, expiry: IsoDate): string =>
    `${name} is valid only until ${formatDate(expiry)}, before the trip ends.`,
  threeMonths: (name: string, needed: IsoDate): string =>
    `${name} must be valid until ${formatDate(needed)}: Schengen asks for three months past the trip.`,
  tenYears: (name: string): string =>
    `${name} will be ten years old on arrival. Schengen asks for a newer one.`,
  issueDateUnknown: (name: string): string =>
    `${name} must be under ten years old for Schengen, and its issue date is unknown.`,
  sixMonths: (name: string): string =>
    `${name} will have under six months left. Many countries ask for six.`,

  noVisa: (place: string): string =>
    `The right to enter wasn’t checked: the Wallet has no visa or permit for ${place}.`,
  visaFree: (place: string): string => `You said that no visa is needed for ${place}.`,
  covers: (name: string): string => `${name} covers these dates.`,
  coversWithNext: (name: string): string =>
    `${name} and the one that follows it cover these dates.`,
  ended: (name: string, end: IsoDate): string =>
    `${name} ended on ${formatDate(end)}. A new one may be needed.`,
  endsDuringTrip: (name: string, end: IsoDate): string =>
    `${name} ends on ${formatDate(end)}, during the trip. Check whether that limits the stay or only the entry.`,
  endedWithPassport: (name: string): string =>
    `${name} is electronic, and ended with its passport. Apply for a new one.`,
  olderThanPassport: (name: string): string =>
    `${name} is electronic and older than the passport, so it may have ended with an earlier one.`,
  inLostPassport: (name: string): string => `${name} is in the passport that was lost or stolen.`,
  inOtherPassport: (name: string): string => `${name} is in another passport. Carry both.`,
  startsTooLate: (name: string, start: IsoDate): string =>
    `${name} starts on ${formatDate(start)}, after the trip does.`,
  noEntriesLeft: (name: string): string => `${name} has no entries left.`,
  entriesUnknown: (name: string): string =>
    `${name} has another visit on it, and its number of entries isn’t filled in.`,
  lastEntryInUse: (name: string): string =>
    `${name} has no entry left after the current visit, so leaving Schengen first rules this out.`,
  entryNeededLater: (name: string): string =>
    `${name} has too few entries for both this trip and a later planned visit.`,
  backFromAndorra: (name: string): string =>
    `${name} is for one entry, and coming back from Andorra can count as a second.`,
  notMarkedSchengen: (name: string): string =>
    `${name} isn’t marked as a Schengen visa, so it wasn’t checked.`,

  endsWhileAway: (name: string, end: IsoDate): string =>
    `${name} ends on ${formatDate(end)}, so it won’t serve for coming back.`,
  lostForReturn: (name: string): string =>
    `${name} is marked lost or stolen, and may be needed for coming back.`,

  noLimitKnown: (place: string): string =>
    `The days weren’t checked: no limit has been entered for ${place}.`,
  notCounted: 'The days weren’t checked: other Schengen visits share the same 180 days.',
  noOtherDays: 'No other Schengen visit falls within 180 days.',
  daysLeft: (limit: string, days: number): string =>
    `There is room for ${countOf(days, 'day')} under ${limit}.`,
  within: (limit: string): string => `The trip is within ${limit}.`,
  ifVisitEndsToday: 'That is if the current visit ends today.',
  needsCurrentVisitToEnd: 'Staying on from the current visit until then would go over the limit.',
  tooFewDays: (limit: string, days: number, needed: number): string =>
    `The trip takes ${countOf(needed, 'day')}, and ${limit} leaves ${days || 'none'}.`,
  fitsFrom: (date: IsoDate): string => `It would fit from ${formatDate(date)}.`,
  crowdsLaterTrip: 'This leaves too few days for a later planned visit.',
  residentElsewhere: 'Residents of one Schengen state have 90 days in any 180 in the others.',
};
