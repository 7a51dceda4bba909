import type { TravelDocument } from '@/features/documents/headless';
import { countryName } from '@/lib/countries';
import { defineTable, type Sql } from '@/lib/database';
import { type IsoDate } from '@/lib/dates';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import { parseOrRefuse } from '@/shared/schemas';

import { type VisitFields, visitSchema } from '../schema';
import { strings } from '../strings';
import type { Visit, VisitDates, VisitInput } from '../types';
import { findEditableVisa } from './guards';
import { listHoldersVisas } from './holdersVisas';
import { formatVisitDates } from '../utils/labels';
import { byDates, visitsOverlap } from '../utils/visitDates';

type Storage = Pick<Services, 'database' | 'clock' | 'random'>;

export const visitTable = defineTable<Visit>('visits', { key: 'id' });

/** Earliest first. */
export async function listVisits(sql: Sql): Promise<Visit[]> {
  return (await visitTable.all(sql)).sort(byDates);
}

function overlapMessage(other: Visit, visa: TravelDocument): string {
  const country = countryName(visa.issuingCountry);
  if (other.exitDate === null) return strings.overlapsOpen(country, other.entryDate);
  return strings.overlaps(country, formatVisitDates(other));
}

/** Throws if the visit shares a day with another by the person who holds `document`. */
export async function refuseOverlap(
  sql: Sql,
  document: TravelDocument,
  visit: VisitDates & { id?: string },
  today: IsoDate,
): Promise<void> {
  for (const visa of await listHoldersVisas(sql, document)) {
    const logged = await visitTable.all(sql, 'WHERE documentId = ?', [visa.id]);
    const overlapped = logged.find(
      (other) => other.id !== visit.id && visitsOverlap(visit, other, today),
    );
    if (overlapped) throw new UserError(overlapMessage(overlapped, visa));
  }
}

async function putVisit(sql: Sql, input: Visit, today: IsoDate): Promise<Visit> {
  const visa = await findEditableVisa(sql, input.documentId);
  const visit = { id: input.id, documentId: visa.id, ...parseOrRefuse(visitSchema(today), input) };
  await refuseOverlap(sql, visa, visit, today);

  await visitTable.put(sql, visit);
  return visit;
}

/** Adds all of them, or none if one is refused. */
export function addVisits(
  { database, clock, random }: Storage,
  inputs: VisitInput[],
): Promise<Visit[]> {
  const today = clock.today();
  return database.transaction(async (sql) => {
    const added: Visit[] = [];
    for (const input of inputs)
      added.push(await putVisit(sql, { ...input, id: random.id() }, today));
    return added;
  });
}

export async function addVisit(services: Storage, input: VisitInput): Promise<Visit> {
  const [visit] = await addVisits(services, [input]);
  return visit;
}

export function editVisit(
  { database, clock }: Storage,
  id: string,
  changes: Partial<VisitFields>,
): Promise<Visit> {
  return database.transaction(async (sql) => {
    const stored = await visitTable.find(sql, id);
    if (!stored) throw new UserError(strings.visitGone);
    return putVisit(sql, { ...stored, ...changes }, clock.today());
  });
}

export function leaveToday(services: Storage, id: string): Promise<Visit> {
  return editVisit(services, id, { exitDate: services.clock.today() });
}

export function deleteVisit({ database }: Storage, id: string): Promise<void> {
  return visitTable.remove(database, id);
}
