import { countOf, listOf } from '@/lib/text';

export const strings = {
  renewed: 'Renewed',
  renewedTitle: 'Renewal done',
  addMessage: (noun: string): string =>
    `Add the new ${noun}, and it can take the old one’s place and its reminders.`,
  scan: (noun: string): string => `Scan the new ${noun}`,
  typeIn: 'Type it in',
  notNow: 'Not now',
  alreadyAdded: (noun: string): string => `A newer ${noun} is already in your wallet.`,

  offerOnNewer: {
    title: (noun: string): string => `Replace the old ${noun}?`,
    message: (older: string): string =>
      `${older}\nIt will stay in your wallet and stop reminding you.`,
    accept: 'Replace it',
  },
  offerOnOlder: {
    title: (noun: string): string => `Has this ${noun} been replaced?`,
    message: (newer: string): string =>
      `There is a newer one: ${newer}. Once replaced, this one stops reminding you.`,
    accept: 'Mark as replaced',
  },
  expiry: (date: string): string => `Expiry ${date}`,
  noExpiry: 'No expiry',
  keepBoth: 'Keep both',

  replacedTitle: (noun: string): string => `Replaced by a newer ${noun}`,
  replacedMessage: 'This one is kept for your records.',
  openNew: 'Open the new one',
  replacesTitle: (noun: string): string => `Replaces an older ${noun}`,
  finishPlan: 'Mark its plan as done',
  planFinished: 'Plan marked as done',
  undo: 'Undo',

  visasTitle: 'Keep the old passport',
  visasMessage: (count: number, countries: string[]): string =>
    `${countOf(count, 'valid visa')} may be in it: ${listOf(countries)}. Carry both passports, or ask the consulate about a transfer.`,

  stale: 'These documents have changed since. Have another look.',
};
