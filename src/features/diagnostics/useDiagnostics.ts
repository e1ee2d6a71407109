import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { buildAssistantChecks } from '~/features/diagnostics/assistantChecks';
import {
  buildDeviceChecks,
  type MeasurementState,
} from '~/features/diagnostics/deviceChecks';
import type { DiagnosticCheck } from '~/features/diagnostics/diagnosticCheck';
import { measureDevice } from '~/features/diagnostics/measureDevice';
import { syncWithServer } from '~/features/sync/syncWithServer';
import { useRuntime } from '~/hooks/useRuntime';

type Diagnostics = {
  deviceChecks: DiagnosticCheck[];
  assistantChecks: DiagnosticCheck[];
  runChecks: () => Promise<void>;
};

/** Runs the checks on focus and on foreground, and measures the device when an alarm changes. */
export function useDiagnostics(): Diagnostics {
  const runtime = useRuntime();
  const { config, crashReporter, lifecycle } = runtime.services;
  const connectionState = useStore(runtime.connectionStore);
  const { isPushEnabled, serverStatus } = useStore(runtime.syncStore);
  const [measurements, setMeasurements] = useState<MeasurementState>('running');
  const [isSyncing, setIsSyncing] = useState(true);

  const refreshMeasurements = useCallback(async () => {
    try {
      setMeasurements(await measureDevice(runtime));
    } catch (error) {
      crashReporter.reportError(error);
      setMeasurements('error');
    }
  }, [crashReporter, runtime]);

  const runChecks = useCallback(async () => {
    setIsSyncing(true);
    // The sync queues a reconciliation first, so an alarm that has rung does not count as missing.
    await Promise.all([syncWithServer(runtime), refreshMeasurements()]);
    setIsSyncing(false);
  }, [refreshMeasurements, runtime]);

  useFocusEffect(
    useCallback(() => {
      void runChecks();
      const subscriptions = [
        lifecycle.onChange((isForeground) => {
          if (isForeground) void runChecks();
        }),
        runtime.alarmStore.subscribe((state, previousState) => {
          if (state.alarms !== previousState.alarms) void refreshMeasurements();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [lifecycle, refreshMeasurements, runChecks, runtime]),
  );

  return {
    deviceChecks: buildDeviceChecks(measurements, config.platform),
    assistantChecks: buildAssistantChecks({
      ...connectionState,
      isPushEnabled,
      serverStatus: isSyncing ? 'unknown' : serverStatus,
    }),
    runChecks,
  };
}
