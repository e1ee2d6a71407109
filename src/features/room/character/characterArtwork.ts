import {
  createEllipsePath,
  transformShapes,
  type Artwork,
  type Shape,
} from '~/features/room/drawing/artwork';

// The origin is on the ground between the feet.
const FEATHER = '#B9774A';
const CREAM = '#F8E7C9';
const INK = '#2A211C';
const FACE_BOUNDS = { x: -36, y: -78, width: 72, height: 44 };

export const ROOT: Artwork = {
  bounds: { x: -80, y: -130, width: 160, height: 140 },
  shapes: [],
};

export const TORSO: Artwork = { ...ROOT, pivot: { x: 0, y: -12 } };

export const SHADOW: Artwork = {
  bounds: { x: -42, y: -8, width: 84, height: 18 },
  shapes: [
    { d: createEllipsePath(0, 1, 40, 7), fill: '#2E1808', opacity: 0.18 },
  ],
};

export const LEGS: Artwork = {
  bounds: { x: -23, y: -22, width: 46, height: 28 },
  shapes: [
    {
      d: 'M-13-19V2M-19 1l6-2 6 2M13-19V2M7 1l6-2 6 2',
      stroke: '#D98A2B',
      strokeWidth: 3.4,
    },
  ],
};

export const TAIL: Artwork = {
  bounds: { x: -70, y: -94, width: 54, height: 72 },
  pivot: { x: -28, y: -34 },
  shapes: transformShapes('translate(-28 -34) scale(-1 1)', [
    {
      d: 'M0 8C14 0 34-26 38-48C39-55 31-58 26-53C22-58 14-55 13-49C10-32 2-18-8-8Z',
      fill: '#7C4729',
    },
    {
      d: 'M16-45l17 5M13-36l17 6M10-27l15 6',
      stroke: '#A56B42',
      strokeWidth: 2.4,
    },
  ]),
};

export const CREST: Artwork = {
  bounds: { x: -9, y: -108, width: 25, height: 24 },
  pivot: { x: 2, y: -89 },
  shapes: [
    {
      d: 'M0-87C-8-98-6-104-1-105C0-99 2-97 3-95C5-101 10-103 13-101C10-97 8-94 6-87Z',
      fill: FEATHER,
    },
  ],
};

export const BOW_TIE: Shape[] = [
  {
    d: 'M0-30l-12-6q-3 6 0 12ZM0-30l12-6q3 6 0 12Z',
    fill: '#1F6A5E',
    stroke: '#1F6A5E',
    strokeWidth: 2,
  },
  { d: createEllipsePath(0, -30, 3.4), fill: '#2E8878' },
];

export const BODY: Artwork = {
  bounds: { x: -48, y: -94, width: 96, height: 90 },
  shapes: [
    {
      d: 'M0-92C27-92 42-70 45-46C48-20 30-7 0-7C-30-7-48-20-45-46C-42-70-27-92 0-92Z',
      fill: FEATHER,
    },
    {
      d: 'M0-92C27-92 42-70 45-46C48-20 30-7 0-7C24-12 38-24 36-48C34-68 22-88 0-92Z',
      fill: '#A8683E',
    },
    { d: 'M-27-76q6-8 15-10', stroke: '#CB8C5E', strokeWidth: 3 },
    {
      d: 'M0-47C20-47 32-38 32-26C32-14 18-7 0-7C-18-7-32-14-32-26C-32-38-20-47 0-47Z',
      fill: CREAM,
    },
    {
      d: 'M-14-19q3 3 6 0M8-19q3 3 6 0M-3-14q3 3 6 0',
      stroke: '#E2C596',
      strokeWidth: 1.8,
    },
    ...BOW_TIE,
  ],
};

export const CHEEKS: Artwork = {
  bounds: FACE_BOUNDS,
  pivot: { x: 0, y: -52 },
  shapes: [-26, 26].map((x) => ({
    d: createEllipsePath(x, -46, 6.5, 4.2),
    fill: '#EE8F74',
    opacity: 0.8,
  })),
};

export const BROWS: Artwork = {
  bounds: FACE_BOUNDS,
  shapes: [
    { d: 'M-26-66q8-6 16-3M26-66q-8-6-16-3', stroke: CREAM, strokeWidth: 3.4 },
  ],
};

export const CONCERNED_BROWS: Artwork = {
  bounds: FACE_BOUNDS,
  shapes: [
    {
      d: 'M-26-64q10 0 16-8M26-64q-10 0-16-8',
      stroke: CREAM,
      strokeWidth: 3.4,
    },
  ],
};

export const OPEN_EYES: Artwork = {
  bounds: FACE_BOUNDS,
  pivot: { x: 0, y: -55 },
  shapes: [-16, 16].flatMap((x) => [
    { d: createEllipsePath(x, -56, 5.3, 6.3), fill: INK },
    { d: createEllipsePath(x + 1.6, -58.4, 2), fill: '#FFFFFF' },
    {
      d: createEllipsePath(x - 1.8, -53.2, 0.9),
      fill: '#FFFFFF',
      opacity: 0.6,
    },
  ]),
};

export const HAPPY_EYES: Artwork = {
  bounds: FACE_BOUNDS,
  shapes: [
    { d: 'M-22-54q6-8 12 0M10-54q6-8 12 0', stroke: INK, strokeWidth: 2.8 },
  ],
};

export const CLOSED_EYES: Artwork = {
  bounds: FACE_BOUNDS,
  shapes: [
    { d: 'M-22-56q6 6 12 0M10-56q6 6 12 0', stroke: INK, strokeWidth: 2.6 },
  ],
};

export const LOWER_BEAK: Artwork = {
  bounds: FACE_BOUNDS,
  pivot: { x: 0, y: -50 },
  shapes: [
    {
      d: 'M-5.5-50Q0-30 5.5-50Z',
      fill: '#B8442F',
      stroke: '#E39A2F',
      strokeWidth: 2,
    },
  ],
};

export const UPPER_BEAK: Artwork = {
  bounds: FACE_BOUNDS,
  pivot: { x: 0, y: -54 },
  shapes: [
    { d: 'M-7.5-51Q0-57 7.5-51Q3-43 0-42Q-3-43-7.5-51Z', fill: '#F5B13D' },
  ],
};

/** The right wing. The left wing mirrors it. */
export const WING: Artwork = {
  bounds: { x: 27, y: -55, width: 28, height: 47 },
  pivot: { x: 38, y: -46 },
  shapes: transformShapes('translate(38 -46)', [
    {
      d: 'M-6-4C6-10 15 2 13 16C12 25 7 32 2 35C-6 28-12 8-6-4Z',
      fill: '#8E5432',
    },
    {
      d:
        createEllipsePath(1, 9, 1.4) +
        createEllipsePath(7, 11, 1.4) +
        createEllipsePath(3, 18, 1.4),
      fill: '#F6E3C4',
    },
  ]),
};
