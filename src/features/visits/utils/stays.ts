import type { Journey, Permission, Visit } from '../types';
import { placeOf, SCHENGEN } from './places';

const ENTRIES_ALLOWED = { single: 1, double: 2, multiple: Infinity };

/** The visits from one entry to its exit, in order. Only in Schengen can there be several. */
export type Stay = Visit[];

function goesOnTo(leg: Journey, next: Journey): boolean {
  return (
    leg.exitDate === next.entryDate &&
    placeOf(leg.country) === SCHENGEN &&
    placeOf(next.country) === SCHENGEN
  );
}

/** Joins the legs that meet inside the Schengen area. `visits` are one person's, in order. */
export function listStays(visits: Visit[]): Stay[] {
  const stays: Stay[] = [];
  visits.forEach((visit, index) => {
    if (index > 0 && goesOnTo(visits[index - 1], visit)) stays[stays.length - 1].push(visit);
    else stays.push([visit]);
  });
  return stays;
}

export function stayWith(visits: Visit[], visit: Visit): Stay {
  return listStays(visits).find((stay) => stay.includes(visit)) ?? [visit];
}

/** A visa that got someone into a third country, as a US visa does in Mexico, is not used up. */
export function isMadeOn({ document, place }: Permission, visit: Visit): boolean {
  return visit.documentId === document.id && placeOf(visit.country) === place;
}

/** The entries on a visa that come after all that it allows. */
export function entriesBeyond(visa: Permission, visits: Visit[]): Visit[] {
  const allowed = ENTRIES_ALLOWED[visa.document.entries ?? 'multiple'];
  if (allowed === Infinity) return [];
  const entries = listStays(visits).map(([firstLeg]) => firstLeg);
  return entries.filter((visit) => isMadeOn(visa, visit)).slice(allowed);
}
