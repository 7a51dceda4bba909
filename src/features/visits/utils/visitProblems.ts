import type { TravelDocument } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

import type { TravelLog, Visit } from '../types';
import { entriesAllowed, isSamePerson, pooledVisits, validityOf, visitsOn } from './visas';
import { lastDateOf, visitsOverlap } from './visitDates';

export interface VisitProblem {
  kind: 'missingExit' | 'beforeValidity' | 'afterValidity' | 'beyondEntries';
  /** Earliest first, and never empty. */
  visits: Visit[];
}

/** Whether a visit shares a day with another by the holder of `visa`. */
export function isOverlapping(
  visit: Visit,
  visa: TravelDocument,
  log: TravelLog,
  today: IsoDate,
): boolean {
  const held = log.documents.filter((other) => other.type === 'visa' && isSamePerson(visa, other));
  return visitsOn(held, log).some(
    (other) => other.id !== visit.id && visitsOverlap(visit, other, today),
  );
}

/** Open visits that a planned one has caught up with. */
function overtakenVisits(visa: TravelDocument, log: TravelLog, today: IsoDate): Visit[] {
  return pooledVisits(visa, log).filter(
    (visit) => visit.exitDate === null && isOverlapping(visit, visa, log, today),
  );
}

/** What may be saved, since it may be what happened, but deserves a warning. */
export function visitProblems(
  visa: TravelDocument,
  log: TravelLog,
  today: IsoDate,
): VisitProblem[] {
  const visits = visitsOn([visa], log);
  const { validFrom, validTo } = validityOf(visa, log);
  const problems: VisitProblem[] = [
    { kind: 'missingExit', visits: overtakenVisits(visa, log, today) },
    {
      kind: 'beforeValidity',
      visits: visits.filter(({ entryDate }) => validFrom && entryDate < validFrom),
    },
    {
      kind: 'afterValidity',
      visits: visits.filter((visit) => validTo && lastDateOf(visit, today) > validTo),
    },
    { kind: 'beyondEntries', visits: visits.slice(entriesAllowed(visa)) },
  ];
  return problems.filter((problem) => problem.visits.length > 0);
}
