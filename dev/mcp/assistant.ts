import {
  Client,
  StreamableHTTPClientTransport,
  UnauthorizedError,
} from '@modelcontextprotocol/client';

import {
  type AuthProviderOptions,
  createAuthProvider,
} from '~dev/mcp/authProvider';
import type { ToolResult } from '~dev/mcp/toolResult';

export type Assistant = {
  client: Client;
  /** Rejects with UnauthorizedError once the connection is revoked. */
  callTool(
    name: string,
    toolArguments?: Record<string, unknown>,
  ): Promise<ToolResult>;
  getAccessToken(): Promise<string | undefined>;
  close(): Promise<void>;
};

type AssistantOptions = Omit<AuthProviderOptions, 'onAuthorizationUrl'> & {
  mcpUrl: string;
  /** Completes the sign-in page and resolves to the query of the final redirect. */
  signIn: (authorizationUrl: URL) => Promise<URLSearchParams>;
};

/** Connects the official MCP client. Calls `signIn` only if `credentials` are not accepted. */
export async function connectAssistant({
  mcpUrl,
  signIn,
  ...providerOptions
}: AssistantOptions): Promise<Assistant> {
  let authorizationUrl: URL | undefined;
  const authProvider = createAuthProvider({
    ...providerOptions,
    onAuthorizationUrl(url) {
      authorizationUrl = url;
    },
  });
  const createTransport = (): StreamableHTTPClientTransport =>
    new StreamableHTTPClientTransport(new URL(mcpUrl), { authProvider });
  const client = new Client({ name: providerOptions.name, version: '1.0.0' });

  const firstTransport = createTransport();
  try {
    await client.connect(firstTransport);
  } catch (error) {
    if (!(error instanceof UnauthorizedError && authorizationUrl)) throw error;
    const parameters = await signIn(authorizationUrl);
    if (
      parameters.get('state') !== authorizationUrl.searchParams.get('state')
    ) {
      throw new Error(
        'state in the redirect differs from state in the authorization request',
      );
    }
    await firstTransport.finishAuth(parameters);
    // A transport can be started only once.
    await client.connect(createTransport());
  }

  return {
    client,
    async callTool(name, toolArguments = {}) {
      const result = await client.callTool({ name, arguments: toolArguments });
      return result.structuredContent as ToolResult;
    },
    getAccessToken: async () => (await authProvider.tokens())?.access_token,
    close: () => client.close(),
  };
}
