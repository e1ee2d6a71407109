import type { Unsubscribe } from '~/services/types';

export interface Lifecycle {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
