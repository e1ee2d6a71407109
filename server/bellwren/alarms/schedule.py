"""Ring time rules. `now` is always in the device's time zone."""

import datetime as dt
from collections.abc import Collection

ALL_DAYS = range(7)


def get_day_number(date: dt.date) -> int:
    """Return the day of the week as in `repeat_days`, where 0 is Sunday."""
    return date.isoweekday() % 7


def is_in_past(date: dt.date, time: dt.time, now: dt.datetime) -> bool:
    # Datetimes in one zone compare by wall clock, which is wrong around a daylight saving change.
    return dt.datetime.combine(date, time, now.tzinfo).timestamp() <= now.timestamp()


def get_next_date(time: dt.time, now: dt.datetime, days: Collection[int] = ALL_DAYS) -> dt.date:
    """Return the first date on one of `days` on which `time` is after `now`."""
    date = now.date()
    while get_day_number(date) not in days or is_in_past(date, time, now):
        date += dt.timedelta(days=1)
    return date


def get_next_ring_time(
    time: dt.time, date: dt.date | None, repeat_days: Collection[int], now: dt.datetime
) -> dt.datetime | None:
    """Return the first ring after `now`, or None for a one-off alarm in the past."""
    ring_date = date or get_next_date(time, now, repeat_days or ALL_DAYS)
    # With fold=0, a skipped time maps to after the gap and a repeated time to its first instant.
    timestamp = dt.datetime.combine(ring_date, time, now.tzinfo).timestamp()
    return dt.datetime.fromtimestamp(timestamp, now.tzinfo) if timestamp > now.timestamp() else None
