"""Parses `date` and `repeat_days`. An ambiguous value is rejected, never guessed."""

import datetime as dt
import re
from contextlib import suppress

from bellwren.alarms.schedule import ALL_DAYS
from bellwren.commands.errors import InvalidArgumentsError
from bellwren.commands.payloads import RequestedDate, Weekday

MAX_YEAR = 2099

# Indexed by day number.
DAY_NAMES = ("sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday")
DAY_CODES = tuple(name[:3] for name in DAY_NAMES)
DAYS_FROM_MONDAY = (1, 2, 3, 4, 5, 6, 0)

# Every prefix of two or more letters: "th", "thu", "thurs", "thursday".
DAYS_BY_NAME = {
    name[:length]: day for day, name in enumerate(DAY_NAMES) for length in range(2, len(name) + 1)
}
EVERY_DAY_WORDS = ("all", "daily", "day", "days", "everyday")
DAY_GROUPS = {
    "weekday": [1, 2, 3, 4, 5],
    "weekend": [0, 6],
    **{word: list(ALL_DAYS) for word in EVERY_DAY_WORDS},
}
RELATIVE_DATES = {"today": dt.timedelta(0), "tomorrow": dt.timedelta(days=1)}

DATE_PATTERN = re.compile(r"(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})")
RANGE_SEPARATOR = re.compile(r"\.?(?: ?[-\u2010-\u2015] ?| (?:to|through) )")
# Other punctuation stays in the term, so that "mon..fri" is rejected and not read as two days.
LIST_ITEM = re.compile(r"""[^ ,;/&+"'()\[\]]+""")
FILLER_WORDS = {"and", "every", "on"}


def parse_date(value: object) -> RequestedDate:
    text = value.strip().lower() if isinstance(value, str) else ""
    if text in RELATIVE_DATES:
        return RELATIVE_DATES[text]
    if text in DAYS_BY_NAME:
        return Weekday(DAYS_BY_NAME[text])
    if (match := DATE_PATTERN.fullmatch(text)) and int(match[1]) <= MAX_YEAR:
        with suppress(ValueError):
            return dt.date(*map(int, match.groups()))
    raise InvalidArgumentsError(
        f'date must be an existing date up to {MAX_YEAR} as YYYY-MM-DD, or "today" or "tomorrow". '
        "device_time in this result has the phone's date."
    )


def parse_repeat_days(value: object) -> list[int]:
    items = value if isinstance(value, list) else [value]
    day_lists = [expand_days(term) for item in items for term in split_terms(item)]
    if not all(day_lists):
        raise InvalidArgumentsError(
            "repeat_days must be a list of day names (mon, tue, wed, thu, fri, sat, sun), such as "
            '["mon", "wed"]. Alarms can only repeat every week.'
        )
    return sorted({day for days in day_lists for day in days})


def split_terms(item: object) -> list[str]:
    """Split "Mon to Wed and Friday" into "mon-wed" and "friday". Returns at least one term."""
    text = " ".join(item.lower().split()) if isinstance(item, str) else ""
    words = LIST_ITEM.findall(RANGE_SEPARATOR.sub("-", text))
    terms = [word.removesuffix(".") for word in words if word not in FILLER_WORDS]
    # "all weekdays" and "weekend days" do not mean every day.
    specific_terms = [term for term in terms if term not in EVERY_DAY_WORDS]
    return specific_terms or terms or [text]


def expand_days(term: str) -> list[int]:
    """Return the days of a name, a range or a group, or no days for an unknown `term`."""
    singular_term = term.removesuffix("s")
    if singular_term in DAY_GROUPS:
        return DAY_GROUPS[singular_term]
    first_name, separator, last_name = singular_term.partition("-")
    first_day = DAYS_BY_NAME.get(first_name)
    last_day = DAYS_BY_NAME.get(last_name) if separator else first_day
    if first_day is None or last_day is None:
        return []
    return [(first_day + offset) % 7 for offset in range((last_day - first_day) % 7 + 1)]
