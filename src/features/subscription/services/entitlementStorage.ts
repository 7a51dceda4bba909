import { defineTable, type Sql } from '@/lib/database';
import { type IsoInstant, toIsoDate } from '@/lib/dates';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import type { BillingStatus } from '@/lib/services/billing';

import { strings } from '../strings';

type Billing = Pick<Services, 'database' | 'clock' | 'billing'>;

interface Entitlement {
  id: string;
  pro: boolean;
  checkedAt: IsoInstant;
}

const PRO_PRODUCT_ID = 'stampfold.pro';
const ONLY_ROW = 'current';
const entitlementTable = defineTable<Entitlement>('entitlement', { key: 'id', booleans: ['pro'] });

/** `readIsPro` as an expression, for use inside another statement. */
export const IS_PRO_SQL = 'EXISTS (SELECT 1 FROM entitlement WHERE pro)';

export async function readIsPro(sql: Sql): Promise<boolean> {
  return (await entitlementTable.find(sql, ONLY_ROW))?.pro ?? false;
}

export function saveEntitlement(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  { pro }: BillingStatus,
): Promise<void> {
  const checkedAt = clock.now().toISOString();
  return entitlementTable.put(database, { id: ONLY_ROW, pro, checkedAt });
}

/** Asks the store, and says whether the tier changed. Out of reach, its last answer stands. */
export async function refreshEntitlement(services: Billing): Promise<boolean> {
  const status = await services.billing.getEntitlement().catch(() => null);
  if (!status) return false;

  const cached = await entitlementTable.find(services.database, ONLY_ROW);
  const hasChanged = status.pro !== (cached?.pro ?? false);
  // Whatever reads the tier runs again after it is written, so the same answer is noted once a day.
  const wasNotedToday = cached && toIsoDate(new Date(cached.checkedAt)) === services.clock.today();
  if (hasChanged || !wasNotedToday) await saveEntitlement(services, status);
  return hasChanged;
}

export async function unlockPro(services: Billing, how: 'purchase' | 'restore'): Promise<void> {
  const { billing } = services;
  const answer = how === 'purchase' ? billing.purchase(PRO_PRODUCT_ID) : billing.restore();
  const status = await answer.catch(() => null);
  if (!status) throw new UserError(strings.storeFailed);

  await saveEntitlement(services, status);
  if (!status.pro) throw new UserError(strings.notPro);
}
