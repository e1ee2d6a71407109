import type { ReactElement } from 'react';

import { Notice } from '~/components/Notice';
import { FREE_ALARM_LIMIT } from '~/domain/limit';
import type { OfferState } from '~/features/billing/useOffer';

type Props = {
  isAwaitingApproval: boolean;
  offerStatus: OfferState['status'];
  onReloadOffer: () => void;
};

/** The notices that apply to a user without a subscription. */
export function UpgradeNotices({
  isAwaitingApproval,
  offerStatus,
  onReloadOffer,
}: Props): ReactElement {
  return (
    <>
      {isAwaitingApproval && (
        <Notice
          tone="neutral"
          icon="time"
          title="Waiting for approval"
          message="Your limit rises as soon as the store approves the purchase."
        />
      )}
      {offerStatus === 'unavailable' && (
        <Notice
          tone="neutral"
          icon="storefront"
          title="Store unavailable"
          message={`You can't subscribe on this phone. Everything else works, with up to ${FREE_ALARM_LIMIT} alarms at once.`}
        />
      )}
      {offerStatus === 'error' && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title="Can't reach the store"
          message="Check your internet connection."
          actions={[{ label: 'Try again', onPress: onReloadOffer }]}
        />
      )}
    </>
  );
}
