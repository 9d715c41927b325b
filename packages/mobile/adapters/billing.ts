export type PlanId = 'monthly' | 'yearly';

export interface Offer {
  planId: PlanId;
  /** In the store's currency, for comparing plans. */
  price: number;
  /** As the store displays it, with the currency. */
  formattedPrice: string;
}

export interface Entitlement {
  /** Opaque proof of the subscription. Only the server verifies it and reads its expiry. */
  receipt: string;
}

export interface Billing {
  getOffers: () => Promise<Offer[]>;
  /** Resolves to null when the user cancels, and rejects when the payment fails. */
  purchase: (planId: PlanId) => Promise<Entitlement | null>;
  /** Asks the store for an earlier purchase, which may prompt for the store's password. */
  restore: () => Promise<Entitlement | null>;
  /** Returns the subscription that the device already knows, without any prompt. */
  getEntitlement: () => Promise<Entitlement | null>;
}

/** The adapter of a build without store billing: there is nothing to buy or restore. */
export const unavailableBilling: Billing = {
  getOffers: () => Promise.resolve([]),
  purchase: (planId) => Promise.reject(new Error(`No offer exists for planId "${planId}"`)),
  restore: () => Promise.resolve(null),
  getEntitlement: () => Promise.resolve(null),
};
