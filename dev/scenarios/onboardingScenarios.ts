import type { Scenario, ScenarioRuntime } from '~dev/scenarios/scenario';

const PERMISSION_REQUEST_STEPS = [{ tap: 'I understand' }, { tap: 'Continue' }];

function arrangeFirstLaunch({
  services,
  settingsStore,
}: ScenarioRuntime): void {
  settingsStore.setState({ onboarded: false });
  services.alarmScheduler.setPermission('undetermined');
}

export const ONBOARDING_SCENARIOS: Scenario[] = [
  { name: 'onboarding-reliability', arrange: arrangeFirstLaunch },
  {
    name: 'onboarding-permission',
    arrange: arrangeFirstLaunch,
    steps: [{ tap: 'I understand' }],
  },
  {
    name: 'onboarding-permission-denied',
    arrange(runtime: ScenarioRuntime): void {
      arrangeFirstLaunch(runtime);
      runtime.services.alarmScheduler.setPromptResponse('denied');
    },
    steps: PERMISSION_REQUEST_STEPS,
  },
  {
    name: 'onboarding-connect',
    arrange: arrangeFirstLaunch,
    steps: PERMISSION_REQUEST_STEPS,
  },
];
