import { fireEvent, screen } from '@testing-library/react-native';

import { RequestBar } from '~/features/alarmRequest/RequestBar';
import { renderScreen } from '~tests/support/renderScreen';
import { createTestRuntime } from '~tests/support/testRuntime';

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

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function renderTypedRequest(
  text: string,
  runtime = createTestRuntime(),
) {
  const result = await renderRequestBar(runtime);
  await pressButton('Type a request');
  await enterText('Alarm request', text);
  return result;
}
