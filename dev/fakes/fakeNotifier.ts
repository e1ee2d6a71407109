import type { Notifier, ResultNotification } from '~/services/notifier';
import { createEmitter } from '~dev/fakes/emitter';
import {
  createFakePermission,
  type FakePermission,
} from '~dev/fakes/fakePermission';

export type FakeNotifier = Notifier &
  FakePermission & {
    postedNotifications: ResultNotification[];
    pressNotification(alarmId: string): void;
  };

export function createFakeNotifier(): FakeNotifier {
  const pressEmitter = createEmitter<string>();
  const postedNotifications: ResultNotification[] = [];
  return {
    ...createFakePermission('granted'),
    postedNotifications,
    async post(notification) {
      postedNotifications.push(notification);
    },
    onPress: pressEmitter.subscribe,
    pressNotification: pressEmitter.emit,
  };
}
