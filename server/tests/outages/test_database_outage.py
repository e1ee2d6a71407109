"""An outage here affects only the test database, which drops and refuses connections."""

from contextlib import contextmanager
from uuid import UUID

import pytest
from sqlalchemy import make_url

from bellwren.commands.completion import get_completion_watcher
from tests.support.waiting import wait_until


@pytest.fixture
def stop_database(maintenance_connection, database_url):
    name = make_url(database_url).database
    execute_sql = maintenance_connection.exec_driver_sql

    @contextmanager
    def refuse_connections():
        execute_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        execute_sql(
            f"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '{name}'"
        )
        try:
            yield
        finally:
            execute_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")

    return refuse_connections


@pytest.mark.parametrize("path", ["/health", "/commands"])
def test_request_during_an_outage_returns_503(client, device, stop_database, path):
    with stop_database():
        response = client.get(path, headers=device.headers)

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_first_request_after_a_restart_succeeds(pending_alarm_id, device_client, stop_database):
    with stop_database():
        pass

    assert [command["alarmId"] for command in device_client.pull_commands()] == [pending_alarm_id]


@pytest.mark.usefixtures("frozen_clock")
def test_read_succeeds_when_a_restart_closed_every_pooled_connection(app, client, stop_database):
    engine = app.extensions["autocommit_engine"]
    engine.dispose()
    for connection in [engine.connect() for _ in range(engine.pool.size())]:
        connection.close()

    with stop_database():
        pass

    assert client.get("/health").status_code == 200


def test_wait_that_ends_during_an_outage_returns_pending(
    tools, device_client, start_call, stop_database
):
    get_result = start_call(tools.create_alarm, time="07:00")
    [command] = wait_until(device_client.pull_commands)

    with stop_database():
        get_completion_watcher().publish([UUID(command["id"])])
        result = get_result()

    assert (result["status"], result["alarm"]["id"]) == ("pending", command["alarmId"])
