import {
  createProEntitlement,
  type Entitlement,
  FREE_ENTITLEMENT,
  isExpired,
} from '~/domain/limit';
import { DAY_MS } from '~/domain/zonedTime';
import type { Billing, Offer, PurchaseOutcome } from '~/services/billing';
import type { Clock } from '~/services/clock';
import { createEmitter } from '~dev/fakes/emitter';

const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

export type StoreBehavior = {
  /** Null makes the store unavailable. */
  offer: Offer | null;
  purchaseOutcome: PurchaseOutcome;
  hasRestorablePurchase: boolean;
  /** While set, every store call rejects with it. */
  error: Error | null;
};

export type FakeBilling = Billing & {
  configureStore(behavior: Partial<StoreBehavior>): void;
  setEntitlement(entitlement: Entitlement): void;
  setSubscribed(isSubscribed: boolean): void;
};

export function createFakeBilling(clock: Clock): FakeBilling {
  const changeEmitter = createEmitter();
  const behavior: StoreBehavior = {
    offer: { displayPrice: '$1.99' },
    purchaseOutcome: 'purchased',
    hasRestorablePurchase: false,
    error: null,
  };
  let entitlement = FREE_ENTITLEMENT;

  function setEntitlement(newEntitlement: Entitlement): void {
    entitlement = newEntitlement;
    changeEmitter.emit();
  }

  function setSubscribed(isSubscribed: boolean): void {
    const expiresAt = clock.getNow().instant + SUBSCRIPTION_PERIOD_MS;
    setEntitlement(
      isSubscribed ? createProEntitlement(expiresAt) : FREE_ENTITLEMENT,
    );
  }

  return {
    async getOffer() {
      if (behavior.error) throw behavior.error;
      return behavior.offer;
    },
    async purchase() {
      if (behavior.error) throw behavior.error;
      if (behavior.purchaseOutcome === 'purchased') setSubscribed(true);
      return behavior.purchaseOutcome;
    },
    async restore() {
      if (behavior.error) throw behavior.error;
      if (behavior.hasRestorablePurchase) setSubscribed(true);
    },
    async getEntitlement() {
      if (behavior.error) throw behavior.error;
      return isExpired(entitlement, clock.getNow().instant)
        ? FREE_ENTITLEMENT
        : entitlement;
    },
    async manageSubscription() {
      if (behavior.error) throw behavior.error;
    },
    onEntitlementChange: changeEmitter.subscribe,
    configureStore: (changes) => Object.assign(behavior, changes),
    setEntitlement,
    setSubscribed,
  };
}
