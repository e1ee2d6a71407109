import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http2';
import path from 'node:path';

import { getLoopbackUrl, listenOnLoopback } from '~dev/stack/ports';

/** A loopback HTTP/2 server that accepts every push and records its token. */
export async function startMockApns(keyFile: string) {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  writeFileSync(keyFile, privateKey.export({ type: 'pkcs8', format: 'pem' }));

  const pushedTokens: string[] = [];
  const server = createServer((request, response) => {
    pushedTokens.push(path.basename(request.url));
    request.resume().on('end', () => response.end());
  });
  const url = getLoopbackUrl(await listenOnLoopback(server));

  return {
    pushedTokens,
    environment: {
      APNS_PRODUCTION_URL: url,
      APNS_SANDBOX_URL: url,
      APNS_KEY_FILE: keyFile,
      APNS_KEY_ID: 'KEY1234567',
      APNS_TEAM_ID: 'TEAM123456',
      APNS_TOPIC: 'test.bellwren',
    },
    stop: () => server.close(),
  };
}
