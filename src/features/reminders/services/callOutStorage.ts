import { defineTable } from '@/lib/database';
import { firstReminderDay } from '@/lib/dates';
import type { Services } from '@/lib/services';

import type { CallOut } from '../types';
import { readSources } from './readSources';
import { findCallOuts, markId, type SeenMark } from '../utils/callOuts';

type Storage = Pick<Services, 'database' | 'clock'>;

const seenTable = defineTable<SeenMark>('remindersSeen', { key: 'id' });

export async function listCallOuts(services: Storage): Promise<CallOut[]> {
  const marks = await seenTable.all(services.database);
  return findCallOuts(await readSources(services), marks, services.clock.now());
}

/** Ends these call-outs, until their next warning falls due or their date changes. */
export function markSeen({ database, clock }: Storage, callOuts: CallOut[]): Promise<void> {
  const seenBefore = firstReminderDay(clock.now());
  const marks = callOuts.map((callOut) => {
    const { documentId, planId, date } = callOut;
    return { id: markId(callOut), documentId, planId, date, seenBefore };
  });
  return seenTable.putAll(database, marks);
}

/** A tap on a plan's notification answers it. Opening a document answers that document's. */
export async function markPlanSeen(services: Storage, link: string): Promise<void> {
  const callOuts = await listCallOuts(services);
  await markSeen(
    services,
    callOuts.filter((callOut) => callOut.kind === 'plan' && callOut.link === link),
  );
}
