import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Credentials } from '~dev/mcp/authProvider';
import { CACHE_DIRECTORY } from '~dev/stack/paths';

export function getCredentialsPath(
  serverOrigin: string,
  assistantName: string,
): string {
  return path.join(
    CACHE_DIRECTORY,
    'mcp-client',
    encodeURIComponent(serverOrigin),
    `${encodeURIComponent(assistantName)}.json`,
  );
}

export function readCredentials(filePath: string): Credentials {
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {};
}

export function writeCredentials(
  filePath: string,
  credentials: Credentials,
): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(credentials), { mode: 0o600 });
}
