import json

import pytest
from jsonschema import Draft202012Validator

from bellwren.connector.tools import TOOL_DEFINITIONS, UnknownToolError
from bellwren.connector.tools.handlers import HANDLERS_BY_NAME


def get_names_with_hint(hint):
    return {tool["name"] for tool in TOOL_DEFINITIONS if tool["annotations"][hint]}


def test_every_definition_has_a_handler():
    assert [tool["name"] for tool in TOOL_DEFINITIONS] == list(HANDLERS_BY_NAME)


@pytest.mark.parametrize("tool", TOOL_DEFINITIONS, ids=lambda tool: tool["name"])
def test_schemas_are_valid_json_schema(tool):
    meta_validator = Draft202012Validator(Draft202012Validator.META_SCHEMA)

    assert meta_validator.is_valid(tool["inputSchema"])
    assert meta_validator.is_valid(tool["outputSchema"])


@pytest.mark.parametrize("keyword", ["anyOf", "oneOf", "allOf", "$ref"])
def test_schemas_omit_keywords_that_clients_reject(keyword):
    assert keyword not in json.dumps(TOOL_DEFINITIONS)


def test_only_status_and_list_are_read_only():
    assert get_names_with_hint("readOnlyHint") == {"get_alarm_status", "list_alarms"}


def test_only_update_and_cancel_are_destructive():
    assert get_names_with_hint("destructiveHint") == {"update_alarm", "cancel_alarm"}


def test_text_content_has_the_same_facts_as_structured_content(tools):
    result = tools.call_tool("create_alarm", {"time": "07:00", "label": "Café"})

    assert json.loads(result["content"][0]["text"]) == result["structuredContent"]


@pytest.mark.parametrize(("time", "expected"), [("07:00", False), ("25:00", True)])
def test_is_error_is_set_for_failed_and_not_for_pending(tools, time, expected):
    assert tools.call_tool("create_alarm", {"time": time})["isError"] is expected


def test_unknown_tool_error_lists_the_tools(tools):
    with pytest.raises(UnknownToolError, match="create_alarm, update_alarm"):
        tools.call_tool("set_alarm", {})
