import type { Unsubscribe } from '~/services/types';

export type PushToken = {
  value: string;
  environment: 'production' | 'sandbox';
};

export interface Push {
  /** Resolves to null if the device cannot receive pushes. Never prompts. */
  register(): Promise<PushToken | null>;
  /** Fires when a push signals that commands are queued. */
  onCommand(listener: () => void): Unsubscribe;
}
