"""Parses `time` and `delay_minutes`. An ambiguous value is rejected, never guessed."""

import datetime as dt
import re

from bellwren.commands.errors import InvalidArgumentsError

MAX_DELAY_MINUTES = 366 * 24 * 60

NAMED_TIMES = {"noon": dt.time(12), "midday": dt.time(12), "midnight": dt.time(0)}
TIME_PATTERN = re.compile(
    r"(?P<hour>\d{1,2})(?:[:.h]?(?P<minute>[0-5]\d)(?::00(?:\.0+)?)?)?\s?(?:(?P<period>[ap])\.?m\.?)?"
)
DECIMAL_PATTERN = re.compile(r"\d{1,7}(\.\d+)?")


def parse_time(value: object) -> dt.time:
    text = value.strip().lower() if isinstance(value, str) else ""
    if text in NAMED_TIMES:
        return NAMED_TIMES[text]
    match = TIME_PATTERN.fullmatch(text)
    if match and (match["minute"] or match["period"]):
        hour = to_24_hour(int(match["hour"]), match["period"])
        if hour is not None:
            return dt.time(hour, int(match["minute"] or 0))
    raise InvalidArgumentsError(
        'time must be 24-hour HH:MM in the phone\'s time zone, such as "07:30" or "19:05", '
        "without a date, seconds or UTC offset."
    )


def to_24_hour(hour: int, period: str | None) -> int | None:
    """Return None if `hour` is out of range or contradicts `period`, which is "a" or "p"."""
    if period == "a":
        return hour % 12 if hour <= 12 else None
    if period == "p":
        return hour % 12 + 12 if 1 <= hour <= 23 else None
    return hour if hour <= 23 else None


def parse_delay_minutes(value: object) -> float:
    """Accepts 0, which some models send for an argument that they do not use."""
    if isinstance(value, str) and DECIMAL_PATTERN.fullmatch(value.strip()):
        value = float(value.strip())
    if (
        isinstance(value, int | float)
        and not isinstance(value, bool)
        and 0 <= value <= MAX_DELAY_MINUTES
    ):
        return value
    raise InvalidArgumentsError(
        f"delay_minutes must be a number of minutes from 1 to {MAX_DELAY_MINUTES}, such as 20."
    )
