import { FREE_CAPS, IS_PRO_SQL } from '@/features/subscription/headless';
import { defineTable, type Sql } from '@/lib/database';

import type { FullPlan } from '../types';

// A renewal that was over before its document was deleted is only a record, and takes no place.
const TAKES_A_PLACE = "kind = 'standalone' AND (unlinkedAt IS NULL OR status = 'open')";

// A renewal that loses its document joins the end, so that it locks no plan that was editable.
const PAST_THE_CAP = `
  SELECT id FROM plans WHERE ${TAKES_A_PLACE}
  ORDER BY coalesce(unlinkedAt, createdAt), rowid LIMIT -1 OFFSET ${FREE_CAPS.standalonePlans}`;

// One statement, as it runs again after every tick.
const WITH_CONTENTS = `(
  SELECT *, ${TAKES_A_PLACE} AS countsTowardsCap,
    NOT ${IS_PRO_SQL} AND id IN (${PAST_THE_CAP}) AS isReadOnly,
    iif(${IS_PRO_SQL}, NULL, ${FREE_CAPS.planSteps}) AS stepLimit,
    (SELECT json_group_array(
        json_object('id', id, 'text', text, 'done', json(iif(done, 'true', 'false')))
        ORDER BY "order")
      FROM planSteps WHERE planId = plans.id) AS steps,
    (SELECT json_group_array(
        json_object('id', id, 'name', name, 'path', path, 'mime', mime, 'sizeBytes', sizeBytes)
        ORDER BY rowid)
      FROM attachments WHERE planId = plans.id) AS attachments,
    rowid AS position
  FROM plans)`;

const fullPlans = defineTable<FullPlan>(WITH_CONTENTS, {
  key: 'id',
  booleans: ['isAfterLoss', 'countsTowardsCap', 'isReadOnly'],
  json: ['steps', 'attachments'],
});

/** Oldest first. */
export function listFullPlans(sql: Sql): Promise<FullPlan[]> {
  return fullPlans.all(sql, 'ORDER BY createdAt, position');
}

export function findFullPlan(sql: Sql, id: string): Promise<FullPlan | null> {
  return fullPlans.find(sql, id);
}

export async function countStandalone(sql: Sql): Promise<number> {
  return (await sql.all(`SELECT id FROM plans WHERE ${TAKES_A_PLACE}`)).length;
}
