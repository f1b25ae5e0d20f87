/** What the app needs from a store that sells the paid tier. */

export const products = ['annual', 'monthly', 'lifetime'] as const;

export type Product = (typeof products)[number];

export interface Offer {
  product: Product;
  /** As the store words it, in the buyer's currency. */
  price: string;
  trialEligible: boolean;
  trialDays?: number;
}

/** Once lapsed it keeps its product and expiry. A lifetime purchase has no expiry. Times are milliseconds since 1970. */
export interface Entitlement {
  active: boolean;
  product?: Product;
  expiresAt?: number;
  checkedAt: number;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'cancelled' }
  | { outcome: 'failed'; reason: string };

/** A call rejects when the store cannot be reached. */
export interface Billing {
  /** Shown under the offers: how this store charges and renews. */
  readonly terms: string;
  getOffers: () => Promise<Offer[]>;
  purchase: (product: Product) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}
