import logging
import traceback

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.factories import insert_alarm
from tests.support.mcp import build_access_headers, build_tool_request
from tests.support.servers import open_socket, run_server
from tests.support.waiting import wait_until

PRIVATE_TEXT = "dentist-appointment"


def test_debug_log_of_a_command_has_no_label_or_secret(
    client, device, connection, device_client, caplog
):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.INFO, "sqlalchemy.engine")
    headers = build_access_headers(connection)
    body = build_tool_request("create_alarm", {"time": "07:00", "label": PRIVATE_TEXT})

    client.post("/mcp", json=body, headers=headers)
    device_client.confirm_all_commands()

    assert "INSERT INTO alarms" in caplog.text
    for private_value in (PRIVATE_TEXT, device.secret, headers["Authorization"].split()[1]):
        assert private_value not in caplog.text


def test_database_error_does_not_quote_the_row(connection):
    with pytest.raises(IntegrityError) as raised:
        insert_alarm(connection, label=PRIVATE_TEXT, kind=None)

    assert PRIVATE_TEXT not in "".join(traceback.format_exception(raised.value))


def test_access_log_has_no_query_string_header_or_socket_token(device, tmp_path):
    log_path = tmp_path / "server.log"
    with log_path.open("w") as log_file, run_server(log_file) as server:
        with open_socket(server, {"token": device.secret}) as receive_packet:
            receive_packet()
        headers = device.headers | {"Referer": f"https://assistant.test/{PRIVATE_TEXT}"}
        server.get("/connections", params={"code": PRIVATE_TEXT}, headers=headers)
        wait_until(lambda: "GET /connections 200" in log_path.read_text())

    assert PRIVATE_TEXT not in log_path.read_text()
    assert device.secret not in log_path.read_text()
