import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { AssistantPermissions } from '~/features/pairing/AssistantPermissions';
import { openAssistantListing } from '~/features/pairing/codeWordActions';
import { PairingActions } from '~/features/pairing/PairingActions';
import { PairingCountdown } from '~/features/pairing/PairingCountdown';
import { PairingHeader } from '~/features/pairing/PairingHeader';
import { CODE_WORD_COUNT } from '~/features/pairing/pairingSession';
import { usePairing } from '~/features/pairing/usePairing';
import { WordGrid } from '~/features/pairing/WordGrid';
import { WordTile } from '~/features/pairing/WordTile';
import { useRuntime } from '~/hooks/useRuntime';
import type { ScreenProps } from '~/navigation/types';

export function PairScreen({
  navigation,
  route,
}: ScreenProps<'Pair'>): ReactElement {
  const { services, syncStore } = useRuntime();
  // Read once, because the sign-in page's link to this screen replaces the params.
  const [shouldOpenAssistant] = useState(route.params?.openAssistant === true);
  const { controller, deadline, session, status } = usePairing({
    canResume: !shouldOpenAssistant,
  });
  const isUnreachable = useStore(
    syncStore,
    (state) => state.serverStatus === 'unreachable',
  );

  const hasOpenedAssistant = useRef(false);
  useEffect(() => {
    if (
      shouldOpenAssistant &&
      session?.state === 'shown' &&
      !hasOpenedAssistant.current
    ) {
      hasOpenedAssistant.current = true;
      void openAssistantListing(services, session.codeWords);
    }
  }, [services, session, shouldOpenAssistant]);

  const hasCodeWords = status === 'loading' || status === 'shown';
  const hasMatchWords = status === 'code_entered';

  return (
    <Screen
      footer={
        <PairingActions controller={controller} onDone={navigation.goBack} />
      }
    >
      <PairingHeader
        session={session}
        status={status}
        isExpanded={!hasCodeWords && !hasMatchWords}
      />
      {hasCodeWords && (
        <WordGrid accessibilityLabel="Code words">
          {Array.from({ length: CODE_WORD_COUNT }, (_, index) => (
            <WordTile
              key={index}
              word={session?.codeWords[index]}
              position={index + 1}
            />
          ))}
        </WordGrid>
      )}
      {status === 'shown' && <PairingCountdown deadline={deadline} />}
      {status === 'shown' && isUnreachable && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title="Reconnecting…"
          message="This phone must be online to finish."
        />
      )}
      {hasMatchWords && (
        <>
          <WordGrid accessibilityLabel="Match words">
            {session?.matchWords?.map((word) => (
              <WordTile key={word} word={word} />
            ))}
          </WordGrid>
          <AssistantPermissions />
        </>
      )}
    </Screen>
  );
}
