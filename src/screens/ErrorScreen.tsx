import type { ReactElement } from 'react';

import { Button } from '~/components/Button';
import { MessageState } from '~/components/MessageState';
import { Screen } from '~/components/Screen';
import { Character } from '~/features/room/character/Character';

export function ErrorScreen({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  return (
    <Screen
      hasHeader={false}
      footer={<Button label="Try again" onPress={onRetry} />}
    >
      <MessageState
        isExpanded
        illustration={<Character pose="concerned" size={170} />}
        title="Something went wrong"
        message="Bellwren couldn't show this screen. Alarms that were already set are kept by your phone and haven't changed."
      />
    </Screen>
  );
}
