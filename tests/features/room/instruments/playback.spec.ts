import {
  ALARM_MELODIES,
  INSTRUMENTS,
  PREVIEW_MELODIES,
} from '~/domain/melodies/melodies';
import { parseScore } from '~/domain/melodies/score';
import {
  createTimeline,
  getKeyPressure,
  getPlayback,
} from '~/features/room/instruments/playback';

const melody = parseScore({
  beatsPerMinute: 60,
  beatsPerBar: 4,
  durationSeconds: 5,
  bars: [['C5 E5 E5 D5', 'C3:4']],
});
const timeline = createTimeline('piano', melody, 0);

it.each(INSTRUMENTS)(
  'has a key for every note of the %s melodies',
  (instrument) => {
    const strikes = [ALARM_MELODIES, PREVIEW_MELODIES].flatMap(
      (melodies) => createTimeline(instrument, melodies[instrument], 0).strikes,
    );

    expect(strikes.map(({ keyIndex }) => keyIndex)).not.toContain(-1);
  },
);

it('alternates sides on a repeated pitch', () => {
  expect(timeline.strikes.slice(1, 3).map(({ side }) => side)).toEqual([
    'right',
    'left',
  ]);
});

it('presses only the key of the current note', () => {
  const playback = getPlayback(timeline, 1);

  expect(
    [0, 1, 2].map((keyIndex) => getKeyPressure(playback, keyIndex)),
  ).toEqual([0, 0, 1]);
});

it('repeats after durationSeconds', () => {
  expect(getPlayback(timeline, 11.5)).toEqual(getPlayback(timeline, 1.5));
});

it('approaches the first note before the loop point', () => {
  expect(getPlayback(timeline, 4.999)).toMatchObject({
    nextStrike: { noteIndex: 0 },
    approachProgress: expect.closeTo(1),
  });
});

it('treats a negative elapsedSeconds as the start', () => {
  expect(getPlayback(timeline, -0.01)).toEqual(getPlayback(timeline, 0));
});
