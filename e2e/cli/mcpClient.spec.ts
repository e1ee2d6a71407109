import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import path from 'node:path';

import { getCredentialsPath } from '~dev/cli/credentialsFile';
import { signInOverHttp } from '~dev/mcp/httpSignIn';

import { expect, test as base } from '../fixtures/server';
import { startNpmScript } from './npmScript';

type RunClient = (
  ...args: string[]
) => Promise<{ exitCode: number | null; output: string }>;

/** `runClient` starts a new process that reuses the tokens of an earlier sign-in. */
const test = base.extend<{ runClient: RunClient }>({
  async runClient({ device, server }, provide) {
    const name = randomUUID();
    const startClient = (...args: string[]) =>
      startNpmScript('mcp-client', [
        '--server',
        server.url,
        '--name',
        name,
        ...args,
      ]);

    const signInRun = startClient();
    const getPrintedUrl = () =>
      /^http\S+$/m.exec(signInRun.getOutput())?.[0] ?? '';
    await signInRun.waitUntilReady(() => getPrintedUrl() !== '');
    await fetch(await signInOverHttp(getPrintedUrl(), device));
    expect(await signInRun.exited).toBe(0);
    await device.connectSocket();

    await provide(async (...args) => {
      const run = startClient(...args);
      return { exitCode: await run.exited, output: run.getOutput() };
    });

    rmSync(path.dirname(getCredentialsPath(server.url, name)), {
      recursive: true,
    });
  },
});

test('creates an alarm from name=value arguments', async ({ runClient }) => {
  const { exitCode, output } = await runClient(
    'create_alarm',
    'time=07:00',
    'repeat_days=mon,tue',
    'label=42',
  );

  expect(output).toMatch(
    /^set: .+\n {2}07:00 {2}mon,tue {2}wake {2}"42" {2}set {2}alarm_id=\S+$/,
  );
  expect(exitCode).toBe(0);
});

test('converts numbers and booleans as the input schema declares', async ({
  runClient,
}) => {
  const { alarm } = JSON.parse(
    (await runClient('--json', 'create_alarm', 'delay_minutes=30')).output,
  );

  const { output } = await runClient(
    '--json',
    'update_alarm',
    `alarm_id=${alarm.id}`,
    'enabled=false',
  );

  expect(JSON.parse(output).alarm).toMatchObject({
    id: alarm.id,
    enabled: false,
  });
});

test('prints the reason and exits with 1 when the call fails', async ({
  runClient,
}) => {
  const { exitCode, output } = await runClient('create_alarm', 'time=25:00');

  expect(output).toMatch(/^failed: invalid_arguments: /);
  expect(exitCode).toBe(1);
});
