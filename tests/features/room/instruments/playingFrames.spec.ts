import { ALARM_MELODIES, INSTRUMENTS } from '~/domain/melodies/melodies';
import { MALLET_HEAD } from '~/features/room/character/accessoryArtwork';
import { getMarimbaBarX } from '~/features/room/instruments/marimbaArtwork';
import { getPianoKeyX } from '~/features/room/instruments/pianoArtwork';
import {
  createTimeline,
  getPlayback,
} from '~/features/room/instruments/playback';
import { getPlayingFrame } from '~/features/room/instruments/playingFrames';
import { getRoomLayout } from '~/features/room/roomLayout';

const { scene } = getRoomLayout({ width: 360, height: 500 });

function createAnimation(instrument) {
  const timeline = createTimeline(instrument, ALARM_MELODIES[instrument], 0);
  return {
    strikes: timeline.strikes,
    getFrame: (seconds) =>
      getPlayingFrame(instrument, getPlayback(timeline, seconds), scene),
  };
}

it('lands on the piano key of each note as the note starts', () => {
  const { strikes, getFrame } = createAnimation('piano');

  for (const { startSeconds, keyIndex } of strikes) {
    expect(getFrame(startSeconds)).toMatchObject({
      x: scene.piano.x + getPianoKeyX(keyIndex),
      hopHeight: 0,
    });
  }
});

it('lowers a mallet onto the marimba bar of each note as the note starts', () => {
  const { strikes, getFrame } = createAnimation('marimba');

  for (const { startSeconds, keyIndex, side } of strikes) {
    const frame = getFrame(startSeconds);
    const malletX =
      frame.x + (side === 'left' ? -1 : 1) * MALLET_HEAD.x * frame.scale;
    expect(frame[`${side}WingAngle`]).toBe(0);
    expect(malletX).toBeCloseTo(scene.marimba.x + getMarimbaBarX(keyIndex));
  }
});

it('swings the chime forward into each note', () => {
  const { strikes, getFrame } = createAnimation('chime');

  for (const { startSeconds } of strikes.slice(1)) {
    expect(
      getFrame(startSeconds).chimeAngle -
        getFrame(startSeconds - 0.15).chimeAngle,
    ).toBeGreaterThan(20);
  }
});

it.each(INSTRUMENTS)('moves continuously across each %s note', (instrument) => {
  const { strikes, getFrame } = createAnimation(instrument);

  for (const { startSeconds } of strikes) {
    const { x, bodyAngle, rightWingAngle } = getFrame(startSeconds - 1e-6);
    expect(getFrame(startSeconds)).toMatchObject({
      x: expect.closeTo(x),
      bodyAngle: expect.closeTo(bodyAngle),
      rightWingAngle: expect.closeTo(rightWingAngle),
    });
  }
});
