import { parsePitch } from '~/domain/melodies/score';
import {
  createEllipsePath,
  createRectPath,
  type Artwork,
} from '~/features/room/drawing/artwork';

// The origin is the top left corner of the lid.
const CASE = '#2F5D57';
const EDGE = '#3D726B';
const PANEL = '#234843';
const KEY_WIDTH = 10;
const KEY_TOP = 62;
const BLACK_KEY_INDEXES = [0, 1, 3, 4, 5, 7, 8, 10];

export const PIANO_KEY_PITCHES = 'C5 D5 E5 F5 G5 A5 B5 C6 D6 E6 F6 G6'
  .split(' ')
  .map(parsePitch);

export function getPianoKeyX(keyIndex: number): number {
  'worklet';
  return 11 + KEY_WIDTH * keyIndex;
}

function createKeyPath(keyIndex: number): string {
  return createRectPath(getPianoKeyX(keyIndex) - 4.6, KEY_TOP, 9.2, 22, 1.6);
}

export const PIANO: Artwork = {
  bounds: { x: -12, y: -16, width: 156, height: 162 },
  shapes: [
    { d: createEllipsePath(66, 134, 76, 9), fill: '#2E1808', opacity: 0.16 },
    { d: createRectPath(66, -7, 44, 8, 1.5), fill: '#5590BA' },
    { d: createRectPath(70, -14, 37, 7, 1.5), fill: '#F0AE3C' },
    {
      d: 'M72-5.5v4M104-5.5v4M81-10.5h15',
      stroke: '#FFF7E6',
      strokeWidth: 1.2,
      opacity: 0.8,
    },
    { d: createRectPath(4, 4, 124, 126, 5), fill: CASE },
    { d: createRectPath(0, 0, 132, 9, 4), fill: EDGE },
    {
      d: createRectPath(14, 17, 104, 38, 5) + createRectPath(18, 96, 96, 26, 4),
      fill: PANEL,
    },
    { d: 'M44 23l22 3l22-3v32l-22 2l-22-2Z', fill: '#FFF7E6' },
    {
      d: 'M48 32l14 2M48 39l14 2M48 46l14 2M70 34l14-2M70 41l14-2M70 48l14-2M66 27v29',
      stroke: '#C9B99C',
      strokeWidth: 1.3,
    },
    {
      d: createRectPath(1, 86, 9, 50, 3) + createRectPath(122, 86, 9, 50, 3),
      fill: EDGE,
    },
    { d: createRectPath(-2, 59, 136, 31, 4), fill: EDGE },
    { d: createRectPath(5, 61, 122, 25, 2), fill: PANEL },
    {
      d: PIANO_KEY_PITCHES.map((_, keyIndex) => createKeyPath(keyIndex)).join(
        '',
      ),
      fill: '#FFF9EC',
    },
    { d: 'M55 131h6M71 131h6', stroke: '#E3B45A', strokeWidth: 5 },
  ],
};

export const PRESSED_KEYS: Artwork[] = PIANO_KEY_PITCHES.map((_, keyIndex) => ({
  bounds: {
    x: getPianoKeyX(keyIndex) - 6,
    y: KEY_TOP - 1,
    width: 12,
    height: 24,
  },
  pivot: { x: getPianoKeyX(keyIndex), y: KEY_TOP },
  shapes: [{ d: createKeyPath(keyIndex), fill: '#FFC14D' }],
}));

export const BLACK_KEYS: Artwork = {
  bounds: { x: 5, y: KEY_TOP - 2, width: 122, height: 16 },
  shapes: BLACK_KEY_INDEXES.map((keyIndex) => ({
    d: createRectPath(getPianoKeyX(keyIndex) + 2, KEY_TOP - 1, 6, 13, 1),
    fill: '#2A211C',
  })),
};
