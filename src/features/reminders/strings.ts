import { countOf } from '@/shared/text';

function listDays(offsetsDays: number[]): string {
  if (offsetsDays.length === 1) return countOf(offsetsDays[0], 'day');
  return `${offsetsDays.slice(0, -1).join(', ')} and ${offsetsDays.at(-1)} days`;
}

export const strings = {
  title: 'Reminders',

  documentName: (whose: string, noun: string, country: string): string =>
    `${whose} ${noun} (${country})`,
  expiryBody: (span: string, date: string): string => `It expires in ${span}, on ${date}.`,
  planName: (whose: string): string => `${whose} document plan`,
  planBody: {
    renewal: 'Time to work on its renewal.',
    standalone: 'Time for the next step.',
  },
  planTarget: (date: string): string => `The target date is ${date}.`,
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
      message: 'Your phone didn’t accept them all.',
      action: 'Try again',
      status: 'Not all set',
    },
  },
  on: 'On',
  allSet: 'All set',
  nextOn: (date: string): string => `Your next reminder is on ${date}.`,
  nothingComing: 'No reminders to come',
  nothingComingMessage: 'Add a document with an expiry date, and its reminders appear here.',
  overLimit:
    'Your phone holds only so many reminders at a time. Later ones are set whenever you open Stampfold, and it tells you when that’s needed.',
  showMore: 'Show more',

  pauseTitle: 'Android pauses unused apps',
  pauseMessage: 'That stops reminders. Turn off “Pause app activity if unused” for Stampfold.',
  openSettings: 'Open Settings',
  gotIt: 'Got it',

  next: 'Next reminder',
  nextDetail: (days: number): string => `At 09:00, ${countOf(days, 'day')} before it expires`,
  silences: {
    replaced: { title: 'No reminders', message: 'A newer document has taken its place.' },
    noExpiry: { title: 'No reminders', message: 'Reminders need an expiry date.' },
    expired: { title: 'No reminders', message: 'Its expiry date has passed.' },
    muted: { title: 'Reminders are off', message: 'You won’t be told before it expires.' },
    allPast: { title: 'No reminders left', message: 'The last reminder day has passed.' },
  },
  underSixMonthsFrom: (date: string): string => `Under six months’ validity from ${date}`,
  underSixMonthsSince: (date: string): string => `Under six months’ validity since ${date}`,

  today: 'Today',
  expires: 'Expires',
  daysBefore: (days: number): string => `${countOf(days, 'day')} before`,
  underSixMonths: 'Under six months',
  sixMonthsNote: 'Many countries ask for six months left on a passport.',
  stop: (label: string, date: string, isPast: boolean): string =>
    `${label}, ${date}${isPast ? ', passed' : ''}`,

  timing: 'Timing',
  schedule: (offsetsDays: number[]): string => `${listDays(offsetsDays)} before expiry, at 09:00`,
  chooseTiming: 'Choose your own timing',
  globalNote: 'For every document that has no timing of its own.',
  inheritedNote: 'This is your default timing. Changes here are for this document only.',
  overriddenNote: 'This document has its own timing.',
  typedDays: 'Days before expiry',
  typedDaysExample: 'Another number, such as 45',
  add: 'Add',
  addReminder: 'Add reminder',
  useDefault: 'Use the default',
  mute: 'Turn off',
  muteDocument: 'Turn off reminders for this document',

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
  dismiss: (name: string): string => `Dismiss reminder: ${name}`,
  dismissAll: 'Dismiss all',
};
