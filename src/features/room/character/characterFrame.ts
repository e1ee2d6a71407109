import {
  easeInOut,
  getArc,
  getSine,
  interpolateLinear,
} from '~/features/room/animation/curves';

/** Lengths are in artwork units, angles in degrees, and the other values from 0 to 1. */
export const NEUTRAL_FRAME = {
  x: 0,
  y: 0,
  scale: 1,
  hopHeight: 0,
  /** Positive is taller and narrower; negative is shorter and wider. */
  stretch: 0,
  bodyAngle: 0,
  tailAngle: 0,
  leftWingAngle: 6,
  rightWingAngle: 6,
  gazeX: 0,
  gazeY: 0,
  blink: 0,
  beakOpening: 0,
  happiness: 0,
  concern: 0,
  sleep: 0,
  shadowOpacity: 1,
  malletOpacity: 0,
  chimeOpacity: 0,
  chimeAngle: 10,
  soundWaveProgress: 1,
};

export type CharacterFrame = typeof NEUTRAL_FRAME;

const TRAVEL_HOP_HEIGHT = 46;

/** Interpolates two frames. If their positions differ, the character hops and flaps between them. */
export function blendFrames(
  from: CharacterFrame,
  to: CharacterFrame,
  progress: number,
): CharacterFrame {
  'worklet';
  if (progress >= 1) {
    return to;
  }
  const frame = { ...to };
  for (const key of Object.keys(to) as (keyof CharacterFrame)[]) {
    frame[key] = interpolateLinear(from[key], to[key], easeInOut(progress));
  }
  const distance = Math.hypot(to.x - from.x, to.y - from.y);
  const hop = getArc(progress) * Math.min(1, distance / 80);
  const flapAngle = hop * (60 + 40 * getSine(progress, 1 / 3));
  frame.hopHeight += hop * TRAVEL_HOP_HEIGHT;
  frame.stretch += hop * 0.07;
  frame.bodyAngle += hop * 10 * Math.sign(to.x - from.x);
  frame.leftWingAngle = Math.max(frame.leftWingAngle, flapAngle);
  frame.rightWingAngle = Math.max(frame.rightWingAngle, flapAngle);
  return frame;
}
