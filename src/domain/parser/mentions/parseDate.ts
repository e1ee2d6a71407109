import { Chrono, type Parser, strict } from 'chrono-node/en';

import { getDateAfter, MAX_YEARS_AHEAD } from './dayMention';

const LEAP_CYCLE_YEARS = 4;

/** One example of each format that `parseDate` receives. */
const FORMAT_EXAMPLES = ['25 march 2030', '3/25/2030', '2030/3/25'];

function supportsDateFormat(parser: Parser): boolean {
  const chrono = new Chrono({ parsers: [parser], refiners: [] });
  return FORMAT_EXAMPLES.some((text) => chrono.parse(text)[0]?.text === text);
}

// chrono-node's time parsers and its refiners would take most of a request's parse time.
const dateChrono = new Chrono({
  parsers: strict.parsers.filter(supportsDateFormat),
  refiners: [],
});

/** Returns the date, or an empty array if `text` is not a valid date. */
export function parseDate(text: string, now: Date): Date[] {
  const [result] = dateChrono.parse(text, now);
  if (result?.text !== text) return [];
  const date = getDateAfter(result.date(), 0);
  // "30 february" overflows into March.
  const isValid =
    date.getDate() === result.start.get('day') &&
    date.getFullYear() <= now.getFullYear() + MAX_YEARS_AHEAD;
  return isValid ? [date] : [];
}

/** Returns the occurrences of a date without a year, up to the first one after today. */
export function parseUpcomingDates(
  formatDate: (year: number) => string,
  now: Date,
): Date[] {
  const dates: Date[] = [];
  for (
    let offset = 0;
    offset <= LEAP_CYCLE_YEARS && !dates.some((date) => date > now);
    offset += 1
  ) {
    dates.push(...parseDate(formatDate(now.getFullYear() + offset), now));
  }
  return dates;
}
