import type { AlarmSchedule } from '~/domain/alarm';
import type { AlarmProposal, AlternativeReading } from '~/domain/parser/types';

type ReadingPair = { current: AlarmSchedule; other: AlarmSchedule };

/** Returns null if `field` was not ambiguous, or the user replaced both readings. */
function findReadingPair(
  proposal: AlarmProposal,
  field: AlternativeReading['field'],
  isCurrent: (schedule: AlarmSchedule) => boolean,
): ReadingPair | null {
  const alternative = proposal.alternatives.find(
    (reading) => reading.field === field,
  )?.schedule;
  if (!alternative) return null;
  if (isCurrent(proposal)) return { current: proposal, other: alternative };
  return isCurrent(alternative)
    ? { current: alternative, other: proposal }
    : null;
}

/** Returns `schedule` in the other half of the day, if the parser had to choose one. */
export function findOtherMeridiem(
  proposal: AlarmProposal,
  schedule: AlarmSchedule,
): AlarmSchedule | null {
  const pair = findReadingPair(
    proposal,
    'meridiem',
    ({ hour, minute }) => hour === schedule.hour && minute === schedule.minute,
  );
  if (!pair) return null;
  const hasParsedDays =
    schedule.date === pair.current.date &&
    schedule.repeatDays.join() === pair.current.repeatDays.join();
  const { date, repeatDays } = hasParsedDays ? pair.other : schedule;
  return { hour: pair.other.hour, minute: pair.other.minute, date, repeatDays };
}

/** Returns the other reading of "next Friday", or of "tomorrow" said after midnight. */
export function findOtherDate(
  proposal: AlarmProposal,
  schedule: AlarmSchedule,
): string | null {
  return (
    findReadingPair(proposal, 'day', ({ date }) => date === schedule.date)
      ?.other.date ?? null
  );
}
