import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

import type { AlarmKind } from '~/domain/alarm';
import type { SoundPlayer } from '~/services/soundPlayer';

const PREVIEW_SOURCES: Record<AlarmKind, number> = {
  wake: require('../../../assets/sounds/piano_preview.wav'),
  leave: require('../../../assets/sounds/marimba_preview.wav'),
  headsup: require('../../../assets/sounds/chime_preview.wav'),
};

export function createDeviceSoundPlayer(): SoundPlayer {
  let currentPlayer: AudioPlayer | null = null;

  function stop(): void {
    currentPlayer?.pause();
    currentPlayer?.release();
    currentPlayer = null;
  }

  async function playPreview(kind: AlarmKind): Promise<void> {
    stop();
    const player = createAudioPlayer(PREVIEW_SOURCES[kind]);
    currentPlayer = player;
    // Speech recognition changes the audio session, so the mode is set each time.
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
    });
    if (player === currentPlayer) player.play();
  }

  return { playPreview: (kind) => void playPreview(kind), stop };
}
