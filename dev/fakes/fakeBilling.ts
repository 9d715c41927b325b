import type { Billing, Entitlement, Offer, PlanId } from '@hanewa/mobile/adapters/billing';
import { randomUUID } from 'expo-crypto';

export type PurchaseOutcome = 'success' | 'cancel' | 'failure';

export interface FakeBilling extends Billing {
  /** Sets how the following purchases end. */
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
  /** Gives the store account a subscription, as a purchase on another phone does. */
  subscribe(planId: PlanId): void;
  /** Ends the subscription's period now. */
  expire(): void;
  /** Switches to a store account without a subscription. */
  reset(): void;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const PLAN_DAYS = { monthly: 30, yearly: 365 };

const OFFERS: Offer[] = [
  { planId: 'monthly', price: 480, formattedPrice: '¥480' },
  { planId: 'yearly', price: 3800, formattedPrice: '¥3,800' },
];

/** Its receipts are the JSON that the dev server's `EntitlementVerifier` accepts. */
export function createFakeBilling(): FakeBilling {
  let purchaseOutcome: PurchaseOutcome = 'success';
  let subscription: { subscriptionId: string; expiresAt: Date } | null = null;

  async function getEntitlement(): Promise<Entitlement | null> {
    return subscription && { receipt: JSON.stringify(subscription) };
  }

  function subscribe(planId: PlanId): void {
    subscription = {
      subscriptionId: subscription?.subscriptionId ?? randomUUID(),
      expiresAt: new Date(Date.now() + PLAN_DAYS[planId] * DAY_MS),
    };
  }

  return {
    getOffers: async () => OFFERS,
    async purchase(planId) {
      if (purchaseOutcome === 'cancel') return null;
      if (purchaseOutcome === 'failure') throw new Error(`Payment declined for planId "${planId}"`);
      subscribe(planId);
      return getEntitlement();
    },
    restore: getEntitlement,
    getEntitlement,
    subscribe,
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    expire() {
      if (subscription) subscription.expiresAt = new Date(Date.now() - 1000);
    },
    reset() {
      subscription = null;
    },
  };
}
