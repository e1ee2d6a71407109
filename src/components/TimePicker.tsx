import type { ReactElement } from 'react';

import type { TimeOfDay } from '~/domain/alarm';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { useRuntime } from '~/hooks/useRuntime';

type Props = {
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  /** Called after both confirmation and cancellation. */
  onClose: () => void;
};

/** The platform's time picker. It is open while mounted. */
export function TimePicker({ time, onChange, onClose }: Props): ReactElement {
  const { DateTimePicker } = useRuntime().services;
  const is24Hour = useIs24Hour();

  function handleConfirm(value: Date): void {
    onClose();
    onChange({ hour: value.getHours(), minute: value.getMinutes() });
  }

  return (
    <DateTimePicker
      mode="time"
      // A date without a daylight saving transition, so that every time exists.
      initialValue={new Date(2020, 0, 1, time.hour, time.minute)}
      is24Hour={is24Hour}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
