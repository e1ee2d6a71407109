import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildExpoOptions } from '~dev/stack/expo';
import { runProcess, startProcess } from '~dev/stack/managedProcess';
import {
  findFreePort,
  getLoopbackUrl,
  isPortListening,
} from '~dev/stack/ports';
import { buildServerProcessOptions } from '~dev/stack/serverProcesses';

export type AppServer = { url: string; stop(): Promise<void> };

/** Exports the dev entry as static files and serves them on a free port. */
export async function startAppServer(
  exportFlags: string[] = [],
): Promise<AppServer> {
  const outputDirectory = path.join(tmpdir(), `bellwren-app-${randomUUID()}`);
  await runProcess(
    buildExpoOptions([
      'export',
      ...exportFlags,
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
    ]),
  );
  // Chromium logs a console error for a missing icon.
  writeFileSync(path.join(outputDirectory, 'favicon.ico'), '');

  const port = await findFreePort();
  const fileServer = startProcess({
    ...buildServerProcessOptions('python', [
      '-m',
      'http.server',
      '--bind=127.0.0.1',
      String(port),
    ]),
    workingDirectory: outputDirectory,
  });
  await fileServer.waitUntilReady(() => isPortListening(port));

  return {
    url: getLoopbackUrl(port),
    async stop() {
      await fileServer.stop();
      rmSync(outputDirectory, { recursive: true });
    },
  };
}
