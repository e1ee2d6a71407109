import { type ReactElement, useState } from 'react';

import { Button } from '~/components/Button';
import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { useAlarmPermission } from '~/features/alarms/useAlarmPermission';
import { OnboardingPage } from '~/features/onboarding/OnboardingPage';
import { useRuntime } from '~/hooks/useRuntime';

export function PermissionStep({
  onComplete,
}: {
  onComplete: () => void;
}): ReactElement {
  const { crashReporter, notifier } = useRuntime().services;
  const { permission, requestPermission, openSettings } = useAlarmPermission();
  const [isRequesting, setIsRequesting] = useState(false);

  async function completeStep(): Promise<void> {
    await notifier.requestPermission().catch(crashReporter.reportError);
    onComplete();
  }

  async function handleContinue(): Promise<void> {
    setIsRequesting(true);
    const isGranted = await requestPermission();
    if (isGranted) await completeStep();
    setIsRequesting(false);
  }

  if (permission === 'denied') {
    return (
      <OnboardingPage
        step="permission"
        pose="concerned"
        title={'Alarms are off\nfor this app'}
        message="Bellwren can't set or ring an alarm until you allow alarms in your phone's Settings."
        buttons={
          <>
            <Button label="Open Settings" onPress={openSettings} />
            <Button label="Not now" variant="plain" onPress={completeStep} />
          </>
        }
      />
    );
  }

  return (
    <OnboardingPage
      step="permission"
      pose="celebrating"
      title="Let Bellwren ring"
      message="Next, your phone asks for the permissions that Bellwren needs."
      buttons={
        <Button
          label="Continue"
          isLoading={isRequesting}
          onPress={handleContinue}
        />
      }
    >
      <ListGroup>
        <ListRow
          icon="alarm"
          title="Alarms"
          subtitle="Ring in silent mode, even with the app closed"
        />
        <ListRow
          icon="notifications"
          title="Notifications"
          subtitle="Tell you when an assistant changes an alarm"
        />
      </ListGroup>
    </OnboardingPage>
  );
}
