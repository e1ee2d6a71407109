import { PAIRING_LIFETIME_MS } from '~/features/pairing/pairingSession';
import { stallCalls } from '~dev/scenarios/sampleData';
import type {
  CallbackStep,
  Scenario,
  ScenarioRuntime,
} from '~dev/scenarios/scenario';

const routes = [{ name: 'Home' }, { name: 'Pair' }];

const WAIT_FOR_CODE = { waitFor: 'Copy words' };

const ENTER_CODE: CallbackStep = {
  run: ({ services }) => services.server.enterCode('Claude', 'claude.ai'),
};

function buildForegroundStep(elapsedMs: number): CallbackStep {
  return {
    run: ({ services }) => {
      services.clock.advanceBy(elapsedMs);
      services.lifecycle.setForeground(true);
    },
  };
}

export const PAIR_SCENARIOS: Scenario[] = [
  {
    name: 'pair-loading',
    routes,
    arrange: ({ services }) => stallCalls(services.apiClient, 'createPairing'),
  },
  {
    name: 'pair-code',
    routes,
    steps: [WAIT_FOR_CODE, buildForegroundStep(84_000)],
  },
  {
    name: 'pair-long-words',
    routes,
    steps: [
      WAIT_FOR_CODE,
      {
        run({ services }: ScenarioRuntime): void {
          for (const session of services.server.getDevice().pairingSessions) {
            session.codeWords = ['mushroom', 'homework', 'meadow', 'owl'];
          }
        },
      },
      buildForegroundStep(PAIRING_LIFETIME_MS - 42_000),
    ],
  },
  {
    name: 'pair-reconnecting',
    routes,
    steps: [
      WAIT_FOR_CODE,
      { run: ({ services }) => services.network.setAirplaneMode(true) },
      buildForegroundStep(84_000),
      { scrollTo: 'Reconnecting…' },
    ],
  },
  {
    name: 'pair-match-words',
    routes,
    steps: [WAIT_FOR_CODE, ENTER_CODE, { waitFor: 'Allow' }],
  },
  {
    name: 'pair-long-name',
    routes,
    steps: [
      WAIT_FOR_CODE,
      {
        run: ({ services }) =>
          services.server.enterCode(
            'Visual Studio Code Insiders (work laptop)',
            'connectors.staging.assistant.example',
          ),
      },
      { waitFor: 'Allow' },
    ],
  },
  {
    name: 'pair-allowed',
    routes,
    steps: [WAIT_FOR_CODE, ENTER_CODE, { tap: 'Allow' }],
  },
  {
    name: 'pair-denied',
    routes,
    steps: [WAIT_FOR_CODE, ENTER_CODE, { tap: 'Deny' }],
  },
  {
    name: 'pair-expired',
    routes,
    steps: [WAIT_FOR_CODE, buildForegroundStep(PAIRING_LIFETIME_MS)],
  },
  {
    name: 'pair-unreachable',
    routes,
    arrange: ({ services }) => services.network.setAirplaneMode(true),
  },
];
