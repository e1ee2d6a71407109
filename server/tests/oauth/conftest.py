import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from bellwren.oauth.settings import get_oauth_settings
from tests.oauth.support import REDIRECT_URI, connect_assistant, open_sign_in_page, register_client


class DocumentHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requested_paths.append(self.path)
        self.send_response(self.server.status_code)
        self.send_header("Location", "/moved.json")
        self.end_headers()
        self.wfile.write(json.dumps(self.server.document).encode())


class FakeDocumentServer(HTTPServer):
    """Serves one Client ID Metadata Document on loopback."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), DocumentHandler)
        self.origin = f"http://127.0.0.1:{self.server_port}"
        self.client_id = f"{self.origin}/oauth/a-client-metadata-document.json"
        self.status_code = 200
        self.requested_paths = []
        self.document = {
            "client_id": self.client_id,
            "client_name": "Claude",
            "redirect_uris": [REDIRECT_URI],
            "token_endpoint_auth_method": "none",
        }


@pytest.fixture(autouse=True)
def oauth_settings(app, app_context, monkeypatch):
    """A copy that a test may change. It allows no document origin, so no real host is reached."""
    settings = get_oauth_settings().model_copy(update={"client_metadata_origins": []})
    monkeypatch.setitem(app.config, "OAUTH_SETTINGS", settings)
    return settings


@pytest.fixture
def document_server(oauth_settings):
    with FakeDocumentServer() as server:
        oauth_settings.client_metadata_origins = [server.origin]
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def client_id(client):
    return register_client(client)


@pytest.fixture
def page_path(client, client_id):
    return open_sign_in_page(client, client_id)


@pytest.fixture
def assistant(client, device):
    return connect_assistant(client, device)
