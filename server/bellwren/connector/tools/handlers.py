from collections.abc import Callable
from functools import partial

import pydantic_core

from bellwren.commands.errors import RequestRejectedError
from bellwren.commands.execution import Operation, execute_operation
from bellwren.commands.operations import queue_cancel, queue_create, queue_update
from bellwren.commands.queries import (
    CommandOutcome,
    find_latest_outcome,
    get_tracked_alarm,
    list_tracked_alarms,
)
from bellwren.connections.service import ActiveConnection
from bellwren.connector.tools import results
from bellwren.connector.tools.arguments import (
    Arguments,
    check_argument_names,
    parse_alarm_id,
    parse_alarm_request,
)
from bellwren.connector.tools.definitions import (
    ALARM_ID_ARGUMENTS,
    CREATE_ARGUMENTS,
    UPDATE_ARGUMENTS,
)
from bellwren.connector.tools.results import Result
from bellwren.database import begin_transaction
from bellwren.rate_limits import consume_rate_limit
from bellwren.settings import get_settings


class UnknownToolError(Exception):
    pass


def run_operation(connection: ActiveConnection, operation: Operation) -> Result:
    outcome = execute_operation(connection, operation)
    if isinstance(outcome, CommandOutcome):
        return results.build_command_result(outcome, connection.get_device_time())
    return results.build_status_result(outcome, connection.get_device_time())


def create_alarm(connection: ActiveConnection, arguments: Arguments) -> Result:
    request = parse_alarm_request(arguments, CREATE_ARGUMENTS)
    return run_operation(connection, partial(queue_create, request=request))


def update_alarm(connection: ActiveConnection, arguments: Arguments) -> Result:
    alarm_id = parse_alarm_id(arguments)
    request = parse_alarm_request(arguments, UPDATE_ARGUMENTS)
    return run_operation(connection, partial(queue_update, alarm_id=alarm_id, request=request))


def cancel_alarm(connection: ActiveConnection, arguments: Arguments) -> Result:
    alarm_id = parse_alarm_id(arguments)
    # A date here would mean "skip one day", and ignoring it would delete every repeat.
    check_argument_names(arguments, ALARM_ID_ARGUMENTS)
    return run_operation(connection, partial(queue_cancel, alarm_id=alarm_id))


def get_alarm_status(connection: ActiveConnection, arguments: Arguments) -> Result:
    alarm_id = parse_alarm_id(arguments)
    with begin_transaction() as session:
        alarm = get_tracked_alarm(session, connection.id, alarm_id)
    latest_outcome = find_latest_outcome(alarm_id)
    return results.build_status_result(alarm, connection.get_device_time(), latest_outcome)


def list_alarms(connection: ActiveConnection, _arguments: Arguments) -> Result:
    alarms = list_tracked_alarms(connection.id)
    return results.build_list_result(alarms, connection.get_device_time())


HANDLERS_BY_NAME: dict[str, Callable[[ActiveConnection, Arguments], Result]] = {
    handler.__name__: handler
    for handler in (create_alarm, update_alarm, cancel_alarm, get_alarm_status, list_alarms)
}


def check_rate_limit(connection: ActiveConnection) -> None:
    # Hosted assistants share their addresses between users, so the key is the connection.
    rate_limit = get_settings().tool_call_rate_limit
    if not consume_rate_limit(rate_limit, str(connection.id)):
        raise RequestRejectedError(
            "rate_limited",
            f"The request was not accepted: tool calls are limited to {rate_limit}. "
            "It can be sent again after that period.",
        )


def call_tool(connection: ActiveConnection, name: str, arguments: Arguments) -> Result:
    """Return an MCP CallToolResult. Blocks for up to CONFIRMATION_TIMEOUT_SECONDS."""
    handler = HANDLERS_BY_NAME.get(name)
    if handler is None:
        raise UnknownToolError(f"Unknown tool. The tools are {', '.join(HANDLERS_BY_NAME)}.")
    try:
        check_rate_limit(connection)
        result = handler(connection, arguments)
    except RequestRejectedError as error:
        result = results.build_rejection_result(error)

    result["device_time"] = connection.get_device_time().isoformat(timespec="seconds")
    result["time_zone"] = connection.time_zone.key
    return {
        # Clients differ in which of the two forms they give to the model.
        "content": [{"type": "text", "text": pydantic_core.to_json(result).decode()}],
        "structuredContent": result,
        "isError": result.get("status") == "failed",
    }
