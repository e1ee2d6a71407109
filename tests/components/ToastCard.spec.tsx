import { act, fireEvent, screen } from '@testing-library/react-native';

import { showToast } from '~/components/toast/showToast';
import { renderScreen } from '~tests/support/renderScreen';
import { createTestRuntime } from '~tests/support/testRuntime';

it('dismisses the toast when it is pressed', async () => {
  await renderScreen(() => null, { runtime: createTestRuntime() });
  await act(() => showToast({ message: 'Address copied' }));

  await fireEvent.press(screen.getByText('Address copied'));

  expect(screen.queryByText('Address copied')).not.toBeOnTheScreen();
});
