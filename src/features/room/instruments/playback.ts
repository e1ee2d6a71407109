import type { Instrument } from '~/domain/melodies/melodies';
import type { Melody } from '~/domain/melodies/score';
import { getProgress } from '~/features/room/animation/curves';
import { MARIMBA_BAR_PITCHES } from '~/features/room/instruments/marimbaArtwork';
import { PIANO_KEY_PITCHES } from '~/features/room/instruments/pianoArtwork';

export const RECENT_STRIKE_COUNT = 8;
const MAX_APPROACH_SECONDS = 0.42;
const MAX_APPROACH_FRACTION = 0.82;

const KEY_PITCHES: Record<Instrument, number[] | null> = {
  piano: PIANO_KEY_PITCHES,
  marimba: MARIMBA_BAR_PITCHES,
  chime: null,
};

export type Strike = {
  noteIndex: number;
  startSeconds: number;
  /** The index of the piano key or marimba bar. Always 0 for the chime. */
  keyIndex: number;
  /** The direction in which the pitch moved, or the other side for a repeated pitch. */
  side: 'left' | 'right';
};

export type Timeline = {
  instrument: Instrument;
  strikes: Strike[];
  durationSeconds: number;
  /** The Unix time at which the sound started. */
  startSeconds: number;
};

export type Playback = {
  /** The position in the sound file. */
  positionSeconds: number;
  /** Newest first. */
  recentStrikes: Strike[];
  lastStrike: Strike;
  nextStrike: Strike;
  /** The progress of the movement that ends on `nextStrike`. */
  approachProgress: number;
};

export function createTimeline(
  instrument: Instrument,
  melody: Melody,
  startSeconds: number,
): Timeline {
  let side: Strike['side'] = 'left';
  const strikes = melody.lead.map((note, noteIndex) => {
    const interval =
      note.midiNumber - (melody.lead[noteIndex - 1] ?? note).midiNumber;
    side =
      interval > 0 || (interval === 0 && side === 'left') ? 'right' : 'left';
    const keyIndex = KEY_PITCHES[instrument]?.indexOf(note.midiNumber) ?? 0;
    return { noteIndex, startSeconds: note.startSeconds, keyIndex, side };
  });
  return {
    instrument,
    strikes,
    durationSeconds: melody.durationSeconds,
    startSeconds,
  };
}

/** The sound loops, so `elapsedSeconds` wraps. Returns null before the first note. */
export function getPlayback(
  { strikes, durationSeconds }: Timeline,
  elapsedSeconds: number,
): Playback | null {
  'worklet';
  const positionSeconds = Math.max(0, elapsedSeconds) % durationSeconds;
  const pastStrikes = strikes.filter(
    (strike) => strike.startSeconds <= positionSeconds,
  );
  const recentStrikes = pastStrikes.slice(-RECENT_STRIKE_COUNT).reverse();
  const lastStrike = recentStrikes[0];
  const nextStrike = strikes[pastStrikes.length % strikes.length];
  if (!lastStrike || !nextStrike) return null;

  const nextSeconds =
    nextStrike.startSeconds +
    (nextStrike.noteIndex === 0 ? durationSeconds : 0);
  const approachSeconds = Math.min(
    MAX_APPROACH_SECONDS,
    MAX_APPROACH_FRACTION * (nextSeconds - lastStrike.startSeconds),
  );
  const approachProgress = getProgress(
    positionSeconds,
    nextSeconds - approachSeconds,
    nextSeconds,
  );
  return {
    positionSeconds,
    recentStrikes,
    lastStrike,
    nextStrike,
    approachProgress,
  };
}

/** Returns 1 as the key or bar at `keyIndex` is struck, falling to 0 shortly after. */
export function getKeyPressure(
  playback: Playback | null,
  keyIndex: number,
): number {
  'worklet';
  const strike = playback?.recentStrikes.find(
    (recent) => recent.keyIndex === keyIndex,
  );
  if (!playback || !strike) return 0;
  return (
    1 - getProgress(playback.positionSeconds - strike.startSeconds, 0.12, 0.5)
  );
}
