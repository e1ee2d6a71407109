// Changes to the fakes that resolve once the app has applied them.

import { refreshEntitlement } from '~/features/billing/entitlement';
import { syncWithServer } from '~/features/sync/syncWithServer';
import type { Runtime } from '~/state/runtime';
import type { FakeServices } from '~dev/fakes/fakeServices';
import type { CommandRecord } from '~dev/server/deviceRecord';
import type { CommandRequest } from '~dev/server/inMemoryServer';

type FakeRuntime = Runtime & {
  services: Pick<FakeServices, 'billing' | 'server'>;
};

/** Registers the device and adds the connection, each if absent. Returns the connection's id. */
export async function connectAssistant(
  runtime: FakeRuntime,
  assistantName = 'Claude',
): Promise<string> {
  const { server } = runtime.services;
  await syncWithServer(runtime);
  const { connections } = server.getDevice();
  const connection =
    connections.find((other) => other.assistantName === assistantName) ??
    server.addConnection(assistantName);
  await syncWithServer(runtime);
  return connection.id;
}

export async function sendCommand(
  runtime: FakeRuntime,
  request: CommandRequest,
): Promise<CommandRecord> {
  const command = runtime.services.server.enqueueCommand(request);
  await syncWithServer(runtime);
  return command;
}

export async function setSubscribed(
  runtime: FakeRuntime,
  isSubscribed: boolean,
): Promise<void> {
  runtime.services.billing.setSubscribed(isSubscribed);
  await refreshEntitlement(runtime);
}
