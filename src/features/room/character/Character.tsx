import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnimationClock } from '~/features/room/animation/useAnimationClock';
import { CharacterRig } from '~/features/room/character/CharacterRig';
import {
  getPoseFrame,
  type CharacterPose,
} from '~/features/room/character/poses';
import { SleepSymbols } from '~/features/room/character/SleepSymbols';
import { useCharacterFrame } from '~/features/room/character/useCharacterFrame';
import { Group } from '~/features/room/drawing/Group';

export type { CharacterPose };

const ARTWORK_SIZE = 140;
const GROUND_Y = 129;

type Props = {
  pose: CharacterPose;
  /** Width and height in points. */
  size: number;
};

export function Character({ pose, size }: Props): ReactElement {
  const clock = useAnimationClock();
  const frame = useCharacterFrame(clock, {
    key: pose,
    initialFrame: getPoseFrame(pose, 0),
    getFrame: (elapsedSeconds) => {
      'worklet';
      return getPoseFrame(pose, elapsedSeconds);
    },
  });

  return (
    <View
      aria-hidden
      testID={`character-${pose}`}
      style={{ width: size, height: size }}
    >
      <Group scale={size / ARTWORK_SIZE}>
        <Group x={ARTWORK_SIZE / 2} y={GROUND_Y}>
          <CharacterRig frame={frame} />
          {pose === 'sleeping' && <SleepSymbols seconds={clock.seconds} />}
        </Group>
      </Group>
    </View>
  );
}
