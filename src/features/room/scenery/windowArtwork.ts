import {
  createEllipsePath,
  createRectPath,
  transformShapes,
  type Artwork,
  type Shape,
} from '~/features/room/drawing/artwork';
import type { LightingPeriod } from '~/features/room/lighting';

// The origin is the bottom center of the sill.
const PANE_BOUNDS = { x: -52, y: -137, width: 104, height: 132 };
const PANE = 'M-50-7V-85a50 50 0 0 1 100 0v78Z';
const TRIM = '#FBF3E3';
const WOOD = '#7A4A30';
const STARLIGHT = '#FBEFC8';

function createSun(x: number, y: number, fill: string): Shape[] {
  return [
    { d: createEllipsePath(x, y, 21), fill: '#FFE9A8', opacity: 0.5 },
    { d: createEllipsePath(x, y, 14), fill },
  ];
}

function createHills(farFill: string, nearFill: string): Shape[] {
  return [
    { d: 'M-50-32q28-18 55-1t45-3v29H-50Z', fill: farFill },
    { d: 'M-50-15q40-15 100-5v13H-50Z', fill: nearFill },
  ];
}

const LANDSCAPES: Record<LightingPeriod, Shape[]> = {
  dawn: [
    ...createSun(23, -31, '#FFE08A'),
    ...createHills('#B3B5A4', '#86A08C'),
  ],
  day: [...createSun(24, -52, '#FFD25E'), ...createHills('#A9C99A', '#7FAE85')],
  dusk: [
    ...createSun(23, -27, '#FF7A4D'),
    ...createHills('#76547E', '#524068'),
  ],
  night: [
    { d: 'M17-111a13 13 0 1 0 10 21a11.5 11.5 0 0 1-10-21Z', fill: STARLIGHT },
    {
      d:
        createEllipsePath(-14, -119, 1) +
        createEllipsePath(14, -55, 1) +
        createEllipsePath(-36, -62, 1),
      fill: STARLIGHT,
    },
    ...createHills('#27305C', '#1C2448'),
  ],
};

export function createSkyArtwork(
  period: LightingPeriod,
  skyFill: string,
): Artwork {
  return {
    bounds: PANE_BOUNDS,
    shapes: [{ d: PANE, fill: skyFill }, ...LANDSCAPES[period]],
  };
}

export const CLOUD: Artwork = {
  bounds: { x: -18, y: -110, width: 38, height: 24 },
  shapes: [
    {
      d: 'M-16-91a7 7 0 0 1 7-8a10 10 0 0 1 19 0a6 6 0 0 1 2 11h-24q-4 0-4-3Z',
      fill: '#FFFFFF',
      opacity: 0.92,
    },
  ],
};

export const STARS: Artwork = {
  bounds: PANE_BOUNDS,
  shapes: ['M-24-102', 'M-12-62', 'M35-64', 'M-11-88'].map((start) => ({
    d: `${start}q.6 2.6 3.2 3.2q-2.6.6-3.2 3.2q-.6-2.6-3.2-3.2q2.6-.6 3.2-3.2Z`,
    fill: STARLIGHT,
  })),
};

const LEFT_CURTAIN: Shape[] = [
  {
    d: 'M-70-139h36c-1 40-10 70-24 90c6 14 8 28 8 44h-22c4-44 4-90 2-134Z',
    fill: '#E9A95A',
  },
  {
    d: 'M-57-137c0 34-2 62-6 86M-46-137c-1 34-7 62-14 86M-62-45q2 18 1 36',
    stroke: '#D9933F',
    strokeWidth: 2,
  },
  { d: 'M-69-49h12', stroke: WOOD, strokeWidth: 4 },
  { d: createEllipsePath(-77, -140, 3.6), fill: WOOD },
];

export const WINDOW_FRAME: Artwork = {
  bounds: { x: -82, y: -145, width: 164, height: 147 },
  shapes: [
    { d: PANE, stroke: TRIM, strokeWidth: 7 },
    { d: 'M0-135v128M-50-73h100', stroke: TRIM, strokeWidth: 3.5 },
    ...LEFT_CURTAIN,
    ...transformShapes('scale(-1 1)', LEFT_CURTAIN),
    { d: 'M-76-140h152', stroke: WOOD, strokeWidth: 4 },
    { d: createRectPath(-62, -8, 124, 8, 3), fill: TRIM },
    ...transformShapes('translate(-26 -8)', [
      {
        d: 'M0-14C-14-18-17-30-14-36C-4-33 0-24 0-14C6-24 14-29 20-27C18-18 10-13 0-14Z',
        fill: '#4E9466',
      },
      { d: 'M0-14C-3-28 0-40 5-44C11-36 8-22 0-14Z', fill: '#62AA78' },
      { d: 'M-9-13h18l-2.5 13h-13Z', fill: '#CC6A50' },
      { d: createRectPath(-11, -16, 22, 5, 1.5), fill: '#E0836A' },
    ]),
  ],
};
