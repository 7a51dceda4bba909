import { firstName } from '@/features/holders';
import type { Sql } from '@/lib/database';
import { listOf } from '@/lib/text';
import { confirm } from '@/shared/components';

import { readTravellers } from '../services/travelLog';
import { strings } from '../strings';
import type { Visit } from '../types';
import { everyoneOn } from '../utils/sharedTrips';

/** The visits that a quick change is for. Where others are on the same trip, the user says. */
export async function askWhoFor(sql: Sql, visit: Visit, title: string): Promise<Visit[]> {
  const everyone = everyoneOn(visit, await readTravellers(sql));
  const own = everyone.find((each) => each.visit.id === visit.id);
  if (!own || everyone.length === 1) return [visit];

  const isForEveryone = await confirm({
    title,
    message: strings.together.message(listOf(everyone.map(({ holder }) => firstName(holder)))),
    confirmLabel: strings.together.everyone,
    cancelLabel: strings.together.only(firstName(own.holder)),
  });
  return isForEveryone ? everyone.map((each) => each.visit) : [visit];
}
