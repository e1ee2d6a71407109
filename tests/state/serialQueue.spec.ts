import { setImmediate } from 'node:timers/promises';

import { createSerialQueue } from '~/state/serialQueue';

it('starts a task only after the previous one has settled', async () => {
  const queue = createSerialQueue();
  const completedTasks: string[] = [];

  await Promise.all([
    queue.run(() => setImmediate().then(() => completedTasks.push('first'))),
    queue.run(() => completedTasks.push('second')),
  ]);

  expect(completedTasks).toEqual(['first', 'second']);
});

it('continues after a task rejects', async () => {
  const queue = createSerialQueue();

  await expect(
    queue.run(() => Promise.reject(new Error('failed'))),
  ).rejects.toThrow();

  await expect(queue.run(() => 'result')).resolves.toBe('result');
});

it('runs coalesced tasks that are waiting only once', async () => {
  const queue = createSerialQueue();
  const task = jest.fn().mockResolvedValue(undefined);

  await Promise.all([
    queue.runCoalesced('key', task),
    queue.runCoalesced('key', task),
  ]);

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs a coalesced task again if it was requested while running', async () => {
  const queue = createSerialQueue();
  const task = jest.fn(() => setImmediate());

  void queue.runCoalesced('key', task);
  await Promise.resolve();
  await queue.runCoalesced('key', task);

  expect(task).toHaveBeenCalledTimes(2);
});
