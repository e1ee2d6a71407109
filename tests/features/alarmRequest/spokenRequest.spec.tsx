import { act, screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  openSheet,
  pressButton,
  renderRequestBar,
  renderTypedRequest,
} from '~tests/features/alarmRequest/support';
import {
  createTestRuntime,
  getAlarms,
  type TestRuntime,
} from '~tests/support/testRuntime';

async function renderSpokenRequest(runtime = createTestRuntime()) {
  const result = await renderRequestBar(runtime);
  await openSheet('Speak a request');
  return result;
}

async function emitTranscript({ services }: TestRuntime, transcript: string) {
  await waitFor(() =>
    expect(services.speechRecognizer.isListening()).toBe(true),
  );
  await act(() => services.speechRecognizer.emitTranscript(transcript));
}

describe('a spoken request', () => {
  it('updates the proposal with each interim transcript', async () => {
    const { runtime } = await renderSpokenRequest();

    await emitTranscript(runtime, 'wake me');
    expect(screen.queryByText("I couldn't find a time")).toBeNull();
    await emitTranscript(runtime, 'wake me at six');
    expect(screen.getByLabelText(/^6:00 AM/)).toBeOnTheScreen();
    await emitTranscript(runtime, 'wake me at six forty');
    expect(screen.getByLabelText(/^6:40 AM/)).toBeOnTheScreen();
  });

  it('creates the alarm only on Create', async () => {
    const { runtime } = await renderSpokenRequest();
    await emitTranscript(runtime, 'leave at ten past eight on weekdays');
    await act(() => runtime.services.speechRecognizer.endRecognition());
    expect(getAlarms(runtime)).toEqual([]);

    await pressButton('Create');

    expect(getAlarms(runtime)).toMatchObject([
      { hour: 8, minute: 10, repeatDays: [1, 2, 3, 4, 5], kind: 'leave' },
    ]);
  });

  it('reports when listening starts and stops', async () => {
    const { onListeningChange } = await renderSpokenRequest();

    await pressButton('Stop listening');

    expect(onListeningChange.mock.calls).toEqual([[true], [false]]);
  });

  it('does not ask for the speech permission while typing', async () => {
    const { runtime } = await renderTypedRequest('7am');

    expect(await runtime.services.speechRecognizer.getPermission()).toBe(
      'undetermined',
    );
  });

  it('keeps typed text and replaces the previous transcript', async () => {
    const { runtime } = await renderTypedRequest('Dentist');
    await pressButton('Start listening');
    await emitTranscript(runtime, 'at fine');
    await pressButton('Stop listening');

    await pressButton('Start listening');
    await emitTranscript(runtime, 'at nine');

    expect(screen.getByDisplayValue('Dentist at nine')).toBeOnTheScreen();
  });

  it('stops listening when the user types', async () => {
    const { runtime } = await renderSpokenRequest();
    await emitTranscript(runtime, 'wake me');

    await enterText('Alarm request', 'wake me at 7');

    expect(runtime.services.speechRecognizer.isListening()).toBe(false);
  });

  it('stops listening on unmount', async () => {
    const { runtime } = await renderSpokenRequest();
    await emitTranscript(runtime, 'wake me');

    await screen.unmount();

    expect(runtime.services.speechRecognizer.isListening()).toBe(false);
  });

  it('offers Settings when the permission is denied', async () => {
    const runtime = createTestRuntime();
    runtime.services.speechRecognizer.setPromptResponse('denied');
    await renderSpokenRequest(runtime);

    await pressButton('Open Settings');

    expect(runtime.services.alarmScheduler.openedSettingsPages).toEqual([
      'app',
    ]);
  });

  it('offers typing when on-device recognition is unavailable', async () => {
    const runtime = createTestRuntime();
    runtime.services.speechRecognizer.setAvailable(false);
    await renderSpokenRequest(runtime);
    expect(
      await screen.findByText("Speech isn't available on this phone"),
    ).toBeOnTheScreen();

    await pressButton('Type instead');

    expect(screen.getByText('For example')).toBeOnTheScreen();
  });

  it('listens again after silence', async () => {
    const { runtime } = await renderSpokenRequest();
    await act(() =>
      runtime.services.speechRecognizer.endRecognition('no_speech'),
    );

    await pressButton('Listen again');

    expect(runtime.services.speechRecognizer.isListening()).toBe(true);
  });
});
