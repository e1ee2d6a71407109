import { readFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';

import {
  ALARM_MELODIES,
  INSTRUMENTS,
  PREVIEW_MELODIES,
} from '~/domain/melodies/melodies';

import {
  getRms,
  getSampleCount,
  SAMPLE_RATE,
} from '../../scripts/sounds/effects';

function readSound(name) {
  const file = new WaveFile(
    readFileSync(path.join(__dirname, `../../assets/sounds/${name}.wav`)),
  );
  return {
    format: file.fmt,
    samples: file.getSamples().map((sample) => sample / 32_768),
  };
}

function getPeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function getDecibels(samples, startSeconds, endSeconds) {
  return (
    20 *
    Math.log10(
      getRms(
        samples.subarray(
          getSampleCount(startSeconds),
          getSampleCount(endSeconds),
        ),
      ),
    )
  );
}

function getPitchMagnitude(samples, startSeconds, midiNumber) {
  const phaseStep =
    (2 * Math.PI * 440 * 2 ** ((midiNumber - 69) / 12)) / SAMPLE_RATE;
  const segment = samples.subarray(
    getSampleCount(startSeconds),
    getSampleCount(startSeconds + 0.15),
  );
  const correlate = (wave) =>
    segment.reduce(
      (sum, sample, index) => sum + sample * wave(phaseStep * index),
      0,
    );
  return Math.hypot(correlate(Math.cos), correlate(Math.sin));
}

function findMissingNotes(samples, notes) {
  return notes.filter(({ startSeconds, midiNumber }) => {
    const [flat, exact, sharp] = [-1, 0, 1].map((offset) =>
      getPitchMagnitude(samples, startSeconds, midiNumber + offset),
    );
    return exact <= 2 * Math.max(flat, sharp);
  });
}

describe.each(
  INSTRUMENTS.flatMap((instrument) => [
    [instrument, ALARM_MELODIES[instrument]],
    [`${instrument}_preview`, PREVIEW_MELODIES[instrument]],
  ]),
)('%s.wav', (name, melody) => {
  const { format, samples } = readSound(name);

  it('is mono 16-bit PCM', () => {
    expect(format).toMatchObject({
      audioFormat: 1,
      numChannels: 1,
      bitsPerSample: 16,
      sampleRate: SAMPLE_RATE,
    });
  });

  it('has the duration of its melody', () => {
    expect(samples.length / SAMPLE_RATE).toBeCloseTo(melody.durationSeconds, 3);
  });

  it('has the pitch of each lead note at its startSeconds', () => {
    expect(findMissingNotes(samples, melody.lead)).toEqual([]);
  });

  it('peaks between -6 and -1 dBFS', () => {
    expect(getPeak(samples)).toBeGreaterThan(0.5);
    expect(getPeak(samples)).toBeLessThan(0.89);
  });
});

describe.each(INSTRUMENTS)('%s alarm sound', (instrument) => {
  const { samples } = readSound(instrument);

  it('lasts 25 to 29 seconds', () => {
    expect(samples.length / SAMPLE_RATE).toBeGreaterThanOrEqual(25);
    expect(samples.length / SAMPLE_RATE).toBeLessThanOrEqual(29);
  });

  it.each([6, 12, 18])(
    'is louder in the 6 seconds after second %i than before',
    (second) => {
      expect(getDecibels(samples, second, second + 6)).toBeGreaterThan(
        getDecibels(samples, second - 6, second),
      );
    },
  );

  it('rises by at least 6 dB', () => {
    expect(
      getDecibels(samples, 18, 24) - getDecibels(samples, 0, 6),
    ).toBeGreaterThan(6);
  });

  it('is silent on both sides of the loop point', () => {
    expect(getPeak(samples.subarray(-getSampleCount(0.01)))).toBeLessThan(
      0.001,
    );
    expect(samples[0]).toBe(0);
  });

  it('has a preview within 3 dB of its full level', () => {
    const preview = readSound(`${instrument}_preview`).samples;

    expect(
      Math.abs(getDecibels(preview, 0, 3) - getDecibels(samples, 18, 24)),
    ).toBeLessThan(3);
  });
});
