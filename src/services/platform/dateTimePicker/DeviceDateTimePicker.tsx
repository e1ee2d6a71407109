import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { toInstant, toLocalDate } from '~/domain/zonedTime';
import { useRuntime } from '~/hooks/useRuntime';
import type { DateTimePickerProps } from '~/services/dateTimePicker';
import { AndroidPickerDialog } from '~/services/platform/dateTimePicker/AndroidPickerDialog';
import { IosPickerSheet } from '~/services/platform/dateTimePicker/IosPickerSheet';

const Picker = Platform.OS === 'ios' ? IosPickerSheet : AndroidPickerDialog;

function toZonedDate(localDate: Date, timeZone: string): Date {
  const wallTime = {
    date: format(localDate, 'yyyy-MM-dd'),
    hour: localDate.getHours(),
    minute: localDate.getMinutes(),
  };
  return new Date(toInstant(wallTime, timeZone));
}

/** Converts through an explicit zone, because after travel `Date` and the native picker can disagree on it. */
export function DeviceDateTimePicker({
  initialValue,
  minimumDate,
  onConfirm,
  ...props
}: DateTimePickerProps): ReactElement {
  const { clock } = useRuntime().services;
  // In UTC every time of day exists on every date.
  const timeZone = props.mode === 'time' ? 'UTC' : clock.getNow().timeZone;

  function toResult(value: Date): Date {
    if (props.mode === 'date') {
      return toLocalDate({ instant: value.getTime(), timeZone });
    }
    const result = new Date(initialValue);
    result.setHours(value.getUTCHours(), value.getUTCMinutes());
    return result;
  }

  return (
    <Picker
      {...props}
      timeZone={timeZone}
      initialValue={toZonedDate(initialValue, timeZone)}
      minimumDate={minimumDate && toZonedDate(minimumDate, timeZone)}
      onConfirm={(value) => onConfirm(toResult(value))}
    />
  );
}
