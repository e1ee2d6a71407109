import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import type { Services } from '~/services';

const TASK_NAME = 'sync-commands';

/** iOS identifies the server's "request is waiting" alert by its `apns-collapse-id`. */
const COMMAND_ALERT_ID = 'commands';

/**
 * Runs `sync` for each push, also when the push launches the app without a
 * screen. Call it at module scope. `sync` resolves to true if it succeeded.
 */
export function registerBackgroundSync(
  { crashReporter, lifecycle }: Pick<Services, 'crashReporter' | 'lifecycle'>,
  sync: () => Promise<boolean>,
): void {
  function dismissCommandAlert(): Promise<void> {
    return Notifications.dismissNotificationAsync(COMMAND_ALERT_ID).catch(
      crashReporter.reportError,
    );
  }

  defineTask(TASK_NAME, async () => {
    const { Failed, NewData } = Notifications.BackgroundNotificationTaskResult;
    if (!(await sync())) return Failed;
    await dismissCommandAlert();
    return NewData;
  });
  Notifications.registerTaskAsync(TASK_NAME).catch(crashReporter.reportError);

  lifecycle.onChange((isForeground) => {
    if (isForeground) void dismissCommandAlert();
  });
}
