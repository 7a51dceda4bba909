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

/** As the database's trigger visitsOutliveTheirDocument has it. */
function takesVisitsOf(
  { id, type, issuingCountry }: TravelDocument,
  other: TravelDocument,
): boolean {
  if (other.id === id) return false;
  if (type === 'residence_permit')
    return other.type === type && other.issuingCountry === issuingCountry;
  return (type === 'passport' || type === 'id_card') && ['passport', type].includes(other.type);
}

/** What the confirmation says of a document's visits before it is deleted. */
export function useVisitsWarning(document: TravelDocument): string | null {
  const { id, holderId } = document;
  const today = useToday();
  const traveller = useTraveller(holderId);
  const visits = traveller?.visits.filter(({ documentId }) => documentId === id) ?? [];
  if (!traveller || visits.length === 0) return null;

  const areKept = traveller.documents.some((other) => takesVisitsOf(document, other));
  if (areKept) return strings.visitsMove(visits.length);

  const days = countedDaysOn(traveller, id, today);
  return [strings.visitsGo(visits.length), days > 0 && strings.countedDaysLost(days)]
    .filter(Boolean)
    .join(' ');
}
