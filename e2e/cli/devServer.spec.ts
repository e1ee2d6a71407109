import { execFileSync } from 'node:child_process';

import { findFreePort, getLoopbackUrl } from '~dev/stack/ports';
import { isApiHealthy } from '~dev/stack/serverProcesses';

import { expect, test } from '../fixtures/server';
import { startNpmScript } from './npmScript';

function listProcesses() {
  const lines = execFileSync('ps', ['-A', '-o', 'pid=', '-o', 'ppid='], {
    encoding: 'utf8',
  });
  return [...lines.matchAll(/(\d+) +(\d+)/g)].map(([, pid, parentPid]) => ({
    pid: Number(pid),
    parentPid: Number(parentPid),
  }));
}

function findDescendantPids(
  rootPid: number | undefined,
  processes = listProcesses(),
): number[] {
  return processes
    .filter(({ parentPid }) => parentPid === rootPid)
    .flatMap(({ pid }) => [pid, ...findDescendantPids(pid, processes)]);
}

for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  test(`leaves no process after ${signal}`, async ({ server }) => {
    const port = await findFreePort();
    const script = startNpmScript('dev:server', [], {
      ...server.environment,
      PORT: String(port),
    });
    await script.waitUntilReady(() => isApiHealthy(getLoopbackUrl(port)));
    const startedPids = findDescendantPids(script.pid);

    await script.stop(signal);

    expect(startedPids).not.toEqual([]);
    await expect
      .poll(() =>
        listProcesses().filter(({ pid }) => startedPids.includes(pid)),
      )
      .toEqual([]);
  });
}

for (const [serviceName, variable, scheme] of [
  ['PostgreSQL', 'DATABASE_URL', 'postgresql'],
  ['Redis', 'REDIS_URL', 'redis'],
] as const) {
  test(`exits with one line when ${serviceName} is missing`, async ({
    server,
  }) => {
    const script = startNpmScript('dev:server', [], {
      ...server.environment,
      PORT: String(await findFreePort()),
      [variable]: `${scheme}://127.0.0.1:${await findFreePort()}/0`,
    });

    expect(await script.exited).toBe(1);
    expect(script.getOutput()).toMatch(
      new RegExp(`^${serviceName} is not available\\..*${variable}.*$`),
    );
  });
}

test('exits with one line when the port is in use', async ({ server }) => {
  const { port } = new URL(server.url);

  const script = startNpmScript('dev:server', [], {
    ...server.environment,
    PORT: port,
  });

  expect(await script.exited).toBe(1);
  expect(script.getOutput()).toBe(
    `Port ${port} is in use. Stop the program that listens on it.`,
  );
});
