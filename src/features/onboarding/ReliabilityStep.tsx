import type { ReactElement } from 'react';

import { Button } from '~/components/Button';
import { ReliabilityNotice } from '~/components/ReliabilityNotice';
import { OnboardingPage } from '~/features/onboarding/OnboardingPage';

export function ReliabilityStep({
  onComplete,
}: {
  onComplete: () => void;
}): ReactElement {
  return (
    <OnboardingPage
      step="reliability"
      pose="waving"
      title={'Ask for an alarm.\nBellwren sets it.'}
      message="Tell your AI assistant when to wake you, and a real alarm is set on this phone."
      buttons={<Button label="I understand" onPress={onComplete} />}
    >
      <ReliabilityNotice />
    </OnboardingPage>
  );
}
