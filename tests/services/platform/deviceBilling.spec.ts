import { Platform } from 'react-native';

import { FREE_ENTITLEMENT } from '~/domain/limit';
import { createDeviceBilling } from '~/services/platform/deviceBilling';

const mockStore = { getDisplayPrice: jest.fn(), getSubscription: jest.fn() };
jest.mock('../../../modules/store-billing', () => ({
  requireStoreBilling: () => mockStore,
}));

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it("offers the store's price", async () => {
    mockStore.getDisplayPrice.mockResolvedValue('2,99 €');

    expect(await createDeviceBilling().getOffer()).toEqual({
      displayPrice: '2,99 €',
    });
  });

  it('has no offer when the store has no price', async () => {
    mockStore.getDisplayPrice.mockResolvedValue(null);

    expect(await createDeviceBilling().getOffer()).toBeNull();
  });

  it('converts a subscription to the paid entitlement', async () => {
    mockStore.getSubscription.mockResolvedValue({
      expiresAt: 1_800_000_000_000,
    });

    expect(await createDeviceBilling().getEntitlement()).toEqual({
      isPro: true,
      limit: 100,
      expiresAt: 1_800_000_000_000,
    });
  });

  it('has the free entitlement without a subscription', async () => {
    mockStore.getSubscription.mockResolvedValue(null);

    expect(await createDeviceBilling().getEntitlement()).toEqual(
      FREE_ENTITLEMENT,
    );
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('has no offer', async () => {
    expect(await createDeviceBilling().getOffer()).toBeNull();
  });

  it('has the free entitlement', async () => {
    expect(await createDeviceBilling().getEntitlement()).toEqual(
      FREE_ENTITLEMENT,
    );
  });

  it('rejects a purchase', async () => {
    await expect(createDeviceBilling().purchase()).rejects.toThrow('no store');
  });
});
