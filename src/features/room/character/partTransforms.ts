import { getArc } from '~/features/room/animation/curves';
import type { CharacterFrame } from '~/features/room/character/characterFrame';
import type { SpriteTransform } from '~/features/room/drawing/Sprite';

export function getRootTransform({
  x,
  y,
  scale,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return { x, y, scaleX: scale, scaleY: scale };
}

export function getShadowTransform({
  hopHeight,
  shadowOpacity,
}: CharacterFrame): SpriteTransform {
  'worklet';
  const scale = 1 / (1 + hopHeight / 60);
  return { scaleX: scale, scaleY: scale, opacity: shadowOpacity ** 4 };
}

export function getHopTransform({
  hopHeight,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return { y: -hopHeight };
}

export function getTorsoTransform({
  bodyAngle,
  stretch,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return {
    y: -24 * stretch,
    rotation: bodyAngle,
    scaleX: 1 - 0.7 * stretch,
    scaleY: 1 + stretch,
  };
}

export function getTailTransform({
  tailAngle,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return { rotation: tailAngle };
}

export function getCrestTransform({
  bodyAngle,
  tailAngle,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return { rotation: 1.5 * bodyAngle + 0.6 * tailAngle };
}

export function getNightcapTransform({
  sleep,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return { y: -14 * (1 - sleep), opacity: sleep };
}

export function getChimeTransform({
  rightWingAngle,
  chimeAngle,
  chimeOpacity,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return {
    rotation: rightWingAngle + chimeAngle,
    opacity: Math.round(chimeOpacity),
  };
}

export function getSoundWavesTransform({
  soundWaveProgress,
}: CharacterFrame): SpriteTransform {
  'worklet';
  const scale = 0.75 + 0.45 * soundWaveProgress;
  return {
    scaleX: scale,
    scaleY: scale,
    opacity: getArc(Math.sqrt(soundWaveProgress)),
  };
}

export function getFaceTransform({
  gazeX,
  gazeY,
  bodyAngle,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return { x: gazeX, y: gazeY, rotation: 0.4 * bodyAngle };
}

export function getBrowsTransform({
  concern,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return { opacity: 1 - Math.round(concern) };
}

export function getConcernedBrowsTransform({
  concern,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return { opacity: Math.round(concern) };
}

export function getOpenEyesTransform({
  blink,
  happiness,
  sleep,
}: CharacterFrame): SpriteTransform {
  'worklet';
  const closure = Math.min(1, blink + 2 * (happiness + sleep));
  return {
    scaleY: 1 - 0.88 * closure,
    opacity: 1 - Math.round(Math.max(happiness, sleep)),
  };
}

export function getHappyEyesTransform({
  happiness,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return { opacity: Math.round(happiness) };
}

export function getClosedEyesTransform({
  sleep,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return { opacity: Math.round(sleep) };
}

export function getLowerBeakTransform({
  beakOpening,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return { scaleX: 0.7 + 0.3 * beakOpening, scaleY: 0.4 + 0.6 * beakOpening };
}

export function getUpperBeakTransform({
  beakOpening,
}: CharacterFrame): SpriteTransform {
  'worklet';
  return { scaleY: 1 - 0.36 * beakOpening };
}
