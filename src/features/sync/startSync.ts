import { reconcileAlarms } from '~/features/alarms/reconcileAlarms';
import { refreshEntitlement } from '~/features/billing/entitlement';
import { subscribeToServerEvents } from '~/features/sync/serverEventSubscription';
import {
  enqueueExchange,
  syncWithServer,
} from '~/features/sync/syncWithServer';
import type { Unsubscribe } from '~/services/types';
import type { AlarmState } from '~/state/alarmStore';
import type { Runtime } from '~/state/runtime';

/** Retries a failed sync, and finds commands whose wake-up was lost. */
export const FOREGROUND_SYNC_INTERVAL_MS = 30_000;

/** True if the user or reconciliation changed an assistant's alarm. */
function isLocalChange(state: AlarmState, previousState: AlarmState): boolean {
  return (
    state.revision !== previousState.revision &&
    state.alarms !== previousState.alarms &&
    state.commandResults === previousState.commandResults
  );
}

// Separate from the sync, because registration does not settle while offline.
async function registerPushToken(runtime: Runtime): Promise<void> {
  const pushToken = await runtime.services.push.register();
  if (
    pushToken &&
    pushToken.value !== runtime.syncStore.getState().pushToken?.value
  ) {
    runtime.syncStore.setState({ pushToken });
    await syncWithServer(runtime);
  }
}

function refreshAll(runtime: Runtime): void {
  const { reportError } = runtime.services.crashReporter;
  refreshEntitlement(runtime).catch(reportError);
  registerPushToken(runtime).catch(reportError);
  void syncWithServer(runtime);
}

/** Syncs now, and on every foreground, wake-up and local change until stopped. */
export function startSync(runtime: Runtime): Unsubscribe {
  const { alarmScheduler, billing, lifecycle, push } = runtime.services;

  const timer = setInterval(() => {
    if (lifecycle.isForeground()) void syncWithServer(runtime);
  }, FOREGROUND_SYNC_INTERVAL_MS);

  const subscriptions = [
    subscribeToServerEvents(runtime),
    push.onCommand(() => void syncWithServer(runtime)),
    alarmScheduler.onChange(() => void reconcileAlarms(runtime)),
    billing.onEntitlementChange(() => void refreshEntitlement(runtime)),
    lifecycle.onChange((isForeground) => {
      if (isForeground) refreshAll(runtime);
    }),
    runtime.alarmStore.subscribe((state, previousState) => {
      if (isLocalChange(state, previousState)) void enqueueExchange(runtime);
    }),
  ];
  refreshAll(runtime);

  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
