import type { Score } from '~/domain/melodies/score';

const G_MAJOR = 'G3:1.5 D4:1.5 B3';
const E_MINOR = 'E3:1.5 B3:1.5 E4';
const C_MAJOR = 'C4:1.5 G3:1.5 E4';
const D_MAJOR = 'D4:1.5 A3:1.5 F#4';
const CADENCE = 'C4 E4 D4 F#4';

/** A brisk, syncopated tune on the G major pentatonic scale. */
export const MARIMBA_ALARM_SCORE: Score = {
  beatsPerMinute: 140,
  beatsPerBar: 4,
  durationSeconds: 28,
  bars: [
    ['D5:.5 G5 D5:.5 E5 D5', G_MAJOR],
    ['B4:.5 D5 B4:.5 A4:.5 G4:1.5', G_MAJOR],
    ['E5:.5 G5 E5:.5 A5 G5', C_MAJOR],
    ['E5:.5 D5 E5:.5 D5:2', D_MAJOR],
    ['D5:.5 G5 D5:.5 E5 D5', G_MAJOR],
    ['B4:.5 E5 G5:.5 B5:.5 G5:1.5', E_MINOR],
    ['A5:.5 G5:.5 E5 D5:.5 E5:.5 A4', CADENCE],
    ['G4 B4:.5 D5:.5 G5:2', G_MAJOR],
    ['G5:.5 B5 G5:.5 A5:.5 G5:.5 D5', G_MAJOR],
    ['E5:.5 G5 E5:.5 D5:.5 B4:.5 D5', E_MINOR],
    ['E5:.5 G5 E5:.5 A5:.5 G5:.5 B5', C_MAJOR],
    ['A5:.5 A5:.5 E5:.5 E5:.5 D5:.5 D5:.5 E5:.5 A5:.5', D_MAJOR],
    ['B5:.5 G5 D5:.5 E5:.5 G5:.5 D5', G_MAJOR],
    ['B4:.5 E5 G5:.5 B5:.5 A5:.5 G5', E_MINOR],
    ['E5:.5 G5:.5 A5 D5:.5 E5:.5 A5', CADENCE],
    ['G5 D5:.5 B5:.5 G5:2', 'G3 D4 G3+B4:2'],
  ],
};

export const MARIMBA_PREVIEW_SCORE: Score = {
  ...MARIMBA_ALARM_SCORE,
  durationSeconds: 3.8,
  bars: [
    ['D5:.5 G5 D5:.5 E5 D5', G_MAJOR],
    ['B4:.5 D5:.5 E5:.5 A5:.5 G5:2', 'G3 D4 G3+B4:2'],
  ],
};
