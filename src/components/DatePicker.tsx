import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { toWallTime } from '~/domain/zonedTime';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { useRuntime } from '~/hooks/useRuntime';

type Props = {
  /** `YYYY-MM-DD`. */
  date: string;
  onChange: (date: string) => void;
  /** Called after both confirmation and cancellation. */
  onClose: () => void;
};

/** The platform's date picker, from today onward. It is open while mounted. */
export function DatePicker({ date, onChange, onClose }: Props): ReactElement {
  const { clock, DateTimePicker } = useRuntime().services;
  const is24Hour = useIs24Hour();
  const today = parseISO(toWallTime(clock.getNow()).date);

  function handleConfirm(value: Date): void {
    onClose();
    onChange(format(value, 'yyyy-MM-dd'));
  }

  return (
    <DateTimePicker
      mode="date"
      initialValue={max([parseISO(date), today])}
      minimumDate={today}
      is24Hour={is24Hour}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
