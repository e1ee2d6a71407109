import { act, renderHook } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '~/domain/zonedTime';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { RuntimeContext } from '~/hooks/useRuntime';
import { createTestRuntime } from '~tests/support/testRuntime';

const MINUTE_START = Date.parse('2027-01-13T14:20:00-05:00');

async function renderUseCurrentTime() {
  const runtime = createTestRuntime();
  runtime.services.clock.setTime('2027-01-13T14:20:45-05:00');
  const { rerender, result } = await renderHook(() => useCurrentTime(), {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>{children}</RuntimeContext>
    ),
  });
  return { ...runtime.services, rerender, result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('updates at the start of the next minute', async () => {
  const { clock, result } = await renderUseCurrentTime();

  clock.advanceBy(15_000);
  await act(() => jest.advanceTimersByTime(15_000));

  expect(result.current.instant).toBe(MINUTE_START + MINUTE_MS);
});

it('returns the cached time until the timer fires', async () => {
  const { clock, rerender, result } = await renderUseCurrentTime();

  clock.advanceBy(15_000);
  await rerender({});

  expect(result.current.instant).toBe(MINUTE_START);
});

it('updates the instant and time zone on return to the foreground', async () => {
  const { clock, lifecycle, result } = await renderUseCurrentTime();

  clock.advanceBy(HOUR_MS);
  clock.setTimeZone('Europe/London');
  await act(() => lifecycle.setForeground(true));

  expect(result.current).toEqual({
    instant: MINUTE_START + HOUR_MS,
    timeZone: 'Europe/London',
  });
});
