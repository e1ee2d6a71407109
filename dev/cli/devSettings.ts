import { createHash, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Environment } from '~dev/stack/managedProcess';
import { CACHE_DIRECTORY } from '~dev/stack/paths';
import { DATABASE_URL, REDIS_URL } from '~dev/stack/serviceUrls';

export const API_PORT = Number(process.env.PORT || 8000);
export const PUBLIC_URL = (
  process.env.PUBLIC_URL || `http://localhost:${API_PORT}`
).replace(/\/$/, '');
export const APP_PORT = 8082;
export const APP_URL = `http://localhost:${APP_PORT}`;

const SECRET_KEY_FILE = path.join(CACHE_DIRECTORY, 'dev-secret-key');

/** The key is random per checkout, because a dev server behind a tunnel is public. */
function loadSecretKey(): string {
  if (!existsSync(SECRET_KEY_FILE)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(SECRET_KEY_FILE, randomBytes(32).toString('hex'), {
      mode: 0o600,
    });
  }
  return readFileSync(SECRET_KEY_FILE, 'utf8');
}

export function buildDevEnvironment(): Environment {
  // Servers on different databases must not share a task queue.
  const databaseHash = createHash('sha256').update(DATABASE_URL).digest('hex');
  const appOrigins = [APP_URL, `http://127.0.0.1:${APP_PORT}`];

  return {
    PORT: String(API_PORT),
    PUBLIC_URL,
    DATABASE_URL,
    REDIS_URL,
    REDIS_KEY_PREFIX:
      process.env.REDIS_KEY_PREFIX ||
      `bellwren_dev_${databaseHash.slice(0, 8)}`,
    SECRET_KEY: process.env.SECRET_KEY || loadSecretKey(),
    CORS_ORIGINS: process.env.CORS_ORIGINS || JSON.stringify(appOrigins),
  };
}
