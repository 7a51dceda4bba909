export interface BillingStatus {
  pro: boolean;
}

/** Each call rejects when the store cannot be reached. */
export interface BillingService {
  /** False where no store is wired in. */
  readonly canPurchase: boolean;
  getEntitlement(): Promise<BillingStatus>;
  purchase(productId: string): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
}
