import {
  getDeviceSecret,
  registerDevice,
} from '~/features/sync/deviceRegistration';
import { hasStatus, isServerUnavailable } from '~/services/api/errors';
import type { Runtime } from '~/state/runtime';

type ServerCall<Result> = (deviceSecret: string) => Promise<Result>;

async function callWithSecret<Result>(
  runtime: Runtime,
  call: ServerCall<Result>,
): Promise<Result> {
  const deviceSecret = await getDeviceSecret(runtime);
  try {
    return await call(deviceSecret);
  } catch (error) {
    if (!hasStatus(error, 401)) throw error;
    return call(await registerDevice(runtime, deviceSecret));
  }
}

/** For a task that is already on the server queue. */
export async function executeServerCall<Result>(
  runtime: Runtime,
  call: ServerCall<Result>,
): Promise<Result> {
  try {
    const result = await callWithSecret(runtime, call);
    runtime.syncStore.setState({ serverStatus: 'reachable' });
    return result;
  } catch (error) {
    if (isServerUnavailable(error))
      runtime.syncStore.setState({ serverStatus: 'unreachable' });
    throw error;
  }
}

/** Runs `call` on the server queue, registering the device first if necessary. */
export function callServer<Result>(
  runtime: Runtime,
  call: ServerCall<Result>,
): Promise<Result> {
  return runtime.serverQueue.run(() => executeServerCall(runtime, call));
}
