import { createDraftStore } from '~/features/alarmRequest/requestDraft';
import { submitDraft } from '~/features/alarmRequest/submitDraft';
import { updateAlarm } from '~/features/alarms/updateAlarm';
import { buildSettings } from '~tests/support/builders';
import { createTestRuntime, getAlarms } from '~tests/support/testRuntime';

describe('submitDraft', () => {
  it('creates one alarm for a double tap', async () => {
    const runtime = createTestRuntime();
    const store = createDraftStore();

    const outcomes = await Promise.all([
      submitDraft(runtime, store, buildSettings()),
      submitDraft(runtime, store, buildSettings()),
    ]);

    expect(outcomes).toEqual(['set', 'duplicate']);
    expect(getAlarms(runtime)).toHaveLength(1);
  });

  it('asks for an undetermined alarm permission first', async () => {
    const runtime = createTestRuntime();
    runtime.services.alarmScheduler.setPermission('undetermined');

    expect(
      await submitDraft(runtime, createDraftStore(), buildSettings()),
    ).toBe('set');
  });

  it('creates a new alarm if the failed one was set elsewhere', async () => {
    const runtime = createTestRuntime();
    const store = createDraftStore();
    runtime.services.alarmScheduler.setError(
      new Error('scheduler unavailable'),
    );
    await submitDraft(runtime, store, buildSettings({ hour: 6 }));
    runtime.services.alarmScheduler.setError(null);
    await updateAlarm(runtime, getAlarms(runtime)[0]!.id, { enabled: true });

    await submitDraft(runtime, store, buildSettings({ hour: 9 }));

    expect(getAlarms(runtime).map(({ hour }) => hour)).toEqual([6, 9]);
  });
});
