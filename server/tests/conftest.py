"""Each run has its own migrated database and Redis key prefix, so runs can overlap."""

import operator
import os
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from pathlib import Path
from uuid import uuid4

import pytest
from alembic import command as alembic_command
from alembic.config import Config
from redis import Redis
from sqlalchemy import make_url

from bellwren.app import create_app
from bellwren.database import Base, begin_transaction, create_database_engine
from bellwren.devices.sockets import socketio
from bellwren.settings import DatabaseSettings, get_settings
from tests.support.actors import DeviceClient, ToolClient
from tests.support.client import IsolatedContextClient
from tests.support.factories import insert_connection, insert_device
from tests.support.waiting import TIMEOUT_SECONDS

MAINTENANCE_DATABASE_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://127.0.0.1")).set(
    database="postgres"
)
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")
RUN_NAME = f"bellwren_test_{uuid4().hex[:12]}"


@pytest.fixture(scope="session")
def maintenance_connection():
    settings = DatabaseSettings(
        database_url=MAINTENANCE_DATABASE_URL.render_as_string(hide_password=False)
    )
    engine = create_database_engine(settings, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        yield connection
    engine.dispose()


@pytest.fixture(scope="session")
def database_url(maintenance_connection):
    execute_sql = maintenance_connection.exec_driver_sql
    execute_sql(f"CREATE DATABASE {RUN_NAME} ENCODING 'UTF8' TEMPLATE template0")
    execute_sql(f"ALTER DATABASE {RUN_NAME} SET synchronous_commit = off")
    yield MAINTENANCE_DATABASE_URL.set(database=RUN_NAME).render_as_string(hide_password=False)
    execute_sql(f"DROP DATABASE {RUN_NAME} WITH (FORCE)")


@pytest.fixture(scope="session")
def app(database_url):
    os.environ.update(
        DATABASE_URL=database_url,
        REDIS_URL=REDIS_URL,
        REDIS_KEY_PREFIX=RUN_NAME,
        PUBLIC_URL="https://bellwren.test",
        SECRET_KEY=uuid4().hex * 2,
        CONFIRMATION_TIMEOUT_SECONDS="0",
        # No test may fetch a client metadata document from a real host.
        CLIENT_METADATA_ORIGINS="[]",
    )
    alembic_command.upgrade(Config(toml_file=Path(__file__).parents[1] / "pyproject.toml"), "head")
    app = create_app()
    app.config.update(TESTING=True, SERVER_NAME="bellwren.test", PREFERRED_URL_SCHEME="https")
    app.test_client_class = IsolatedContextClient
    return app


@pytest.fixture(autouse=True)
def app_context(app):
    """Run each test in an application context, and delete its rows and Redis keys afterwards."""
    with app.app_context():
        yield
        with begin_transaction() as session:
            for table in reversed(Base.metadata.sorted_tables):
                session.execute(table.delete())
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"*{RUN_NAME}*", count=10_000):
            redis.delete(key)


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def override_settings(monkeypatch):
    def set_values(**values):
        for name, value in values.items():
            monkeypatch.setattr(get_settings(), name, value)

    return set_values


@pytest.fixture
def emitted_events(monkeypatch):
    """The `(event, device id as a string)` pairs sent to device sockets."""
    events = []
    monkeypatch.setattr(socketio, "emit", lambda event, to: events.append((event, to)))
    monkeypatch.setattr(socketio, "start_background_task", operator.call)
    return events


@pytest.fixture
def device():
    return insert_device()


@pytest.fixture
def connection(device):
    return insert_connection(device)


@pytest.fixture
def frozen_clock(time_machine):
    """Wednesday 13 January 2027, 14:20 in Berlin, which is the `device` fixture's time zone."""
    time_machine.move_to(datetime.fromisoformat("2027-01-13T14:20:00+01:00"), tick=False)
    return time_machine


@pytest.fixture
def tools(frozen_clock, app, connection):
    return ToolClient(app, connection)


@pytest.fixture
def device_client(client, device):
    return DeviceClient(client, device)


@pytest.fixture
def pending_alarm_id(tools):
    """An alarm for 07:00 tomorrow whose create is queued."""
    return tools.create_alarm(time="07:00")["alarm"]["id"]


@pytest.fixture
def set_alarm_id(pending_alarm_id, device_client):
    """An alarm for 07:00 tomorrow that the device confirmed at revision 1."""
    device_client.confirm_all_commands()
    return pending_alarm_id


@pytest.fixture
def start_call(override_settings):
    """Start a call on a thread, and return a function that waits for its result.

    The confirmation timeout exceeds that wait, so a call that is never woken fails the test.
    """
    with ThreadPoolExecutor(max_workers=20) as executor:

        def submit_call(function, *args, **kwargs):
            override_settings(confirmation_timeout_seconds=2 * TIMEOUT_SECONDS)
            future = executor.submit(function, *args, **kwargs)
            return lambda: future.result(TIMEOUT_SECONDS)

        yield submit_call
