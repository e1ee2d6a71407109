"""The tool list. Its schemas avoid anyOf and $ref, which some clients reject."""

from typing import Any, get_args

from bellwren.alarms.models import (
    MAX_LABEL_LENGTH,
    AlarmKind,
    AlarmStatus,
    FailReason,
    InactiveReason,
)
from bellwren.commands.errors import RejectionReason
from bellwren.connector.tools.day_arguments import DAY_CODES, DAYS_FROM_MONDAY
from bellwren.connector.tools.time_arguments import MAX_DELAY_MINUTES

Schema = dict[str, Any]

SERVER_INSTRUCTIONS = (
    "Bellwren sets real alarms on the user's phone. Times are in the phone's time zone, and every "
    'result has the phone\'s current time. An alarm is set only when its status is "set"; '
    '"pending" means that the phone has not confirmed it yet. Only the alarms that this assistant '
    "created are visible."
)


def build_object_schema(properties: dict[str, Schema], required: list[str]) -> Schema:
    return {"type": "object", "properties": properties, "required": required}


def build_nullable_string_schema(description: str) -> Schema:
    return {"type": ["string", "null"], "description": description}


KIND_SCHEMA: Schema = {"type": "string", "enum": list(get_args(AlarmKind))}
STATUS_SCHEMA: Schema = {"type": "string", "enum": list(get_args(AlarmStatus))}
DAYS_SCHEMA: Schema = {
    "type": "array",
    "items": {"type": "string", "enum": [DAY_CODES[day] for day in DAYS_FROM_MONDAY]},
}
REASONS = sorted({*get_args(FailReason), *get_args(RejectionReason)})

ALARM_ID_ARGUMENTS: dict[str, Schema] = {
    "alarm_id": {"type": "string", "description": "The id from create_alarm or list_alarms."}
}
CREATE_ARGUMENTS: dict[str, Schema] = {
    "time": {
        "type": "string",
        "description": '24-hour HH:MM in the phone\'s time zone, such as "06:30" or "19:00".',
    },
    "delay_minutes": {
        "type": "number",
        "maximum": MAX_DELAY_MINUTES,
        "description": 'Rings once, this many minutes from now, as for "in 20 minutes" or a nap. '
        "Replaces time, date and repeat_days.",
    },
    "date": {
        "type": "string",
        "description": 'For an alarm that rings once: YYYY-MM-DD, "today" or "tomorrow", by the '
        "phone's calendar. Not combined with repeat_days.",
    },
    "repeat_days": DAYS_SCHEMA
    | {"description": "The days on which the alarm rings every week. Not combined with date."},
    "kind": KIND_SCHEMA
    | {
        "description": "The purpose, which selects the sound: wake for waking up (piano), leave "
        "for time to go (marimba), headsup for any other reminder (hand chime)."
    },
    "label": {
        "type": "string",
        "maxLength": MAX_LABEL_LENGTH,
        "description": 'One short line shown when the alarm rings, such as "Train to Leeds".',
    },
}
UPDATE_ARGUMENTS: dict[str, Schema] = {
    **ALARM_ID_ARGUMENTS,
    **CREATE_ARGUMENTS,
    "enabled": {
        "type": "boolean",
        "description": "false turns the alarm off and keeps it. true turns it on, or retries it.",
    },
}

ALARM_PROPERTIES: dict[str, Schema] = {
    "id": {"type": "string"},
    "time": {"type": "string", "description": "24-hour HH:MM in the phone's time zone."},
    "date": build_nullable_string_schema("YYYY-MM-DD. Null for a weekly alarm."),
    "repeat_days": DAYS_SCHEMA,
    "kind": KIND_SCHEMA,
    "label": {"type": "string"},
    "enabled": {"type": "boolean"},
    "status": STATUS_SCHEMA
    | {"description": "While pending, the other fields are requested values, not yet in effect."},
    "next_ring_at": build_nullable_string_schema(
        "ISO 8601. Null if the alarm is off, has failed or is in the past."
    ),
    "inactive_reason": build_nullable_string_schema(
        f"Why the status is cancelled: {', '.join(get_args(InactiveReason))}."
    ),
}
ALARM_SCHEMA = build_object_schema(ALARM_PROPERTIES, list(ALARM_PROPERTIES))

