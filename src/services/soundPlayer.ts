import type { AlarmKind } from '~/domain/alarm';

/** Plays instrument previews. The system plays the sound of a ringing alarm. */
export interface SoundPlayer {
  /** Replaces the preview that is playing. */
  playPreview(kind: AlarmKind): void;
  stop(): void;
}
