import { listOf } from '@/lib/text';

export const strings = {
  title: 'Fill in a form',
  dateFormat: 'Copy dates as',
  copyAll: 'Copy all',
  copyAllOf: (name: string, country: string): string => `Copy all for ${name}, ${country}`,
  detailsOf: (name: string): string => `${name}’s details`,
  copyEveryone: 'Copy all for everyone',
  everyonesDetails: 'Everyone’s details',
  noPassport: (names: string[]): string => `No current passport for ${listOf(names)}.`,
  marks: { failed: 'failed its check', unsure: 'unsure', suggested: 'unsure' },
  emptyTitle: 'No passports yet',
  emptyMessage: 'Add one, and its details will be here to copy into any form.',
};
