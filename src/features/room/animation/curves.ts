export function interpolateLinear(
  from: number,
  to: number,
  progress: number,
): number {
  'worklet';
  return from + (to - from) * progress;
}

/** Returns the position of `value` between `start` and `end`, clamped to 0..1. */
export function getProgress(value: number, start: number, end: number): number {
  'worklet';
  return Math.min(1, Math.max(0, (value - start) / (end - start)));
}

export function easeInOut(progress: number): number {
  'worklet';
  return progress * progress * (3 - 2 * progress);
}

/** A parabola: 0 at `progress` 0 and 1, and 1 at 0.5. */
export function getArc(progress: number): number {
  'worklet';
  return 4 * progress * (1 - progress);
}

/** Eases from 0 up to 1 after `start` and back to 0 before `end`, each within `rampSeconds`. */
export function getPulse(
  seconds: number,
  start: number,
  end: number,
  rampSeconds: number,
): number {
  'worklet';
  const rise = getProgress(seconds, start, start + rampSeconds);
  const fall = getProgress(seconds, end, end - rampSeconds);
  return easeInOut(Math.min(rise, fall));
}

export function getSine(seconds: number, periodSeconds: number): number {
  'worklet';
  return Math.sin((2 * Math.PI * seconds) / periodSeconds);
}
