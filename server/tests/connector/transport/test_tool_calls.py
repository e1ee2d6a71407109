from concurrent.futures import ThreadPoolExecutor

WEEKLY_ALARM = {"time": "07:00", "repeat_days": ["mon"]}


def create_alarm(mcp_client, arguments):
    return mcp_client.send("tools/call", name="create_alarm", arguments=arguments).json["result"]


def test_every_tool_declares_its_security_scheme(mcp_client):
    tools = mcp_client.send("tools/list").json["result"]["tools"]

    expected_schemes = [{"type": "oauth2", "scopes": ["alarms"]}]
    assert [tool["securitySchemes"] for tool in tools] == [expected_schemes] * 5


def test_status_and_message_are_in_both_content_forms(mcp_client):
    result = create_alarm(mcp_client, WEEKLY_ALARM)

    structured_content, text = result["structuredContent"], result["content"][0]["text"]
    assert structured_content["status"] == "pending"
    assert "waiting for the phone" in structured_content["message"]
    for expected_text in ("pending", "waiting for the phone", structured_content["alarm"]["id"]):
        assert expected_text in text


def test_concurrent_identical_creates_return_one_alarm(mcp_client):
    with ThreadPoolExecutor() as executor:
        results = list(executor.map(lambda _: create_alarm(mcp_client, WEEKLY_ALARM), range(4)))

    assert len({result["structuredContent"]["alarm"]["id"] for result in results}) == 1


def test_invalid_arguments_are_a_tool_error_and_not_a_protocol_error(mcp_client):
    result = create_alarm(mcp_client, {"time": "25:00"})

    assert result["isError"] is True
    assert result["structuredContent"]["reason"] == "invalid_arguments"
