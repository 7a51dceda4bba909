import { defineTable, type Sql } from '@/lib/database';

import type { TravelDocument } from '../types';

export const documentTable = defineTable<TravelDocument>('documents', {
  key: 'id',
  booleans: ['isSchengen', 'isElectronic', 'needsReview', 'nfcVerified'],
  json: ['images', 'attachments', 'extra', 'reviewMarks'],
});

// As one text, which is far quicker to hand over than thousands of rows.
const ALL_REVISIONS = `
  SELECT json_group_array(revision) AS list
  FROM (SELECT revision FROM documentRevisions ORDER BY rowid)`;
const WITH_REVISION_IN = `
  JOIN documentRevisions USING (id) WHERE revision IN (SELECT value FROM json_each(?))`;

/** The documents that were last listed, by revision. A trigger gives each write a new one. */
let lastListed = new Map<string, TravelDocument>();

function oldestFirst(a: TravelDocument, b: TravelDocument): number {
  return Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt);
}

/** Oldest first. Only those that have changed are read, and callers share the rest: change none. */
export async function listDocuments(sql: Sql): Promise<TravelDocument[]> {
  const [{ list }] = await sql.all<{ list: string }>(ALL_REVISIONS);
  const revisions: string[] = JSON.parse(list);
  const known = lastListed;
  const unknown = JSON.stringify(revisions.filter((revision) => !known.has(revision)));
  const rows: (TravelDocument & { revision?: string })[] = await documentTable.all(
    sql,
    WITH_REVISION_IN,
    [unknown],
  );
  const changed = new Map(rows.map(({ revision, ...document }) => [revision, document]));

  const listed = new Map<string, TravelDocument>();
  for (const revision of revisions) {
    const document = known.get(revision) ?? changed.get(revision);
    // A write came between the two statements.
    if (!document) return listDocuments(sql);
    listed.set(revision, document);
  }
  lastListed = listed;
  return [...listed.values()].sort(oldestFirst);
}
