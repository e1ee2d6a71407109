import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AndroidPickerDialog } from '~/services/platform/dateTimePicker/AndroidPickerDialog';
import { DeviceDateTimePicker } from '~/services/platform/dateTimePicker/DeviceDateTimePicker';
import { renderScreen } from '~tests/support/renderScreen';
import { createTestRuntime } from '~tests/support/testRuntime';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isIos = Platform.OS === 'ios';
const onConfirm = jest.fn();
const onCancel = jest.fn();

/** The device's zone differs from that of `Date`, as it can after travel. */
async function renderPicker(mode) {
  const runtime = createTestRuntime();
  jest
    .spyOn(runtime.services.clock, 'getNow')
    .mockReturnValue({ instant: 0, timeZone: 'Pacific/Kiritimati' });
  const props = {
    mode,
    initialValue: new Date(2027, 0, 14, 6, 30),
    is24Hour: false,
    onConfirm,
    onCancel,
  };
  await renderScreen(() => <DeviceDateTimePicker {...props} />, { runtime });
}

function getNativeProps() {
  return (isIos ? NativePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

async function confirmInstant(instant) {
  await act(() => getNativeProps().onValueChange({}, new Date(instant)));
  if (isIos)
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

async function cancelPicker() {
  if (isIos)
    await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  else getNativeProps().onDismiss();
}

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  ['time', 'UTC', '2027-01-14T06:30:00Z'],
  ['date', 'Pacific/Kiritimati', '2027-01-14T06:30:00+14:00'],
])(
  'shows the local fields of initialValue in %s mode',
  async (mode, timeZoneName, instant) => {
    await renderPicker(mode);

    expect(getNativeProps()).toMatchObject({
      mode,
      timeZoneName,
      value: new Date(instant),
    });
  },
);

it('confirms the selected time on the date of initialValue', async () => {
  await renderPicker('time');

  await confirmInstant('2027-03-14T02:30:00Z');

  expect(onConfirm.mock.calls).toEqual([[new Date(2027, 0, 14, 2, 30)]]);
});

it('confirms the selected date as local fields', async () => {
  await renderPicker('date');

  await confirmInstant('2027-02-01T06:30:00+14:00');

  expect(onConfirm.mock.calls).toEqual([[new Date(2027, 1, 1, 6, 30)]]);
});

it('calls only onCancel when cancelled', async () => {
  await renderPicker('time');

  await cancelPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('does not reopen the Android dialog when its callbacks change', async () => {
  const buildDialog = () => (
    <AndroidPickerDialog
      mode="time"
      initialValue={new Date(0)}
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />
  );
  const { rerender } = await render(buildDialog());

  await rerender(buildDialog());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
