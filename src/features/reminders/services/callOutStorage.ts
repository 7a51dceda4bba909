import { defineTable } from '@/lib/database';
import type { IsoInstant } from '@/lib/dates';
import type { Services } from '@/lib/services';

import type { CallOut } from '../types';
import { readSources } from './readSources';
import { findCallOuts } from '../utils/callOuts';
import { listExpiries } from '../utils/expiries';

type Storage = Pick<Services, 'database' | 'clock'>;

const seenTable = defineTable<{ documentId: string; seenAt: IsoInstant }>('remindersSeen', {
  key: 'documentId',
});

export async function listCallOuts({ database, clock }: Storage): Promise<CallOut[]> {
  const expiries = listExpiries(await readSources(database));
  const now = clock.now();
  // A mark made while the clock was wrongly ahead would hide every reminder until then.
  const marks = await seenTable.all(database, 'WHERE seenAt <= ?', [now.toISOString()]);
  const seenAt = new Map(marks.map((mark) => [mark.documentId, new Date(mark.seenAt)]));
  return findCallOuts(expiries, seenAt, now);
}

/** Ends the documents' call-outs, until another of their reminders falls due. */
export function markSeen({ database, clock }: Storage, documentIds: string[]): Promise<void> {
  const seenAt = clock.now().toISOString();
  const marks = documentIds.map((documentId) => ({ documentId, seenAt }));
  return seenTable.putAll(database, marks);
}
