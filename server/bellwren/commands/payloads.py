"""Resolves what an assistant asked for into a command payload, at the time of the request."""

import datetime as dt
import math
from dataclasses import dataclass, replace
from typing import Any

from bellwren.alarms.models import AlarmKind
from bellwren.alarms.record import AlarmRecord
from bellwren.alarms.schedule import get_next_date, is_in_past
from bellwren.commands.errors import InvalidArgumentsError, RequestRejectedError
from bellwren.commands.models import CommandPayload

FIRST_HEADSUP_HOUR = 11


@dataclass(frozen=True)
class Weekday:
    number: int


# A timedelta is the offset from today's date on the device.
RequestedDate = dt.date | dt.timedelta | Weekday


@dataclass(frozen=True)
class AlarmRequest:
    """The values of a create or an update. None means that the assistant did not send one."""

    time: dt.time | None = None
    delay_minutes: float | None = None
    date: RequestedDate | None = None
    repeat_days: list[int] | None = None
    kind: AlarmKind | None = None
    label: str | None = None
    enabled: bool | None = None

    def __post_init__(self) -> None:
        has_date = self.date is not None
        if self.delay_minutes and (self.time or has_date or self.repeat_days):
            raise InvalidArgumentsError(
                "delay_minutes cannot be combined with time, date or repeat_days. Send "
                "delay_minutes alone for an alarm relative to now, or omit it."
            )
        if has_date and self.repeat_days:
            raise InvalidArgumentsError(
                "Send date for an alarm that rings once or repeat_days for a weekly alarm, not "
                "both. A weekly alarm starts at its next occurrence."
            )


def build_create_payload(request: AlarmRequest, now: dt.datetime) -> CommandPayload:
    if request.delay_minutes:
        schedule = resolve_delay(request.delay_minutes, now)
    elif request.time:
        schedule = to_time_fields(request.time) | resolve_days(request, request.time, now)
    else:
        raise InvalidArgumentsError(
            'Send time as 24-hour HH:MM, such as "07:30", or delay_minutes greater than 0.'
        )
    default_kind: AlarmKind = "wake" if schedule["hour"] < FIRST_HEADSUP_HOUR else "headsup"
    return schedule | {
        "kind": request.kind or default_kind,
        "label": request.label or "",
        "enabled": True,
    }


def build_update_payload(
    request: AlarmRequest, alarm: AlarmRecord, now: dt.datetime
) -> CommandPayload:
    payload = resolve_schedule_changes(request, alarm, now)
    if payload and has_elapsed(alarm, now):
        payload["enabled"] = True
    if request.enabled is not None:
        payload["enabled"] = request.enabled
    if request.kind is not None:
        payload["kind"] = request.kind
    if request.label is not None:
        payload["label"] = request.label
    if not payload:
        raise InvalidArgumentsError(
            "Nothing would change. Send a new time, delay_minutes, date, repeat_days, kind, "
            "label or enabled."
        )
    return payload


def apply_payload(alarm: AlarmRecord, payload: CommandPayload) -> AlarmRecord:
    return replace(alarm, **to_alarm_values(payload))


def to_alarm_values(payload: CommandPayload) -> dict[str, Any]:
    values = {name: value for name, value in payload.items() if name != "ring_at"}
    if date := payload.get("date"):
        values["date"] = dt.date.fromisoformat(date)
    return values


def has_elapsed(alarm: AlarmRecord, now: dt.datetime) -> bool:
    """Also true for a past one-off alarm that the device has not reported as rung yet."""
    if not alarm.enabled:
        return alarm.inactive_reason == "elapsed"
    return alarm.date is not None and is_in_past(alarm.date, alarm.time, now)


def resolve_schedule_changes(
    request: AlarmRequest, alarm: AlarmRecord, now: dt.datetime
) -> CommandPayload:
    if request.delay_minutes:
        return resolve_delay(request.delay_minutes, now)

    changes = to_time_fields(request.time) if request.time else CommandPayload()
    time = request.time or alarm.time
    if alarm.date is None:
        needs_next_date = request.repeat_days == []
    else:
        needs_next_date = bool(request.time or request.enabled) and is_in_past(
            alarm.date, time, now
        )
    if request.date is not None or request.repeat_days or needs_next_date:
        changes |= resolve_days(request, time, now)
    return changes


def to_time_fields(time: dt.time) -> CommandPayload:
    return {"hour": time.hour, "minute": time.minute}


def resolve_days(request: AlarmRequest, time: dt.time, now: dt.datetime) -> CommandPayload:
    if request.repeat_days:
        return {"date": None, "repeat_days": request.repeat_days}
    date = resolve_date(request.date, time, now)
    if is_in_past(date, time, now):
        raise RequestRejectedError(
            "ring_time_in_past",
            f"{time:%H:%M} on {date} has passed: on the phone it is {now:%H:%M on %A %Y-%m-%d}. "
            "Send a later time or date, or omit date for the next occurrence of the time.",
        )
    return {"date": date.isoformat(), "repeat_days": []}


def resolve_date(date: RequestedDate | None, time: dt.time, now: dt.datetime) -> dt.date:
    match date:
        case None:
            return get_next_date(time, now)
        case Weekday(number):
            return get_next_date(time, now, [number])
        case dt.timedelta():
            return now.date() + date
        case _:
            return date


def resolve_delay(delay_minutes: float, now: dt.datetime) -> CommandPayload:
    epoch_minutes = math.ceil(now.timestamp() / 60 + delay_minutes)
    ring_time = dt.datetime.fromtimestamp(epoch_minutes * 60, now.tzinfo)
    # An alarm stores a wall time and rings at its first instant, which would be too early.
    if ring_time.fold:
        raise InvalidArgumentsError(
            f"delay_minutes ends at {ring_time:%H:%M} after the phone's clock goes back for the "
            f"end of daylight saving, but an alarm would ring at the first {ring_time:%H:%M}. "
            "Send a time or delay_minutes before the change or after the repeated hour."
        )
    return to_time_fields(ring_time.time()) | {
        "date": ring_time.date().isoformat(),
        "repeat_days": [],
        "ring_at": ring_time.isoformat(),
    }
