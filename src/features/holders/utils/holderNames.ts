import { possessive } from '@/features/profiles/headless';
import type { Named } from '@/lib/people';

import type { Holder } from '../types';

// Documents print names in capitals. A name that someone typed otherwise is theirs to spell.
function softenCapitals(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.replace(/[^\s'’.-]+/g, (word) => word[0] + word.slice(1).toLowerCase());
}

/** "Li Yuki Zhou" */
export function holderName({ givenNames, surname }: Named): string {
  return `${softenCapitals(givenNames)} ${softenCapitals(surname)}`.trim();
}

/** "Li", or with `words` of 2, "Li Yuki". */
export function firstName({ givenNames, surname }: Named, words: number = 1): string {
  return softenCapitals((givenNames || surname).split(/\s+/).slice(0, words).join(' '));
}

/** Gives a function from a document to "Your" or "Maya’s". */
export function possessives(holders: Holder[]): (document: { holderId: string }) => string {
  const byHolder = new Map(holders.map((holder) => [holder.id, possessive(holder)]));
  return ({ holderId }) => byHolder.get(holderId) ?? '';
}
