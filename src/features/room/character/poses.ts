import {
  getArc,
  getProgress,
  getPulse,
  getSine,
} from '~/features/room/animation/curves';
import {
  NEUTRAL_FRAME,
  type CharacterFrame,
} from '~/features/room/character/characterFrame';

export type CharacterPose =
  | 'idle'
  | 'waving'
  | 'sleeping'
  | 'listening'
  | 'celebrating'
  | 'concerned'
  | 'lookingUp';

// The periods are unrelated, so breathing, blinking and tail flicks do not visibly repeat together.
function getAwakeFrame(seconds: number): CharacterFrame {
  'worklet';
  const breath = getSine(seconds, 3.1);
  const flickSeconds = seconds % 5.9;
  const flick =
    getPulse(flickSeconds, 2, 2.2, 0.1) +
    0.7 * getPulse(flickSeconds, 2.24, 2.48, 0.12);
  return {
    ...NEUTRAL_FRAME,
    stretch: 0.016 * breath,
    leftWingAngle: 7 + 2 * breath,
    rightWingAngle: 7 + 2 * breath,
    tailAngle: 2 * breath - 16 * flick,
    blink: Math.max(
      getPulse(seconds % 4.3, 2.7, 2.9, 0.09),
      getPulse(seconds % 12.9, 7.3, 7.5, 0.09),
    ),
  };
}

function getIdleFrame(seconds: number): CharacterFrame {
  'worklet';
  const frame = getAwakeFrame(seconds);
  const glanceSeconds = seconds % 14.3;
  const glance =
    getPulse(glanceSeconds, 3.2, 5, 0.22) -
    getPulse(glanceSeconds, 9.4, 11, 0.22);
  const hopSeconds = seconds % 11.3;
  const hop = getArc(getProgress(hopSeconds, 6.2, 6.58));
  const crouch =
    getPulse(hopSeconds, 5.96, 6.26, 0.15) +
    getPulse(hopSeconds, 6.54, 6.8, 0.13);
  return {
    ...frame,
    gazeX: 5 * glance,
    bodyAngle: 3 * glance,
    hopHeight: 17 * hop,
    stretch: frame.stretch + 0.06 * hop - 0.1 * crouch,
    tailAngle: frame.tailAngle - 12 * hop,
    leftWingAngle: frame.leftWingAngle + 48 * hop,
    rightWingAngle: frame.rightWingAngle + 48 * hop,
  };
}

function getWavingFrame(seconds: number): CharacterFrame {
  'worklet';
  const wave = getPulse(seconds % 4.6, 0.2, 2.4, 0.3);
  return {
    ...getAwakeFrame(seconds),
    bodyAngle: -2 - 3 * wave,
    beakOpening: 0.7 * wave,
    rightWingAngle: 108 + wave * (14 + 20 * getSine(seconds, 0.5)),
  };
}

function getSleepingFrame(seconds: number): CharacterFrame {
  'worklet';
  const breath = getSine(seconds, 4.8);
  return {
    ...NEUTRAL_FRAME,
    sleep: 1,
    stretch: -0.04 + 0.028 * breath,
    bodyAngle: 3 - breath,
    tailAngle: -14 + 3 * breath,
    gazeY: 2 - breath,
    leftWingAngle: 2 * breath,
    rightWingAngle: 2 * breath,
  };
}

function getListeningFrame(seconds: number): CharacterFrame {
  'worklet';
  const nod = getPulse(seconds % 2.6, 1.6, 2.1, 0.25);
  return {
    ...getAwakeFrame(seconds),
    bodyAngle: 11 + 1.5 * getSine(seconds, 2.6),
    gazeX: 3,
    gazeY: 3 * nod - 1,
    rightWingAngle: 152,
  };
}

function getCelebratingFrame(seconds: number): CharacterFrame {
  'worklet';
  const cycleSeconds = seconds % 3.2;
  const swing =
    getPulse(cycleSeconds, 0.2, 1.9, 0.3) * getSine(cycleSeconds, 0.5);
  return {
    ...getAwakeFrame(seconds),
    happiness: 1,
    beakOpening: 1,
    bodyAngle: -3 + 2 * swing,
    leftWingAngle: 24 + 8 * swing,
    rightWingAngle: 118 - 8 * swing,
    chimeOpacity: 1,
    chimeAngle: 6 + 12 * swing,
    soundWaveProgress: getProgress(cycleSeconds, 0.6, 2.2),
  };
}

function getConcernedFrame(seconds: number): CharacterFrame {
  'worklet';
  return {
    ...getAwakeFrame(seconds),
    concern: 1,
    bodyAngle: -4,
    tailAngle: -24,
    gazeX: 2.5 * getSine(seconds, 5),
    gazeY: 2,
    leftWingAngle: -20,
    rightWingAngle: -20,
  };
}

function getLookingUpFrame(seconds: number): CharacterFrame {
  'worklet';
  const flapAngle =
    34 + 26 * getPulse(seconds, 0.5, 1.2, 0.15) * getSine(seconds, 0.2);
  return {
    ...getAwakeFrame(seconds),
    stretch: 0.06,
    gazeY: -10,
    beakOpening: 0.8,
    hopHeight: 12 * getArc(getProgress(seconds, 0.6, 0.95)),
    leftWingAngle: flapAngle,
    rightWingAngle: flapAngle,
  };
}

export function getPoseFrame(
  pose: CharacterPose,
  seconds: number,
): CharacterFrame {
  'worklet';
  switch (pose) {
    case 'idle':
      return getIdleFrame(seconds);
    case 'waving':
      return getWavingFrame(seconds);
    case 'sleeping':
      return getSleepingFrame(seconds);
    case 'listening':
      return getListeningFrame(seconds);
    case 'celebrating':
      return getCelebratingFrame(seconds);
    case 'concerned':
      return getConcernedFrame(seconds);
    case 'lookingUp':
      return getLookingUpFrame(seconds);
  }
}
