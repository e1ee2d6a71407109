import { createServer, request as sendRequest } from 'node:http';

import { listenOnLoopback } from '~dev/stack/ports';

/** Forwards to `mcpUrl` with an access token, because the conformance CLI cannot send one. */
export async function startBearerProxy(mcpUrl: string, accessToken?: string) {
  const proxy = createServer();
  const proxyOrigin = `http://127.0.0.1:${await listenOnLoopback(proxy)}`;

  proxy.on('request', (request, response) => {
    const { method, headers } = request;
    headers.authorization = `Bearer ${accessToken}`;
    // A same-origin request stays same-origin. The server judges every other origin.
    if (headers.origin === proxyOrigin) headers.origin = new URL(mcpUrl).origin;

    const upstreamRequest = sendRequest(mcpUrl, { method, headers })
      .on('response', (upstream) =>
        upstream.pipe(
          response.writeHead(upstream.statusCode ?? 502, upstream.headers),
        ),
      )
      .on('error', (error) => response.destroy(error));
    request.pipe(upstreamRequest);
  });

  return {
    url: `${proxyOrigin}/mcp`,
    stop: () => proxy.close().closeAllConnections(),
  };
}
