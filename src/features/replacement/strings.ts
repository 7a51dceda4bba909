import { countOf } from '@/lib/text';

export const strings = {
  renewed: 'Renewed',
  renewedTitle: 'Renewal done',
  addMessage: (noun: string): string =>
    `Add the new ${noun}, and it can take the old one’s place and its reminders.`,
  scan: (noun: string): string => `Scan the new ${noun}`,
  importPdf: 'Import the new PDF',
  typeIn: 'Type it in',
  notNow: 'Not now',
  walletFull: (noun: string): string =>
    `Your Free wallet is full. Deleting the old ${noun} makes room, and you’ll be asked when you save.`,
  alreadyAdded: (noun: string): string => `A newer ${noun} is already in your wallet.`,
  makeRoom: {
    title: (name: string, noun: string): string => `Delete ${name}’s old ${noun} to make room?`,
    message:
      'Free holds 10 documents. The old one’s photos and files go with it. Its plans are kept.',
    confirm: 'Delete it and save',
  },

  offerOnNewer: {
    title: (noun: string): string => `Replace the old ${noun}?`,
    message: (older: string): string => `${older}\nIt will stay in your wallet, without reminders.`,
    accept: 'Replace it',
  },
  offerOnOlder: {
    title: (noun: string): string => `Has this ${noun} been replaced?`,
    message: (newer: string): string =>
      `There is a newer one: ${newer}. Once replaced, this one stops reminding you.`,
    accept: 'Mark as replaced',
  },
  keepBoth: 'Keep both',

  replacedBy: 'Replaced by another',
  pickTitle: 'What replaced it?',
  addNew: (noun: string): string => `Add the new ${noun}`,
  marked: 'Marked as replaced',

  replacedTitle: (noun: string): string => `Replaced by a newer ${noun}`,
  replacedMessage: 'This one is kept for your records.',
  openNew: 'Open the new one',
  replacesTitle: (noun: string): string => `Replaces an older ${noun}`,
  undo: 'Undo',

  lost: {
    action: 'Lost or stolen',
    title: (name: string): string => `Was ${name} lost or stolen?`,
    message: 'Its details are kept. Its reminders stop, and the trip check leaves it out.',
    confirm: 'Mark as lost or stolen',
    since: (date: string): string => `Marked as lost or stolen on ${date}`,
    kept: 'Its details are kept here for the police and the issuer.',
    plan: 'What to do',
  },
  found: {
    action: 'It’s not lost',
    title: (name: string): string => `Use ${name} again?`,
    message: 'If you reported it, it has been cancelled. Don’t travel on it, even if it turned up.',
    confirm: 'Use it again',
  },

  visas: {
    electronic: {
      title: 'Apply again before you travel',
      lead: (count: number, isSure: boolean): string =>
        `${countOf(count, 'electronic visa')} ${isSure ? 'ended' : 'may have ended'} with the old passport`,
      advice: 'These don’t pass to a new one.',
    },
    inOld: {
      title: 'Keep the old passport',
      lead: (count: number, isSure: boolean): string =>
        isSure
          ? `It holds ${countOf(count, 'valid visa')}`
          : `${countOf(count, 'valid visa')} may be in it`,
      advice: 'Carry both passports, or ask the consulate about a transfer.',
    },
    inLost: {
      title: 'Visas in the lost passport',
      lead: (count: number, isSure: boolean): string =>
        `It ${isSure ? 'held' : 'may have held'} ${countOf(count, 'valid visa')}`,
      advice: 'Ask the consulate for a new one before you travel.',
    },
  },
  onVisa: {
    passport: 'Its passport',
    ended: 'This electronic visa ended with its passport. Apply again with the new one.',
    endsEarly: 'This electronic visa ends early, when its passport expires.',
    inLost: 'This visa is in a lost passport. Ask the consulate for a new one before you travel.',
    inOld: 'This visa is in an old passport. Carry both passports.',
  },

  stale: 'These documents have changed since. Have another look.',
};
