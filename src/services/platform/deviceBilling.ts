import { Platform } from 'react-native';

import { createProEntitlement, FREE_ENTITLEMENT } from '~/domain/limit';
import type { Billing } from '~/services/billing';

import { requireStoreBilling } from '../../../modules/store-billing';

const PRODUCT_ID = 'com.bellwren.app.pro.monthly';

function createAppStoreBilling(): Billing {
  const store = requireStoreBilling();

  return {
    async getOffer() {
      const displayPrice = await store.getDisplayPrice(PRODUCT_ID);
      return displayPrice ? { displayPrice } : null;
    },
    purchase: () => store.purchase(PRODUCT_ID),
    restore: () => store.restore(),
    async getEntitlement() {
      const subscription = await store.getSubscription(PRODUCT_ID);
      return subscription
        ? createProEntitlement(subscription.expiresAt)
        : FREE_ENTITLEMENT;
    },
    manageSubscription: () => store.manageSubscriptions(),
    onEntitlementChange(listener) {
      const eventSubscription = store.addListener('onChange', listener);
      return () => eventSubscription.remove();
    },
  };
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('no store is available on Android'));
}

const UNAVAILABLE_BILLING: Billing = {
  getOffer: async () => null,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: async () => FREE_ENTITLEMENT,
  manageSubscription: rejectAsUnavailable,
  onEntitlementChange: () => () => {},
};

/** Android has no store API without a billing library. */
export function createDeviceBilling(): Billing {
  return Platform.OS === 'ios' ? createAppStoreBilling() : UNAVAILABLE_BILLING;
}
