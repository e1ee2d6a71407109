import { setImmediate as flushPromises } from 'node:timers/promises';

import { startDictation } from '~/features/alarmRequest/startDictation';
import { createFakeServices } from '~dev/fakes/fakeServices';

function createListener() {
  return { onTranscript: jest.fn(), onEnd: jest.fn() };
}

describe('startDictation', () => {
  it.each(['stop', 'abort'] as const)(
    'does not open the microphone after %s() during the permission prompt',
    async (method) => {
      const services = createFakeServices();

      startDictation(services, createListener())[method]();
      await flushPromises();

      expect(services.speechRecognizer.isListening()).toBe(false);
    },
  );

  it('ends with failed when the recognizer rejects', async () => {
    const services = createFakeServices();
    const listener = createListener();
    services.speechRecognizer.isAvailable = () =>
      Promise.reject(new Error('service disconnected'));

    startDictation(services, listener);
    await flushPromises();

    expect(listener.onEnd.mock.calls).toEqual([['failed']]);
  });
});
