from uuid import uuid4

import pytest

from tests.support.actors import ToolClient
from tests.support.factories import insert_connection

parametrize_alarm_tools = pytest.mark.parametrize(
    ("name", "arguments"),
    [("update_alarm", {"time": "08:00"}), ("cancel_alarm", {}), ("get_alarm_status", {})],
)


@pytest.fixture
def other_tools(app, device):
    return ToolClient(app, insert_connection(device, "ChatGPT"))


@pytest.mark.usefixtures("set_alarm_id")
def test_list_omits_another_connections_alarms(other_tools):
    assert other_tools.list_alarms() == []


@parametrize_alarm_tools
def test_another_connections_alarm_is_the_same_as_a_missing_one(
    set_alarm_id, other_tools, name, arguments
):
    result = other_tools.get_content(name, alarm_id=set_alarm_id, **arguments)

    assert result["reason"] == "not_found"
    assert result == other_tools.get_content(name, alarm_id=str(uuid4()), **arguments)


@parametrize_alarm_tools
def test_malformed_alarm_id_is_not_found(tools, name, arguments):
    assert tools.get_content(name, alarm_id="morning", **arguments)["reason"] == "not_found"


@parametrize_alarm_tools
def test_absent_alarm_id_is_invalid(tools, name, arguments):
    assert tools.get_content(name, **arguments)["reason"] == "invalid_arguments"
