export type SerialQueue = {
  /** Starts `task` after every earlier task has settled. */
  run<Result>(task: () => Result | Promise<Result>): Promise<Result>;
  /** Like `run`, but joins a task with the same `key` that has not started yet. */
  runCoalesced(key: string, task: () => Promise<void>): Promise<void>;
};

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  const waitingTasksByKey = new Map<string, Promise<void>>();

  const run: SerialQueue['run'] = (task) => {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    return result;
  };

  const runCoalesced: SerialQueue['runCoalesced'] = (key, task) => {
    const result =
      waitingTasksByKey.get(key) ??
      run(() => {
        waitingTasksByKey.delete(key);
        return task();
      });
    waitingTasksByKey.set(key, result);
    return result;
  };

  return { run, runCoalesced };
}
