import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import type { Instrument } from '~/domain/melodies/melodies';
import {
  getProgress,
  getPulse,
  getSine,
} from '~/features/room/animation/curves';
import {
  createEllipsePath,
  type Artwork,
  type Point,
} from '~/features/room/drawing/artwork';
import { Group } from '~/features/room/drawing/Group';
import { Sprite, type SpriteTransform } from '~/features/room/drawing/Sprite';
import {
  RECENT_STRIKE_COUNT,
  type Playback,
} from '~/features/room/instruments/playback';
import type { SceneLayout } from '~/features/room/roomLayout';

const LIFETIME_SECONDS = 1.7;
const LIGHT_WALL_COLORS = ['#C9771A', '#1F6A5E', '#D9563F', '#8A5A96'];
const DARK_WALL_COLORS = ['#FFD27A', '#9FE0CE', '#FFA48E', '#E0BBEA'];
const EIGHTH_NOTE = `${createEllipsePath(-3, 8, 5, 4)}M0 8H2V-6q4 0 7 4q-1-9-9-10Z`;
const BEAMED_NOTES = `${createEllipsePath(-7, 9, 4.4, 3.6)}${createEllipsePath(6, 6, 4.4, 3.6)}M-4.6 9h2V-4l11-2.6V6h2V-12L-4.6-8.4Z`;

function createNoteArtwork(d: string, fill: string): Artwork {
  return {
    bounds: { x: -13, y: -14, width: 26, height: 28 },
    shapes: [{ d, fill }],
  };
}

function getOrigin(
  instrument: Instrument,
  { piano, marimba }: SceneLayout,
): Point {
  return {
    piano: { x: piano.x + 84, y: piano.y - 6 },
    marimba: { x: marimba.x + 40, y: marimba.y - 84 },
    chime: { x: piano.x + 140, y: piano.y - 100 },
  }[instrument];
}

function getNoteTransform(
  playback: Playback | null,
  spriteIndex: number,
): SpriteTransform {
  'worklet';
  const strike = playback?.recentStrikes.find(
    ({ noteIndex }) => noteIndex % RECENT_STRIKE_COUNT === spriteIndex,
  );
  if (!playback || !strike) return { opacity: 0 };

  const progress = getProgress(
    playback.positionSeconds - strike.startSeconds,
    0,
    LIFETIME_SECONDS,
  );
  const distance = 1 - (1 - progress) ** 2;
  // A period near the golden angle sends consecutive notes in different directions.
  const direction = getSine(strike.noteIndex + 1, 2.618);
  const scale = 0.4 + 0.55 * getProgress(progress, 0, 0.15);
  return {
    x: direction * (16 + 44 * distance),
    y: -distance * (88 - 30 * Math.abs(direction)),
    rotation: 12 * direction + 8 * getSine(progress, 0.7),
    scaleX: scale,
    scaleY: scale,
    opacity: getPulse(progress, -0.2, 1, 0.3),
  };
}

type Props = {
  instrument: Instrument;
  layout: SceneLayout;
  isWallDark: boolean;
  playback: DerivedValue<Playback | null>;
};

export function FloatingNotes({
  instrument,
  layout,
  isWallDark,
  playback,
}: Props): ReactElement {
  const colors = isWallDark ? DARK_WALL_COLORS : LIGHT_WALL_COLORS;
  return (
    <Group {...getOrigin(instrument, layout)}>
      {[...colors, ...colors].map((color, spriteIndex) => (
        <Sprite
          key={spriteIndex}
          artwork={createNoteArtwork(
            spriteIndex % 3 === 1 ? BEAMED_NOTES : EIGHTH_NOTE,
            color,
          )}
          source={playback}
          getTransform={(value) => {
            'worklet';
            return getNoteTransform(value, spriteIndex);
          }}
        />
      ))}
    </Group>
  );
}
