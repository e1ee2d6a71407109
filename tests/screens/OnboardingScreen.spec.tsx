import { act, screen } from '@testing-library/react-native';

import { reconcileAlarms } from '~/features/alarms/reconcileAlarms';
import { OnboardingScreen } from '~/screens/OnboardingScreen';
import { pressButton } from '~tests/support/interactions';
import { renderScreen } from '~tests/support/renderScreen';
import {
  createTestRuntime,
  type TestRuntime,
} from '~tests/support/testRuntime';

let runtime: TestRuntime;

function renderOnboarding() {
  return renderScreen(OnboardingScreen, { runtime, name: 'Onboarding' });
}

async function requestPermissions() {
  await pressButton('I understand');
  await pressButton('Continue');
}

beforeEach(() => {
  runtime = createTestRuntime();
  runtime.services.alarmScheduler.setPermission('undetermined');
  runtime.services.notifier.setPermission('undetermined');
});

it('shows the reliability notice before any permission prompt', async () => {
  await renderOnboarding();

  expect(
    screen.getByText(/can fail to set or ring an alarm/),
  ).toBeOnTheScreen();
  expect(await runtime.services.alarmScheduler.getPermission()).toBe(
    'undetermined',
  );
});

it.each(['alarmScheduler', 'notifier'] as const)(
  'requests the permission of %s',
  async (serviceName) => {
    await renderOnboarding();

    await requestPermissions();

    expect(await runtime.services[serviceName].getPermission()).toBe('granted');
  },
);

it('does not request the speech permission', async () => {
  const requestSpeechPermission = jest.spyOn(
    runtime.services.speechRecognizer,
    'requestPermission',
  );
  await renderOnboarding();

  await requestPermissions();

  expect(requestSpeechPermission).not.toHaveBeenCalled();
});

it.each([
  ['Maybe later', ['Home']],
  ['Connect an assistant', ['Home', 'Connections']],
])(
  'completes on "%s" with the routes %j',
  async (buttonName, expectedRouteNames) => {
    const { navigation } = await renderOnboarding();
    await requestPermissions();

    await pressButton(buttonName);

    expect(runtime.settingsStore.getState().onboarded).toBe(true);
    expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(
      expectedRouteNames,
    );
  },
);

describe('after the alarm permission is denied', () => {
  beforeEach(async () => {
    runtime.services.alarmScheduler.setPromptResponse('denied');
    await renderOnboarding();
    await requestPermissions();
  });

  it('opens the system settings', async () => {
    await pressButton('Open Settings');

    expect(runtime.services.alarmScheduler.openedSettingsPages).toEqual([
      'alarms',
    ]);
  });

  it('offers Continue once the permission is granted in the system settings', async () => {
    runtime.services.alarmScheduler.setPermission('granted');

    await act(() => reconcileAlarms(runtime));

    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  it('advances without the permission on Not now', async () => {
    await pressButton('Not now');

    expect(screen.getByLabelText('Step 3 of 3')).toBeOnTheScreen();
  });
});
