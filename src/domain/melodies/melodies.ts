import { CHIME_ALARM_SCORE, CHIME_PREVIEW_SCORE } from './chimeScores';
import { MARIMBA_ALARM_SCORE, MARIMBA_PREVIEW_SCORE } from './marimbaScores';
import { PIANO_ALARM_SCORE, PIANO_PREVIEW_SCORE } from './pianoScores';
import { parseScore, type Melody } from './score';

export const INSTRUMENTS = ['piano', 'marimba', 'chime'] as const;

export type Instrument = (typeof INSTRUMENTS)[number];

export const ALARM_MELODIES: Record<Instrument, Melody> = {
  piano: parseScore(PIANO_ALARM_SCORE),
  marimba: parseScore(MARIMBA_ALARM_SCORE),
  chime: parseScore(CHIME_ALARM_SCORE),
};

export const PREVIEW_MELODIES: Record<Instrument, Melody> = {
  piano: parseScore(PIANO_PREVIEW_SCORE),
  marimba: parseScore(MARIMBA_PREVIEW_SCORE),
  chime: parseScore(CHIME_PREVIEW_SCORE),
};
