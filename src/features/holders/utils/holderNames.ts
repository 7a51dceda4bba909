import { possessive } from '@/features/profiles/headless';
import { formatDate } from '@/lib/dates';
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

function countBy<Item>(items: Item[], keyOf: (item: Item) => string): (item: Item) => number {
  const counts = new Map<string, number>();
  for (const key of items.map(keyOf)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (item) => counts.get(keyOf(item)) ?? 0;
}

/** By id, the shortest label that tells each of these people from the others. */
export function holderLabels(holders: Holder[]): Record<string, string> {
  const namesakes = countBy(holders, (holder) => firstName(holder));
  return Object.fromEntries(
    holders.map((holder) => {
      const fullLabel = [holderName(holder), holder.birthDate && formatDate(holder.birthDate)];
      return [
        holder.id,
        namesakes(holder) === 1 ? firstName(holder) : fullLabel.filter(Boolean).join(', '),
      ];
    }),
  );
}

export function sharingAProfile(holders: Holder[]): Holder[] {
  const inProfile = countBy(holders, ({ profileId }) => profileId);
  return holders.filter((holder) => inProfile(holder) > 1);
}

/** Those who share a profile go by their first name, and by a second where that is shared too. */
export function withOwnNames(holders: Holder[]): Holder[] {
  const sharing = new Set(sharingAProfile(holders));
  const namesakes = countBy(holders, (holder) => `${holder.profileId} ${firstName(holder)}`);
  return holders.map((holder) => {
    if (!sharing.has(holder)) return holder;
    return { ...holder, name: firstName(holder, namesakes(holder) === 1 ? 1 : 2) || holder.name };
  });
}
