import type { Melody, Note } from '~/domain/melodies/score';

import {
  applyFadeOut,
  applyLimiter,
  applyReverb,
  convertDecibelsToGain,
  getRms,
  getSampleCount,
  SAMPLE_RATE,
} from './effects';
import type { Mode, Timbre } from './timbres';

const PEAK_CEILING = convertDecibelsToGain(-1.5);
// Normalizing the average level, not the peak, makes the three instruments equally loud.
const TARGET_RMS = convertDecibelsToGain(-14);
const SILENCE_AMPLITUDE = convertDecibelsToGain(-100);
const MAX_MODE_FREQUENCY = 0.47 * SAMPLE_RATE;
const OFFBEAT_GAIN = 0.86;
const FADE_OUT_SECONDS = 0.5;

function addMode(
  output: Float64Array,
  mode: Mode,
  note: Note,
  timbre: Timbre,
): void {
  const startIndex = getSampleCount(note.startSeconds);
  const releaseOffset = getSampleCount(note.durationSeconds);
  const attackSampleCount = getSampleCount(timbre.attackSeconds);
  const phaseStep = (2 * Math.PI * mode.frequency) / SAMPLE_RATE;
  // Modes that start in phase add up to a spike, so the phase varies with the frequency.
  const startPhase = (mode.frequency / 300) ** 2;
  const decayFactor = Math.exp(-1 / (mode.decaySeconds * SAMPLE_RATE));
  const releaseFactor = Math.exp(-1 / (timbre.releaseSeconds * SAMPLE_RATE));

  let amplitude = mode.amplitude;
  for (
    let offset = 0;
    startIndex + offset < output.length &&
    Math.abs(amplitude) > SILENCE_AMPLITUDE;
    offset++
  ) {
    const attack = Math.min(1, offset / attackSampleCount);
    const sample =
      attack * amplitude * Math.sin(startPhase + phaseStep * offset);
    output[startIndex + offset] = (output[startIndex + offset] ?? 0) + sample;
    amplitude *=
      offset < releaseOffset ? decayFactor : decayFactor * releaseFactor;
  }
}

/** Returns samples from -1 to 1. The level rises by `crescendoDecibels` over the melody. */
export function synthesizeMelody(
  melody: Melody,
  timbre: Timbre,
  crescendoDecibels: number,
): Float64Array {
  const mix = new Float64Array(getSampleCount(melody.durationSeconds));

  function addNote(note: Note, partGain: number): void {
    const remainingFraction = 1 - note.startSeconds / melody.durationSeconds;
    const crescendoGain = convertDecibelsToGain(
      -crescendoDecibels * remainingFraction ** 1.5,
    );
    const gain =
      partGain * crescendoGain * (note.isDownbeat ? 1 : OFFBEAT_GAIN);
    const frequency = 440 * 2 ** ((note.midiNumber - 69) / 12);
    for (const mode of timbre.getModes(frequency, Math.sqrt(gain))) {
      if (mode.frequency < MAX_MODE_FREQUENCY) {
        addMode(
          mix,
          { ...mode, amplitude: gain * mode.amplitude },
          note,
          timbre,
        );
      }
    }
  }

  melody.lead.forEach((note) => addNote(note, 1));
  melody.accompaniment.forEach((note) =>
    addNote(note, timbre.accompanimentGain),
  );

  const reverberated = applyReverb(mix, timbre.reverbGain);
  const inputGain = TARGET_RMS / getRms(reverberated);
  const limited = applyLimiter(
    reverberated.map((sample) => sample * inputGain),
    PEAK_CEILING,
  );
  return applyFadeOut(limited, FADE_OUT_SECONDS);
}
