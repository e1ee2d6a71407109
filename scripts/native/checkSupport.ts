import { execFileSync } from 'node:child_process';
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** The directory is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(realpathSync(tmpdir()), 'bellwren-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs a command of the expo package with fixed build settings, and returns its standard output. */
export function runExpo(
  command: 'autolinking' | 'cli',
  commandArguments: string[],
  projectRoot = PROJECT_ROOT,
): string {
  const scriptPath = path.join(PROJECT_ROOT, 'node_modules/expo/bin', command);
  return execFileSync(process.execPath, [scriptPath, ...commandArguments], {
    cwd: projectRoot,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://bellwren.example',
    },
  });
}
