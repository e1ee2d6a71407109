import {
  type Environment,
  type ManagedProcess,
  type ProcessOptions,
  startProcess,
} from '~dev/stack/managedProcess';
import { getServerExecutable, SERVER_DIRECTORY } from '~dev/stack/paths';
import { getLoopbackUrl, isUrlAvailable } from '~dev/stack/ports';

const CELERY_COMMAND_OPTIONS = {
  worker: '--pool=threads',
  // Unlike the default scheduler, this one writes no file.
  beat: '--scheduler=celery.beat.Scheduler',
};

/** `name` is an executable in server/.venv. */
export function buildServerProcessOptions(
  name: string,
  args: string[],
  environment: Environment = {},
): ProcessOptions {
  return {
    name,
    executable: getServerExecutable(name),
    args,
    workingDirectory: SERVER_DIRECTORY,
    environment: { PYTHONUNBUFFERED: '1', ...environment },
  };
}

export function buildApiOptions(environment: Environment): ProcessOptions {
  return {
    ...buildServerProcessOptions('gunicorn', [], environment),
    // After SIGTERM, gunicorn waits for open sockets.
    stopSignal: 'SIGINT',
  };
}

export function buildCeleryOptions(
  command: keyof typeof CELERY_COMMAND_OPTIONS,
  environment: Environment,
): ProcessOptions {
  const args = [
    '--quiet',
    '--app=bellwren.worker',
    command,
    CELERY_COMMAND_OPTIONS[command],
  ];
  return {
    ...buildServerProcessOptions('celery', args, environment),
    name: `celery ${command}`,
  };
}

export function isApiHealthy(url: string): Promise<boolean> {
  return isUrlAvailable(`${url}/health`);
}

export async function startApi(
  port: number,
  environment: Environment,
): Promise<ManagedProcess> {
  const api = startProcess(
    buildApiOptions({ ...environment, PORT: String(port) }),
  );
  await api.waitUntilReady(() => isApiHealthy(getLoopbackUrl(port)));
  return api;
}
