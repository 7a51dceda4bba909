import { countOf, listOf } from '@/lib/text';

export const strings = {
  title: 'Reminders',

  documentName: (whose: string, noun: string, country: string): string =>
    `${whose} ${noun} (${country})`,
  expiryBody: (span: string, date: string): string => `It expires in ${span}, on ${date}.`,
  planName: (whose: string): string => `${whose} document plan`,
  planBody: {
    renewal: 'Time to renew it.',
    standalone: 'Time for the next step.',
  },
  planTarget: (date: string): string => `Target: ${date}.`,
  noteTitle: 'Open Stampfold to keep your reminders coming',
  noteBody: 'Your phone holds only so many at a time. Opening the app sets the next ones.',

  obstacles: {
    undecided: {
      title: 'Get reminded in time',
      message: 'Allow notifications to be told before a document expires.',
      action: 'Turn on reminders',
      status: 'Off',
    },
    denied: {
      title: 'Notifications are off',
      message: 'No reminder can reach you until you allow them.',
      action: 'Open Settings',
      status: 'Off',
    },
    muted: {
      title: 'Reminders are muted',
      message: 'They’re turned off in your phone’s notification settings.',
      action: 'Open Settings',
      status: 'Muted',
    },
    failed: {
      title: 'Some reminders aren’t set',
      message: 'They couldn’t all be scheduled.',
      action: 'Try again',
      status: 'Not all set',
    },
  },
  on: 'On',
  allSet: 'All set',
  nextOn: (date: string): string => `Next on ${date}`,
  nothingComing: 'No reminders to come',
  nothingComingMessage: 'Add a document with an expiry date, and its reminders appear here.',
  overLimit:
    'Your phone holds only so many reminders at a time. Later ones are set whenever you open Stampfold, and it tells you when that’s needed.',
  showMore: 'Show more',

  pauseTitle: 'Android pauses unused apps',
  pauseMessage: 'That stops reminders. Turn off “Pause app activity if unused” for Stampfold.',
  openSettings: 'Open Settings',
  gotIt: 'Got it',

  nextSummary: (date: string, days: number): string =>
    `Next on ${date}, ${countOf(days, 'day')} before`,
  nextDetail: (days: number): string => `At 09:00, ${countOf(days, 'day')} before it expires`,
  silences: {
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
    global: 'Your default timing.',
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

  addToCalendar: 'Add to calendar',
  calendarNote: 'A copy that outlives this phone',
  calendarFile: 'Stampfold expiry dates.ics',
  calendarEvent: (name: string): string => `${name} expires`,
  nothingForCalendar: 'There is no expiry date to add.',

  callOutReasons: { fellDue: 'Reminder due', addedTooLate: 'Too late for reminders' },
  expiresIn: (span: string): string => `expires in ${span}`,
  expiresToday: 'expires today',
  expiredAgo: (span: string): string => `expired ${span} ago`,
  callOuts: (count: number): string => `${count} documents need a look`,
  andMore: (name: string, count: number): string => `${name} and ${count} more`,
  dismiss: 'Dismiss reminder',
  dismissAll: 'Dismiss all',
};
