import { getArc } from '~/features/room/animation/curves';
import {
  createEllipsePath,
  createRectPath,
  type Artwork,
  type Shape,
} from '~/features/room/drawing/artwork';

const GARLAND_SPAN = 120;
const GARLAND_SAG = 17;
const PENNANT_COLORS = ['#D9765B', '#F0AE3C', '#5E9C8C', '#5590BA', '#9A6AA6'];

export const PICTURE: Artwork = {
  bounds: { x: -20, y: -23, width: 40, height: 47 },
  shapes: [
    { d: createRectPath(-18, -19, 36, 42, 3), fill: '#5A3214', opacity: 0.16 },
    { d: createRectPath(-18, -21, 36, 42, 3), fill: '#9A6240' },
    { d: createRectPath(-14.5, -17.5, 29, 35, 1), fill: '#FFF7E6' },
    { d: 'M0-12c5 0 8 8 8 13a8 8 0 0 1-16 0c0-5 3-13 8-13Z', fill: '#9FD0D4' },
    {
      d:
        createEllipsePath(-2, -5, 1) +
        createEllipsePath(3, -1, 1.2) +
        createEllipsePath(-4, 1, 0.8),
      fill: '#5E9CA4',
    },
    { d: 'M-11 3q11 4 22 0q-1 10-11 10t-11-10Z', fill: '#B9774A' },
    { d: 'M-8 7q7 3 15 0M-3 10.5h7', stroke: '#8E5432', strokeWidth: 1 },
  ],
};

export function createLampArtwork(isOn: boolean): Artwork {
  const shadeColor = isOn ? '#FFE3A3' : '#FFF9EA';
  return {
    bounds: { x: -27, y: -66, width: 54, height: 67 },
    shapes: [
      { d: createRectPath(-1.5, -32, 3, 10), fill: '#7A4A30' },
      { d: 'M-9 0c-8-12-2-22 9-24c11 2 17 12 9 24Z', fill: '#D9765B' },
      { d: 'M-8-11q0-6 5-8', stroke: '#EDA088', strokeWidth: 2 },
      {
        d: 'M-13-62h26l10 31h-46Z',
        fill: shadeColor,
        stroke: shadeColor,
        strokeWidth: 4,
      },
      {
        d: 'M-7-60l-5 27M0-60v27M7-60l5 27',
        stroke: isOn ? '#F7CE7C' : '#F1E3C6',
        strokeWidth: 1.4,
      },
    ],
  };
}

function createGarlandSpan(left: number): Shape[] {
  const pennants = PENNANT_COLORS.map((color, index) => {
    const progress = (index + 0.5) / PENNANT_COLORS.length;
    const position = `${left + GARLAND_SPAN * progress} ${GARLAND_SAG * getArc(progress)}`;
    return {
      d: 'M-7.5 1h15L0 16Z',
      fill: color,
      stroke: color,
      strokeWidth: 1.5,
      transform: `translate(${position}) rotate(${60 * (0.5 - progress)})`,
    };
  });
  const cord = `M${left} 0q${GARLAND_SPAN / 2} ${2 * GARLAND_SAG} ${GARLAND_SPAN} 0`;
  return [...pennants, { d: cord, stroke: '#9A6240', strokeWidth: 1.4 }];
}

export function createGarlandArtwork(width: number): Artwork {
  const spanCount = Math.ceil(width / GARLAND_SPAN);
  return {
    bounds: { x: 0, y: 0, width, height: 38 },
    shapes: Array.from({ length: spanCount }, (_, index) =>
      createGarlandSpan(index * GARLAND_SPAN),
    ).flat(),
  };
}
