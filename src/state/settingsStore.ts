import { type Entitlement, FREE_ENTITLEMENT } from '~/domain/limit';
import { isBoolean, isNullOr, isNumber, isObjectOf } from '~/state/guards';
import type { StoreDefinition } from '~/state/persistedStore';

export type SettingsState = {
  boringMode: boolean;
  onboarded: boolean;
  entitlement: Entitlement;
};

export const settingsStoreDefinition: StoreDefinition<SettingsState> = {
  key: 'settings',
  version: 1,
  initialState: {
    boringMode: false,
    onboarded: false,
    entitlement: FREE_ENTITLEMENT,
  },
  isValid: isObjectOf<SettingsState>({
    boringMode: isBoolean,
    onboarded: isBoolean,
    entitlement: isObjectOf<Entitlement>({
      isPro: isBoolean,
      limit: isNumber,
      expiresAt: isNullOr(isNumber),
    }),
  }),
};
