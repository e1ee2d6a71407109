import type { Instrument } from '~/domain/melodies/melodies';

/** One exponentially decaying sinusoid of a struck body. */
export type Mode = {
  frequency: number;
  amplitude: number;
  /** The time constant of the decay. */
  decaySeconds: number;
};

export type Timbre = {
  /** `velocity`, from 0 to 1, changes the spectrum: a harder strike is brighter. */
  getModes: (frequency: number, velocity: number) => Mode[];
  attackSeconds: number;
  /** The time constant of the damping after the end of the note. */
  releaseSeconds: number;
  accompanimentGain: number;
  reverbGain: number;
};

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Approximates impact noise with short modes at inharmonic frequencies. */
function getImpactModes(
  minFrequency: number,
  maxFrequency: number,
  amplitude: number,
  decaySeconds: number,
): Mode[] {
  return Array.from({ length: 24 }, (_, index) => {
    const position = (index * GOLDEN_RATIO) % 1;
    return {
      frequency: minFrequency * (maxFrequency / minFrequency) ** position,
      amplitude: amplitude * (-1) ** index * (1 - 0.7 * position),
      decaySeconds: decaySeconds * (1 - 0.7 * position),
    };
  });
}

// The detuned strings of one key produce the beating and the two-stage decay of a piano.
const PIANO_STRINGS = [
  { detuneCents: 0, gain: 0.62, decayRatio: 0.22 },
  { detuneCents: 0.9, gain: 0.24, decayRatio: 1 },
  { detuneCents: -0.6, gain: 0.14, decayRatio: 1.3 },
];
const PIANO_PARTIAL_COUNT = 28;
const HAMMER_POSITION = 0.118;

function getPianoModes(frequency: number, velocity: number): Mode[] {
  const inharmonicity = 0.00032 * (frequency / 262) ** 1.35;
  const hammerCutoff = (700 + 1900 * velocity) * (frequency / 523) ** 0.3;
  const modes = getImpactModes(90, 1800, 0.03 * velocity, 0.045);

  for (let partial = 1; partial <= PIANO_PARTIAL_COUNT; partial++) {
    const stretch = Math.sqrt(
      (1 + inharmonicity * partial ** 2) / (1 + inharmonicity),
    );
    const partialFrequency = frequency * partial * stretch;
    const strikeGain =
      Math.sin(Math.PI * partial * HAMMER_POSITION) / partial ** 1.25;
    const hammerGain = 1 / (1 + (partialFrequency / hammerCutoff) ** 2.4);
    const decaySeconds =
      1 / (0.22 + partialFrequency / 1700 + (partialFrequency / 4200) ** 2);
    for (const { detuneCents, gain, decayRatio } of PIANO_STRINGS) {
      modes.push({
        frequency: partialFrequency * 2 ** (detuneCents / 1200),
        amplitude: 2.4 * gain * strikeGain * hammerGain,
        decaySeconds: decaySeconds * decayRatio,
      });
    }
  }
  return modes;
}

// A bar is undercut to tune its modes to 1:4:10, and its resonator reinforces the fundamental.
function getMarimbaModes(frequency: number, velocity: number): Mode[] {
  const decaySeconds = 0.3 * (440 / frequency) ** 0.7;
  return [
    { frequency, amplitude: 1, decaySeconds },
    {
      frequency: frequency * 3.99,
      amplitude: 0.55 * velocity,
      decaySeconds: decaySeconds / 4,
    },
    {
      frequency: frequency * 9.9,
      amplitude: 0.2 * velocity ** 2,
      decaySeconds: decaySeconds / 12,
    },
    ...getImpactModes(500, 3800, 0.04 * velocity, 0.008),
  ];
}

// A hand chime is a tuning fork on a resonant tube: a pure tone and a short mode at 6.27 times it.
function getChimeModes(frequency: number, velocity: number): Mode[] {
  const decaySeconds = 1.3 * (880 / frequency) ** 0.5;
  return [
    { frequency, amplitude: 1, decaySeconds },
    { frequency: frequency + 3.2, amplitude: 0.12, decaySeconds },
    {
      frequency: frequency * 2,
      amplitude: 0.1 * velocity,
      decaySeconds: decaySeconds / 2,
    },
    {
      frequency: frequency * 3,
      amplitude: 0.14 * velocity,
      decaySeconds: decaySeconds / 3,
    },
    {
      frequency: frequency * 6.27,
      amplitude: 0.2 * velocity,
      decaySeconds: 0.07,
    },
    ...getImpactModes(1200, 5000, 0.02 * velocity, 0.006),
  ];
}

export const TIMBRES: Record<Instrument, Timbre> = {
  piano: {
    getModes: getPianoModes,
    attackSeconds: 0.003,
    releaseSeconds: 0.14,
    accompanimentGain: 0.42,
    reverbGain: 0.3,
  },
  marimba: {
    getModes: getMarimbaModes,
    attackSeconds: 0.002,
    releaseSeconds: Infinity,
    accompanimentGain: 0.5,
    reverbGain: 0.22,
  },
  chime: {
    getModes: getChimeModes,
    attackSeconds: 0.003,
    releaseSeconds: 0.7,
    accompanimentGain: 0.4,
    reverbGain: 0.16,
  },
};
