import { formatCount } from '~/domain/textFormat';
import { MINUTE_MS } from '~/domain/zonedTime';

/** Rounds up to a minute and returns "45 min", "16 h 10 min" or "2 days 3 h". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const totalHours = Math.floor(totalMinutes / 60);
  const days = Math.floor(totalHours / 24);
  const hours = totalHours % 24;
  const minutes = totalMinutes % 60;

  return [
    days > 0 && formatCount(days, 'day'),
    hours > 0 && `${hours} h`,
    days === 0 && minutes > 0 && `${minutes} min`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Rounds down to a second and returns "8:36". */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
