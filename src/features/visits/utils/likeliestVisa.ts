import { documentStatus, type TravelDocument } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

import type { TravelLog } from '../types';
import { visitsOn } from './visas';
import { currentVisit } from './visitDates';

/** The one to open on: the visa in use, then that of the next or the last trip, then the newest. */
export function likeliestVisa(
  visas: TravelDocument[],
  log: TravelLog,
  today: IsoDate,
): TravelDocument | undefined {
  const usable = visas.filter(({ expiryDate }) => documentStatus(expiryDate, today) !== 'expired');
  const trips = visitsOn(usable, log);
  const visit =
    currentVisit(visitsOn(visas, log), today) ??
    trips.find(({ entryDate }) => entryDate > today) ??
    trips.at(-1);
  return visas.find(({ id }) => id === visit?.documentId) ?? usable.at(-1) ?? visas.at(-1);
}
