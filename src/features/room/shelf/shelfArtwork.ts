import type { AlarmKind } from '~/domain/alarm';
import {
  createEllipsePath,
  createRectPath,
  transformShapes,
  type Artwork,
} from '~/features/room/drawing/artwork';

export const SHELF_BOARD: Artwork = {
  bounds: { x: -171, y: -1, width: 342, height: 15 },
  shapes: [
    { d: createRectPath(-166, 6, 332, 7, 3), fill: '#2E1808', opacity: 0.14 },
    { d: createRectPath(-170, 0, 340, 9, 3), fill: '#9A6240' },
    { d: 'M-166 1.5h332', stroke: '#B57B55', strokeWidth: 1.5 },
  ],
};

export const SHELF_ORNAMENTS: Artwork = {
  bounds: { x: -171, y: -48, width: 342, height: 49 },
  shapes: [
    ...transformShapes('translate(-160 0)', [
      { d: createRectPath(0, -42, 13, 42, 2), fill: '#5590BA' },
      { d: createRectPath(14, -36, 11, 36, 2), fill: '#F0AE3C' },
      {
        d: createRectPath(34, -39, 11, 39, 2),
        fill: '#9A6AA6',
        transform: 'rotate(-14 34 0)',
      },
      {
        d: 'M3-35h7M3-7h7M17-29h5',
        stroke: '#FFF7E6',
        strokeWidth: 1.4,
        opacity: 0.8,
      },
    ]),
    ...transformShapes('translate(139 0)', [
      {
        d: 'M-14-1l9-42h10l9 42Z',
        fill: '#9A6240',
        stroke: '#9A6240',
        strokeWidth: 2,
      },
      { d: 'M-8-12l5-26h6l5 26Z', fill: '#FFF3DA' },
      { d: 'M0-12l10-28', stroke: '#2A211C', strokeWidth: 1.6 },
      { d: createEllipsePath(7, -31, 2.6), fill: '#E3B45A' },
    ]),
  ],
};

const FACE = '#FFF9EC';
const OBJECT_BOUNDS = { x: -48, y: -72, width: 96, height: 73 };

/** The area that every object leaves free for the time. */
export const TIME_BOUNDS = { x: -42, y: -44, width: 84, height: 30 };

export const ALARM_OBJECTS: Record<AlarmKind, Artwork> = {
  wake: {
    bounds: OBJECT_BOUNDS,
    shapes: [
      {
        d: 'M-30-12l-9 10M30-12l9 10M0-56v-5M-4-63h8',
        stroke: '#B5751A',
        strokeWidth: 4.5,
      },
      {
        d: 'M-42-50a14 12 -25 0 1 26-10ZM42-50a14 12 25 0 0-26-10Z',
        fill: '#D48E26',
      },
      { d: createRectPath(-47, -55, 94, 52, 24), fill: '#F0AE3C' },
      { d: createRectPath(-42, -50, 84, 42, 19), fill: FACE },
    ],
  },
  leave: {
    bounds: OBJECT_BOUNDS,
    shapes: [
      {
        d: 'M-13-56v-4q0-5 5-5h16q5 0 5 5v4',
        stroke: '#3C6F96',
        strokeWidth: 4.5,
      },
      { d: createRectPath(-47, -57, 94, 57, 9), fill: '#5590BA' },
      {
        d: createRectPath(-33, -57, 7, 57) + createRectPath(26, -57, 7, 57),
        fill: '#3C6F96',
      },
      {
        d: createRectPath(-34, -54, 9, 4, 1) + createRectPath(25, -54, 9, 4, 1),
        fill: '#F2CB6B',
      },
      { d: createRectPath(-42, -47, 84, 36, 6), fill: FACE },
    ],
  },
  headsup: {
    bounds: OBJECT_BOUNDS,
    shapes: [
      { d: createRectPath(-47, -59, 94, 59, 6), fill: '#9A6AA6' },
      { d: createRectPath(-42, -40, 84, 35, 3), fill: '#E2D3DF' },
      { d: createRectPath(-42, -48, 84, 39, 3), fill: FACE },
      {
        d: 'M-28-63v8M-14-63v8M0-63v8M14-63v8M28-63v8',
        stroke: '#C9A8D2',
        strokeWidth: 4,
      },
    ],
  },
};
