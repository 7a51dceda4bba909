import { NeedsProError, readIsPro } from '@/features/subscription/headless';
import { defineTable, type Sql } from '@/lib/database';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import { countrySchema, parseOrRefuse } from '@/shared/schemas';

import { type StayRuleFields, stayRuleSchema } from '../schema';
import { ruleStrings } from '../strings';
import type { RuleOwner, StayRule, VisaFreePlace } from '../types';
import { findEditableDocument, refuseReadOnlyHolder } from './guards';
import { placeOf, SCHENGEN } from '../utils/places';

type Storage = Pick<Services, 'database' | 'random'>;

const NO_LIMIT: StayRuleFields = {
  maxDays: null,
  windowDays: null,
  daysPerVisit: null,
  monthsPerVisit: null,
  validFrom: null,
  validTo: null,
};

export const stayRuleTable = defineTable<StayRule>('stayRules', { key: 'id' });

/** The owner's rule, or else a new one without a limit. */
async function ruleOf(sql: Sql, owner: RuleOwner, newId: string): Promise<StayRule> {
  const blank = { id: newId, documentId: null, holderId: null, place: null, ...NO_LIMIT };
  if ('documentId' in owner) {
    const { id, type } = await findEditableDocument(sql, owner.documentId);
    if (type !== 'visa') throw new UserError(ruleStrings.notAVisa);
    const [stored] = await stayRuleTable.all(sql, 'WHERE documentId = ?', [id]);
    return stored ?? { ...blank, documentId: id };
  }

  const { holderId } = owner;
  await refuseReadOnlyHolder(sql, holderId);
  const place =
    owner.place === SCHENGEN ? SCHENGEN : placeOf(parseOrRefuse(countrySchema, owner.place));
  const [stored] = await stayRuleTable.all(sql, 'WHERE holderId = ? AND place = ?', [
    holderId,
    place,
  ]);
  return stored ?? { ...blank, holderId, place };
}

export function saveStayRule(
  { database, random }: Storage,
  owner: RuleOwner,
  fields: Partial<StayRuleFields>,
): Promise<void> {
  return database.transaction(async (sql) => {
    if (!(await readIsPro(sql))) throw new NeedsProError('stayRules');
    const limit = parseOrRefuse(stayRuleSchema, { ...NO_LIMIT, ...fields });
    await stayRuleTable.put(sql, { ...(await ruleOf(sql, owner, random.id())), ...limit });
  });
}

/** Someone who needed no visa under the rule still needs none. */
export function removeStayRule({ database }: Storage, { id, holderId }: StayRule): Promise<void> {
  return holderId
    ? stayRuleTable.update(database, id, NO_LIMIT)
    : stayRuleTable.remove(database, id);
}

/** The user says that someone needs no visa for a place. It is a fact, so Free can store it. */
export function markVisaFree({ database, random }: Storage, owner: VisaFreePlace): Promise<void> {
  return database.transaction(async (sql) => {
    const rule = await ruleOf(sql, owner, random.id());
    await stayRuleTable.put(sql, { ...rule, validFrom: null, validTo: null });
  });
}

export function unmarkVisaFree(
  { database }: Storage,
  { holderId, place }: VisaFreePlace,
): Promise<void> {
  return database.run('DELETE FROM stayRules WHERE holderId = ? AND place = ?', [holderId, place]);
}
