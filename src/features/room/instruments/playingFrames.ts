import type { Instrument } from '~/domain/melodies/melodies';
import {
  easeInOut,
  getArc,
  getProgress,
  getPulse,
  getSine,
  interpolateLinear,
} from '~/features/room/animation/curves';
import { MALLET_HEAD } from '~/features/room/character/accessoryArtwork';
import {
  NEUTRAL_FRAME,
  type CharacterFrame,
} from '~/features/room/character/characterFrame';
import type { Point } from '~/features/room/drawing/artwork';
import { getMarimbaBarX } from '~/features/room/instruments/marimbaArtwork';
import { getPianoKeyX } from '~/features/room/instruments/pianoArtwork';
import type { Playback, Strike } from '~/features/room/instruments/playback';
import type { SceneLayout } from '~/features/room/roomLayout';

const MARIMBA_CHARACTER_SCALE = 0.78;
const MARIMBA_RAIL_SLOPE = 0.08;
const MALLET_REST_ANGLE = 26;

function getSecondsSinceStrike({
  positionSeconds,
  lastStrike,
}: Playback): number {
  'worklet';
  return positionSeconds - lastStrike.startSeconds;
}

function getSingingFrame(playback: Playback): CharacterFrame {
  'worklet';
  const impact = getPulse(getSecondsSinceStrike(playback), 0, 0.18, 0.07);
  return {
    ...NEUTRAL_FRAME,
    happiness: 1,
    shadowOpacity: 0,
    beakOpening: 0.6 + 0.4 * impact,
    stretch: -0.05 * impact,
    tailAngle: -12 * impact,
  };
}

/** The character hops along the keyboard and lands on each note's key. */
function getPianoFrame(playback: Playback, piano: Point): CharacterFrame {
  'worklet';
  const { lastStrike, nextStrike, approachProgress } = playback;
  const frame = getSingingFrame(playback);
  const hop = getArc(approachProgress);
  const keyDistance = nextStrike.keyIndex - lastStrike.keyIndex;
  const wingAngle = 30 + 58 * hop;
  return {
    ...frame,
    x:
      piano.x +
      getPianoKeyX(lastStrike.keyIndex + keyDistance * approachProgress),
    y: piano.y + 72,
    scale: 0.68,
    hopHeight: hop * (13 + 3.5 * Math.abs(keyDistance)),
    stretch: 2 * frame.stretch + 0.05 * hop,
    bodyAngle: 8 * hop * Math.sign(keyDistance),
    gazeX: 4 * hop * Math.sign(keyDistance),
    leftWingAngle: wingAngle,
    rightWingAngle: wingAngle,
  };
}

function getMarimbaCharacterX({ keyIndex, side }: Strike): number {
  'worklet';
  const malletReach = MALLET_HEAD.x * MARIMBA_CHARACTER_SCALE;
  return (
    getMarimbaBarX(keyIndex) + (side === 'left' ? malletReach : -malletReach)
  );
}

/** At 0 degrees the mallet touches the bar. */
function getMalletAngle(playback: Playback, side: Strike['side']): number {
  'worklet';
  const { lastStrike, nextStrike, approachProgress } = playback;
  const rebound =
    lastStrike.side === side
      ? getProgress(getSecondsSinceStrike(playback), 0.03, 0.18)
      : 1;
  const swing = nextStrike.side === side ? approachProgress ** 2 : 0;
  return (
    MALLET_REST_ANGLE * easeInOut(rebound) * (1 - swing) + 26 * getArc(swing)
  );
}

function getMarimbaFrame(playback: Playback, marimba: Point): CharacterFrame {
  'worklet';
  const fromX = getMarimbaCharacterX(playback.lastStrike);
  const toX = getMarimbaCharacterX(playback.nextStrike);
  const offsetX = interpolateLinear(
    fromX,
    toX,
    easeInOut(playback.approachProgress),
  );
  const hop = getArc(playback.approachProgress);
  return {
    ...getSingingFrame(playback),
    x: marimba.x + offsetX,
    y: marimba.y - 10 + MARIMBA_RAIL_SLOPE * offsetX,
    scale: MARIMBA_CHARACTER_SCALE,
    hopHeight: 5 * hop,
    bodyAngle: 0.25 * hop * (toX - fromX),
    gazeY: 2,
    malletOpacity: 1,
    leftWingAngle: getMalletAngle(playback, 'left'),
    rightWingAngle: getMalletAngle(playback, 'right'),
  };
}

/** The character stands on the piano, draws the chime back and flicks it forward on each note. */
function getChimeFrame(playback: Playback, piano: Point): CharacterFrame {
  'worklet';
  const secondsSinceStrike = getSecondsSinceStrike(playback);
  const swing = playback.approachProgress ** 2;
  const followThrough =
    1 - easeInOut(getProgress(secondsSinceStrike, 0.04, 0.36));
  const extension = interpolateLinear(followThrough, 1, swing) - getArc(swing);
  return {
    ...getSingingFrame(playback),
    x: piano.x + 88,
    y: piano.y - 15,
    scale: 0.76,
    bodyAngle: 5 * extension + 2 * getSine(playback.positionSeconds, 3.2),
    gazeX: 3,
    leftWingAngle: 22 + 14 * extension,
    rightWingAngle: 118 - 16 * extension,
    chimeOpacity: 1,
    chimeAngle: 8 + 26 * extension,
    soundWaveProgress: getProgress(secondsSinceStrike, 0, 0.7),
  };
}

export function getPlayingFrame(
  instrument: Instrument,
  playback: Playback,
  layout: SceneLayout,
): CharacterFrame {
  'worklet';
  switch (instrument) {
    case 'piano':
      return getPianoFrame(playback, layout.piano);
    case 'marimba':
      return getMarimbaFrame(playback, layout.marimba);
    case 'chime':
      return getChimeFrame(playback, layout.piano);
  }
}
