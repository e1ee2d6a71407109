"""No arguments make a tool raise. ToolClient checks each result against the output schema."""

import pytest
from hypothesis import given
from hypothesis import strategies as st

from bellwren.connector.tools import TOOL_DEFINITIONS
from bellwren.connector.tools.day_arguments import DATE_PATTERN, DAY_NAMES
from bellwren.connector.tools.time_arguments import DECIMAL_PATTERN, TIME_PATTERN
from tests.properties.strategies import EDGE_VALUES, corrupt_fields, seeded_settings, text_values

EXPECTED_REASONS = {None, "invalid_arguments", "not_found", "ring_time_in_past"}

tool_arguments = st.one_of(
    st.fixed_dictionaries(required, optional={"label": text_values, "kind": st.just("leave")})
    for required in (
        {"time": st.from_regex(TIME_PATTERN, fullmatch=True)},
        {"delay_minutes": st.floats(0, 1e6) | st.from_regex(DECIMAL_PATTERN, fullmatch=True)},
        {
            "time": st.just("02:30"),
            "date": st.dates().map(str) | st.from_regex(DATE_PATTERN, fullmatch=True),
        },
        {
            "time": st.just("02:30"),
            "repeat_days": st.lists(st.sampled_from(DAY_NAMES) | text_values),
        },
    )
)


@pytest.mark.parametrize("tool", TOOL_DEFINITIONS, ids=lambda tool: tool["name"])
def test_edge_value_in_any_argument_gives_a_result(tools, device_client, set_alarm_id, tool):
    names = tool["inputSchema"]["properties"]
    valid_values = {"alarm_id": set_alarm_id, "time": "07:00"}
    valid_arguments = {name: valid_values.get(name) for name in names}

    for name in [*names, "\x00\ud800"]:
        for value in EDGE_VALUES:
            result = tools.call_tool(tool["name"], valid_arguments | {name: value})
            assert result["structuredContent"]["reason"] in EXPECTED_REASONS
    device_client.confirm_all_commands()


@seeded_settings
@given(arguments=corrupt_fields(tool_arguments))
def test_any_create_is_rejected_or_can_be_confirmed(tools, device_client, arguments):
    assert tools.create_alarm(**arguments)["reason"] in EXPECTED_REASONS
    device_client.confirm_all_commands()


@seeded_settings
@given(arguments=corrupt_fields(tool_arguments))
def test_any_update_is_rejected_or_can_be_confirmed(tools, device_client, set_alarm_id, arguments):
    assert tools.update_alarm(set_alarm_id, **arguments)["reason"] in EXPECTED_REASONS
    device_client.confirm_all_commands()
