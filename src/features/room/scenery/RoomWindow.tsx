import { useId, type ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

import { getSine } from '~/features/room/animation/curves';
import { Drawing } from '~/features/room/drawing/Drawing';
import { Sprite, type SpriteTransform } from '~/features/room/drawing/Sprite';
import { applyTint, type Lighting } from '~/features/room/lighting';
import {
  CLOUD,
  createSkyArtwork,
  STARS,
  WINDOW_FRAME,
} from '~/features/room/scenery/windowArtwork';

function getCloudTransform(seconds: number): SpriteTransform {
  'worklet';
  return { x: 26 * getSine(seconds, 70) };
}

function getStarsTransform(seconds: number): SpriteTransform {
  'worklet';
  return { opacity: 0.7 + 0.3 * getSine(seconds, 3.7) };
}

type Props = {
  lighting: Lighting;
  seconds: DerivedValue<number>;
};

export function RoomWindow({ lighting, seconds }: Props): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Drawing
        artwork={createSkyArtwork(lighting.period, `url(#${gradientId})`)}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={lighting.skyTop} />
            <Stop offset={0.8} stopColor={lighting.skyBottom} />
          </LinearGradient>
        </Defs>
      </Drawing>
      {lighting.period === 'night' ? (
        <Sprite
          artwork={STARS}
          source={seconds}
          getTransform={getStarsTransform}
        />
      ) : (
        <Sprite
          artwork={applyTint(CLOUD, lighting.ambientTint)}
          source={seconds}
          getTransform={getCloudTransform}
        />
      )}
      <Drawing artwork={applyTint(WINDOW_FRAME, lighting.ambientTint)} />
    </>
  );
}
