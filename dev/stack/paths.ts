import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

export function getServerExecutable(name: string): string {
  return path.join(SERVER_DIRECTORY, '.venv/bin', name);
}
