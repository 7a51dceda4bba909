import type { BillingService, BillingStatus } from '@/lib/services/billing';

/** A store that answers at once, with a switch for Pro and one for failing. */
export class FakeBilling implements BillingService {
  canPurchase = true;
  pro = false;
  fails = false;

  async getEntitlement(): Promise<BillingStatus> {
    if (this.fails) throw new Error('The fake store is switched to fail');
    return { pro: this.pro };
  }

  purchase(): Promise<BillingStatus> {
    if (!this.fails) this.pro = true;
    return this.getEntitlement();
  }

  restore(): Promise<BillingStatus> {
    return this.getEntitlement();
  }
}
