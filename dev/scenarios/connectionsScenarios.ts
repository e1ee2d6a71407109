import { DAY_MS, MINUTE_MS } from '~/domain/zonedTime';
import { syncWithServer } from '~/features/sync/syncWithServer';
import { stallCalls } from '~dev/scenarios/sampleData';
import type { Scenario, ScenarioRuntime } from '~dev/scenarios/scenario';

const routes = [{ name: 'Home' }, { name: 'Connections' }];

function addConnection(
  { services }: ScenarioRuntime,
  assistantName: string,
  pairedAt: string,
  idleDurationMs: number,
): void {
  const lastSeenAt = new Date(
    services.clock.getNow().instant - idleDurationMs,
  ).toISOString();
  Object.assign(services.server.addConnection(assistantName), {
    pairedAt,
    lastSeenAt,
  });
}

function addConnections(runtime: ScenarioRuntime): void {
  addConnection(runtime, 'Claude', '2027-01-04T17:00:00Z', 2 * MINUTE_MS);
  addConnection(runtime, 'ChatGPT', '2027-01-09T17:00:00Z', DAY_MS);
}

export const CONNECTIONS_SCENARIOS: Scenario[] = [
  {
    name: 'connections-loading',
    routes,
    arrange({ services, syncStore }: ScenarioRuntime): void {
      syncStore.setState({ serverStatus: 'unknown' });
      stallCalls(services.apiClient, 'listConnections');
    },
  },
  { name: 'connections-none', routes },
  { name: 'connections-several', routes, arrange: addConnections },
  {
    name: 'connections-long-name',
    routes,
    arrange: (runtime) =>
      addConnection(
        runtime,
        'Visual Studio Code Insiders (work laptop)',
        '2026-11-28T17:00:00Z',
        45 * MINUTE_MS,
      ),
  },
  {
    name: 'connections-address-copied',
    routes,
    arrange: addConnections,
    steps: [{ tap: /^Copy connector address/ }],
  },
  {
    name: 'connections-revoke-confirmation',
    routes,
    arrange: addConnections,
    steps: [{ tap: 'Revoke Claude' }],
  },
  {
    name: 'connections-reconnect',
    routes,
    arrange: ({ connectionStore }) =>
      connectionStore.setState({ needsReconnection: true }),
  },
  {
    name: 'connections-unreachable',
    routes,
    async arrange(runtime: ScenarioRuntime): Promise<void> {
      addConnections(runtime);
      await syncWithServer(runtime);
      runtime.services.network.setAirplaneMode(true);
    },
  },
];
