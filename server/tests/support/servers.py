"""Real gunicorn processes on the test database, and a Socket.IO client for them."""

import json
import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx2
from simple_websocket import Client

from tests.support.waiting import TIMEOUT_SECONDS

SERVER_DIRECTORY = Path(__file__).parents[2]

# Socket.IO packet types, each inside an Engine.IO message.
CONNECT_PACKET = "40"
EVENT_PACKET = "42"
CONNECT_ERROR_PACKET = "44"


@contextmanager
def run_server(log_file=None, **environment):
    """Yield an HTTP client for a one-worker server on which only a confirmation ends a wait."""
    environment["CONFIRMATION_TIMEOUT_SECONDS"] = str(2 * TIMEOUT_SECONDS)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = [f"--bind=fd://{listener.fileno()}", "--workers=1", "--access-logfile=-"]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    try:
        with httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
            client.get("/health").raise_for_status()
            yield client
    finally:
        process.send_signal(signal.SIGINT)
        process.wait()


@contextmanager
def open_socket(server, auth):
    """Yield a function that returns the next packet, starting with the reply to the connect."""
    url = server.base_url.copy_with(scheme="ws", raw_path=b"/socket.io/?EIO=4&transport=websocket")
    websocket = Client.connect(str(url))
    try:
        websocket.send(CONNECT_PACKET + json.dumps(auth))
        assert websocket.receive(TIMEOUT_SECONDS).startswith("0"), "expected the open packet"
        yield lambda: websocket.receive(TIMEOUT_SECONDS)
    finally:
        websocket.close()
