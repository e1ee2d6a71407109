import { type ReactElement, useEffect, useState } from 'react';

import { Banner } from '~/components/Banner';
import { useErrorHandler } from '~/hooks/useErrorHandler';
import { useRuntime } from '~/hooks/useRuntime';

/** Android sends no event when this permission changes, so it is read on every return to the foreground. */
export function FullScreenBanner(): ReactElement | null {
  const { alarmScheduler, crashReporter, lifecycle } = useRuntime().services;
  const [isDenied, setIsDenied] = useState(false);
  const handleError = useErrorHandler(
    "That didn't work. Allow full-screen alarms for Bellwren in your phone's Settings.",
  );

  useEffect(() => {
    function readPermission(): void {
      alarmScheduler
        .getDiagnostics()
        .then(({ canUseFullScreen }) => setIsDenied(canUseFullScreen === false))
        .catch(crashReporter.reportError);
    }

    readPermission();
    return lifecycle.onChange((isForeground) => {
      if (isForeground) readPermission();
    });
  }, [alarmScheduler, crashReporter, lifecycle]);

  if (!isDenied) return null;

  return (
    <Banner
      tone="warning"
      icon="phone-portrait"
      title="Alarms can't fill your lock screen"
      action={{
        label: 'Allow',
        onPress: () =>
          alarmScheduler.openSettings('fullScreen').catch(handleError),
      }}
    />
  );
}
