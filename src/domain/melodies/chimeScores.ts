import type { Score } from '~/domain/melodies/score';

/** A rising call in D major. It is pentatonic, so the long overlapping decays stay consonant. */
export const CHIME_ALARM_SCORE: Score = {
  beatsPerMinute: 80,
  beatsPerBar: 4,
  durationSeconds: 25.6,
  bars: [
    ['A5 D6 E6:2', 'D5:3 F#5'],
    ['F#6 D6:.5 B5:.5 A5:2', 'D5:3 F#5'],
    ['B5 D6 F#6 E6', 'B4:2 F#5:2'],
    ['D6:.5 B5:.5 E6:3', 'A4:2 E5 A5'],
    ['A5:.5 D6:.5 E6 A6 F#6', 'D5:2 F#5:2'],
    ['E6:.5 F#6:.5 D6 B5 D6', 'B4 F#5 D5 F#5'],
    ['B5:.5 D6:.5 F#6:.5 A6:.5 E6 A5', 'B4 D5 A4 E5'],
    ['D6:.5 F#6:.5 A6 D6:2', 'D5 A5 D5+F#5:2'],
  ],
};

export const CHIME_PREVIEW_SCORE: Score = {
  ...CHIME_ALARM_SCORE,
  durationSeconds: 4.4,
  bars: [['A5 D6:.5 E6:.5 F#6 D6', 'D5:3 F#5']],
};
