export const PURCHASE_OUTCOMES = [
  'purchased',
  'alreadyOwned',
  'pending',
  'cancelled',
  'failed',
] as const;

export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

/** The one-time "Remove ads" product. Except for `purchase`, methods reject on a store failure. */
export interface Billing {
  purchase: () => Promise<PurchaseOutcome>;
  /** Like `isOwned`, but may ask the learner to sign in to the store. */
  restore: () => Promise<boolean>;
  isOwned: () => Promise<boolean>;
  /** The price as the store formats it. */
  fetchPrice: () => Promise<string>;
  /** Also reports a pending purchase that completes later. */
  subscribeToPurchase: (onPurchased: () => void) => () => void;
}
