import { formatDate, type IsoDate } from '@/lib/dates';
import { countOf } from '@/lib/text';

export const strings = {
  title: 'Visits',
  tripCheck: 'Trip check',
  schengenArea: 'Schengen area',
  states: { past: 'Past visit', current: 'Current visit', planned: 'Planned visit' },
  planned: 'Planned',
  hereNow: 'Here now',
  overLimit: 'Over limit',
  since: (date: string): string => `Since ${date}`,
  until: (date: string): string => `Until ${date}`,
  leftToday: 'Log exit today',
  exitLogged: 'Exit logged for today',
  showEarlier: 'Show earlier visits',
  noVisitsYet: 'No visits yet',
  allVisits: (count: number): string => `See all ${count} visits`,
  daysAndRule: 'Days and stay rule',
  daysByCountry: 'Days by country',
  countriesSoFar: (count: number): string => `${countOf(count, 'country', 'countries')} so far`,
  daysIn: (year: number): string => `Days in ${year}`,
  plannedDays: (days: number): string => `${countOf(days, 'day')} planned`,
  daysNote: 'Entry and exit days both count, so a day of travel can count in two countries.',
  shareDays: 'Share as text',
  schengenQuestion: {
    title: (country: string): string => `Is the visa from ${country} a short-stay Schengen visa?`,
    message: 'If so, it’s valid in every Schengen country.',
    yes: 'Yes, it is',
    no: 'No',
  },
  tenYearRule: {
    title: (date: IsoDate, today: IsoDate): string =>
      `Schengen ${date < today ? 'accepted' : 'accepts'} it until ${formatDate(date)}`,
    message: 'A visitor’s passport must be under ten years old on the day of entry.',
  },

  art: {
    past: { top: 'Been', bottom: 'there' },
    current: { top: 'Here', bottom: 'now' },
    planned: { top: 'Going', bottom: 'next' },
  },
  emptyTitle: 'Every trip gets a stamp',
  noVisitsMessage: 'Add a past, current or planned visit to any country, with a visa or without.',
  noPassportMessage: 'A visit is logged on a passport, an ID card or a visa, so add one first.',
  addPassport: 'Add a passport',

  addVisit: 'Add visit',
  importTrips: 'Import trips',
  newVisit: 'New visit',
  editVisit: 'Edit visit',
  country: 'Country',
  entryDate: 'Entry date',
  exitDate: 'Exit date',
  stillThere: 'Still there',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  whoWent: 'Who went?',
  whoIsGoing: 'Who is going?',
  changeFor: 'Change it for',
  everyone: 'Everyone',
  together: {
    left: 'Did everyone leave today?',
    allowedUntil: 'Was everyone given this date?',
    message: (names: string): string => `${names} are on this trip.`,
    everyone: 'Yes, everyone',
    only: (name: string): string => `Only ${name}`,
  },
  madeOn: 'Logged on',
  madeOnFor: (name: string): string => `Logged on · ${name}`,
  allowedUntil: 'Allowed until',
  allowedUntilHint: 'The date given at the border, if any: a stamp, an I-94 or an extension.',
  note: 'Note',
  noteHint: 'It is shown under the stamp.',
  save: 'Save',
  notSaved: 'Not saved',
  endOpenVisit: (date: IsoDate): string => `End it on ${formatDate(date)}, and save`,
  checkTrip: 'Check this trip',
  deleteVisit: 'Delete visit',
  deleteTitle: (name: string, country: string): string => `Delete ${name}’s visit to ${country}?`,
  deleteForSeveral: (names: string, country: string): string =>
    `Delete the visit to ${country} for ${names}?`,
  deleteMessage: (dates: string): string => `${dates}. Its days will no longer be counted.`,
  deleted: 'Visit deleted',

  pickSomeone: 'Pick at least one person',
  exitBeforeEntry: 'The exit is before the entry',
  allowedBeforeEntry: 'This is before the entry',
  plannedNeedsExit: 'A planned visit needs an exit date',
  overlaps: (place: string, dates: string): string =>
    `This overlaps another visit: ${place}, ${dates}.`,
  overlapsOpen: (place: string, entryDate: IsoDate): string =>
    `This overlaps an open visit: ${place}, since ${formatDate(entryDate)}. Give that one an exit date first.`,
  visitGoneTitle: 'Visit not found',
  visitGone: 'This visit has been deleted.',
  personGoneTitle: 'Nothing to show',
  personGone: 'This person is no longer in the Wallet.',
  notATravelDocument: 'A visit is logged on a passport, an ID card, a visa or a residence permit.',

  problems: {
    missingExit: {
      title: 'An exit is missing',
      reason: 'A later visit has begun, so add the day this one ended.',
    },
    outsideValidity: {
      title: 'Outside the visa’s validity',
      reason: 'The visa is not valid on the day of entry.',
    },
    beyondEntries: {
      title: 'Beyond the visa’s entries',
      reason: 'There are more visits than the visa has entries.',
    },
  },
  visitsMove: (count: number): string =>
    `Its ${countOf(count, 'visit')} will be kept, on another of this person’s documents.`,
  visitsGo: (count: number): string => `Its ${countOf(count, 'visit')} will be deleted too.`,
  countedDaysLost: (days: number): string =>
    `${countOf(days, 'day')} that still ${days === 1 ? 'counts' : 'count'} towards the stay limit will go with it.`,
};
