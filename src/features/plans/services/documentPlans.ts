import { documentNoun, type TravelDocument } from '@/features/documents/headless';
import type { Sql } from '@/lib/database';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import { replaceContents } from './planContents';
import { planTable } from './planStorage';
import { LOSS_STEPS } from '../utils/lossSteps';

const OPEN_LOSS_PLAN = "WHERE documentId = ? AND isAfterLoss AND status = 'open'";

/** A loss's plan stays open, as an emergency passport is only one of its steps. */
export function finishPlansOfReplaced(sql: Sql, documentId: string): Promise<void> {
  return sql.run(
    `UPDATE plans SET status = 'done', outcome = 'replaced'
     WHERE documentId = ? AND status = 'open' AND NOT isAfterLoss`,
    [documentId],
  );
}

/** Leaves alone a plan that the user finished. */
export function reopenPlansOfReplaced(sql: Sql, documentId: string): Promise<void> {
  return sql.run(
    `UPDATE plans SET status = 'open', outcome = NULL
     WHERE documentId = ? AND status = 'done' AND outcome = 'replaced'`,
    [documentId],
  );
}

/** Gives the id of the plan of what to do about a lost document, and adds it if none is open. */
export async function openLossPlan(
  sql: Sql,
  { clock, random }: Pick<Services, 'clock' | 'random'>,
  document: TravelDocument,
): Promise<string> {
  const [open] = await planTable.all(sql, OPEN_LOSS_PLAN, [document.id]);
  if (open) return open.id;

  const id = random.id();
  await planTable.put(sql, {
    id,
    profileId: document.profileId,
    kind: 'renewal',
    documentId: document.id,
    title: strings.lossTitle(documentNoun(document)),
    targetDate: null,
    remindAt: null,
    notes: '',
    status: 'open',
    isAfterLoss: true,
    createdAt: clock.now().toISOString(),
  });
  const steps = LOSS_STEPS[document.type].map((text) => ({ id: random.id(), text, done: false }));
  await replaceContents(sql, id, { steps, attachments: [] });
  return id;
}

/** Deletes the plan if nothing was done in it, as after a slip, and otherwise archives it. */
export async function dropLossPlan(sql: Sql, documentId: string): Promise<void> {
  await sql.run(
    `DELETE FROM plans ${OPEN_LOSS_PLAN} AND notes = ''
       AND id NOT IN (SELECT planId FROM attachments)
       AND id NOT IN (
         SELECT planId FROM planSteps WHERE done OR text NOT IN (SELECT value FROM json_each(?)))`,
    [documentId, JSON.stringify(Object.values(LOSS_STEPS).flat())],
  );
  await sql.run(`UPDATE plans SET status = 'archived' ${OPEN_LOSS_PLAN}`, [documentId]);
}
