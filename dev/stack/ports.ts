import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Server } from 'node:net';

const REQUEST_TIMEOUT_MS = 2000;

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

/** Resolves to the bound port. With `port` 0, the operating system chooses it. */
export async function listenOnLoopback(
  server: Server,
  port = 0,
): Promise<number> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}

export function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

export function isUrlAvailable(url: string): Promise<boolean> {
  return fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }).then(
    (response) => response.ok,
    () => false,
  );
}
