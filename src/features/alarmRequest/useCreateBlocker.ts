import { useStore } from 'zustand';

import { isAtLimit } from '~/domain/limit';
import type { DraftStore } from '~/features/alarmRequest/requestDraft';
import { useRuntime } from '~/hooks/useRuntime';

/** Returns the reason that a create would fail, so the sheet can show it beforehand. */
export function useCreateBlocker(
  draftStore: DraftStore,
): 'permission_denied' | 'limit_reached' | null {
  const { alarmStore, settingsStore, systemStore } = useRuntime();
  const isPending = useStore(
    draftStore,
    (draft) => draft.submission === 'pending',
  );
  const alarms = useStore(alarmStore, (state) => state.alarms);
  const entitlement = useStore(settingsStore, (state) => state.entitlement);
  const permission = useStore(systemStore, (state) => state.alarmPermission);

  // The submitted alarm can itself reach the limit while the sheet closes.
  if (isPending) return null;
  if (permission === 'denied') return 'permission_denied';
  return isAtLimit(alarms, entitlement) ? 'limit_reached' : null;
}
