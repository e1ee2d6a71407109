import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

/** Exports the dev entry and returns the output directory. */
export function exportPreview(): string {
  const outputDirectory = path.resolve('.cache/screenshot-preview');
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
      'dev',
    ],
    { stdio: 'inherit' },
  );
  return outputDirectory;
}

/** Serves `directory` on a free loopback port until the process exits, and returns its URL. */
export async function servePreview(directory: string): Promise<string> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    readFile(
      path.join(directory, pathname === '/' ? 'index.html' : pathname),
    ).then(
      (content) => response.end(content),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const { port } = server.address() as AddressInfo;
  return `http://127.0.0.1:${port}`;
}
