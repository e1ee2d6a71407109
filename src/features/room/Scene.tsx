import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnimationClock } from '~/features/room/animation/useAnimationClock';
import type { CharacterFrame } from '~/features/room/character/characterFrame';
import { CharacterRig } from '~/features/room/character/CharacterRig';
import {
  getPoseFrame,
  type CharacterPose,
} from '~/features/room/character/poses';
import { SleepSymbols } from '~/features/room/character/SleepSymbols';
import { useCharacterFrame } from '~/features/room/character/useCharacterFrame';
import { Drawing } from '~/features/room/drawing/Drawing';
import { Group } from '~/features/room/drawing/Group';
import { Sprite, type SpriteTransform } from '~/features/room/drawing/Sprite';
import {
  CHIME_HOOK,
  HANGING_CHIME,
} from '~/features/room/instruments/chimeArtwork';
import { FloatingNotes } from '~/features/room/instruments/FloatingNotes';
import { Marimba } from '~/features/room/instruments/Marimba';
import { Piano } from '~/features/room/instruments/Piano';
import type { Timeline } from '~/features/room/instruments/playback';
import { getPlayingFrame } from '~/features/room/instruments/playingFrames';
import { usePlayback } from '~/features/room/instruments/usePlayback';
import { applyTint, type Lighting } from '~/features/room/lighting';
import type { SceneLayout } from '~/features/room/roomLayout';
import { Scenery } from '~/features/room/scenery/Scenery';

function getHangingChimeTransform({
  chimeOpacity,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return { opacity: 1 - Math.round(chimeOpacity) };
}

type Props = {
  layout: SceneLayout;
  lighting: Lighting;
  /** The character's pose while there is no `timeline`. */
  pose: CharacterPose;
  timeline: Timeline | null;
  isPaused?: boolean;
};

/** The decorative part of the room: the scenery, the instruments and the character. */
export const Scene = memo(function Scene({
  layout,
  lighting,
  pose,
  timeline,
  isPaused,
}: Props): ReactElement {
  const instrument = timeline?.instrument;
  const activity = instrument ?? pose;
  const clock = useAnimationClock(isPaused);
  const playback = usePlayback(clock, timeline);
  const frame = useCharacterFrame(clock, {
    key: activity,
    initialFrame: { ...getPoseFrame(pose, 0), ...layout.character },
    getFrame: (elapsedSeconds) => {
      'worklet';
      const currentPlayback = playback.get();
      return instrument && currentPlayback
        ? getPlayingFrame(instrument, currentPlayback, layout)
        : { ...getPoseFrame(pose, elapsedSeconds), ...layout.character };
    },
  });
  const { scale, viewport } = layout;
  const tint = lighting.instrumentTint;

  return (
    <View
      aria-hidden
      testID={`scene-${lighting.period}-${activity}`}
      style={StyleSheet.absoluteFill}
    >
      <Group x={-viewport.x * scale} y={-viewport.y * scale} scale={scale}>
        <Scenery layout={layout} lighting={lighting} seconds={clock.seconds} />
        <Group {...layout.piano}>
          <Piano
            tint={tint}
            isPlaying={instrument === 'piano'}
            playback={playback}
          />
          <Drawing artwork={applyTint(CHIME_HOOK, tint)} />
          <Sprite
            artwork={applyTint(HANGING_CHIME, tint)}
            source={frame}
            getTransform={getHangingChimeTransform}
          />
        </Group>
        <Group {...layout.marimba}>
          <Marimba
            tint={tint}
            isPlaying={instrument === 'marimba'}
            playback={playback}
          />
        </Group>
        {instrument && (
          <FloatingNotes
            instrument={instrument}
            layout={layout}
            isWallDark={lighting.isLampOn}
            playback={playback}
          />
        )}
        <CharacterRig frame={frame} />
        {activity === 'sleeping' && (
          <Group {...layout.character}>
            <SleepSymbols seconds={clock.seconds} />
          </Group>
        )}
      </Group>
    </View>
  );
});
