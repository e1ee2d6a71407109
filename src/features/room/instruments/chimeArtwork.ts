import { CHIME_SHAPES } from '~/features/room/character/accessoryArtwork';
import {
  createEllipsePath,
  transformShapes,
  type Artwork,
} from '~/features/room/drawing/artwork';

// These share the piano's origin, because the character reaches the chime from the lid.
export const CHIME_HOOK: Artwork = {
  bounds: { x: 139, y: -80, width: 10, height: 16 },
  shapes: [
    { d: createEllipsePath(144, -75, 3), fill: '#9A6240' },
    { d: 'M144-75v9', stroke: '#9A6240', strokeWidth: 1.6 },
  ],
};

export const HANGING_CHIME: Artwork = {
  bounds: { x: 134, y: -70, width: 32, height: 60 },
  shapes: transformShapes('translate(144 -60) scale(0.88 -0.88)', CHIME_SHAPES),
};
