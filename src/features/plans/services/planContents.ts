import { defineTable, type Sql } from '@/lib/database';

import type { Attachment, PlanContents, Step } from '../types';

const stepTable = defineTable<Step & { planId: string; order: number }>('planSteps', {
  key: 'id',
  booleans: ['done'],
});

export const attachmentTable = defineTable<Attachment & { planId: string }>('attachments', {
  key: 'id',
});

/** Gives each plan its steps and attachments, in their order. */
export async function withContents<Row extends { id: string }>(
  sql: Sql,
  plans: Row[],
): Promise<(Row & PlanContents)[]> {
  const filled = new Map<string, Row & PlanContents>(
    plans.map((plan) => [plan.id, { ...plan, steps: [], attachments: [] }]),
  );
  const ofThesePlans = 'WHERE planId IN (SELECT value FROM json_each(?))';
  const ids = [JSON.stringify([...filled.keys()])];
  const steps = await stepTable.all(sql, `${ofThesePlans} ORDER BY "order"`, ids);
  const attachments = await attachmentTable.all(sql, `${ofThesePlans} ORDER BY rowid`, ids);

  for (const { planId, id, text, done } of steps) {
    filled.get(planId)?.steps.push({ id, text, done });
  }
  for (const { planId, ...attachment } of attachments) {
    filled.get(planId)?.attachments.push(attachment);
  }
  return [...filled.values()];
}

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
