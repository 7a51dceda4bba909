import type { IsoDate } from '@/lib/dates';

import type { Permission, Traveller, Visit } from '../types';
import { isValidOn } from './rights';
import { entriesBeyond, isMadeOn, listStays } from './stays';
import { findOverlap } from './visitDates';

export interface VisitProblem {
  kind: 'missingExit' | 'outsideValidity' | 'beyondEntries';
  visit: Visit;
}

/** What may be saved, since it may be what happened, but deserves a warning. */
export function visitProblems({ visits, permissions }: Traveller, today: IsoDate): VisitProblem[] {
  const visas = permissions.filter(({ document }) => document.type === 'visa');
  const entries = listStays(visits).map(([firstLeg]) => firstLeg);
  const invalidEntries = (visa: Permission): Visit[] =>
    entries.filter((visit) => isMadeOn(visa, visit) && !isValidOn(visa, visit.entryDate));

  const found: [VisitProblem['kind'], Visit[]][] = [
    ['missingExit', visits.filter((visit) => !visit.exitDate && findOverlap(visits, visit, today))],
    ['outsideValidity', visas.flatMap(invalidEntries)],
    ['beyondEntries', visas.flatMap((visa) => entriesBeyond(visa, visits))],
  ];
  return found.flatMap(([kind, affected]) => affected.map((visit) => ({ kind, visit })));
}
