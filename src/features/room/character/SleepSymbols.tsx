import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { getArc, getSine } from '~/features/room/animation/curves';
import { SLEEP_SYMBOL } from '~/features/room/character/accessoryArtwork';
import { Sprite } from '~/features/room/drawing/Sprite';

const PHASES = [0, 1 / 3, 2 / 3];
const PERIOD_SECONDS = 4.8;

type Props = {
  seconds: DerivedValue<number>;
};

export function SleepSymbols({ seconds }: Props): ReactElement[] {
  return PHASES.map((phase) => (
    <Sprite
      key={phase}
      artwork={SLEEP_SYMBOL}
      source={seconds}
      getTransform={(value) => {
        'worklet';
        const progress = (value / PERIOD_SECONDS + phase) % 1;
        const scale = 0.5 + 0.6 * progress;
        return {
          x: 40 + 18 * progress + 3 * getSine(progress, 0.7),
          y: -110 - 34 * progress,
          rotation: -10,
          scaleX: scale,
          scaleY: scale,
          opacity: getArc(progress),
        };
      }}
    />
  ));
}
