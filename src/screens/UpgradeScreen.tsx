import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '~/components/Button';
import { Screen } from '~/components/Screen';
import {
  countActiveAlarms,
  FREE_ALARM_LIMIT,
  PRO_ALARM_LIMIT,
} from '~/domain/limit';
import { useAlarms } from '~/features/alarms/useAlarms';
import { PlanCard } from '~/features/billing/PlanCard';
import { UpgradeActions } from '~/features/billing/UpgradeActions';
import { UpgradeHeader } from '~/features/billing/UpgradeHeader';
import { UpgradeNotices } from '~/features/billing/UpgradeNotices';
import { useBillingActions } from '~/features/billing/useBillingActions';
import { type OfferState, useOffer } from '~/features/billing/useOffer';
import { useIsFontEnlarged } from '~/hooks/useIsFontEnlarged';
import { useRuntime } from '~/hooks/useRuntime';
import { spacing } from '~/theme';

function describePrice(offer: OfferState): string | null {
  if (offer.status === 'available') return `${offer.displayPrice} a month`;
  return offer.status === 'loading' ? 'Loading price…' : null;
}

export function UpgradeScreen(): ReactElement {
  const entitlement = useStore(
    useRuntime().settingsStore,
    (state) => state.entitlement,
  );
  const activeAlarmCount = countActiveAlarms(useAlarms());
  const { offer, reloadOffer } = useOffer();
  const { isAwaitingApproval, runAction, runningAction } = useBillingActions();
  const isFontEnlarged = useIsFontEnlarged();
  const { isPro } = entitlement;
  const canPurchase =
    offer.status === 'available' || offer.status === 'loading';
  const usageText = `You're using ${activeAlarmCount}`;

  const footer = isPro ? (
    <Button
      label="Manage subscription"
      variant="secondary"
      isLoading={runningAction === 'manage'}
      onPress={() => runAction('manage')}
    />
  ) : (
    canPurchase && (
      <UpgradeActions
        hasPrice={offer.status === 'available'}
        runAction={runAction}
        runningAction={runningAction}
      />
    )
  );

  return (
    <Screen footer={footer} isFooterPinned={false}>
      <UpgradeHeader
        activeAlarmCount={activeAlarmCount}
        entitlement={entitlement}
      />
      <View style={[styles.plans, !isFontEnlarged && styles.row]}>
        <PlanCard
          name="Free"
          limit={FREE_ALARM_LIMIT}
          detail={isPro ? null : usageText}
          isCurrent={!isPro}
        />
        <PlanCard
          name="Monthly"
          limit={PRO_ALARM_LIMIT}
          detail={isPro ? usageText : describePrice(offer)}
          isCurrent={isPro}
          isHighlighted
        />
      </View>
      {!isPro && (
        <UpgradeNotices
          isAwaitingApproval={isAwaitingApproval}
          offerStatus={offer.status}
          onReloadOffer={reloadOffer}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  row: { flexDirection: 'row' },
});
