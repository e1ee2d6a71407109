import type { IconName } from '~/components/Icon';
import type { AlarmKind, AlarmStatus } from '~/domain/alarm';
import type { Tone } from '~/theme';

export type DisplayStatus = AlarmStatus | 'snoozed';

export const KIND_APPEARANCE: Record<
  AlarmKind,
  { name: string; instrument: string; icon: IconName }
> = {
  wake: { name: 'Wake', instrument: 'Piano', icon: 'sunny' },
  leave: { name: 'Leave', instrument: 'Marimba', icon: 'walk' },
  headsup: {
    name: 'Heads-up',
    instrument: 'Hand chime',
    icon: 'notifications',
  },
};

export const STATUS_APPEARANCE: Record<
  DisplayStatus,
  { name: string; icon: IconName; tone: Tone }
> = {
  pending: { name: 'Pending', icon: 'time', tone: 'warning' },
  set: { name: 'Set', icon: 'checkmark-circle', tone: 'accent' },
  failed: { name: 'Failed', icon: 'alert-circle', tone: 'error' },
  cancelled: { name: 'Off', icon: 'remove-circle', tone: 'muted' },
  snoozed: { name: 'Snoozed', icon: 'moon', tone: 'warning' },
};
