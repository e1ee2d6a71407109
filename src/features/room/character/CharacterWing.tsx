import type { ReactElement, ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { MALLET } from '~/features/room/character/accessoryArtwork';
import { WING } from '~/features/room/character/characterArtwork';
import type { CharacterFrame } from '~/features/room/character/characterFrame';
import { Sprite, type SpriteTransform } from '~/features/room/drawing/Sprite';

const SHOULDER_DISTANCE = 76;
// The mallet turns against the wing, so its head moves vertically.
const MALLET_ROTATION_RATIO = 2.1;

type Props = {
  side: 'left' | 'right';
  frame: DerivedValue<CharacterFrame>;
  children?: ReactNode;
};

export function CharacterWing({ side, frame, children }: Props): ReactElement {
  const getWingTransform = (value: CharacterFrame): SpriteTransform => {
    'worklet';
    return side === 'left'
      ? { x: -SHOULDER_DISTANCE, scaleX: -1, rotation: value.leftWingAngle }
      : { rotation: -value.rightWingAngle };
  };
  const getMalletTransform = (value: CharacterFrame): SpriteTransform => {
    'worklet';
    const wingAngle =
      side === 'left' ? value.leftWingAngle : value.rightWingAngle;
    return {
      rotation: MALLET_ROTATION_RATIO * wingAngle,
      opacity: Math.round(value.malletOpacity),
    };
  };

  return (
    <Sprite artwork={WING} source={frame} getTransform={getWingTransform}>
      <Sprite
        artwork={MALLET}
        source={frame}
        getTransform={getMalletTransform}
      />
      {children}
    </Sprite>
  );
}
