"""Queues a command, wakes the device and waits for its confirmation."""

import logging
import time
from collections.abc import Callable

from sqlalchemy.orm import Session

from bellwren.commands.completion import get_completion_watcher
from bellwren.commands.errors import ConnectionRevokedError
from bellwren.commands.queries import CommandOutcome, TrackedAlarm, find_outcome
from bellwren.connections.service import ActiveConnection, is_connection_active
from bellwren.database import UNAVAILABLE_ERRORS, begin_transaction
from bellwren.devices.locking import lock_device
from bellwren.devices.wake_up import wake_device
from bellwren.settings import get_settings

logger = logging.getLogger(__name__)

Operation = Callable[[Session, ActiveConnection], TrackedAlarm]


def execute_operation(
    connection: ActiveConnection, queue_operation: Operation
) -> CommandOutcome | TrackedAlarm:
    """Return the command's outcome, or the alarm if no command was needed or the wait timed out."""
    deadline = time.monotonic() + get_settings().confirmation_timeout_seconds
    with begin_transaction() as session:
        device = lock_device(session, connection.device_id)
        if device is None or not is_connection_active(session, connection.id):
            raise ConnectionRevokedError
        alarm = queue_operation(session, connection)
        if not alarm.unconfirmed_commands:
            return alarm
        command_id = alarm.unconfirmed_commands[-1].id
        # A confirmation needs the device lock, so none can arrive before the event exists.
        finished_event = get_completion_watcher().watch_command(command_id)

    wake_device(device)
    finished_event.wait(deadline - time.monotonic())

    try:
        outcome = find_outcome(command_id)
    except UNAVAILABLE_ERRORS as error:
        # The command is committed, so an error response would hide an alarm that may ring.
        logger.warning("Outcome of command %s not read: %s", command_id, error)
        return alarm
    if outcome is None or outcome.error == "connection_revoked":
        raise ConnectionRevokedError
    return alarm if outcome.is_unconfirmed else outcome
