// Phone speakers reproduce little above 11 kHz, and the instruments have almost no energy there.
export const SAMPLE_RATE = 22_050;

const COMB_DELAYS_SECONDS = [
  0.0253, 0.0269, 0.029, 0.0307, 0.0322, 0.0338, 0.0353, 0.0367,
];
const ALLPASS_DELAYS_SECONDS = [0.0126, 0.01, 0.0077, 0.0051];
const ALLPASS_FEEDBACK = 0.5;
const REVERB_SECONDS = 1;
const REVERB_DAMPING = 0.3;
const LIMITER_ATTACK_SECONDS = 0.03;
const LIMITER_RELEASE_SECONDS = 0.8;

export function getSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function getRms(samples: Float64Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return Math.sqrt(energy / samples.length);
}

function applyCombFilter(
  samples: Float64Array,
  delaySeconds: number,
): Float64Array {
  const delayLine = new Float64Array(getSampleCount(delaySeconds));
  const feedback = convertDecibelsToGain((-60 * delaySeconds) / REVERB_SECONDS);
  let damped = 0;
  return samples.map((sample, index) => {
    const delayed = delayLine[index % delayLine.length] ?? 0;
    damped = delayed + REVERB_DAMPING * (damped - delayed);
    delayLine[index % delayLine.length] = sample + feedback * damped;
    return delayed;
  });
}

function applyAllpassFilter(
  samples: Float64Array,
  delaySeconds: number,
): Float64Array {
  const delayLine = new Float64Array(getSampleCount(delaySeconds));
  return samples.map((sample, index) => {
    const delayed = delayLine[index % delayLine.length] ?? 0;
    const input = sample + ALLPASS_FEEDBACK * delayed;
    delayLine[index % delayLine.length] = input;
    return delayed - ALLPASS_FEEDBACK * input;
  });
}

/** A Schroeder reverberator: parallel comb filters, then allpass filters in series. */
export function applyReverb(
  samples: Float64Array,
  reverbGain: number,
): Float64Array {
  const combs = COMB_DELAYS_SECONDS.map((delaySeconds) =>
    applyCombFilter(samples, delaySeconds),
  );
  const combMix: Float64Array = samples.map(
    (_, index) =>
      combs.reduce((sum, comb) => sum + (comb[index] ?? 0), 0) / combs.length,
  );
  const reverb = ALLPASS_DELAYS_SECONDS.reduce(applyAllpassFilter, combMix);
  return samples.map(
    (sample, index) => sample + reverbGain * (reverb[index] ?? 0),
  );
}

function limitGainRise(gains: Float64Array, riseSeconds: number): Float64Array {
  const maxStep = 1 / getSampleCount(riseSeconds);
  let previousGain = 1;
  return gains.map((gain) => {
    previousGain = Math.min(gain, previousGain + maxStep);
    return previousGain;
  });
}

/** Lowers the gain around each peak above `ceiling`, which avoids the distortion of clipping. */
export function applyLimiter(
  samples: Float64Array,
  ceiling: number,
): Float64Array {
  const maxGains = samples.map((sample) =>
    Math.min(1, ceiling / Math.abs(sample)),
  );
  const attackGains = limitGainRise(
    maxGains.reverse(),
    LIMITER_ATTACK_SECONDS,
  ).reverse();
  const gains = limitGainRise(attackGains, LIMITER_RELEASE_SECONDS);
  return samples.map((sample, index) => sample * (gains[index] ?? 1));
}

export function applyFadeOut(
  samples: Float64Array,
  fadeSeconds: number,
): Float64Array {
  const fadeSampleCount = getSampleCount(fadeSeconds);
  return samples.map(
    (sample, index) =>
      sample * Math.min(1, (samples.length - 1 - index) / fadeSampleCount) ** 2,
  );
}
