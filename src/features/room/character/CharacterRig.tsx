import { memo, type ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { Drawing } from '../drawing/Drawing';
import { Sprite } from '../drawing/Sprite';
import { HELD_CHIME, NIGHTCAP, SOUND_WAVES } from './accessoryArtwork';
import {
  BODY,
  CREST,
  LEGS,
  ROOT,
  SHADOW,
  TAIL,
  TORSO,
} from './characterArtwork';
import { CharacterFace } from './CharacterFace';
import type { CharacterFrame } from './characterFrame';
import { CharacterWing } from './CharacterWing';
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
} from './partTransforms';

interface CharacterRigProps {
  frame: DerivedValue<CharacterFrame>;
}

/** The character's part hierarchy, back to front. */
export const CharacterRig = memo(function CharacterRig({
  frame,
}: CharacterRigProps): ReactElement {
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
