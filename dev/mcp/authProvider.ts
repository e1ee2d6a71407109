import type {
  OAuthClientProvider,
  OAuthDiscoveryState,
  StoredOAuthClientInformation,
  StoredOAuthTokens,
} from '@modelcontextprotocol/client';
import { randomUUID } from 'node:crypto';

export type Credentials = {
  client?: StoredOAuthClientInformation;
  tokens?: StoredOAuthTokens;
};

export type AuthProviderOptions = {
  /** The assistant name that the app shows. */
  name: string;
  redirectUrl: string;
  onAuthorizationUrl: (authorizationUrl: URL) => void | Promise<void>;
  credentials?: Credentials;
  onCredentialsChange?: (credentials: Credentials) => void;
};

/** A public OAuth client that registers dynamically, as most assistants do. */
export function createAuthProvider(
  options: AuthProviderOptions,
): OAuthClientProvider {
  let credentials = options.credentials ?? {};
  let codeVerifier = '';
  let discoveryState: OAuthDiscoveryState | undefined;

  function updateCredentials(changes: Credentials): void {
    credentials = { ...credentials, ...changes };
    options.onCredentialsChange?.(credentials);
  }

  return {
    redirectUrl: options.redirectUrl,
    clientMetadata: {
      client_name: options.name,
      redirect_uris: [options.redirectUrl],
      grant_types: ['authorization_code', 'refresh_token'],
      response_types: ['code'],
      token_endpoint_auth_method: 'none',
    },
    // The SDK warns about each refused refresh token, which is normal after a revocation.
    sdkLogger: {},
    state: () => randomUUID(),
    redirectToAuthorization: options.onAuthorizationUrl,
    clientInformation: () => credentials.client,
    saveClientInformation: (client) => updateCredentials({ client }),
    tokens: () => credentials.tokens,
    saveTokens: (tokens) => updateCredentials({ tokens }),
    codeVerifier: () => codeVerifier,
    saveCodeVerifier(value) {
      codeVerifier = value;
    },
    discoveryState: () => discoveryState,
    saveDiscoveryState(value) {
      discoveryState = value;
    },
    invalidateCredentials(scope) {
      if (scope === 'all' || scope === 'client')
        updateCredentials({ client: undefined });
      if (scope === 'all' || scope === 'tokens')
        updateCredentials({ tokens: undefined });
    },
  };
}
