import type { Clock } from '~/services/clock';

export type FakeClock = Clock & {
  /** Takes an ISO 8601 time with an offset. */
  setTime(time: string): void;
  advanceBy(durationMs: number): void;
  setTimeZone(timeZone: string): void;
  set24HourFormat(is24Hour: boolean): void;
};

/** Starts on Wednesday 2027-01-13 at 14:20 in New York, and advances only when told to. */
export function createFakeClock(): FakeClock {
  let instant = Date.parse('2027-01-13T14:20:00-05:00');
  let timeZone = 'America/New_York';
  let is24Hour = false;

  return {
    getNow: () => ({ instant, timeZone }),
    uses24HourFormat: () => is24Hour,
    setTime(time) {
      instant = Date.parse(time);
    },
    advanceBy(durationMs) {
      instant += durationMs;
    },
    setTimeZone(newTimeZone) {
      timeZone = newTimeZone;
    },
    set24HourFormat(newIs24Hour) {
      is24Hour = newIs24Hour;
    },
  };
}
