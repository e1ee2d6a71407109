import type { Entitlement } from '~/domain/limit';
import type { Unsubscribe } from '~/services/types';

export type Offer = {
  /** The monthly price as the store formats it. */
  displayPrice: string;
};

/** `pending` means that the store is waiting for approval, such as Ask to Buy. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending';

/** Every method rejects on a store error. */
export interface Billing {
  /** Resolves to null if the store is unavailable on this device. */
  getOffer(): Promise<Offer | null>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<void>;
  /** Reads the store's on-device record and needs no network. */
  getEntitlement(): Promise<Entitlement>;
  manageSubscription(): Promise<void>;
  onEntitlementChange(listener: () => void): Unsubscribe;
}
