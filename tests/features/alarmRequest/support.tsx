import { act, fireEvent, screen } from '@testing-library/react-native';

import { RequestBar } from '~/features/alarmRequest/RequestBar';
import { renderScreen } from '~tests/support/renderScreen';
import { createTestRuntime } from '~tests/support/testRuntime';

// The sheet's scroll view needs a native view tag and compiled worklets, which Jest lacks.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));

export async function renderRequestBar(runtime = createTestRuntime()) {
  const onListeningChange = jest.fn();
  const { navigation } = await renderScreen(
    () => <RequestBar onListeningChange={onListeningChange} />,
    { runtime },
  );
  return { runtime, navigation, onListeningChange };
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function openSheet(buttonName: string) {
  await pressButton(buttonName);
  // The sheet mounts on the next animation frame.
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function renderTypedRequest(
  text: string,
  runtime = createTestRuntime(),
) {
  const result = await renderRequestBar(runtime);
  await openSheet('Type a request');
  await enterText('Alarm request', text);
  return result;
}
