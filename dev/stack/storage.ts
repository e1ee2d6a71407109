import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Environment, runProcess } from '~dev/stack/managedProcess';
import { getServerExecutable } from '~dev/stack/paths';
import { buildServerProcessOptions } from '~dev/stack/serverProcesses';

const STORAGE_SCRIPT = path.join(__dirname, 'storage.py');

/**
 * Creates the database if it is absent, and migrates it. Rejects with a one-line message if
 * server/.venv, PostgreSQL or Redis is missing.
 */
export async function prepareStorage(environment: Environment): Promise<void> {
  if (!existsSync(getServerExecutable('gunicorn'))) {
    throw new Error(
      'server/.venv is missing or incomplete. Run: poetry -C server install',
    );
  }
  await runProcess(
    buildServerProcessOptions(
      'python',
      [STORAGE_SCRIPT, 'create'],
      environment,
    ),
  );
  await runProcess(
    buildServerProcessOptions('alembic', ['upgrade', 'head'], environment),
  );
}

/** Drops the database and deletes the Redis keys. */
export async function deleteStorage(environment: Environment): Promise<void> {
  await runProcess(
    buildServerProcessOptions(
      'python',
      [STORAGE_SCRIPT, 'delete'],
      environment,
    ),
  );
}
