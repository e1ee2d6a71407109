import {
  Client,
  type OAuthClientProvider,
  StreamableHTTPClientTransport,
} from '@modelcontextprotocol/client';
import { Client as SdkClient } from '@modelcontextprotocol/sdk/client';
// eslint-disable-next-line import/no-unresolved -- The package maps this path to a missing .js.d.ts.
import { StreamableHTTPClientTransport as SdkTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';

const CLIENT_INFO = { name: 'Claude', version: '1.0.0' };

function createSdkSession(url: URL, authProvider: OAuthClientProvider) {
  const transport = new SdkTransport(url, { authProvider });
  const client = new SdkClient(CLIENT_INFO);
  return {
    client,
    transport,
    connect: () => client.connect(transport),
    finishAuth: (parameters: URLSearchParams) =>
      transport.finishAuth(parameters.get('code') ?? ''),
  };
}

function createClientSession(
  mode: 'legacy' | 'auto',
  url: URL,
  authProvider: OAuthClientProvider,
) {
  const transport = new StreamableHTTPClientTransport(url, { authProvider });
  const client = new Client(CLIENT_INFO, { versionNegotiation: { mode } });
  return {
    client,
    transport,
    connect: () => client.connect(transport),
    finishAuth: (parameters: URLSearchParams) =>
      transport.finishAuth(parameters),
  };
}

export const OFFICIAL_CLIENTS = [
  {
    name: 'sdk 1.x',
    expectedVersion: '2025-11-25',
    createSession: createSdkSession,
  },
  {
    name: 'client 2.x',
    expectedVersion: '2025-11-25',
    createSession: createClientSession.bind(null, 'legacy'),
  },
  {
    name: 'client 2.x with version negotiation',
    expectedVersion: '2026-07-28',
    createSession: createClientSession.bind(null, 'auto'),
  },
] as const;
