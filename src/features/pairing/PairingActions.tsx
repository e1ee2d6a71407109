import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '~/components/Button';
import { playHaptic } from '~/components/haptics';
import { showToast } from '~/components/toast/showToast';
import { copyCodeWords } from '~/features/pairing/codeWordActions';
import type { PairingController } from '~/features/pairing/pairingController';
import type { PairingDecision } from '~/features/pairing/pairingSession';

type Props = { controller: PairingController; onDone: () => void };

export function PairingActions({ controller, onDone }: Props): ReactElement {
  const { pendingDecision, session, status } = useStore(controller.store);

  async function handleDecision(decision: PairingDecision): Promise<void> {
    if (!(await controller.submitDecision(decision))) {
      showToast({
        type: 'error',
        message:
          "Couldn't send your answer. Check your internet connection and try again.",
      });
    } else if (controller.store.getState().status === 'allowed') {
      playHaptic('success');
    }
  }

  switch (status) {
    case 'loading':
    case 'shown':
      return (
        <Button
          label={session ? 'Copy words' : 'Getting your words'}
          variant="secondary"
          leadingIcon="copy-outline"
          isLoading={!session}
          onPress={() => session && copyCodeWords(session.codeWords)}
        />
      );
    case 'code_entered':
      return (
        <>
          <Button
            label="Allow"
            isLoading={pendingDecision === 'allow'}
            disabled={pendingDecision === 'deny'}
            onPress={() => handleDecision('allow')}
          />
          <Button
            label="Deny"
            variant="plain"
            isLoading={pendingDecision === 'deny'}
            disabled={pendingDecision === 'allow'}
            onPress={() => handleDecision('deny')}
          />
        </>
      );
    case 'allowed':
      return <Button label="Done" onPress={onDone} />;
    case 'denied':
      return (
        <>
          <Button label="Done" onPress={onDone} />
          <Button
            label="Get new words"
            variant="plain"
            onPress={controller.startSession}
          />
        </>
      );
    case 'expired':
      return <Button label="Get new words" onPress={controller.startSession} />;
    case 'unreachable':
      return <Button label="Try again" onPress={controller.resumeSession} />;
  }
}
