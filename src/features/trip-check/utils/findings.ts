import { type TravelDocument, TYPE_LABELS } from '@/features/documents/headless';
import { countryName } from '@/lib/countries';

import type { Finding, Verdict } from '../types';

export interface CheckedDocument {
  document: TravelDocument;
  findings: Finding[];
}

const GRAVITY: Record<Verdict, number> = { fine: 0, look: 1, stop: 2 };

export function gravestFirst<Judged extends { verdict: Verdict }>(items: Judged[]): Judged[] {
  return [...items].sort((a, b) => GRAVITY[b.verdict] - GRAVITY[a.verdict]);
}

export function verdictOf(findings: Finding[]): Verdict {
  return gravestFirst(findings).at(0)?.verdict ?? 'fine';
}

/** The document that fares best. Of equals, the first. */
export function bestOf(
  documents: TravelDocument[],
  check: (document: TravelDocument) => Finding[],
): CheckedDocument | undefined {
  return documents
    .map((document) => ({ document, findings: check(document) }))
    .sort((a, b) => GRAVITY[verdictOf(a.findings)] - GRAVITY[verdictOf(b.findings)])
    .at(0);
}

export function needsRenewal(verdict: Verdict, document: TravelDocument, reason: string): Finding {
  return { verdict, reason, nextStep: { kind: 'renew', document } };
}

export function seeVisits(
  verdict: Verdict,
  visa: TravelDocument | undefined,
  reason: string,
): Finding {
  return { verdict, reason, nextStep: visa && { kind: 'visits', document: visa } };
}

export function nameOf({ type, issuingCountry }: TravelDocument): string {
  return `${TYPE_LABELS[type]} (${countryName(issuingCountry)})`;
}
