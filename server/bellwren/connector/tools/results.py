"""Builds the `structuredContent` of tool results."""

import datetime as dt
import math
from dataclasses import replace
from typing import Any

from bellwren.alarms.models import AlarmStatus, FailReason
from bellwren.alarms.record import AlarmRecord, to_failed
from bellwren.alarms.schedule import get_next_ring_time
from bellwren.commands.errors import RequestRejectedError
from bellwren.commands.queries import CommandOutcome, TrackedAlarm
from bellwren.connector.tools import messages
from bellwren.connector.tools.day_arguments import DAY_CODES, DAYS_FROM_MONDAY

Result = dict[str, Any]


def get_ring_time(alarm: AlarmRecord, now: dt.datetime) -> dt.datetime | None:
    if not alarm.enabled or alarm.status not in ("pending", "set"):
        return None
    return get_next_ring_time(alarm.time, alarm.date, alarm.repeat_days, now)


def serialize_alarm(alarm: AlarmRecord, ring_time: dt.datetime | None) -> Result:
    return {
        "id": str(alarm.id),
        "time": alarm.time.isoformat("minutes"),
        "date": alarm.date.isoformat() if alarm.date else None,
        "repeat_days": [DAY_CODES[day] for day in DAYS_FROM_MONDAY if day in alarm.repeat_days],
        "kind": alarm.kind,
        "label": alarm.label,
        "enabled": alarm.enabled,
        "status": alarm.status,
        "next_ring_at": ring_time.isoformat() if ring_time else None,
        "inactive_reason": alarm.inactive_reason,
    }


def get_visible_alarm(alarm: TrackedAlarm) -> AlarmRecord:
    """Return the confirmed state, or the requested values while a command is unconfirmed."""
    if not alarm.unconfirmed_commands:
        return alarm.stored
    return replace(alarm.get_requested_alarm(), status="pending", inactive_reason=None)


def build_result(
    status: AlarmStatus,
    message: str,
    reason: FailReason | None,
    alarm: AlarmRecord,
    now: dt.datetime,
) -> Result:
    serialized_alarm = serialize_alarm(alarm, get_ring_time(alarm, now))
    return {"status": status, "message": message, "reason": reason, "alarm": serialized_alarm}


def build_rejection_result(error: RequestRejectedError) -> Result:
    return {"status": "failed", "message": str(error), "reason": error.reason, "alarm": None}


def build_command_result(outcome: CommandOutcome, now: dt.datetime) -> Result:
    """Report how a command ended. A failed update or cancel leaves `alarm.status` as it was."""
    reason, alarm = outcome.fail_reason, outcome.alarm
    if reason is None or (outcome.op == "cancel" and alarm.is_deleted):
        return build_status_result(TrackedAlarm(alarm), now)
    message = messages.describe_failure(outcome.op, reason, outcome.alarm_limit)
    if alarm.status == "pending":
        alarm = to_failed(alarm, reason)
    elif outcome.op != "create" and not alarm.is_deleted:
        message += f" {messages.describe_unchanged_state(alarm)}"
    return build_result("failed", message, reason, alarm, now)


def build_status_result(
    alarm: TrackedAlarm, now: dt.datetime, latest_outcome: CommandOutcome | None = None
) -> Result:
    """Report the alarm's current state, with the reason if its latest update or cancel failed."""
    if alarm.unconfirmed_commands:
        message = messages.describe_pending_request(alarm)
        return build_result("pending", message, None, get_visible_alarm(alarm), now)

    stored = alarm.stored
    alarm_limit = latest_outcome.alarm_limit if latest_outcome else None
    message = messages.describe_state(stored, now, alarm_limit)
    reason = stored.fail_reason
    is_latest_relevant = reason is None and not stored.is_deleted
    if is_latest_relevant and latest_outcome and latest_outcome.op != "create":
        reason = latest_outcome.fail_reason
        if reason:
            message = (
                f"{messages.describe_failure(latest_outcome.op, reason, alarm_limit)} {message}"
            )
    return build_result(stored.status, message, reason, stored, now)


def build_list_result(tracked_alarms: list[TrackedAlarm], now: dt.datetime) -> Result:
    alarms = [get_visible_alarm(alarm) for alarm in tracked_alarms]
    entries = [(alarm, get_ring_time(alarm, now)) for alarm in alarms]
    entries.sort(key=lambda entry: entry[1].timestamp() if entry[1] else math.inf)
    return {
        "message": messages.describe_list(alarms),
        "reason": None,
        "alarms": [serialize_alarm(alarm, ring_time) for alarm, ring_time in entries],
    }
