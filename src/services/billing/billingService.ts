/** A request that the store did not complete. It says nothing about ownership. */
export type BillingFailure = {
  status: 'cancelled' | 'failed' | 'unreachable' | 'unavailable';
  /** The store's own message, if it gave one. */
  storeReason?: string;
};

/**
 * Only `owned` and `revoked` are definite. `notFound` is also what a store answers from an empty
 * local cache while offline.
 */
export type OwnershipResult =
  | { status: 'owned' | 'revoked'; purchaseToken: string }
  | { status: 'pending' | 'notFound' }
  | BillingFailure;

/** `price` is formatted by the store, in the currency of the player's account. */
export type PriceResult = { status: 'available'; price: string } | BillingFailure;

/** The one non-consumable product, ad removal. No method rejects. */
export type BillingService = {
  getPrice(): Promise<PriceResult>;
  purchaseRemoveAds(): Promise<OwnershipResult>;
  /** Can ask the player to sign in to the store, so it runs only on a tap. */
  restorePurchases(): Promise<OwnershipResult>;
  getOwned(): Promise<OwnershipResult>;
  /**
   * Calls `listener` when a purchase changes outside a request, such as a pending one that is
   * approved. Returns the unsubscribe function.
   */
  subscribePurchaseUpdates(listener: () => void): () => void;
};
