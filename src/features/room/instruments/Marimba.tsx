import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { Drawing } from '~/features/room/drawing/Drawing';
import { Sprite } from '~/features/room/drawing/Sprite';
import {
  MARIMBA_BARS,
  MARIMBA_FRAME,
} from '~/features/room/instruments/marimbaArtwork';
import {
  getKeyPressure,
  type Playback,
} from '~/features/room/instruments/playback';
import { applyTint } from '~/features/room/lighting';

const MARIMBA = {
  ...MARIMBA_FRAME,
  shapes: [
    ...MARIMBA_FRAME.shapes,
    ...MARIMBA_BARS.flatMap(({ bar }) => bar.shapes),
  ],
};

type Props = {
  tint: string;
  isPlaying: boolean;
  playback: DerivedValue<Playback | null>;
};

export function Marimba({ tint, isPlaying, playback }: Props): ReactElement {
  if (!isPlaying) return <Drawing artwork={applyTint(MARIMBA, tint)} />;

  return (
    <>
      <Drawing artwork={applyTint(MARIMBA_FRAME, tint)} />
      {MARIMBA_BARS.map(({ bar, highlight }, barIndex) => (
        <Sprite
          key={barIndex}
          artwork={applyTint(bar, tint)}
          source={playback}
          getTransform={(value) => {
            'worklet';
            return { y: 3 * getKeyPressure(value, barIndex) ** 3 };
          }}
        >
          <Sprite
            artwork={highlight}
            source={playback}
            getTransform={(value) => {
              'worklet';
              return { opacity: getKeyPressure(value, barIndex) };
            }}
          />
        </Sprite>
      ))}
    </>
  );
}
