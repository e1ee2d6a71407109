import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '~/components/AppText';
import { MessageState } from '~/components/MessageState';
import type { PairingState } from '~/features/pairing/pairingController';
import {
  Character,
  type CharacterPose,
} from '~/features/room/character/Character';
import { useCompactWindow } from '~/hooks/useCompactWindow';
import { useIsFontEnlarged } from '~/hooks/useIsFontEnlarged';

type Props = Pick<PairingState, 'session' | 'status'> & {
  /** True if the header is the screen's only content. */
  isExpanded: boolean;
};

type HeaderContent = { pose: CharacterPose; title: string; message: ReactNode };

function getHeaderContent({ session, status }: Props): HeaderContent {
  switch (status) {
    case 'loading':
    case 'shown':
      return {
        pose: 'idle',
        title: 'Your four words',
        message:
          "Type them on your assistant's sign-in page. Never share them with anyone.",
      };
    case 'code_entered':
      return {
        pose: 'waving',
        title: `Connect ${session?.clientName}?`,
        // A client chooses its own name, so only the redirect host identifies it.
        message: (
          <>
            Request from{' '}
            <AppText variant="calloutStrong">{session?.redirectHost}</AppText>.
            Allow it only if the sign-in page shows these two words.
          </>
        ),
      };
    case 'allowed':
      return {
        pose: 'celebrating',
        title: `${session?.clientName} is connected`,
        message:
          'Go back to your assistant to finish signing in. Then try “Wake me at 7 every weekday.”',
      };
    case 'denied':
      return {
        pose: 'idle',
        title: 'Not connected',
        message:
          'You denied the request, so nothing was shared. Those four words no longer work.',
      };
    case 'expired':
      return {
        pose: 'sleeping',
        title: 'These words expired',
        message:
          'They work for 10 minutes. Get new ones, then sign in from your assistant again.',
      };
    case 'unreachable':
      return {
        pose: 'concerned',
        title: "Can't reach the server",
        message:
          'Check your internet connection and try again. Your alarms still ring.',
      };
  }
}

export function PairingHeader(props: Props): ReactElement {
  const { isExpanded } = props;
  const { pose, title, message } = getHeaderContent(props);
  const isCompact = useCompactWindow();
  const isFontEnlarged = useIsFontEnlarged();
  const sizes = isExpanded
    ? { regular: 190, compact: 140 }
    : { regular: 130, compact: 72 };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <MessageState
      illustration={
        <Character
          pose={pose}
          size={isCompact || isFontEnlarged ? sizes.compact : sizes.regular}
        />
      }
      title={title}
      message={message}
      isExpanded={isExpanded}
    />
  );
}
