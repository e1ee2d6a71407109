import type { ComponentType } from 'react';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  /** Only the local fields of each `Date` are significant. */
  initialValue: Date;
  minimumDate?: Date;
  is24Hour: boolean;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};

/** The platform's modal picker. It is open while mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
