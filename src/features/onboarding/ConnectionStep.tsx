import type { ReactElement } from 'react';

import { Button } from '~/components/Button';
import { ExampleConversation } from '~/features/onboarding/ExampleConversation';
import { OnboardingPage } from '~/features/onboarding/OnboardingPage';

type Props = { onConnect: () => void; onSkip: () => void };

export function ConnectionStep({ onConnect, onSkip }: Props): ReactElement {
  return (
    <OnboardingPage
      step="connection"
      pose="listening"
      title="Bring your assistant"
      message="It takes four words and no account. An assistant sees only the alarms it set."
      buttons={
        <>
          <Button label="Connect an assistant" onPress={onConnect} />
          <Button label="Maybe later" variant="plain" onPress={onSkip} />
        </>
      }
    >
      <ExampleConversation />
    </OnboardingPage>
  );
}
