import { RingingScene } from '~/features/ringing/RingingScene';
import { Scene } from '~/features/room/Scene';
import { renderScreen } from '~tests/support/renderScreen';
import { createTestRuntime } from '~tests/support/testRuntime';

jest.mock('~/features/room/Scene', () => ({ Scene: jest.fn(() => null) }));
jest.useFakeTimers();

it('starts the timeline at ringingSince, not at mount', async () => {
  const runtime = createTestRuntime();
  const ringingSince = runtime.services.clock.getNow().instant - 12_000;

  await renderScreen(
    () => (
      <RingingScene
        kind="wake"
        ringingSince={ringingSince}
        size={{ width: 360, height: 500 }}
      />
    ),
    { runtime },
  );

  const [{ timeline }] = jest.mocked(Scene).mock.lastCall;
  expect(timeline.startSeconds).toBe((jest.now() - 12_000) / 1000);
});
