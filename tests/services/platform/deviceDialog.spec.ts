import { Alert } from 'react-native';

import { createDeviceDialog } from '~/services/platform/deviceDialog';

function openDialog() {
  const showAlert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const result = createDeviceDialog().confirm({
    title: 'Delete?',
    message: '',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
  });
  const [, , buttons, options] = showAlert.mock.lastCall;
  return { result, buttons, options };
}

it.each([
  [true, 'Delete'],
  [false, 'Keep'],
])('resolves to %s when %s is pressed', async (expectedResult, label) => {
  const { result, buttons } = openDialog();

  buttons.find(({ text }) => text === label).onPress();

  expect(await result).toBe(expectedResult);
});

it('resolves to false when dismissed', async () => {
  const { result, options } = openDialog();

  options.onDismiss();

  expect(await result).toBe(false);
});
