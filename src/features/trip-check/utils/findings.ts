import { type TravelDocument, TYPE_LABELS } from '@/features/documents/headless';
import { countryName } from '@/lib/countries';

import type { Finding, Verdict } from '../types';

export interface Checked<Item> {
  item: Item;
  findings: Finding[];
}

const GRAVITY: Record<Verdict, number> = { fine: 0, unchecked: 1, look: 2, stop: 3 };

export function gravestFirst<Judged extends { verdict: Verdict }>(items: Judged[]): Judged[] {
  return [...items].sort((a, b) => GRAVITY[b.verdict] - GRAVITY[a.verdict]);
}

export function verdictOf(items: { verdict: Verdict }[]): Verdict {
  return gravestFirst(items).at(0)?.verdict ?? 'fine';
}

/** The one that fares best. Of equals, the first. */
export function bestOf<Item>(
  items: Item[],
  check: (item: Item) => Finding[],
): Checked<Item> | undefined {
  let best: Checked<Item> | undefined;
  for (const item of items) {
    const findings = check(item);
    if (verdictOf(findings) === 'fine') return { item, findings };
    if (!best || GRAVITY[verdictOf(findings)] < GRAVITY[verdictOf(best.findings)]) {
      best = { item, findings };
    }
  }
  return best;
}

export function needsRenewal(verdict: Verdict, { id }: TravelDocument, reason: string): Finding {
  return { verdict, reason, nextStep: { kind: 'renew', documentId: id } };
}

export function needsEdit(verdict: Verdict, { id }: TravelDocument, reason: string): Finding {
  return { verdict, reason, nextStep: { kind: 'edit', documentId: id } };
}

export function nameOf({ type, issuingCountry }: TravelDocument): string {
  return `${TYPE_LABELS[type]} (${countryName(issuingCountry)})`;
}
