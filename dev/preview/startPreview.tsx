import type { ReactElement } from 'react';

import { App } from '~/App';
import { startSync } from '~/features/sync/startSync';
import { createRuntime } from '~/state/runtime';
import { addSampleAlarm } from '~dev/controlPanel/addSampleAlarm';
import { ControlPanel } from '~dev/controlPanel/ControlPanel';
import { startDeviceControls } from '~dev/controlPanel/deviceControls';
import { openExternalLinksInNewTab } from '~dev/preview/externalLinks';
import { PreviewDialogHost } from '~dev/preview/PreviewDialogHost';
import { PreviewLayout } from '~dev/preview/PreviewLayout';
import { createPreviewServices } from '~dev/preview/previewServices';

/** Starts the app on fakes and returns it with its control panel. */
export function startPreview(serverUrl: string): ReactElement {
  const services = createPreviewServices(serverUrl);
  const controls = startDeviceControls(services);
  const runtime = createRuntime(services);
  startSync(runtime);
  openExternalLinksInNewTab();

  const controlPanel = (
    <ControlPanel
      controls={controls}
      services={services}
      onAddAlarm={() => addSampleAlarm(runtime)}
    />
  );
  return (
    <PreviewLayout controlPanel={controlPanel}>
      <App runtime={runtime} />
      <PreviewDialogHost dialog={services.dialog} />
    </PreviewLayout>
  );
}
