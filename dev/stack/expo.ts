import path from 'node:path';

import type { Environment, ProcessOptions } from '~dev/stack/managedProcess';
import { ROOT_DIRECTORY } from '~dev/stack/paths';

/** Runs an Expo command on the dev entry, which needs no Expo account or network. */
export function buildExpoOptions(
  args: string[],
  environment: Environment = {},
): ProcessOptions {
  return {
    name: 'expo',
    executable: path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'),
    args: [...args, 'dev'],
    workingDirectory: ROOT_DIRECTORY,
    environment: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  };
}
