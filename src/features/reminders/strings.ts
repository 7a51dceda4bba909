import { countOf, listOf } from '@/lib/text';

const OPEN_SETTINGS = 'Open Settings';
const NOT_UPDATING = 'Not updating';

export const problemWords = {
  undecided: {
    title: 'Get reminded in time',
    message: 'Allow notifications, and you’ll be told before a document expires.',
    action: 'Turn on reminders',
    status: 'Off',
  },
  denied: {
    title: 'Notifications are off',
    message: 'Stampfold can’t notify you until you allow them.',
    action: OPEN_SETTINGS,
    status: 'Off',
  },
  muted: {
    title: 'Reminders are muted',
    message: 'They’re turned off in your phone’s notification settings.',
    action: OPEN_SETTINGS,
    status: 'Muted',
  },
  failed: {
    title: 'Some reminders aren’t set',
    message: 'They couldn’t all be scheduled.',
    action: 'Try again',
    status: 'Not all set',
  },
  willPause: {
    title: 'Android will pause Stampfold',
    message:
      'After a few unopened months, its notifications stop. Turn off “Pause app activity” or “Manage app if unused”.',
    action: OPEN_SETTINGS,
    status: 'At risk',
  },
  calendarLeftBehind: {
    title: 'Your calendar isn’t being updated',
    message:
      'It has your earlier events. Turn it on for this phone, so that it follows your changes.',
    action: 'Set up the calendar',
    status: NOT_UPDATING,
  },
  calendarRefused: {
    title: 'Your calendar isn’t being updated',
    message: 'Stampfold no longer has access to it.',
    action: 'Set up the calendar',
    status: NOT_UPDATING,
  },
  calendarMissing: {
    title: 'Your calendar can’t be found',
    message: 'It was hidden, renamed or removed, or no longer syncs.',
    action: 'Set up the calendar',
    status: NOT_UPDATING,
  },
  calendarFailed: {
    title: 'Your calendar isn’t up to date',
    message: 'It refused some changes.',
    action: 'Try again',
    status: NOT_UPDATING,
  },
};

export const strings = {
  title: 'Reminders',

  documentName: (whose: string, noun: string, country: string): string =>
    `${whose} ${noun} (${country})`,
  planName: (whose: string): string => `${whose} document plan`,
  stayName: (whose: string, place: string): string => `${whose} stay in ${place}`,
  inSpan: (span: string): string => `in ${span}`,
  onTheDay: 'today',
  expiryBody: (when: string, date: string): string => `It expires ${when}, on ${date}.`,
  endsWithPassport: 'It ends with its passport.',
  leaveByBody: (when: string, date: string): string => `Leave by ${date}, ${when}.`,
  timeToRenew: 'Time to renew it.',
  timeForNextStep: 'Time for the next step.',
  planTarget: (date: string): string => `Target: ${date}.`,
  noteTitle: 'Open Stampfold to keep your reminders coming',
  noteBody: 'Your phone holds only so many at a time. Opening the app sets the next ones.',

  expiryEvent: (name: string, when: string): string => `${name} expires ${when}`,
  planEvent: (name: string): string => `${name}: time for the next step`,
  leaveByEvent: (name: string, date: string): string => `${name}: leave by ${date}`,
  eventOrigin: 'From Stampfold. Change its dates in the app.',

  off: 'Off',
  on: 'On',
  allSet: 'All set',
  nextOn: (date: string): string => `Next on ${date}`,
  nothingComing: 'No reminders to come',
  whyNothingComing: {
    noDates: 'Add a document with an expiry date, and its reminders appear here.',
    muted: 'Reminders are turned off for a document. Open it to turn them back on.',
    allPast: 'Your documents’ reminder days have all passed.',
  },
  overLimit:
    'Your phone holds only so many reminders at a time. Later ones are set whenever you open Stampfold, and it tells you when that’s needed.',

  nextSummary: (date: string, days: number): string =>
    `Next on ${date}, ${countOf(days, 'day')} before`,
  notTurnedOn: 'Not turned on yet',
  nextDetail: (days: number): string => `At 09:00, ${countOf(days, 'day')} before it expires`,
  whyNone: {
    lost: {
      summary: 'None, as it is lost or stolen',
      title: 'No reminders',
      message: 'It is marked as lost or stolen.',
    },
    passportEnded: {
      summary: 'None, as it ended with its passport',
      title: 'No reminders',
      message: 'It ended with the passport that it was issued for.',
    },
    replaced: {
      summary: 'None, as it has been replaced',
      title: 'No reminders',
      message: 'A newer document has taken its place.',
    },
    noExpiry: {
      summary: 'None without an expiry date',
      title: 'No reminders',
      message: 'Reminders need an expiry date. Edit the document to add one.',
    },
    expired: {
      summary: 'None left',
      title: 'No reminders left',
      message: 'Its expiry date has passed.',
    },
    muted: {
      summary: 'Off for this document',
      title: 'Reminders are off',
      message: 'You won’t be told before it expires.',
    },
    allPast: {
      summary: 'None left before it expires',
      title: 'No reminders left',
      message: 'The last reminder day has passed.',
    },
  },
  sixMonthsTitle: (isPast: boolean): string =>
    isPast ? 'Under six months’ validity' : 'Drops under six months',
  sixMonthsNote: (date: string, isPast: boolean): string =>
    `${isPast ? 'Since' : 'On'} ${date}. Many countries ask for six.`,

  today: 'Today',
  expires: 'Expires',
  daysBefore: (days: number): string => `${countOf(days, 'day')} before`,
  underSixMonths: 'Under six months',
  stop: (label: string, date: string, isPast: boolean): string =>
    `${label}, ${date}${isPast ? ', passed' : ''}`,

  timing: 'Timing',
  schedule: (offsetsDays: number[]): string =>
    `${listOf(offsetsDays.map(String))} days before expiry, at 09:00.`,
  chooseTiming: 'Choose your own timing',
  scopes: {
    global: 'How long before any document expires.',
    inherited: 'Using your default.',
    own: 'This document only.',
  },
  chooseUpTo: (count: number): string => `Choose up to ${count}.`,
  other: 'Other',
  newReminder: 'New reminder',
  typedDays: 'Days before expiry',
  typedDaysHint: (most: number): string => `From 1 to ${most}`,
  addReminder: 'Add reminder',
  useDefault: 'Use the default',
  mute: 'Turn off',

  shareFile: 'Share a calendar file',
  shareFileNote: 'A copy that doesn’t follow your changes',
  calendarFile: 'Stampfold expiry dates.ics',
  nothingForCalendar: 'There is no date ahead to add.',

  callOutReasons: { due: 'Reminder due', tooLate: 'Too late for reminders' },
  expiresIn: (span: string): string => `expires in ${span}`,
  expiresToday: 'expires today',
  expiredAgo: (span: string): string => `Expired ${span} ago`,
  planDue: (date: string, detail: string): string => `Reminder of ${date}. ${detail}`,
  tenYears: (date: string, isPast: boolean): string =>
    `Schengen ${isPast ? 'accepted' : 'accepts'} it only until ${date}, ten years from its issue`,
  dismiss: 'Dismiss reminder',
  dismissAll: 'Dismiss all reminders',
};
