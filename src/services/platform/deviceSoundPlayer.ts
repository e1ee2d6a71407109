import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

import type { AlarmKind } from '~/domain/alarm';
import {
  type Instrument,
  INSTRUMENT_BY_KIND,
} from '~/domain/melodies/melodies';
import type { SoundPlayer } from '~/services/soundPlayer';

const PREVIEW_SOURCES: Record<Instrument, number> = {
  piano: require('../../../assets/sounds/piano_preview.wav'),
  marimba: require('../../../assets/sounds/marimba_preview.wav'),
  chime: require('../../../assets/sounds/chime_preview.wav'),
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
    const player = createAudioPlayer(PREVIEW_SOURCES[INSTRUMENT_BY_KIND[kind]]);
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
