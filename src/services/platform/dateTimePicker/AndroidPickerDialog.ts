import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { PickerProps } from '~/services/platform/dateTimePicker/pickerProps';

/** Uses the imperative API, because the library's component resets the selection when a callback changes. */
export function AndroidPickerDialog({
  mode,
  initialValue,
  minimumDate,
  is24Hour,
  timeZone,
  onConfirm,
  onCancel,
}: PickerProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  const getInitialOptions = useEffectEvent(() => ({
    value: initialValue,
    minimumDate,
    is24Hour,
    timeZoneName: timeZone,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, value) => handleConfirm(value),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
