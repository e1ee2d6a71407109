import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import {
  type Environment,
  type ManagedProcess,
  type ProcessOptions,
  runProcess,
  startProcess,
} from '~dev/stack/managedProcess';
import { findFreePort, isPortListening } from '~dev/stack/ports';
import { buildCeleryOptions } from '~dev/stack/serverProcesses';

async function startRestartableService(
  options: ProcessOptions,
  isReady: (output: string) => Promise<boolean> | boolean,
) {
  let child: ManagedProcess;
  async function start() {
    child = startProcess(options);
    await child.waitUntilReady(() => isReady(child.getOutput()));
  }
  await start();
  return { start, stop: () => child.stop() };
}

function readCommandOutput(executable: string, args: string[]) {
  return execFileSync(executable, args, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getPostgresUser() {
  if (process.getuid?.() !== 0) return undefined;
  return {
    uid: Number(readCommandOutput('id', ['-u', 'nobody'])),
    gid: Number(readCommandOutput('id', ['-g', 'nobody'])),
  };
}

/** `stop()` is a crash: the next `start()` has to recover from the write-ahead log. */
export async function startPrivatePostgres(dataDirectory: string) {
  const binDirectory = readCommandOutput('pg_config', ['--bindir']);
  const user = getPostgresUser();
  mkdirSync(dataDirectory);
  if (user) chownSync(dataDirectory, user.uid, user.gid);

  const buildOptions = (name: string, args: string[]): ProcessOptions => ({
    name,
    executable: path.join(binDirectory, name),
    args,
    workingDirectory: dataDirectory,
    environment: { PGDATA: dataDirectory, LC_ALL: 'C' },
    user,
    stopSignal: 'SIGQUIT',
  });
  await runProcess(
    buildOptions('initdb', [
      '--username=postgres',
      '--auth=trust',
      '--no-sync',
    ]),
  );

  const port = await findFreePort();
  const url = `postgresql://postgres@127.0.0.1:${port}`;
  const service = await startRestartableService(
    buildOptions('postgres', [
      `--port=${port}`,
      '--listen_addresses=127.0.0.1',
      '--unix_socket_directories=',
      '--fsync=off',
    ]),
    () =>
      spawnSync(path.join(binDirectory, 'pg_isready'), ['--dbname', url])
        .status === 0,
  );
  const executeSql = (databaseUrl: string, sql: string) =>
    runProcess(
      buildOptions('psql', [
        '--no-psqlrc',
        '--dbname',
        databaseUrl,
        '--command',
        sql,
      ]),
    );
  return { ...service, url, executeSql };
}

/** `stop()` discards all keys and subscriptions. */
export async function startPrivateRedis(workingDirectory: string) {
  const port = await findFreePort();
  const service = await startRestartableService(
    {
      name: 'redis-server',
      executable: 'redis-server',
      args: ['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
      workingDirectory,
    },
    () => isPortListening(port),
  );
  return { ...service, url: `redis://127.0.0.1:${port}` };
}

export function startCeleryWorker(environment: Environment) {
  const options = buildCeleryOptions('worker', {
    ...environment,
    CELERY_WORKER_LOGLEVEL: 'INFO',
  });
  return startRestartableService(
    { ...options, stopSignal: 'SIGKILL' },
    (output) => /ready\.$/m.test(output),
  );
}
