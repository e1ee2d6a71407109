import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on PATH. */
export function findChromiumPath(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) return CHROMIUM_PATH;

  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  ).find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}
