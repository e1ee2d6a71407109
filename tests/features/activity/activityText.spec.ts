import type { ActivityEvent } from '~/domain/activity';
import {
  describeActivityEvent,
  describeActivityFailure,
  describeActivitySchedule,
} from '~/features/activity/activityText';
import { buildSettings, buildZonedTime } from '~tests/support/builders';

const assistant = { actor: 'assistant', assistantName: 'Claude' } as const;
const settings = buildSettings({ label: 'Gym' });

function buildEvent(overrides: Partial<ActivityEvent>): ActivityEvent {
  return {
    id: 'event-1',
    occurredAt: 0,
    actor: 'user',
    assistantName: null,
    action: 'create',
    alarmId: 'alarm-1',
    settings: buildSettings(),
    failReason: null,
    ...overrides,
  };
}

describe('describeActivityEvent', () => {
  test.each<[string, Partial<ActivityEvent>]>([
    ['Claude set “Gym”', { ...assistant, settings }],
    ['Claude cancelled “Gym”', { ...assistant, settings, action: 'cancel' }],
    ['You deleted “Gym”', { settings, action: 'cancel' }],
    ['You set an alarm for 6:30 AM', {}],
    ['You turned off the 6:30 AM alarm', { action: 'disable' }],
    [
      "Claude's “Gym” alarm wasn't set",
      { ...assistant, settings, failReason: 'limit_reached' },
    ],
    [
      "Your 6:30 AM alarm wasn't changed",
      { action: 'update', failReason: 'scheduler_error' },
    ],
    [
      '“Gym” was missed',
      { actor: 'system', settings, failReason: 'ring_time_in_past' },
    ],
    [
      "The 6:30 AM alarm couldn't stay set",
      { actor: 'system', failReason: 'permission_denied' },
    ],
  ])('returns %s', (expectedText, overrides) => {
    expect(describeActivityEvent(buildEvent(overrides), false)).toBe(
      expectedText,
    );
  });
});

describe('describeActivitySchedule', () => {
  test.each([
    ['Jan 14 at 6:30 AM', []],
    ['Mon–Fri at 6:30 AM', [1, 2, 3, 4, 5]],
  ])('returns %s', (expectedText, repeatDays) => {
    const event = buildEvent({ settings: buildSettings({ repeatDays }) });

    expect(describeActivitySchedule(event, buildZonedTime(), false)).toBe(
      expectedText,
    );
  });
});

describe('describeActivityFailure', () => {
  test('returns null after a success', () => {
    expect(describeActivityFailure(buildEvent({}))).toBeNull();
  });

  test('warns that an alarm may still ring after a failed cancel', () => {
    const event = buildEvent({
      action: 'cancel',
      failReason: 'scheduler_error',
    });

    expect(describeActivityFailure(event)).toMatch(/may still ring/);
  });

  test('describes a failed reconciliation as a failure to set', () => {
    const event = buildEvent({
      actor: 'system',
      action: 'disable',
      failReason: 'scheduler_error',
    });

    expect(describeActivityFailure(event)).toMatch(/couldn't set/);
  });
});
