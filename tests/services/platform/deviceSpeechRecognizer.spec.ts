import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';
import { DeviceEventEmitter as events, Platform } from 'react-native';

import { createDeviceSpeechRecognizer } from '~/services/platform/deviceSpeechRecognizer';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    abort: jest.fn(),
    addListener: jest.fn(),
    getSupportedLocales: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
  },
}));

const recognizer = createDeviceSpeechRecognizer();
const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function startListening() {
  const session = recognizer.start(listener);
  await flushPromises();
  events.emit('start');
  return session;
}

function emitTranscript(transcript) {
  events.emit('result', { isFinal: false, results: [{ transcript }] });
}

beforeEach(() => {
  jest.clearAllMocks();
  events.removeAllListeners();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  getLocales.mockReturnValue([{ languageTag: 'en-GB' }]);
  Speech.addListener.mockImplementation((name, callback) =>
    events.addListener(name, callback),
  );
  Speech.supportsOnDeviceRecognition.mockReturnValue(true);
  Speech.getSupportedLocales.mockResolvedValue({
    installedLocales: ['de-DE', 'en-US', 'en-GB'],
  });
});

describe('on-device recognition', () => {
  it("is required, in the device's variety of English", async () => {
    await startListening();

    expect(Speech.start).toHaveBeenCalledWith(
      expect.objectContaining({
        lang: 'en-GB',
        requiresOnDeviceRecognition: true,
      }),
    );
  });

  it('ends as unavailable without recording when the device lacks it', async () => {
    Speech.supportsOnDeviceRecognition.mockReturnValue(false);

    await startListening();

    expect(Speech.start).not.toHaveBeenCalled();
    expect(listener.onEnd.mock.calls).toEqual([['unavailable']]);
  });

  it('is unavailable without an installed English model', async () => {
    Speech.getSupportedLocales.mockResolvedValue({
      installedLocales: ['de-DE'],
    });

    expect(await recognizer.isAvailable()).toBe(false);
  });

  it('requires API 33 on Android only', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);

    expect(await recognizer.isAvailable()).toBe(Platform.OS === 'ios');
  });

  it('requires an English device language on iOS only', async () => {
    getLocales.mockReturnValue([{ languageTag: 'de-DE' }]);

    expect(await recognizer.isAvailable()).toBe(Platform.OS === 'android');
  });
});

describe('session', () => {
  it('delivers each interim transcript', async () => {
    await startListening();

    emitTranscript('wake');
    emitTranscript('wake me at six');

    expect(listener.onTranscript.mock.calls).toEqual([
      ['wake'],
      ['wake me at six'],
    ]);
  });

  it('ends without an error when a transcript follows stop()', async () => {
    (await startListening()).stop();

    emitTranscript('wake me at six');
    events.emit('end');

    expect(listener.onEnd.mock.calls).toEqual([[null]]);
  });

  it.each([
    ['not-allowed', 'denied'],
    ['language-not-supported', 'unavailable'],
    ['no-speech', 'no_speech'],
    ['audio-capture', 'failed'],
  ])('ends once for the error %s, with %s', async (error, expectedError) => {
    await startListening();

    events.emit('error', { error });
    events.emit('end');

    expect(listener.onEnd.mock.calls).toEqual([[expectedError]]);
  });

  it('ends without an error when no-speech follows a transcript', async () => {
    await startListening();

    emitTranscript('seven');
    events.emit('error', { error: 'no-speech' });

    expect(listener.onEnd.mock.calls).toEqual([[null]]);
  });

  it('does not call the listener after abort()', async () => {
    (await startListening()).abort();

    emitTranscript('wake');
    events.emit('end');

    expect(listener.onTranscript).not.toHaveBeenCalled();
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  it.each(['abort', 'stop'])(
    'does not record after an immediate %s()',
    async (method) => {
      recognizer.start(listener)[method]();
      await flushPromises();

      expect(Speech.start).not.toHaveBeenCalled();
    },
  );

  it("ignores the previous session's final events", async () => {
    (await startListening()).abort();
    recognizer.start(listener);

    events.emit('error', { error: 'aborted' });
    events.emit('end');

    expect(listener.onEnd).not.toHaveBeenCalled();
  });
});
