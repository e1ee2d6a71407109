import {
  createEllipsePath,
  createRectPath,
  transformShapes,
  type Artwork,
  type Shape,
} from '~/features/room/drawing/artwork';

const WING_TIP = { x: 40, y: -16 };

/** Upright, with the origin in the grip. */
export const CHIME_SHAPES: Shape[] = [
  { d: 'M5-20l9-18', stroke: '#7E8894', strokeWidth: 2.4 },
  { d: createEllipsePath(14, -40, 4.4), fill: '#D9563F' },
  { d: createRectPath(-6, -52, 12, 60, 2.5), fill: '#C3CBD4' },
  { d: createRectPath(-4.5, -49, 2, 36, 1), fill: '#EEF2F6' },
  { d: createRectPath(-1, -52, 2, 24), fill: '#7E8894' },
  { d: createRectPath(-6.5, -10, 13, 19, 3), fill: '#9A6AA6' },
];

export const HELD_CHIME: Artwork = {
  bounds: { x: 31, y: -70, width: 30, height: 66 },
  pivot: WING_TIP,
  shapes: transformShapes(
    `translate(${WING_TIP.x} ${WING_TIP.y})`,
    CHIME_SHAPES,
  ),
};

export const SOUND_WAVES: Artwork = {
  bounds: { x: 6, y: -82, width: 72, height: 44 },
  pivot: { x: 42, y: -60 },
  shapes: [
    {
      d: 'M62-70q6 10 0 20M69-77q10 17 0 34M24-70q-6 10 0 20M17-77q-10 17 0 34',
      stroke: '#E9A23B',
      strokeWidth: 2.6,
    },
  ],
};

export const MALLET_HEAD = { x: 19, y: 13 };

export const MALLET: Artwork = {
  bounds: { x: 10, y: -24, width: 38, height: 46 },
  pivot: WING_TIP,
  shapes: [
    {
      d: `M43-20L${MALLET_HEAD.x} ${MALLET_HEAD.y}`,
      stroke: '#4A2C1A',
      strokeWidth: 2.8,
    },
    { d: createEllipsePath(MALLET_HEAD.x, MALLET_HEAD.y, 7), fill: '#3F7FB0' },
    {
      d: createEllipsePath(MALLET_HEAD.x - 2, MALLET_HEAD.y - 2, 2.2),
      fill: '#92C1E6',
    },
  ],
};

export const NIGHTCAP: Artwork = {
  bounds: { x: -42, y: -120, width: 110, height: 62 },
  pivot: { x: 0, y: -80 },
  shapes: transformShapes('translate(0 -1) scale(-1 1)', [
    {
      d: 'M31-78C26-108-8-122-34-108C-48-100-56-86-57-72C-50-82-42-88-33-88L-33-76Q0-90 31-78Z',
      fill: '#7C8CD6',
    },
    { d: 'M-33-88q4-6 11-9', stroke: '#6474BE', strokeWidth: 2.4 },
    {
      d:
        createEllipsePath(10, -98, 2) +
        createEllipsePath(-8, -105, 2) +
        createEllipsePath(-36, -99, 2),
      fill: '#FBEFC8',
    },
    { d: 'M-35-74Q0-92 34-75', stroke: '#F4EFE6', strokeWidth: 9 },
    { d: createEllipsePath(-57, -68, 7), fill: '#E9E2D4' },
  ]),
};

export const SLEEP_SYMBOL: Artwork = {
  bounds: { x: -7, y: -7, width: 14, height: 14 },
  shapes: [{ d: 'M-4-4.5h8l-8 9h8', stroke: '#B4BFF2', strokeWidth: 2.4 }],
};
