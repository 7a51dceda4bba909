import type { BillingService } from '@/lib/services/billing';

/** Until a store is wired in, nobody is Pro and nothing can be bought. */
export const noStoreBilling: BillingService = {
  canPurchase: false,
  getEntitlement: async () => ({ pro: false }),
  purchase: async () => ({ pro: false }),
  restore: async () => ({ pro: false }),
};