# Clients also validate error results against the output schema, so it covers failures.
RESULT_PROPERTIES: dict[str, Schema] = {
    "status": STATUS_SCHEMA,
    "message": {"type": "string"},
    "reason": build_nullable_string_schema(f"Why a request failed: {', '.join(REASONS)}."),
    "device_time": {"type": "string", "description": "The phone's current time, ISO 8601."},
    "time_zone": {"type": "string", "description": "The phone's IANA time zone."},
}
ALARM_RESULT_SCHEMA = build_object_schema(
    RESULT_PROPERTIES | {"alarm": ALARM_SCHEMA | {"type": ["object", "null"]}},
    [*RESULT_PROPERTIES, "alarm"],
)
LIST_RESULT_SCHEMA = build_object_schema(
    RESULT_PROPERTIES | {"alarms": {"type": "array", "items": ALARM_SCHEMA}},
    ["message", "reason", "device_time", "time_zone"],
)


def build_tool(
    name: str,
    title: str,
    description: str,
    arguments: dict[str, Schema],
    *,
    output_schema: Schema = ALARM_RESULT_SCHEMA,
    is_read_only: bool = False,
    is_destructive: bool = False,
) -> Schema:
    required_names = [name for name in ALARM_ID_ARGUMENTS if name in arguments]
    return {
        "name": name,
        "title": title,
        "description": description,
        "inputSchema": build_object_schema(arguments, required_names)
        | {"additionalProperties": False},
        "outputSchema": output_schema,
        "annotations": {
            "title": title,
            "readOnlyHint": is_read_only,
            "destructiveHint": is_destructive,
            # The same delay_minutes means a different time a minute later.
            "idempotentHint": "delay_minutes" not in arguments,
            "openWorldHint": False,
        },
    }


TOOL_DEFINITIONS = [
    build_tool(
        "create_alarm",
        "Set an alarm",
        "Sets a real alarm on the user's phone, which rings even in silent mode. Requires either "
        "time or delay_minutes. With time alone it rings once, at the next occurrence of that "
        "time; date selects another day and repeat_days makes it weekly. kind defaults to wake "
        'before 11:00 and to headsup after. Waits a few seconds for the phone: status "set" means '
        'that the phone confirmed the alarm, and "pending" that it is not set yet. A pending '
        "request stays queued and does not need to be repeated.",
        CREATE_ARGUMENTS,
    ),
    build_tool(
        "update_alarm",
        "Change an alarm",
        "Changes an alarm that this assistant created, or turns it off or on. Omitted arguments "
        "keep their value. date, delay_minutes or an empty repeat_days makes a weekly alarm ring "
        "only once, and an empty label removes the label. An alarm that was turned off stays off "
        'unless enabled is true. Status "pending" means that the change is not in effect yet.',
        UPDATE_ARGUMENTS,
        is_destructive=True,
    ),
    build_tool(
        "cancel_alarm",
        "Cancel an alarm",
        "Deletes an alarm that this assistant created, with all its repeats. To pause one instead, "
        'update_alarm takes enabled: false. Status "cancelled" means that it can no longer ring, '
        'and "pending" that it may still ring because the phone has not confirmed yet.',
        ALARM_ID_ARGUMENTS,
        is_destructive=True,
    ),
    build_tool(
        "get_alarm_status",
        "Check an alarm",
        "Returns the current state of one alarm that this assistant created, including whether "
        "the phone has confirmed a pending request and why one failed. Does not wait.",
        ALARM_ID_ARGUMENTS,
        is_read_only=True,
    ),
    build_tool(
        "list_alarms",
        "List alarms",
        "Lists the alarms that this assistant created, with their ids, soonest first, and returns "
        "the phone's current time and time zone. Alarms that the user or another assistant "
        "created are never included.",
        {},
        output_schema=LIST_RESULT_SCHEMA,
        is_read_only=True,
    ),
]
