import type { AppConfig } from '~/services';

const CLAUDE_CONNECTOR_URL =
  'https://claude.ai/customize/connectors?modal=add-custom-connector&connectorName=Bellwren';

export function getConnectorUrl({ serverUrl }: AppConfig): string {
  return `${serverUrl}/mcp`;
}

export function getAssistantListingUrl(config: AppConfig): string {
  return (
    config.assistantListingUrl ??
    `${CLAUDE_CONNECTOR_URL}&connectorUrl=${encodeURIComponent(getConnectorUrl(config))}`
  );
}
