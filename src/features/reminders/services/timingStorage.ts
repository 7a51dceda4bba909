import { NeedsProError, readIsPro } from '@/features/subscription/headless';
import { defineTable, type Sql } from '@/lib/database';
import type { Services } from '@/lib/services';
import { parseOrRefuse } from '@/shared/schemas';

import { documentOffsetsSchema, globalOffsetsSchema } from '../schema';
import type { ReminderSetting, Timing } from '../types';
import { offsetsFor } from '../utils/offsets';

/** Gives the new offsets from those in force, or null to go back to the default. */
export type OffsetsChange = (offsetsDays: number[]) => number[] | null;

// A document's setting has the document's id.
const GLOBAL_ID = 'global';

const settingTable = defineTable<ReminderSetting>('reminderSettings', {
  key: 'id',
  json: ['offsetsDays'],
});

/** Without Pro, custom offsets stay stored but do not count. */
export async function readTiming(sql: Sql): Promise<Timing> {
  const timing: Timing = { global: null, overrides: {} };
  if (!(await readIsPro(sql))) return timing;

  for (const { documentId, offsetsDays } of await settingTable.all(sql)) {
    if (documentId === null) timing.global = offsetsDays;
    else timing.overrides[documentId] = offsetsDays;
  }
  return timing;
}

/** Changes a document's offsets, or with null the global ones. */
export function changeOffsets(
  { database }: Pick<Services, 'database'>,
  documentId: string | null,
  change: OffsetsChange,
): Promise<void> {
  const isGlobal = documentId === null;
  const id = documentId ?? GLOBAL_ID;

  return database.transaction(async (sql) => {
    if (!(await readIsPro(sql))) throw new NeedsProError('reminderTiming');
    const changed = change(offsetsFor(await readTiming(sql), documentId));
    if (changed === null) return settingTable.remove(sql, id);

    const parsed = parseOrRefuse(isGlobal ? globalOffsetsSchema : documentOffsetsSchema, changed);

    const scope = isGlobal ? 'global' : 'document';
    const offsetsDays = parsed.sort((a, b) => b - a);
    return settingTable.put(sql, { id, scope, documentId, offsetsDays });
  });
}

/**
 * Hands a document's own timing to its replacement, unless that has one already. A mute is not
 * handed on: silencing a passport during its renewal must not silence the next one for ten years.
 */
export async function copyReminderOverride(
  sql: Sql,
  fromDocumentId: string,
  toDocumentId: string,
): Promise<void> {
  const setting = await settingTable.find(sql, fromDocumentId);
  if (!setting || setting.offsetsDays.length === 0) return;
  if (await settingTable.find(sql, toDocumentId)) return;

  await settingTable.put(sql, { ...setting, id: toDocumentId, documentId: toDocumentId });
}
