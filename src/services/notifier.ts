import type { PermissionStatus, Unsubscribe } from '~/services/types';

export type ResultNotification = {
  title: string;
  body: string;
  alarmId: string;
};

export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  post(notification: ResultNotification): Promise<void>;
  /** Also fires for the notification that launched the app. */
  onPress(listener: (alarmId: string) => void): Unsubscribe;
}
