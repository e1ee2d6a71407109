import type { ReactElement } from 'react';

import { MessageState } from '~/components/MessageState';
import { formatMonthDay } from '~/domain/dateFormat';
import {
  type Entitlement,
  FREE_ALARM_LIMIT,
  PRO_ALARM_LIMIT,
} from '~/domain/limit';
import type { ZonedTime } from '~/domain/zonedTime';
import {
  Character,
  type CharacterPose,
} from '~/features/room/character/Character';
import { useCompactWindow } from '~/hooks/useCompactWindow';
import { useCurrentTime } from '~/hooks/useCurrentTime';

type Props = { activeAlarmCount: number; entitlement: Entitlement };

type HeaderContent = { pose: CharacterPose; title: string; message: string };

function getHeaderContent(
  { activeAlarmCount, entitlement }: Props,
  now: ZonedTime,
): HeaderContent {
  const { expiresAt, isPro, limit } = entitlement;
  if (isPro) {
    const period = expiresAt
      ? `\nPaid through ${formatMonthDay(expiresAt, now)}.`
      : '';
    return {
      pose: 'celebrating',
      title: "You're subscribed",
      message: `You have room for ${limit} alarms.${period}`,
    };
  }
  if (activeAlarmCount > FREE_ALARM_LIMIT) {
    return {
      pose: 'concerned',
      title: 'Your subscription ended',
      message: `Your ${activeAlarmCount} alarms keep ringing. To set a new one, subscribe or get down to ${FREE_ALARM_LIMIT - 1}.`,
    };
  }
  return {
    pose: 'celebrating',
    title: `Room for ${PRO_ALARM_LIMIT} alarms`,
    message:
      "That's the only difference. A repeating alarm always counts as one.",
  };
}

export function UpgradeHeader(props: Props): ReactElement {
  const { pose, title, message } = getHeaderContent(props, useCurrentTime());
  const size = useCompactWindow() ? 88 : 170;
  return (
    <MessageState
      illustration={<Character pose={pose} size={size} />}
      title={title}
      message={message}
    />
  );
}
