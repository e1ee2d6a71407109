import { memo, type ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import {
  HELD_CHIME,
  NIGHTCAP,
  SOUND_WAVES,
} from '~/features/room/character/accessoryArtwork';
import {
  BODY,
  CREST,
  LEGS,
  ROOT,
  SHADOW,
  TAIL,
  TORSO,
} from '~/features/room/character/characterArtwork';
import { CharacterFace } from '~/features/room/character/CharacterFace';
import type { CharacterFrame } from '~/features/room/character/characterFrame';
import { CharacterWing } from '~/features/room/character/CharacterWing';
import {
  getChimeTransform,
  getCrestTransform,
  getHopTransform,
  getNightcapTransform,
  getRootTransform,
  getShadowTransform,
  getSoundWavesTransform,
  getTailTransform,
  getTorsoTransform,
} from '~/features/room/character/partTransforms';
import { Drawing } from '~/features/room/drawing/Drawing';
import { Sprite } from '~/features/room/drawing/Sprite';

type Props = {
  frame: DerivedValue<CharacterFrame>;
};

/** The character's part hierarchy, back to front. */
export const CharacterRig = memo(function CharacterRig({
  frame,
}: Props): ReactElement {
  return (
    <Sprite artwork={ROOT} source={frame} getTransform={getRootTransform}>
      <Sprite
        artwork={SHADOW}
        source={frame}
        getTransform={getShadowTransform}
      />
      <Sprite artwork={ROOT} source={frame} getTransform={getHopTransform}>
        <Drawing artwork={LEGS} />
        <Sprite artwork={TORSO} source={frame} getTransform={getTorsoTransform}>
          <Sprite
            artwork={TAIL}
            source={frame}
            getTransform={getTailTransform}
          />
          <Sprite
            artwork={CREST}
            source={frame}
            getTransform={getCrestTransform}
          />
          <Drawing artwork={BODY} />
          <CharacterFace frame={frame} />
          <Sprite
            artwork={NIGHTCAP}
            source={frame}
            getTransform={getNightcapTransform}
          />
          <CharacterWing side="left" frame={frame} />
          <CharacterWing side="right" frame={frame}>
            <Sprite
              artwork={HELD_CHIME}
              source={frame}
              getTransform={getChimeTransform}
            >
              <Sprite
                artwork={SOUND_WAVES}
                source={frame}
                getTransform={getSoundWavesTransform}
              />
            </Sprite>
          </CharacterWing>
        </Sprite>
      </Sprite>
    </Sprite>
  );
});
