import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { Drawing } from '~/features/room/drawing/Drawing';
import { Sprite } from '~/features/room/drawing/Sprite';
import {
  BLACK_KEYS,
  PIANO,
  PRESSED_KEYS,
} from '~/features/room/instruments/pianoArtwork';
import {
  getKeyPressure,
  type Playback,
} from '~/features/room/instruments/playback';
import { applyTint } from '~/features/room/lighting';

type Props = {
  tint: string;
  isPlaying: boolean;
  playback: DerivedValue<Playback | null>;
};

export function Piano({ tint, isPlaying, playback }: Props): ReactElement {
  return (
    <>
      <Drawing artwork={applyTint(PIANO, tint)} />
      {isPlaying &&
        PRESSED_KEYS.map((artwork, keyIndex) => (
          <Sprite
            key={keyIndex}
            artwork={artwork}
            source={playback}
            getTransform={(value) => {
              'worklet';
              const pressure = getKeyPressure(value, keyIndex);
              return { scaleY: 1 + 0.12 * pressure, opacity: pressure };
            }}
          />
        ))}
      <Drawing artwork={BLACK_KEYS} />
    </>
  );
}
