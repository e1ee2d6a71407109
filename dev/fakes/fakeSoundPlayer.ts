import type { AlarmKind } from '~/domain/alarm';
import type { SoundPlayer } from '~/services/soundPlayer';

export type FakeSoundPlayer = SoundPlayer & {
  getPlayingKind(): AlarmKind | null;
};

export function createFakeSoundPlayer(): FakeSoundPlayer {
  let playingKind: AlarmKind | null = null;
  return {
    playPreview(kind) {
      playingKind = kind;
    },
    stop() {
      playingKind = null;
    },
    getPlayingKind: () => playingKind,
  };
}
