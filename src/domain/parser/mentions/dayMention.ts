import type { Span } from '../tokens/token';

export const MAX_YEARS_AHEAD = 100;

/** One day, as the user named it. */
export type SingleDay = {
  type: 'date' | 'today' | 'tomorrow' | 'weekday';
  /** The first one on which the time is still ahead applies. Empty for an invalid date. */
  candidateDates: Date[];
  /** The other reading of "next Friday" or "3/4". */
  alternativeDate?: Date;
};

export type DayMention = SingleDay & Span;

export function getDateAfter(now: Date, dayCount: number): Date {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayCount);
}
