import { HELD_CHIME } from '~/features/room/character/accessoryArtwork';
import {
  BODY,
  BROWS,
  CHEEKS,
  CREST,
  LEGS,
  OPEN_EYES,
  TAIL,
  UPPER_BEAK,
  WING,
  BOW_TIE,
} from '~/features/room/character/characterArtwork';
import { transformShapes, type Shape } from '~/features/room/drawing/artwork';

const LEFT_WING = transformShapes(
  'scale(-1 1) rotate(-10 38 -46)',
  WING.shapes,
);
const FACE = [...OPEN_EYES.shapes, ...UPPER_BEAK.shapes];
const FIGURE = [
  ...LEGS.shapes,
  ...TAIL.shapes,
  ...CREST.shapes,
  ...BODY.shapes,
];

export const COLOR_CHARACTER: Shape[] = [
  ...FIGURE,
  ...CHEEKS.shapes,
  ...BROWS.shapes,
  ...FACE,
  ...LEFT_WING,
  ...transformShapes(
    'translate(20 -47) rotate(6 40 -16) translate(8 -3.2) scale(0.8)',
    HELD_CHIME.shapes,
  ),
  ...transformShapes('translate(-3 0) rotate(-118 38 -46)', WING.shapes),
];

function recolorShapes(color: string, shapes: Shape[]): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    fill: shape.fill && color,
    stroke: shape.stroke && color,
  }));
}

/** A luminance mask, because Android draws themed and notification icons from alpha alone. */
export const CHARACTER_MASK: Shape[] = transformShapes('translate(8 0)', [
  ...recolorShapes('white', [
    ...FIGURE,
    ...LEFT_WING,
    ...transformShapes('scale(-1 1)', LEFT_WING),
  ]),
  ...recolorShapes('black', [
    ...FACE,
    ...transformShapes('translate(0 3)', BOW_TIE),
  ]),
]);
