import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { snoozeAlarm, stopAlarm } from '~/features/ringing/ringingActions';
import { useRuntime } from '~/hooks/useRuntime';

type RingingControls = {
  errorMessage: string | null;
  handleStop: () => Promise<void>;
  handleSnooze: () => Promise<void>;
};

/** Has no busy state: a Stop during a pending Snooze is queued behind it, not dropped. */
export function useRingingControls(systemAlarmId: string): RingingControls {
  const runtime = useRuntime();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(
    action: typeof stopAlarm,
    failureMessage: string,
  ): Promise<void> {
    try {
      await action(runtime, systemAlarmId);
    } catch (error) {
      runtime.services.crashReporter.reportError(error);
      setErrorMessage(failureMessage);
      AccessibilityInfo.announceForAccessibility(failureMessage);
    }
  }

  return {
    errorMessage,
    handleStop: () =>
      runAction(stopAlarm, "Couldn't stop the alarm. Try again."),
    handleSnooze: () =>
      runAction(snoozeAlarm, "Couldn't snooze the alarm. Try again."),
  };
}
