import type { Attachment } from '@/features/attachments/headless';
import { documentTable } from '@/features/documents/headless';
import { hasRoom, NeedsProError, readIsPro } from '@/features/subscription/headless';
import { defineTable, type Sql } from '@/lib/database';
import { firstReminderDay } from '@/lib/dates';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import { parseOrRefuse } from '@/shared/schemas';

import { planInputSchema } from '../schema';
import { strings } from '../strings';
import type { FullPlan, Plan, PlanContents, PlanInput, PlanStatus } from '../types';
import { countStandalone, findFullPlan } from './fullPlans';
import { attachmentTable, replaceContents, stepTable } from './planContents';
import { checkFreeCaps } from '../utils/caps';

type Storage = Pick<Services, 'database' | 'clock' | 'random'>;

const NO_CONTENTS: PlanContents = { steps: [], attachments: [] };

export const planTable = defineTable<Plan>('plans', { key: 'id', booleans: ['isAfterLoss'] });

/** Oldest first. */
export function listPlans(sql: Sql): Promise<Plan[]> {
  return planTable.all(sql, 'ORDER BY createdAt, rowid');
}

async function findEditable(sql: Sql, id: string): Promise<FullPlan> {
  const plan = await findFullPlan(sql, id);
  if (!plan) throw new UserError(strings.gone);
  if (plan.isReadOnly) throw new NeedsProError('readOnly');
  return plan;
}

async function refuseAnotherStandalone(sql: Sql): Promise<void> {
  if (!hasRoom('standalonePlans', await countStandalone(sql), await readIsPro(sql))) {
    throw new NeedsProError('standalonePlans');
  }
}

/** A renewal belongs to its document's profile, and a standalone plan has no document. */
async function withOwner(sql: Sql, input: PlanInput): Promise<PlanInput> {
  if (input.kind === 'standalone') return { ...input, documentId: null };
  const document = input.documentId && (await documentTable.find(sql, input.documentId));
  if (!document) throw new UserError(strings.documentGone);
  return { ...input, profileId: document.profileId };
}

/** Gives the input as it is to be stored, or throws what is wrong with it. */
async function checked(
  sql: Sql,
  given: PlanInput,
  before: FullPlan | null,
  now: Date,
): Promise<PlanInput> {
  const input = parseOrRefuse(planInputSchema, given);

  const newReminder = input.remindAt === before?.remindAt ? null : input.remindAt;
  if (newReminder && newReminder < firstReminderDay(now)) throw new UserError(strings.reminderPast);

  if (input.kind === 'standalone' && before?.kind !== 'standalone')
    await refuseAnotherStandalone(sql);
  if (!(await readIsPro(sql))) checkFreeCaps(before ?? NO_CONTENTS, input);
  return withOwner(sql, input);
}

export function addPlan({ database, clock, random }: Storage, input: PlanInput): Promise<Plan> {
  return database.transaction(async (sql) => {
    const now = clock.now();
    const { steps, attachments, ...fields } = await checked(sql, input, null, now);
    const plan: Plan = { ...fields, id: random.id(), status: 'open', createdAt: now.toISOString() };
    await planTable.put(sql, plan);
    await replaceContents(sql, plan.id, { steps, attachments });
    return plan;
  });
}

// The change starts from what is stored, so that two quick taps cannot undo each other.
function changePlan(
  { database, clock }: Storage,
  id: string,
  change: (stored: FullPlan) => Partial<PlanInput>,
): Promise<void> {
  return database.transaction(async (sql) => {
    const stored = await findEditable(sql, id);
    const changed = { ...stored, ...change(stored) };
    const { steps, attachments, ...fields } = await checked(sql, changed, stored, clock.now());
    await planTable.update(sql, id, fields);
    await replaceContents(sql, id, { steps, attachments });
  });
}

export function editPlan(
  services: Storage,
  id: string,
  changes: Partial<PlanInput>,
): Promise<void> {
  return changePlan(services, id, () => changes);
}

export function addStep(services: Storage, planId: string, text: string): Promise<void> {
  const step = { id: services.random.id(), text, done: false };
  return changePlan(services, planId, ({ steps }) => ({ steps: [...steps, step] }));
}

export function tickStep(
  { database }: Storage,
  planId: string,
  stepId: string,
  done: boolean,
): Promise<void> {
  return database.transaction(async (sql) => {
    const { steps, stepLimit } = await findEditable(sql, planId);
    const position = steps.findIndex(({ id }) => id === stepId);
    if (position >= (stepLimit ?? Infinity)) throw new NeedsProError('readOnly');
    await stepTable.update(sql, stepId, { done });
  });
}

export function addAttachment(services: Storage, planId: string, added: Attachment): Promise<void> {
  return changePlan(services, planId, ({ attachments }) => ({
    attachments: [...attachments, added],
  }));
}

/** Works on a read-only plan too. The catch-up pass sweeps the sealed file. */
export function removeAttachment({ database }: Storage, id: string): Promise<void> {
  return attachmentTable.remove(database, id);
}

export function setPlanStatus(
  { database }: Storage,
  id: string,
  status: PlanStatus,
): Promise<void> {
  return database.transaction(async (sql) => {
    const { kind, countsTowardsCap } = await findEditable(sql, id);
    if (status === 'open' && kind === 'standalone' && !countsTowardsCap)
      await refuseAnotherStandalone(sql);
    await planTable.update(sql, id, { status });
  });
}

export function deletePlan({ database }: Storage, id: string): Promise<void> {
  return planTable.remove(database, id);
}
