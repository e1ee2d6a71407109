import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from '~/App';
import { startSync } from '~/features/sync/startSync';
import { syncWithServer } from '~/features/sync/syncWithServer';
import { registerBackgroundSync } from '~/services/platform/backgroundSync';
import { getBuildSettings } from '~/services/platform/deviceConfig';
import { startCrashReporter } from '~/services/platform/deviceCrashReporter';
import { createDeviceServices } from '~/services/platform/deviceServices';
import { createRuntime } from '~/state/runtime';

const crashReporter = startCrashReporter(getBuildSettings().bugsnag.apiKey);
const runtime = createRuntime(createDeviceServices(crashReporter));

registerBackgroundSync(runtime.services, async () => {
  await syncWithServer(runtime);
  return runtime.syncStore.getState().serverStatus === 'reachable';
});

// At module scope, because iOS can lose the task event of a push that launches the app.
startSync(runtime);

function Root(): ReactElement {
  return createElement(App, { runtime });
}

registerRootComponent(Root);
