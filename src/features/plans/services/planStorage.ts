import { documentTable } from '@/features/documents/headless';
import { hasRoom, limitOf, NeedsProError, readIsPro } from '@/features/subscription/headless';
import { defineTable, type Sql } from '@/lib/database';
import { firstReminderDay } from '@/lib/dates';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import { parseOrRefuse } from '@/shared/schemas';

import { planInputSchema } from '../schema';
import { strings } from '../strings';
import type { Attachment, FullPlan, Plan, PlanContents, PlanInput, PlanStatus } from '../types';
import { attachmentTable, replaceContents, withContents } from './planContents';
import { checkFreeCaps } from '../utils/caps';

type Storage = Pick<Services, 'database' | 'clock' | 'random'>;

const NO_CONTENTS: PlanContents = { steps: [], attachments: [] };

export const planTable = defineTable<Plan>('plans', { key: 'id' });

/** Oldest first. */
export function listPlans(sql: Sql): Promise<Plan[]> {
  return planTable.all(sql, 'ORDER BY createdAt, rowid');
}

// A renewal that loses its document joins the end, so that it locks no plan that was editable.
function listStandalone(sql: Sql): Promise<{ id: string }[]> {
  return sql.all(
    `SELECT id FROM plans WHERE kind = 'standalone' ORDER BY coalesce(unlinkedAt, createdAt), rowid`,
  );
}

async function toFullPlans(sql: Sql, plans: Plan[]): Promise<FullPlan[]> {
  const limit = limitOf('standalonePlans', await readIsPro(sql));
  const pastCap = new Set((await listStandalone(sql)).slice(limit).map(({ id }) => id));
  const marked = plans.map((plan) => ({ ...plan, isReadOnly: pastCap.has(plan.id) }));
  return withContents(sql, marked);
}

/** Oldest first. */
export async function listFullPlans(sql: Sql): Promise<FullPlan[]> {
  return toFullPlans(sql, await listPlans(sql));
}

async function findEditable(sql: Sql, id: string): Promise<FullPlan> {
  const stored = await planTable.find(sql, id);
  if (!stored) throw new UserError(strings.gone);
  const [plan] = await toFullPlans(sql, [stored]);
  if (plan.isReadOnly) throw new NeedsProError('readOnly');
  return plan;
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

  const isPro = await readIsPro(sql);
  const turnsStandalone = input.kind === 'standalone' && before?.kind !== 'standalone';
  if (turnsStandalone && !hasRoom('standalonePlans', (await listStandalone(sql)).length, isPro)) {
    throw new NeedsProError('standalonePlans');
  }
  if (!isPro) checkFreeCaps(before ?? NO_CONTENTS, input);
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
  services: Storage,
  planId: string,
  stepId: string,
  done: boolean,
): Promise<void> {
  return changePlan(services, planId, ({ steps }) => ({
    steps: steps.map((step) => (step.id === stepId ? { ...step, done } : step)),
  }));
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
    await findEditable(sql, id);
    await planTable.update(sql, id, { status });
  });
}

export function deletePlan({ database }: Storage, id: string): Promise<void> {
  return planTable.remove(database, id);
}
