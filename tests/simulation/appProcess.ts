import { startSync } from '~/features/sync/startSync';
import { NetworkError } from '~/services/api/errors';
import { createRuntime } from '~/state/runtime';
import type { FakeServices } from '~dev/fakes/fakeServices';
import { interceptCalls } from '~dev/fakes/interceptCalls';

export const STEP_OUTCOMES = [
  'success',
  'failure',
  'lostResponse',
  'delayedRequest',
  'repeatedRequest',
] as const;

export type StepOutcome = (typeof STEP_OUTCOMES)[number];

export class InjectedError extends Error {}

/**
 * Runs the app's real sync and alarm code. Each asynchronous service call waits
 * for one `runStep` before it takes effect and for another before it returns.
 */
export function startAppProcess(
  services: FakeServices,
  delayedRequests: (() => unknown)[],
) {
  const waitingSteps: ((outcome: StepOutcome) => void)[] = [];
  let failsNextWrite = false;

  const waitForStep = () =>
    new Promise<StepOutcome>((resolve) => waitingSteps.push(resolve));

  async function runDeviceCall(invoke: () => unknown) {
    const outcome = await waitForStep();
    if (outcome === 'failure') throw new InjectedError();
    const result = await invoke();
    await waitForStep();
    if (outcome === 'lostResponse') throw new InjectedError();
    return result;
  }

  async function runRequest(invoke: () => unknown) {
    const outcome = await waitForStep();
    if (outcome === 'delayedRequest' || outcome === 'repeatedRequest')
      delayedRequests.push(invoke);
    if (outcome === 'delayedRequest' || outcome === 'failure')
      throw new NetworkError();
    const result = await invoke();
    await waitForStep();
    if (outcome === 'lostResponse') throw new NetworkError();
    return result;
  }

  function writeStorage(key: string, value: string) {
    if (failsNextWrite) {
      failsNextWrite = false;
      throw new InjectedError();
    }
    services.storage.set(key, value);
  }

  const runtime = createRuntime({
    ...services,
    alarmScheduler: {
      ...interceptCalls(services.alarmScheduler, runDeviceCall),
      onChange: services.alarmScheduler.onChange,
    },
    apiClient: interceptCalls(services.apiClient, runRequest),
    secureStorage: interceptCalls(services.secureStorage, runDeviceCall),
    storage: { ...services.storage, set: writeStorage },
  });

  return {
    runtime,
    /** Calls that are waiting never continue. */
    kill: startSync(runtime),
    hasWaitingSteps: () => waitingSteps.length > 0,
    runStep(index: number, outcome: StepOutcome) {
      const [resume] = waitingSteps.splice(index % waitingSteps.length, 1);
      resume?.(outcome);
    },
    setFailsNextWrite(value: boolean) {
      failsNextWrite = value;
    },
  };
}
