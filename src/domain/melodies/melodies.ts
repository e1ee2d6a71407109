import type { AlarmKind } from '~/domain/alarm';
import {
  CHIME_ALARM_SCORE,
  CHIME_PREVIEW_SCORE,
} from '~/domain/melodies/chimeScores';
import {
  MARIMBA_ALARM_SCORE,
  MARIMBA_PREVIEW_SCORE,
} from '~/domain/melodies/marimbaScores';
import {
  PIANO_ALARM_SCORE,
  PIANO_PREVIEW_SCORE,
} from '~/domain/melodies/pianoScores';
import { parseScore, type Melody } from '~/domain/melodies/score';

export const INSTRUMENTS = ['piano', 'marimba', 'chime'] as const;

export type Instrument = (typeof INSTRUMENTS)[number];

export const INSTRUMENT_BY_KIND: Record<AlarmKind, Instrument> = {
  wake: 'piano',
  leave: 'marimba',
  headsup: 'chime',
};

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
