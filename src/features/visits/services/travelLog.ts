import { documentTable, listDocuments } from '@/features/documents/headless';
import { type Holder, listHolders } from '@/features/holders/headless';
import { readIsPro } from '@/features/subscription/headless';
import type { Sql } from '@/lib/database';
import type { IsoDate } from '@/lib/dates';
import type { Path } from '@/shared/navigation';

import { stayStrings } from '../strings';
import type { Traveller, TravelLog } from '../types';
import { stayRuleTable } from './stayRuleStorage';
import { listVisits } from './visitStorage';
import { currentStay } from '../utils/currentStay';
import { placeInSentence, placeOf } from '../utils/places';
import { listTravellers } from '../utils/travellers';

const OF_HOLDERS_WHO_ARE_AWAY = `
  WHERE holderId IN (
    SELECT holderId FROM visits JOIN documents ON documents.id = documentId
    WHERE exitDate IS NULL OR (entryDate <= ? AND exitDate > ?)
  ) ORDER BY createdAt, rowid`;

export interface LeaveDate {
  visitId: string;
  documentId: string;
  holder: Holder;
  /** For the middle of a sentence: "Thailand" or "the Schengen area". */
  placeName: string;
  leaveBy: IsoDate;
  /** A sentence that says which limit sets the day. */
  reason: string;
  link: Path;
}

async function travellersWith(sql: Sql, documents: TravelLog['documents']): Promise<Traveller[]> {
  if (documents.length === 0) return [];
  return listTravellers({
    documents,
    holders: await listHolders(sql),
    visits: await listVisits(sql),
    rules: await stayRuleTable.all(sql),
    isPro: await readIsPro(sql),
  });
}

export async function readTravellers(sql: Sql): Promise<Traveller[]> {
  return travellersWith(sql, await listDocuments(sql));
}

/** The last day of each stay that is under way, unless its exit is booked in time. */
export async function listLeaveDates(sql: Sql, today: IsoDate): Promise<LeaveDate[]> {
  const documents = await documentTable.all(sql, OF_HOLDERS_WHO_ARE_AWAY, [today, today]);
  return (await travellersWith(sql, documents)).flatMap((traveller) => {
    const stay = currentStay(traveller, today);
    if (!stay?.leaveBy || (stay.exitDate !== null && stay.exitDate <= stay.leaveBy.date)) return [];

    const { id, documentId, country } = stay.visit;
    return {
      visitId: id,
      documentId,
      holder: traveller.holder,
      placeName: placeInSentence(placeOf(country)),
      leaveBy: stay.leaveBy.date,
      reason: stayStrings.reminderReason(stay.leaveBy),
      link: `/visit/${id}`,
    };
  });
}
