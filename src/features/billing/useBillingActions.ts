import { useState } from 'react';

import { playHaptic } from '~/components/haptics';
import { showToast } from '~/components/toast/showToast';
import { refreshEntitlement } from '~/features/billing/entitlement';
import { useErrorHandler } from '~/hooks/useErrorHandler';
import { useRuntime } from '~/hooks/useRuntime';

export type BillingAction = 'purchase' | 'restore' | 'manage';

export type BillingActions = {
  runningAction: BillingAction | null;
  /** True after a purchase that the store holds for approval. */
  isAwaitingApproval: boolean;
  runAction: (action: BillingAction) => Promise<void>;
};

export function useBillingActions(): BillingActions {
  const runtime = useRuntime();
  const { billing } = runtime.services;
  const [runningAction, setRunningAction] = useState<BillingAction | null>(
    null,
  );
  const [isAwaitingApproval, setIsAwaitingApproval] = useState(false);
  const handleError = useErrorHandler(
    "The store couldn't finish that. Try again in a moment.",
  );

  async function purchaseSubscription(): Promise<void> {
    const outcome = await billing.purchase();
    setIsAwaitingApproval(outcome === 'pending');
    if (outcome === 'purchased') {
      playHaptic('success');
      showToast({ type: 'success', message: 'Thank you for subscribing' });
    } else if (outcome === 'cancelled') {
      showToast({
        type: 'info',
        message: "Purchase cancelled. You weren't charged.",
      });
    }
  }

  async function restoreSubscription(): Promise<void> {
    await billing.restore();
    const { isPro } = await billing.getEntitlement();
    showToast(
      isPro
        ? { type: 'success', message: 'Subscription restored' }
        : {
            type: 'info',
            message:
              'Nothing to restore. This store account has no active subscription.',
          },
    );
  }

  async function runAction(action: BillingAction): Promise<void> {
    setRunningAction(action);
    try {
      if (action === 'purchase') await purchaseSubscription();
      else if (action === 'restore') await restoreSubscription();
      else await billing.manageSubscription();
      await refreshEntitlement(runtime);
    } catch (error) {
      handleError(error);
    } finally {
      setRunningAction(null);
    }
  }

  return { runningAction, isAwaitingApproval, runAction };
}
