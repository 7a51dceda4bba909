import type { TravelDocument } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

import { strings } from '../strings';
import type { Traveller } from '../types';
import { countedVisits } from './countedDays';
import { dayCountIn } from './nextStay';
import { knownPlaces } from './places';
import { stayUsage } from './stayUsage';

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

/** What a confirmation says of a document's visits before it is deleted. Null if it has none. */
export function deletionWarning(
  traveller: Traveller,
  document: TravelDocument,
  today: IsoDate,
): string | null {
  const { length: count } = traveller.visits.filter(({ documentId }) => documentId === document.id);
  if (count === 0) return null;
  if (traveller.documents.some((other) => takesVisitsOf(document, other))) {
    return strings.visitsMove(count);
  }

  const days = countedDaysOn(traveller, document.id, today);
  return days > 0
    ? `${strings.visitsGo(count)} ${strings.countedDaysLost(days)}`
    : strings.visitsGo(count);
}
