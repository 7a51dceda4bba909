import { holderTable } from '@/features/holders/headless';
import type { IsoDate } from '@/lib/dates';
import type { Services } from '@/lib/services';
import { parseOrRefuse } from '@/shared/schemas';

import { eesDateSchema } from '../schema';
import { refuseReadOnlyHolder } from './guards';

export function setEesDate(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  holderId: string,
  date: IsoDate | null,
): Promise<void> {
  return database.transaction(async (sql) => {
    await refuseReadOnlyHolder(sql, holderId);
    const eesFirstDate = parseOrRefuse(eesDateSchema(clock.today()), date);
    await holderTable.update(sql, holderId, { eesFirstDate });
  });
}
