import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import type { Alarm } from '~/domain/alarm';
import { getDisplayLabel } from '~/domain/scheduleFormat';
import { formatTime } from '~/domain/timeFormat';
import { toWallTime } from '~/domain/zonedTime';
import { stopAlarm } from '~/features/ringing/ringingActions';
import { useSnoozedUntil } from '~/features/ringing/useSnoozedUntil';
import { useErrorHandler } from '~/hooks/useErrorHandler';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { useRuntime } from '~/hooks/useRuntime';

export function SnoozeBanner({ alarm }: { alarm: Alarm }): ReactElement | null {
  const runtime = useRuntime();
  const is24Hour = useIs24Hour();
  const snoozedUntil = useSnoozedUntil(alarm);
  const handleError = useErrorHandler(
    "The phone couldn't end the snooze. It may still ring.",
  );
  const { systemAlarmId } = alarm;
  if (snoozedUntil === null || systemAlarmId === null) return null;

  const ringTime = toWallTime({
    ...runtime.services.clock.getNow(),
    instant: snoozedUntil,
  });
  return (
    <Banner
      tone="accent"
      icon="moon"
      title={`Snoozed until ${formatTime(ringTime, is24Hour)}`}
      message={getDisplayLabel(alarm)}
      action={{
        label: 'End snooze',
        onPress: () => stopAlarm(runtime, systemAlarmId).catch(handleError),
      }}
    />
  );
}
