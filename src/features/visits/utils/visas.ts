import { isLongStayVisa, type TravelDocument } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

import type { StayRule, TravelLog, Validity, Visit } from '../types';
import { SCHENGEN_LIMIT, stayUsage } from './stayUsage';

const ENTRIES_ALLOWED = { single: 1, double: 2, multiple: Infinity };

/** A family on Free shares one profile, so birth dates that differ tell people apart. */
export function isSamePerson(a: TravelDocument, b: TravelDocument): boolean {
  if (a.profileId !== b.profileId) return false;
  return a.birthDate === null || b.birthDate === null || a.birthDate === b.birthDate;
}

export function isShortStaySchengen(visa: TravelDocument): boolean {
  return visa.isSchengen && !isLongStayVisa(visa);
}

export function shortStaySchengenVisas(holder: TravelDocument, log: TravelLog): TravelDocument[] {
  return log.documents.filter((other) => isSamePerson(holder, other) && isShortStaySchengen(other));
}

/** The visas whose days count together with this one's, itself included. */
export function pooledVisas(visa: TravelDocument, log: TravelLog): TravelDocument[] {
  return isShortStaySchengen(visa) ? shortStaySchengenVisas(visa, log) : [visa];
}

export function visitsOn(visas: TravelDocument[], log: Pick<TravelLog, 'visits'>): Visit[] {
  const ids = new Set(visas.map(({ id }) => id));
  return log.visits.filter(({ documentId }) => ids.has(documentId));
}

export function pooledVisits(visa: TravelDocument, log: TravelLog): Visit[] {
  return visitsOn(pooledVisas(visa, log), log);
}

export function ownRule(visa: TravelDocument, log: TravelLog): StayRule | undefined {
  return log.rules.find(({ documentId }) => documentId === visa.id);
}

/** The visa's own dates, narrowed by those of its rule. */
export function validityOf(visa: TravelDocument, log: TravelLog): Validity {
  const rule = ownRule(visa, log);
  const starts = [visa.issueDate, rule?.validFrom].filter(Boolean).sort();
  const ends = [visa.expiryDate, rule?.validTo].filter(Boolean).sort();
  return { validFrom: starts.at(-1) ?? null, validTo: ends.at(0) ?? null };
}

/** The visa's own limit, or else that of the newest visa pooled with it, within its own validity. */
export function effectiveRule(visa: TravelDocument, log: TravelLog): StayRule | null {
  const pooledRules = pooledVisas(visa, log).flatMap((other) => ownRule(other, log) ?? []);
  const rule = ownRule(visa, log) ?? pooledRules.at(-1);
  return rule ? { ...rule, ...validityOf(visa, log), documentId: visa.id } : null;
}

/** Infinity unless the visa is for one entry or two. */
export function entriesAllowed({ entries }: TravelDocument): number {
  return ENTRIES_ALLOWED[entries ?? 'multiple'];
}

/** The visits on this visa that have begun by `date`. */
export function entriesUsed(visa: TravelDocument, log: TravelLog, date: IsoDate): number {
  return visitsOn([visa], log).filter(({ entryDate }) => entryDate <= date).length;
}

/** How far today's count would fall if this visa and its visits were deleted. */
export function countedDays(visa: TravelDocument, log: TravelLog, today: IsoDate): number {
  const limit = effectiveRule(visa, log) ?? (isShortStaySchengen(visa) ? SCHENGEN_LIMIT : null);
  if (!limit) return 0;

  const visits = pooledVisits(visa, log);
  const others = visits.filter(({ documentId }) => documentId !== visa.id);
  return stayUsage(limit, visits, today).used - stayUsage(limit, others, today).used;
}
