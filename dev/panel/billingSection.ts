import { readIsPro, saveEntitlement } from '@/features/subscription/headless';
import type { Sql } from '@/lib/database';
import type { Services } from '@/lib/services';

import { FakeBilling } from '../fakeBilling';
import type { DevSection } from './devSection';

const billing = new FakeBilling();

/** The fake store starts from the tier that it last gave, so that Pro survives a reload. */
export async function openDevBilling(sql: Sql): Promise<FakeBilling> {
  billing.pro = await readIsPro(sql);
  return billing;
}

export function switchTier(services: Services, pro: boolean): Promise<void> {
  billing.pro = pro;
  return saveEntitlement(services, { pro });
}

export const billingSection: DevSection = {
  title: 'Store',
  actions: {
    'Switch to Pro': (services) => switchTier(services, true),
    'Switch to Free': (services) => switchTier(services, false),
    'Store fails': () => (billing.fails = true),
    'Store works': () => (billing.fails = false),
  },
};
