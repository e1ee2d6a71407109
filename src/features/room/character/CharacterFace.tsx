import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import {
  BROWS,
  CHEEKS,
  CLOSED_EYES,
  CONCERNED_BROWS,
  HAPPY_EYES,
  LOWER_BEAK,
  OPEN_EYES,
  UPPER_BEAK,
} from '~/features/room/character/characterArtwork';
import type { CharacterFrame } from '~/features/room/character/characterFrame';
import {
  getBrowsTransform,
  getClosedEyesTransform,
  getConcernedBrowsTransform,
  getFaceTransform,
  getHappyEyesTransform,
  getLowerBeakTransform,
  getOpenEyesTransform,
  getUpperBeakTransform,
} from '~/features/room/character/partTransforms';
import { Sprite } from '~/features/room/drawing/Sprite';

const FACE_PARTS = [
  { artwork: BROWS, getTransform: getBrowsTransform },
  { artwork: CONCERNED_BROWS, getTransform: getConcernedBrowsTransform },
  { artwork: OPEN_EYES, getTransform: getOpenEyesTransform },
  { artwork: HAPPY_EYES, getTransform: getHappyEyesTransform },
  { artwork: CLOSED_EYES, getTransform: getClosedEyesTransform },
  { artwork: LOWER_BEAK, getTransform: getLowerBeakTransform },
  { artwork: UPPER_BEAK, getTransform: getUpperBeakTransform },
];

type Props = {
  frame: DerivedValue<CharacterFrame>;
};

export function CharacterFace({ frame }: Props): ReactElement {
  return (
    <Sprite artwork={CHEEKS} source={frame} getTransform={getFaceTransform}>
      {FACE_PARTS.map((part, index) => (
        <Sprite key={index} source={frame} {...part} />
      ))}
    </Sprite>
  );
}
