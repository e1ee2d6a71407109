import { useEffect, useState } from 'react';

import { useRuntime } from '~/hooks/useRuntime';
import type { Services } from '~/services';
import type { Offer } from '~/services/billing';

export type OfferState =
  | { status: 'loading' | 'unavailable' | 'error' }
  | ({ status: 'available' } & Offer);

async function loadOffer({
  billing,
  crashReporter,
}: Services): Promise<OfferState> {
  try {
    const offer = await billing.getOffer();
    return offer
      ? { status: 'available', ...offer }
      : { status: 'unavailable' };
  } catch (error) {
    crashReporter.reportError(error);
    return { status: 'error' };
  }
}

export function useOffer(): { offer: OfferState; reloadOffer: () => void } {
  const { services } = useRuntime();
  const [offer, setOffer] = useState<OfferState>({ status: 'loading' });

  useEffect(() => {
    if (offer.status === 'loading') void loadOffer(services).then(setOffer);
  }, [offer.status, services]);

  return { offer, reloadOffer: () => setOffer({ status: 'loading' }) };
}
