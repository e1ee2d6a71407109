"""The sentences in tool results. They never contain a label, which could read as an instruction."""

import datetime as dt

from bellwren.alarms.models import FailReason, InactiveReason
from bellwren.alarms.record import AlarmRecord
from bellwren.commands.models import CommandOperation
from bellwren.commands.payloads import has_elapsed
from bellwren.commands.queries import TrackedAlarm
from bellwren.connector.tools.day_arguments import DAY_GROUPS, DAY_NAMES, DAYS_FROM_MONDAY

COMPLETION_HINT = (
    "Opening Bellwren on the phone completes it, and get_alarm_status reports the outcome."
)
LIST_MESSAGE = "These are the alarms that this assistant created. No others are visible to it."
EMPTY_LIST_MESSAGE = "This assistant has no alarms. Alarms that others created are not visible."
PENDING_LIST_MESSAGE = (
    f"{LIST_MESSAGE} A pending alarm has a request that is waiting for the phone and is not in "
    "effect yet; get_alarm_status has the details."
)

FAILURE_CAUSES: dict[FailReason, str] = {
    "limit_reached": "the phone has reached its limit of {limit}active alarms. "
    "Cancelling or turning off another alarm makes room.",
    "not_found": "the alarm is no longer on the phone. create_alarm sets a new one.",
    "permission_denied": "alarms are turned off for Bellwren on the phone. "
    "The user can allow them by opening Bellwren and tapping Open Settings.",
    "device_unreachable": "the phone did not confirm it within 24 hours. "
    "The Bellwren app shows which alarms are set.",
    "ring_time_in_past": "its time had passed when the request reached the phone.",
    "scheduler_error": "the phone's alarm system reported an error. Trying again may work.",
}
FAILED_OPERATIONS: dict[CommandOperation, str] = {
    "create": "The alarm is not set",
    "update": "The change was not applied",
    "cancel": "The alarm was not cancelled",
}
INACTIVE_STATES: dict[InactiveReason, str] = {
    "disabled": "is turned off and will not ring. update_alarm with enabled: true turns it on.",
    "elapsed": "is past its time and off. update_alarm with a new time turns it on.",
    "deleted": "is cancelled and will not ring.",
}


def describe_schedule(alarm: AlarmRecord) -> str:
    time = f"{alarm.time:%H:%M}"
    if alarm.date:
        return f"{time} on {alarm.date:%A %Y-%m-%d}"
    for group_name in ("day", "weekday"):
        if alarm.repeat_days == DAY_GROUPS[group_name]:
            return f"{time} every {group_name}"
    day_names = [DAY_NAMES[day].title() for day in DAYS_FROM_MONDAY if day in alarm.repeat_days]
    return f"{time} every {', '.join(day_names)}"


def describe_failure(op: CommandOperation, reason: FailReason, alarm_limit: int | None) -> str:
    limit = "" if alarm_limit is None else f"{alarm_limit} "
    return f"{FAILED_OPERATIONS[op]}: {FAILURE_CAUSES[reason].format(limit=limit)}"


def describe_state(alarm: AlarmRecord, now: dt.datetime, alarm_limit: int | None = None) -> str:
    schedule = describe_schedule(alarm)
    match alarm.status:
        case "set" if has_elapsed(alarm, now):
            return f"The alarm was set for {schedule}, which has passed."
        case "set":
            return f"The alarm is set on the phone for {schedule}."
        case "pending":
            return f"The alarm for {schedule} is not set yet: it is waiting for the phone."
        case "failed":
            return describe_failure("create", alarm.fail_reason or "scheduler_error", alarm_limit)
        case "cancelled":
            state = INACTIVE_STATES[alarm.inactive_reason or "disabled"]
            return f"The alarm for {schedule} {state}"


def describe_unchanged_state(alarm: AlarmRecord) -> str:
    if alarm.status == "set":
        return f"The alarm is unchanged and still set for {describe_schedule(alarm)}."
    if alarm.fail_reason == "device_unreachable":
        return "The phone never confirmed the alarm, so it may or may not ring."
    return "The alarm is not set."


def describe_pending_request(alarm: TrackedAlarm) -> str:
    requested_schedule = describe_schedule(alarm.get_requested_alarm())
    if alarm.unconfirmed_commands[-1].op == "cancel":
        request = "The cancellation is waiting for the phone, so the alarm may still ring."
    elif alarm.stored.enabled and not alarm.get_requested_alarm().enabled:
        request = "Turning the alarm off is waiting for the phone, so it may still ring."
    elif alarm.stored.status == "pending":
        request = f"The alarm for {requested_schedule} is not set yet: it is waiting for the phone."
    else:
        request = f"The change is waiting for the phone. {describe_unchanged_state(alarm.stored)}"
    return f"{request} {COMPLETION_HINT}"


def describe_list(alarms: list[AlarmRecord]) -> str:
    if any(alarm.status == "pending" for alarm in alarms):
        return PENDING_LIST_MESSAGE
    return LIST_MESSAGE if alarms else EMPTY_LIST_MESSAGE
