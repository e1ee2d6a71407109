"""Validates tool arguments. Each error says what to send instead."""

import re
from collections.abc import Callable, Collection, Mapping
from contextlib import suppress
from typing import Any
from uuid import UUID

from bellwren.alarms.models import MAX_LABEL_LENGTH, AlarmKind
from bellwren.commands.errors import AlarmNotFoundError, InvalidArgumentsError
from bellwren.commands.payloads import AlarmRequest
from bellwren.connector.tools.day_arguments import parse_date, parse_repeat_days
from bellwren.connector.tools.time_arguments import parse_delay_minutes, parse_time

Arguments = Mapping[str, object]

MAX_QUOTED_NAME_LENGTH = 40

KINDS_BY_LETTERS: dict[str, AlarmKind] = {
    "wake": "wake",
    "wakeup": "wake",
    "leave": "leave",
    "leaving": "leave",
    "headsup": "headsup",
    "reminder": "headsup",
}
BOOLEANS_BY_TEXT = {"true": True, "false": False}
CONTROL_OR_SURROGATE = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff]")


def parse_kind(value: object) -> AlarmKind:
    letters = re.sub(r"[\s_-]", "", value.lower()) if isinstance(value, str) else ""
    if letters not in KINDS_BY_LETTERS:
        raise InvalidArgumentsError('kind must be "wake", "leave" or "headsup", or be omitted.')
    return KINDS_BY_LETTERS[letters]


def parse_label(value: object) -> str:
    if not isinstance(value, str) or CONTROL_OR_SURROGATE.search(value):
        raise InvalidArgumentsError("label must be one line of text without control characters.")
    # The device collapses whitespace too, and identical creates are compared by label.
    label = " ".join(value.replace("\ufeff", " ").split())
    if len(label) > MAX_LABEL_LENGTH:
        raise InvalidArgumentsError(
            f"label must have at most {MAX_LABEL_LENGTH} characters, got {len(label)}."
        )
    return label


def parse_enabled(value: object) -> bool:
    enabled = BOOLEANS_BY_TEXT.get(value.strip().lower()) if isinstance(value, str) else value
    if not isinstance(enabled, bool):
        raise InvalidArgumentsError("enabled must be true or false.")
    return enabled


PARSERS_BY_NAME: dict[str, Callable[[object], Any]] = {
    "time": parse_time,
    "delay_minutes": parse_delay_minutes,
    "date": parse_date,
    "repeat_days": parse_repeat_days,
    "kind": parse_kind,
    "label": parse_label,
    "enabled": parse_enabled,
}


def is_omitted(name: str, value: object) -> bool:
    """Models send null or "" for arguments that they do not use. An empty label clears it."""
    return value is None or (value == "" and name != "label")


def check_argument_names(arguments: Arguments, accepted_names: Collection[str]) -> None:
    for name, value in arguments.items():
        if name not in accepted_names and not is_omitted(name, value):
            raise InvalidArgumentsError(
                f"{name[:MAX_QUOTED_NAME_LENGTH]!a} is not an argument of this tool, "
                f"which takes {', '.join(accepted_names)}."
            )


def parse_alarm_request(arguments: Arguments, accepted_names: Collection[str]) -> AlarmRequest:
    # Ignoring a misnamed argument such as "days" would set a different alarm than requested.
    check_argument_names(arguments, accepted_names)
    values = {
        name: parse_value(arguments[name])
        for name, parse_value in PARSERS_BY_NAME.items()
        if not is_omitted(name, arguments.get(name))
    }
    return AlarmRequest(**values)


def parse_alarm_id(arguments: Arguments) -> UUID:
    value = arguments.get("alarm_id")
    if not isinstance(value, str) or not value:
        raise InvalidArgumentsError(
            "alarm_id must be the id string that create_alarm or list_alarms returned."
        )
    with suppress(ValueError):
        return UUID(value.strip())
    raise AlarmNotFoundError
