import type { Instrument } from '~/domain/melodies/melodies';
import {
  getProgress,
  interpolateLinear,
} from '~/features/room/animation/curves';
import type {
  Bounds,
  Placement,
  Point,
  Size,
} from '~/features/room/drawing/artwork';

/** Positions are in artwork units, with y = 0 where the wall meets the floor. */
export type SceneLayout = {
  /** Points per artwork unit. */
  scale: number;
  viewport: Bounds;
  hasGarland: boolean;
  wainscotHeight: number;
  piano: Point;
  marimba: Point;
  window: Point;
  picture: Point | null;
  character: Placement;
};

export type RoomLayout = {
  scene: SceneLayout;
  /** The center of the shelf's top edge, in points. */
  shelf: Placement;
};

const ARTWORK_WIDTH = 360;
const MAX_SHELF_SCALE = 1.15;
const SHELF_OBJECT_HEIGHT = 84;
const SHELF_CAPTION_HEIGHT = 38;
const COMPACT_SCENE_HEIGHT = 250;
const FULL_SCENE_HEIGHT = 355;
const MIN_GARLAND_GAP = 16;
const CLOSE_UP_MAX_GARLAND_Y = -256;

// Wider than the artwork, so that no other instrument is cut by the edge of a close-up.
const CLOSE_UP_ROOM_WIDTH = 380;
const CLOSE_UP_MIN_SIZE = { width: 236, height: 230 };
const CLOSE_UP_CENTERS: Record<Instrument, Point> = {
  piano: { x: 80, y: -76 },
  marimba: { x: 302, y: -24 },
  chime: { x: 116, y: -126 },
};
const CLOSE_UP_MAX_FLOOR_DEPTH = 72;
// The character and its rug start below the frame.
const CLOSE_UP_ENTRANCE = { x: 190, y: 110, scale: 1 };

/** `expansion` runs from 0, a low wall and a shallow floor, to 1, the full artwork. */
function arrangeFurniture(
  width: number,
  expansion: number,
  extraHeight: number,
): Omit<SceneLayout, 'scale' | 'viewport' | 'hasGarland'> {
  const expand = (compact: number, full: number): number =>
    interpolateLinear(compact, full, expansion);
  const extraWidth = width - ARTWORK_WIDTH;
  return {
    wainscotHeight: expand(36, 70),
    piano: { x: 14 + 0.12 * extraWidth, y: -110 },
    marimba: { x: 228 + 0.9 * extraWidth, y: expand(-26, -8) },
    window: {
      x: 264 + 0.62 * extraWidth,
      y: expand(-41, -81),
    },
    picture: {
      x: 108 + 0.14 * extraWidth,
      y: expand(-158, -186) - 0.04 * extraHeight,
    },
    character: {
      x: 168 + 0.5 * extraWidth,
      y: expand(44, 94) + 0.17 * extraHeight,
      scale: expand(1.2, 1.08) + 0.001 * extraHeight,
    },
  };
}

/** The shelf scales with the width alone, so it stays legible; the scene adapts to the rest. */
export function getRoomLayout({ width, height }: Size): RoomLayout {
  const widthScale = width / ARTWORK_WIDTH;
  const shelfScale = Math.min(widthScale, MAX_SHELF_SCALE);
  const shelfHeight = (SHELF_OBJECT_HEIGHT + SHELF_CAPTION_HEIGHT) * shelfScale;
  const sceneHeight = Math.max(height - shelfHeight, height / 2);

  const expansion = getProgress(
    sceneHeight / widthScale,
    190,
    FULL_SCENE_HEIGHT,
  );
  const requiredHeight = interpolateLinear(
    COMPACT_SCENE_HEIGHT,
    FULL_SCENE_HEIGHT,
    expansion,
  );
  const scale = Math.min(widthScale, sceneHeight / requiredHeight);
  const extraHeight = sceneHeight / scale - requiredHeight;
  const floorDepth = interpolateLinear(64, 128, expansion) + 0.26 * extraHeight;
  const ceilingGap = 0.56 * extraHeight;

  return {
    shelf: {
      x: width / 2,
      y: SHELF_OBJECT_HEIGHT * shelfScale + ceilingGap * scale,
      scale: shelfScale,
    },
    scene: {
      ...arrangeFurniture(width / scale, expansion, extraHeight),
      scale,
      viewport: {
        x: 0,
        y: floorDepth - height / scale,
        width: width / scale,
        height: height / scale,
      },
      hasGarland: ceilingGap >= MIN_GARLAND_GAP,
    },
  };
}

/** Crops the full artwork around `instrument`. */
export function getCloseUpLayout(
  size: Size,
  instrument: Instrument,
): SceneLayout {
  const scale = Math.min(
    size.width / CLOSE_UP_MIN_SIZE.width,
    size.height / CLOSE_UP_MIN_SIZE.height,
  );
  const width = size.width / scale;
  const height = size.height / scale;
  const center = CLOSE_UP_CENTERS[instrument];
  const x = Math.max(0, center.x - width / 2);
  const y = Math.min(center.y - height / 2, CLOSE_UP_MAX_FLOOR_DEPTH - height);
  return {
    ...arrangeFurniture(Math.max(width, CLOSE_UP_ROOM_WIDTH), 1, 0),
    // The floating notes need a plain wall behind them.
    picture: null,
    character: CLOSE_UP_ENTRANCE,
    scale,
    viewport: { x, y, width, height },
    hasGarland: y <= CLOSE_UP_MAX_GARLAND_Y,
  };
}
