import { expect, type Page } from '@playwright/test';

export type AppDriver = ReturnType<typeof createAppDriver>;

type DeviceSwitch =
  | 'Airplane mode'
  | 'Alarm permission'
  | 'App in foreground'
  | 'Paid entitlement';

export function getWordList(page: Page, name: 'Code words' | 'Match words') {
  return page.getByRole('list', { name }).getByRole('listitem');
}

/** Operates the app and the control panel by accessible names. Each action starts on Home. */
export function createAppDriver(page: Page) {
  const controlPanel = page.getByRole('region', { name: 'Control panel' });
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });
  const pressButton = (name: string | RegExp) => getButton(name).click();

  return {
    page,
    getButton,
    pressButton,
    counter: getButton(/^\d+ \/ \d+ alarms$/),
    room: page.getByTestId('room'),
    /** The accessible name of each is "time, label, schedule and source, kind, status". */
    alarmRows: page
      .getByTestId('alarm-row')
      .getByRole('button', { name: /^\d+:\d\d/ }),
    systemAlarmCount: controlPanel.getByText(/^System alarms/),

    setDeviceSwitch: (name: DeviceSwitch, isOn: boolean) =>
      controlPanel.getByRole('switch', { name }).setChecked(isOn),

    goBack: () => page.getByLabel(/back$/i).filter({ visible: true }).click(),

    openAlarmList: () => pressButton(/All alarms/),

    async completeOnboarding() {
      await pressButton('I understand');
      await pressButton('Continue');
      await pressButton('Maybe later');
    },

    async openConnections() {
      await pressButton('Settings');
      await pressButton(/^Connections/);
    },

    async requestAlarm(text: string) {
      const field = page.getByRole('textbox', { name: 'Alarm request' });
      await pressButton('Type a request');
      await expect(field).toBeFocused();
      await field.fill(text);
      await pressButton('Create');
      await expect(field).toBeHidden();
    },
  };
}
