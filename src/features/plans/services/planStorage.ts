import { defineTable, type Sql } from '@/lib/database';

import type { Plan } from '../types';

export const planTable = defineTable<Plan>('plans', { key: 'id' });

/** Oldest first. */
export function listPlans(sql: Sql): Promise<Plan[]> {
  return planTable.all(sql, 'ORDER BY createdAt, rowid');
}
