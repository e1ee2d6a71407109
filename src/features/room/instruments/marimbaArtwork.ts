import { parsePitch } from '~/domain/melodies/score';
import {
  createEllipsePath,
  createRectPath,
  type Artwork,
  type Shape,
} from '~/features/room/drawing/artwork';

const WOOD = '#7A4A30';

export const MARIMBA_BAR_PITCHES = 'G4 A4 B4 D5 E5 G5 A5 B5'
  .split(' ')
  .map(parsePitch);

export function getMarimbaBarX(barIndex: number): number {
  'worklet';
  return 14.75 + 13.4 * barIndex;
}

function createResonator(barIndex: number): Shape[] {
  const x = getMarimbaBarX(barIndex);
  const length = 42 - 3.8 * barIndex;
  return [
    {
      d: createRectPath(x - 4, 14, 8, length, 4),
      fill: '#F2CB6B',
      stroke: '#B98A35',
      strokeWidth: 0.8,
    },
    { d: `M${x - 1.4} 18v${length - 9}`, stroke: '#FFF0BE', strokeWidth: 1.4 },
  ];
}

function createBar(barIndex: number, fill: string): Artwork {
  const x = getMarimbaBarX(barIndex);
  return {
    bounds: { x: x - 7, y: -14, width: 14, height: 40 },
    pivot: { x, y: 6 },
    shapes: [
      {
        d: createRectPath(
          x - 5.75,
          1.3 * barIndex - 13,
          11.5,
          38 - 2.2 * barIndex,
          3,
        ),
        fill,
      },
      {
        d:
          createEllipsePath(x, barIndex - 5, 1.1) +
          createEllipsePath(x, 17 - barIndex / 2, 1.1),
        fill: '#7A3A22',
      },
    ],
  };
}

export const MARIMBA_FRAME: Artwork = {
  bounds: { x: -8, y: -14, width: 140, height: 90 },
  shapes: [
    { d: createEllipsePath(62, 65, 68, 8), fill: '#2E1808', opacity: 0.16 },
    ...MARIMBA_BAR_PITCHES.flatMap((_, barIndex) => createResonator(barIndex)),
    { d: 'M3-4v68M121 3v61', stroke: WOOD, strokeWidth: 6 },
    {
      d: 'M-4 65h14M114 65h14M2-5L122 3M2 17L122 13',
      stroke: WOOD,
      strokeWidth: 5,
    },
  ],
};

export const MARIMBA_BARS = MARIMBA_BAR_PITCHES.map((_, barIndex) => ({
  bar: createBar(barIndex, barIndex % 2 === 0 ? '#D67C4C' : '#C2603A'),
  highlight: createBar(barIndex, '#FFD98A'),
}));
