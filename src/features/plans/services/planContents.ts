import type { Attachment } from '@/features/attachments/headless';
import { defineTable, type Sql } from '@/lib/database';

import type { PlanContents, Step } from '../types';

export const stepTable = defineTable<Step & { planId: string; order: number }>('planSteps', {
  key: 'id',
  booleans: ['done'],
});

export const attachmentTable = defineTable<Attachment & { planId: string }>('attachments', {
  key: 'id',
});

export async function replaceContents(
  sql: Sql,
  planId: string,
  { steps, attachments }: PlanContents,
): Promise<void> {
  const stepRows = steps.map((step, order) => ({ ...step, planId, order }));
  const attachmentRows = attachments.map((attachment) => ({ ...attachment, planId }));

  await sql.run('DELETE FROM planSteps WHERE planId = ?', [planId]);
  await sql.run('DELETE FROM attachments WHERE planId = ?', [planId]);
  await stepTable.putAll(sql, stepRows);
  await attachmentTable.putAll(sql, attachmentRows);
}
