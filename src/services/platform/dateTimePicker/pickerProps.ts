import type { DateTimePickerProps } from '~/services/dateTimePicker';

/** Each `Date` is an instant, which the picker shows in `timeZone`. */
export type PickerProps = DateTimePickerProps & { timeZone: string };
