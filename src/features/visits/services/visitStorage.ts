import type { TravelDocument } from '@/features/documents/headless';
import { firstName } from '@/features/holders/headless';
import { countryName } from '@/lib/countries';
import { defineTable, type Sql } from '@/lib/database';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import { parseOrRefuse } from '@/shared/schemas';

import { visitSchema } from '../schema';
import { strings } from '../strings';
import type { Journey, Visit, VisitInput } from '../types';
import { findEditableDocument } from './guards';
import { formatVisitDates } from '../utils/labels';
import { canHoldVisits } from '../utils/proposeDocument';
import { byDates, findOverlap, lastDateOf } from '../utils/visitDates';

type Storage = Pick<Services, 'database' | 'clock' | 'random'>;

const OF_HOLDER = 'WHERE documentId IN (SELECT id FROM documents WHERE holderId = ?)';

export const visitTable = defineTable<Visit>('visits', { key: 'id' });

/** Earliest first. */
export async function listVisits(sql: Sql): Promise<Visit[]> {
  return (await visitTable.all(sql)).sort(byDates);
}

async function findVisit(sql: Sql, id: string): Promise<Visit> {
  const visit = await visitTable.find(sql, id);
  if (!visit) throw new UserError(strings.visitGone);
  return visit;
}

export function overlapMessage(other: Journey): string {
  const country = countryName(other.country);
  if (other.exitDate === null) return strings.overlapsOpen(country, other.entryDate);
  return strings.overlaps(country, formatVisitDates(other));
}

async function findTravelDocument(sql: Sql, id: string): Promise<TravelDocument> {
  const document = await findEditableDocument(sql, id);
  if (!canHoldVisits(document)) throw new UserError(strings.notATravelDocument);
  return document;
}

/** Stores all of them, or none if one is refused. One with an id takes that visit's place. */
export function saveVisits(
  { database, clock, random }: Storage,
  inputs: (VisitInput & { id?: string })[],
): Promise<Visit[]> {
  const today = clock.today();
  const schema = visitSchema(today);

  return database.transaction(async (sql) => {
    const documents = new Map<string, TravelDocument>();
    const byHolder = new Map<string, { name: string; visits: Visit[] }>();
    const saved: Visit[] = [];

    for (const { id, documentId, ...fields } of inputs) {
      if (id) await findVisit(sql, id);
      const document = documents.get(documentId) ?? (await findTravelDocument(sql, documentId));
      const person = byHolder.get(document.holderId) ?? { name: firstName(document), visits: [] };
      const visit = { id: id ?? random.id(), documentId, ...parseOrRefuse(schema, fields) };
      documents.set(documentId, document);
      byHolder.set(document.holderId, person);
      person.visits.push(visit);
      saved.push(visit);
    }
    await visitTable.putAll(sql, saved);

    // Checked against what is now stored, so that a refusal rolls all of it back.
    for (const [holderId, { name, visits }] of byHolder) {
      const theirs = await visitTable.all(sql, OF_HOLDER, [holderId]);
      for (const visit of visits) {
        const other = findOverlap(theirs, visit, today);
        if (!other) continue;
        throw new UserError(`${byHolder.size > 1 ? `${name}: ` : ''}${overlapMessage(other)}`);
      }
    }
    return saved;
  });
}

/** It works past Free's caps too, or the Wallet would ask for ever whether they have left. */
export function leaveToday({ database, clock }: Storage, ids: string[]): Promise<void> {
  return database.transaction(async (sql) => {
    for (const id of ids) {
      const { entryDate } = await findVisit(sql, id);
      const exitDate = lastDateOf({ entryDate, exitDate: null }, clock.today());
      await visitTable.update(sql, id, { exitDate });
    }
  });
}

export function deleteVisits({ database }: Storage, ids: string[]): Promise<void> {
  return database.transaction(async (sql) => {
    for (const id of ids) await visitTable.remove(sql, id);
  });
}
