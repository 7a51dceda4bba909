import { countOf } from '@/lib/text';

export const calendarStrings = {
  title: 'Calendar',
  rowNote: 'Alerts that outlive this phone',
  headline: 'Reminders that outlive this\u00A0phone',
  intro:
    'Each reminder and expiry is an event in your own calendar. It alerts you on any phone, even if you never open Stampfold again.',
  wordsLabel: 'What your calendar gets',
  exampleLabel: 'An example',
  exampleName: 'Anna’s passport (Canada)',
  wordsNote:
    'Your calendar’s provider can read a first name, the kind of document, a country and dates. Never a number or a photo. No other event is changed.',
  turnOn: 'Add to my calendar',
  turnedOn: (title: string): string => `Reminders now go to “${title}”`,
  turnOff: 'Turn off and remove events',
  decline: 'Leave it as it is',
  refused: {
    title: 'Allow calendar access',
    message: 'Stampfold needs full access, to find and move its own events.',
    confirmLabel: 'Open Settings',
  },
  noneSynced: {
    title: 'No synced calendar',
    message:
      'No calendar here syncs to an account, so none would outlive this phone. You can import a file into one that does.',
    confirmLabel: 'Share the file',
  },
  choose: 'Which calendar?',
  chooseNote: 'Anyone who shares that calendar sees the events.',
  usedBefore: 'Used before',
  events: (count: number): string => countOf(count, 'event'),
  leftOver: (count: number): string =>
    `Your calendar may still hold ${countOf(count, 'event')}. Search it for “Stampfold” to find them.`,
  unchecked: (count: number): string =>
    `This phone can’t yet see ${countOf(count, 'later event')}, added earlier. If your calendar’s website lacks them too, add them again.`,
  addAgain: 'Add them again',
};
