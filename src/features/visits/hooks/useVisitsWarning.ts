import type { TravelDocument } from '@/features/documents';
import type { IsoDate } from '@/lib/dates';
import { useToday } from '@/shared/hooks';

import { strings } from '../strings';
import type { Traveller } from '../types';
import { useTraveller } from './useTravellers';
import { countedVisits } from '../utils/countedDays';
import { dayCountIn } from '../utils/nextStay';
import { knownPlaces } from '../utils/places';
import { stayUsage } from '../utils/stayUsage';

/** How far today's counts would fall without a document's visits. They matter on Free too. */
function countedDaysOn(traveller: Traveller, documentId: string, today: IsoDate): number {
  const visits = traveller.visits.filter((visit) => visit.documentId !== documentId);
  let days = 0;
  for (const place of knownPlaces(traveller)) {
    const count = dayCountIn({ ...traveller, isPro: true }, place, today);
    if (!count) continue;
    const left = countedVisits({ ...traveller, visits }, place, today);
    days +=
      stayUsage(count.limit, count.counted, today).used - stayUsage(count.limit, left, today).used;
  }
  return days;
}

/** What the confirmation says of a document's visits before it is deleted. */
export function useVisitsWarning({ id, holderId, type }: TravelDocument): string | null {
  const today = useToday();
  const traveller = useTraveller(holderId);
  const visits = traveller?.visits.filter(({ documentId }) => documentId === id) ?? [];
  if (!traveller || visits.length === 0) return null;

  // The database's trigger visitsOutliveTheirPassport does the moving.
  const isIdentity = type === 'passport' || type === 'id_card';
  const others = traveller.documents.filter((other) => other.id !== id);
  if (isIdentity && others.some((other) => other.type === 'passport' || other.type === type)) {
    return strings.visitsMove(visits.length);
  }

  const days = countedDaysOn(traveller, id, today);
  return [strings.visitsGo(visits.length), days > 0 && strings.countedDaysLost(days)]
    .filter(Boolean)
    .join(' ');
}
