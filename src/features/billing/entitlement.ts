import { type Entitlement, FREE_ENTITLEMENT, isExpired } from '~/domain/limit';
import type { Runtime } from '~/state/runtime';

function hasExpiredEntitlement({ services, settingsStore }: Runtime): boolean {
  return isExpired(
    settingsStore.getState().entitlement,
    services.clock.getNow().instant,
  );
}

/** Stores the store's entitlement. After a store error, a subscription lasts until it expires. */
export async function refreshEntitlement(runtime: Runtime): Promise<void> {
  const { services, settingsStore } = runtime;
  try {
    settingsStore.setState({
      entitlement: await services.billing.getEntitlement(),
    });
  } catch (error) {
    services.crashReporter.reportError(error);
    if (hasExpiredEntitlement(runtime))
      settingsStore.setState({ entitlement: FREE_ENTITLEMENT });
  }
}

/** Asks the store only if the persisted entitlement has expired, since it may have renewed. */
export async function getCurrentEntitlement(
  runtime: Runtime,
): Promise<Entitlement> {
  if (hasExpiredEntitlement(runtime)) await refreshEntitlement(runtime);
  return runtime.settingsStore.getState().entitlement;
}
