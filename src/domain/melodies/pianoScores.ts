import type { Score } from '~/domain/melodies/score';

/** A waltz in C major. The accompaniment doubles its pace in the second half. */
export const PIANO_ALARM_SCORE: Score = {
  beatsPerMinute: 108,
  beatsPerBar: 3,
  durationSeconds: 27.4,
  bars: [
    ['E5 G5:.5 A5:.5 G5', 'C3 G3 E4'],
    ['D6:1.5 B5:.5 G5', 'E3 B3 G4'],
    ['A5 C6:.5 D6:.5 C6', 'F3 C4 A4'],
    ['G5:2 E5', 'E3 C4 G4'],
    ['F5 A5:.5 B5:.5 C6', 'D3 A3 F4'],
    ['G5:1.5 E5:.5 C5', 'A3 E4 A4'],
    ['D5:.5 E5:.5 F5 A5', 'F3 D4 A4'],
    ['G5:1.5 D5:.5 F5:.5 D5:.5', 'G3 D4 B4'],
    ['E5:.5 G5:.5 C6:.5 D6:.5 E6', 'C3:.5 G3:.5 C4:.5 E4:.5 G4:.5 E4:.5'],
    ['D6:1.5 B5:.5 G5', 'E3:.5 B3:.5 E4:.5 G4:.5 B4:.5 G4:.5'],
    ['A5:.5 C6:.5 E6:.5 F6:.5 E6', 'F3:.5 C4:.5 F4:.5 A4:.5 C5:.5 A4:.5'],
    ['C6:1.5 B5:.5 A5', 'A3:.5 C4:.5 E4:.5 G4:.5 C5:.5 E4:.5'],
    ['F5:.5 A5:.5 C6 E6', 'D3:.5 A3:.5 F4:.5 A4:.5 C5:.5 A4:.5'],
    ['D6 B5:.5 G5:.5 A5:.5 B5:.5', 'G3:.5 D4:.5 G4:.5 B4:.5 F4:.5 D5:.5'],
    ['C6:.5 G5:.5 C6:.5 E6:.5 G6', 'C3:.5 G3:.5 E4:.5 G4:.5 C5:.5 E5:.5'],
    ['C6:3', 'C3+G3+E4+G4+E5:3'],
  ],
};

export const PIANO_PREVIEW_SCORE: Score = {
  ...PIANO_ALARM_SCORE,
  durationSeconds: 4,
  bars: [
    ['E5 G5:.5 A5:.5 G5', 'C3 G3 E4'],
    ['D6:.5 B5:.5 C6:2', 'G3 C4+E4+G4:2'],
  ],
};
