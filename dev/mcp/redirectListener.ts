import { createServer } from 'node:http';

import { getLoopbackUrl, listenOnLoopback } from '~dev/stack/ports';

const CALLBACK_PATH = '/callback';

export type RedirectListener = {
  url: string;
  /** Resolves to the query of the first request to `url`. */
  parameters: Promise<URLSearchParams>;
  close(): void;
};

function renderResultPage(parameters: URLSearchParams): string {
  const title = parameters.has('code') ? 'Connected' : 'Not connected';
  return `<!doctype html>
<html lang="en" style="color-scheme: light dark; font-family: system-ui; text-align: center">
<meta name="viewport" content="width=device-width">
<link rel="icon" href="data:,">
<title>${title}</title>
<h1 style="margin-top: 30vh">${title}</h1>
<p>You can close this tab and return to the terminal.</p>`;
}

/** Serves a loopback redirect URI, as a desktop assistant does. */
export async function startRedirectListener(
  port = 0,
): Promise<RedirectListener> {
  const server = createServer();
  const origin = getLoopbackUrl(await listenOnLoopback(server, port));

  const parameters = new Promise<URLSearchParams>((resolve) => {
    server.on('request', (request, response) => {
      const { pathname, searchParams } = new URL(origin + request.url);
      if (pathname !== CALLBACK_PATH) {
        response.writeHead(404).end();
        return;
      }
      response
        .writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' })
        .end(renderResultPage(searchParams), () => resolve(searchParams));
    });
  });

  return {
    url: origin + CALLBACK_PATH,
    parameters,
    close: () => server.close().closeAllConnections(),
  };
}
