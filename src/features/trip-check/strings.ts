import { formatDate, type IsoDate } from '@/lib/dates';
import { countOf } from '@/lib/text';

export const strings = {
  title: 'Trip check',
  question: 'Can we all go?',
  questionForOne: 'Can I go?',
  travellers: 'Who is going?',
  destination: 'Destination',
  arrival: 'Arriving',
  departure: 'Leaving',
  check: 'Check the trip',
  change: 'Change trip',
  scope:
    'This checks the documents in your wallet. It doesn’t know who needs a visa, so ask the destination’s authorities.',
  countDays: 'Count earlier visits too',
  countDaysNote: 'They use up Schengen’s 90 days in 180',
  pickSomeone: 'Pick at least one person',
  pickDate: 'Pick a date',
  inThePast: 'Pick today or a later day',
  endsBeforeStart: 'This is before the day you arrive',

  headlines: {
    fine: 'No problem found',
    look: 'Something to look at',
    stop: 'Not ready to go yet',
  },
  verdicts: { fine: 'No problem found', look: 'Look at this', stop: 'Will not work' },
  steps: { renew: 'Plan renewal', edit: 'Add the date', visits: 'See visits' },
  saveVisit: 'Save as a planned visit',
  saveVisaFree: 'Save as a visa-free visit',
  saved: 'Saved as a planned visit',
};

/** `name` is a document's, as in "Passport (Canada)". */
export const reasons = {
  noPassport: 'There is no passport in this profile. Add it, then check again.',
  serves: (name: string, expiry: IsoDate): string =>
    `${name} serves. It is valid until ${formatDate(expiry)}.`,
  citizen: 'The rules for visitors don’t apply to this citizenship.',
  ownPassportLapsed: (name: string): string =>
    `${name} won’t last the trip, and some countries make their citizens enter on it.`,
  idCard: (name: string): string =>
    `${name} serves within Europe. Coming from anywhere else takes a valid passport.`,
  noExpiry: (name: string): string => `${name} has no expiry date here, so it can’t be checked.`,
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
  covers: (name: string): string => `${name} covers these dates.`,
  coversOtherStates: (name: string): string =>
    `${name} allows 90 days in 180 in other Schengen states. Those days aren’t counted here.`,
  ended: (name: string, end: IsoDate): string =>
    `${name} ended on ${formatDate(end)}. A new one may be needed.`,
  startsTooLate: (name: string, start: IsoDate): string =>
    `${name} starts on ${formatDate(start)}, after the trip does.`,
  noEntriesLeft: (name: string): string => `${name} has no entries left.`,
  entryNeededLater: (name: string): string =>
    `${name} has too few entries for both this trip and a later planned visit.`,
  notMarkedSchengen: (name: string): string =>
    `${name} isn’t marked as a Schengen visa, so it wasn’t checked.`,
  daysLeft: (allowed: number): string => `The stay rule allows up to ${countOf(allowed, 'day')}.`,
  daysLeftAfterToday: (allowed: number): string =>
    `The stay rule allows up to ${countOf(allowed, 'day')}, if the current visit ends today.`,
  tooFewDays: (allowed: number, needed: number): string =>
    `The stay rule allows ${countOf(allowed, 'day')}, and the trip takes ${needed}.`,
  tooLongForSchengen: (most: number, needed: number): string =>
    `Schengen allows visitors ${most} days, and the trip takes ${needed}.`,
  crowdsLaterTrip: (allowed: number): string =>
    `Staying over ${countOf(allowed, 'day')} puts a later planned visit over the limit.`,
};
