export type BillingService = {
  getOwned(): Promise<boolean>;
};
