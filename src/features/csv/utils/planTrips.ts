import { holderName, type TravelDocument } from '@/features/documents/headless';
import { limitOf } from '@/features/subscription/headless';
import {
  byDates,
  canHoldVisits,
  findOverlap,
  overlapMessage,
  proposeDocument,
  type Traveller,
  type Visit,
  withVisit,
} from '@/features/visits/headless';
import type { IsoDate } from '@/lib/dates';

import { reasons } from '../reasons';
import type { PlannedTrip, TravelWallet, TripRow, TripsPlan, TripsRequest } from '../types';
import { documentsNamed, travellerFinder } from './travellerFinder';
import { byLine } from '../table/readTable';

export function canTravel({ documents }: Traveller): boolean {
  return documents.some(canHoldVisits);
}

function documentFor(traveller: Traveller, row: TripRow, today: IsoDate): TravelDocument | null {
  const named = documentsNamed(traveller, row);
  // Several visas can go by one number, such as their passport's.
  return named.length === 1 ? named[0] : proposeDocument(traveller, row, today);
}

function whyNotBeside(other: Visit, row: TripRow): string {
  const isSame = (['country', 'entryDate', 'exitDate'] as const).every(
    (field) => other[field] === row[field],
  );
  return isSame ? reasons.trip.logged : overlapMessage(other);
}

/**
 * Earliest first, so that a single-entry visa goes to the trip that used it. Open trips come last:
 * an old one whose exit was never filled in would otherwise shut out all that follow it.
 */
function inPlanningOrder(rows: TripRow[]): TripRow[] {
  const isOpen = ({ exitDate }: TripRow): number => Number(exitDate === null);
  return [...rows].sort((one, other) => isOpen(one) - isOpen(other) || byDates(one, other));
}

/** Works out a visit for each person on each row, and stores nothing. */
export function planTrips(
  { travellers, documents, isPro }: TravelWallet,
  { contents, whoIs }: TripsRequest,
  today: IsoDate,
): TripsPlan {
  const added: PlannedTrip[] = [];
  const skipped = [...contents.skipped];
  const findTravellers = travellerFinder(travellers.filter(canTravel));
  const readOnlyIds = new Set(documents.slice(limitOf('documents', isPro)).map(({ id }) => id));
  const withRowsSoFar = new Map(travellers.map((each) => [each.holder.id, each]));
  const unknownNames = new Set<string>();

  function holderIdsOn(row: TripRow): string[] {
    const found = findTravellers(row);
    if (!found) unknownNames.add(row.traveller);
    return found?.map(({ holder }) => holder.id) ?? whoIs.get(row.traveller) ?? [];
  }

  function add(row: TripRow, traveller: Traveller): void {
    const { line, country, entryDate, exitDate, allowedUntil, note } = row;
    const { holder } = traveller;

    function skip(reason: string): void {
      skipped.push({ line, reason: `${holderName(holder)}: ${reason}` });
    }

    const other = findOverlap(traveller.visits, row, today);
    if (other) return skip(whyNotBeside(other, row));
    const document = documentFor(traveller, row, today);
    if (!document) return skip(reasons.trip.noDocument);
    if (readOnlyIds.has(document.id)) return skip(reasons.trip.readOnly);

    const visit = { documentId: document.id, country, entryDate, exitDate, allowedUntil, note };
    added.push({ line, holder, document, visit });
    withRowsSoFar.set(holder.id, withVisit(traveller, { id: `line ${line}`, ...visit }));
  }

  for (const row of inPlanningOrder(contents.rows)) {
    const party = holderIdsOn(row).flatMap((id) => withRowsSoFar.get(id) ?? []);
    if (party.length === 0) {
      skipped.push({ line: row.line, reason: reasons.trip.nobody(row.traveller) });
    }
    for (const traveller of party) add(row, traveller);
  }
  return {
    added: added.sort(byLine),
    skipped: skipped.sort(byLine),
    unknownNames: [...unknownNames],
  };
}
