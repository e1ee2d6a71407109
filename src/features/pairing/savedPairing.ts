import { isNullOr, isNumber, isObjectOf, isString } from '~/state/guards';
import type { StoreDefinition } from '~/state/persistedStore';

/** Persisted because the system can end the app while the user is on the sign-in page. */
export type SavedPairing = { pairingId: string | null; deadline: number };

export const savedPairingDefinition: StoreDefinition<SavedPairing> = {
  key: 'pairing',
  version: 1,
  initialState: { pairingId: null, deadline: 0 },
  isValid: isObjectOf<SavedPairing>({
    pairingId: isNullOr(isString),
    deadline: isNumber,
  }),
};
