import { NeedsProError, readIsPro } from '@/features/subscription/headless';
import { defineTable, type Sql } from '@/lib/database';
import type { Services } from '@/lib/services';
import { parseOrRefuse } from '@/shared/schemas';

import { stayRuleSchema } from '../schema';
import type { StayRule } from '../types';
import { findEditableVisa } from './guards';

type Storage = Pick<Services, 'database'>;

export const stayRuleTable = defineTable<StayRule>('stayRules', { key: 'documentId' });

/** On Free too, where they are kept for Pro's return: whoever shows them checks the tier. */
export function listStayRules(sql: Sql): Promise<StayRule[]> {
  return stayRuleTable.all(sql);
}

export function saveStayRule({ database }: Storage, rule: StayRule): Promise<void> {
  return database.transaction(async (sql) => {
    if (!(await readIsPro(sql))) throw new NeedsProError('stayRules');
    const visa = await findEditableVisa(sql, rule.documentId);
    await stayRuleTable.put(sql, { documentId: visa.id, ...parseOrRefuse(stayRuleSchema, rule) });
  });
}

export function deleteStayRule({ database }: Storage, documentId: string): Promise<void> {
  return stayRuleTable.remove(database, documentId);
}
