import { randomBytes } from 'node:crypto';

import type { Environment } from '~dev/stack/managedProcess';
import { findFreePort, getLoopbackUrl } from '~dev/stack/ports';
import { startApi } from '~dev/stack/serverProcesses';
import { DATABASE_URL, REDIS_URL } from '~dev/stack/serviceUrls';
import { deleteStorage, prepareStorage } from '~dev/stack/storage';

// All clients of a test or benchmark share the loopback address.
const RAISED_RATE_LIMIT = '1000000/minute';

export type IsolatedServer = {
  url: string;
  mcpUrl: string;
  /** The settings with which a further API or Celery process joins this server. */
  environment: Environment & { DATABASE_URL: string };
  getOutput(): string;
  /** Stops the API, drops its database and deletes its Redis keys. */
  stop(): Promise<void>;
};

/**
 * Starts gunicorn on a free port with a new database and Redis key prefix. A DATABASE_URL in
 * `overrides` selects only the PostgreSQL instance.
 */
export async function startIsolatedServer(
  overrides: Environment = {},
): Promise<IsolatedServer> {
  const name = `bellwren_run_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(overrides.DATABASE_URL ?? DATABASE_URL);
  databaseUrl.pathname = `/${name}`;
  const storageEnvironment = {
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: overrides.REDIS_URL ?? REDIS_URL,
    REDIS_KEY_PREFIX: name,
  };
  await prepareStorage(storageEnvironment);

  const port = await findFreePort();
  const url = getLoopbackUrl(port);
  const environment = {
    PUBLIC_URL: url,
    SECRET_KEY: randomBytes(32).toString('hex'),
    ADDRESS_RATE_LIMIT: RAISED_RATE_LIMIT,
    DEVICE_RATE_LIMIT: RAISED_RATE_LIMIT,
    REGISTRATION_RATE_LIMIT: RAISED_RATE_LIMIT,
    SIGN_IN_PAGE_RATE_LIMIT: RAISED_RATE_LIMIT,
    TOOL_CALL_RATE_LIMIT: RAISED_RATE_LIMIT,
    ...overrides,
    ...storageEnvironment,
  };
  const api = await startApi(port, environment).catch(async (error) => {
    await deleteStorage(environment);
    throw error;
  });

  return {
    url,
    mcpUrl: `${url}/mcp`,
    environment,
    getOutput: api.getOutput,
    async stop() {
      await api.stop();
      await deleteStorage(environment);
    },
  };
}
