import { memo, type ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { Drawing } from '~/features/room/drawing/Drawing';
import { Group } from '~/features/room/drawing/Group';
import { applyTint, type Lighting } from '~/features/room/lighting';
import type { SceneLayout } from '~/features/room/roomLayout';
import { createBackdropArtwork } from '~/features/room/scenery/backdropArtwork';
import {
  createGarlandArtwork,
  createLampArtwork,
  PICTURE,
} from '~/features/room/scenery/decorationArtwork';
import { LampGlow } from '~/features/room/scenery/LampGlow';
import { RoomWindow } from '~/features/room/scenery/RoomWindow';

const GARLAND_OFFSET_Y = -5;
const LAMP_OFFSET_X = 26;

type Props = {
  layout: SceneLayout;
  lighting: Lighting;
  seconds: DerivedValue<number>;
};

export const Scenery = memo(function Scenery({
  layout,
  lighting,
  seconds,
}: Props): ReactElement {
  const { viewport, piano } = layout;
  return (
    <>
      <Drawing artwork={createBackdropArtwork(layout, lighting)} />
      {layout.hasGarland && (
        <Group x={viewport.x} y={viewport.y + GARLAND_OFFSET_Y}>
          <Drawing
            artwork={applyTint(
              createGarlandArtwork(viewport.width),
              lighting.instrumentTint,
            )}
          />
        </Group>
      )}
      <Group {...layout.window}>
        <RoomWindow lighting={lighting} seconds={seconds} />
      </Group>
      {layout.picture && (
        <Group {...layout.picture}>
          <Drawing artwork={applyTint(PICTURE, lighting.instrumentTint)} />
        </Group>
      )}
      <Group x={piano.x + LAMP_OFFSET_X} y={piano.y}>
        {lighting.isLampOn && <LampGlow />}
        <Drawing artwork={createLampArtwork(lighting.isLampOn)} />
      </Group>
    </>
  );
});
