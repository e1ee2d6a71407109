import { type ReactElement, useState } from 'react';

import { AppSwitch } from '~/components/AppSwitch';
import type { Alarm } from '~/domain/alarm';
import { formatTime } from '~/domain/timeFormat';
import { useIs24Hour } from '~/hooks/useIs24Hour';

type Props = {
  alarm: Alarm;
  onChange: (isEnabled: boolean) => Promise<unknown>;
};

export function AlarmSwitch({ alarm, onChange }: Props): ReactElement {
  const is24Hour = useIs24Hour();
  // A native switch reverts unless its value changes in the same render.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function handleValueChange(isEnabled: boolean): Promise<void> {
    setPendingValue(isEnabled);
    await onChange(isEnabled);
    setPendingValue(null);
  }

  return (
    <AppSwitch
      accessibilityLabel={`${formatTime(alarm, is24Hour)} alarm`}
      value={pendingValue ?? alarm.enabled}
      onValueChange={handleValueChange}
    />
  );
}
