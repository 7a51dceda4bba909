export const strings = {
  title: 'Protection',
  count: (inPlace: number, all: number): string => `${inPlace} of ${all}`,
  summary: (isComplete: boolean): string =>
    isComplete
      ? 'Your reminders and your wallet will outlast this phone.'
      : 'Set these up, and your reminders and wallet will outlast this phone.',
  sealTop: 'Ten years',
  sealBottom: 'Protected',
  inPlace: 'In place',
  notInPlace: 'Not in place',

  notifications: {
    title: 'Notifications',
    on: 'On. They come at 09:00.',
    off: 'Be told before a document expires',
  },
  pausing: { title: 'Never pause Stampfold' },
  calendar: {
    title: 'Your calendar',
    on: (calendar: string): string => `On. Reminders go to “${calendar}”.`,
    off: 'Alerts that outlive this phone',
  },
  recoveryKey: {
    title: 'Recovery key',
    on: 'Kept. It opens your wallet on a new phone.',
    off: 'Opens your wallet on your next phone',
  },
  backup: {
    title: 'A backup',
    never: 'Without one, your wallet is lost with this phone',
    failing: 'Automatic backups have stopped.',
    old: (date: string): string => `Your wallet has changed since the last, on ${date}.`,
    // Neither platform says whether its share sheet was used or cancelled.
    on: (date: string, isAutomatic: boolean): string =>
      isAutomatic ? `Automatic. Last made on ${date}.` : `Last prepared on ${date}.`,
  },

  stepTitle: 'Before you put it away',
  stepMessage: 'Be reminded in time, even on your next phone.',
  stepDoneTitle: 'Set for ten years',
  stepDoneMessage: 'Check on these under Protection, in Settings.',
  skip: 'Skip for now',
  skipped: 'It’s under Protection, in Settings',
  finish: 'Got it',

  requestTitle: 'Back up your wallet',
  requestMessages: {
    never: 'It would be lost with this phone.',
    old: 'It has changed since the last backup, over a month ago.',
    failing: 'Automatic backups have stopped.',
  },
  backUpNow: 'Back up now',
  later: 'Ask again in a month',
};
