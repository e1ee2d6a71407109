import type { DisplayStatus } from '~/components/alarmAppearance';
import type { Alarm } from '~/domain/alarm';
import { useSnoozedUntil } from '~/features/ringing/useSnoozedUntil';

export function useDisplayStatus(alarm: Alarm): DisplayStatus {
  return useSnoozedUntil(alarm) === null ? alarm.status : 'snoozed';
}
