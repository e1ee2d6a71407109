import json
from dataclasses import dataclass, field
from socketserver import BaseRequestHandler, ThreadingTCPServer

from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

ACCESS_TOKEN = "mock-access-token"
TOKEN_PATH = "/token"


@dataclass
class RecordedRequest:
    headers: dict
    body: bytes = b""

    @property
    def json(self):
        return json.loads(self.body)


@dataclass
class MockResponse:
    status: int = 200
    json: dict = field(default_factory=dict)
    headers: dict = field(default_factory=dict)


CLOSE_CONNECTION = MockResponse()


class Http2Handler(BaseRequestHandler):
    def handle(self):
        connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        connection.initiate_connection()
        requests = {}
        while data := self.request.recv(65536):
            for event in connection.receive_data(data):
                if isinstance(event, RequestReceived):
                    requests[event.stream_id] = RecordedRequest(dict(event.headers))
                elif isinstance(event, DataReceived):
                    requests[event.stream_id].body += event.data
                elif isinstance(event, StreamEnded):
                    response = self.server.get_response(requests[event.stream_id])
                    if response is CLOSE_CONNECTION:
                        return
                    headers = {":status": str(response.status), **response.headers}
                    connection.send_headers(event.stream_id, headers.items())
                    body = json.dumps(response.json).encode()
                    connection.send_data(event.stream_id, body, end_stream=True)
            self.request.sendall(connection.data_to_send())


class MockGateway(ThreadingTCPServer):
    """An HTTP/2-only loopback server. It answers pushes from `responses`, then with 200."""

    daemon_threads = True

    def __init__(self):
        super().__init__(("127.0.0.1", 0), Http2Handler)
        self.url = f"http://127.0.0.1:{self.server_address[1]}"
        self.responses = []
        self.push_requests = []
        self.token_requests = []

    def get_response(self, request):
        if request.headers[":path"] == TOKEN_PATH:
            self.token_requests.append(request)
            token = {"access_token": ACCESS_TOKEN, "token_type": "Bearer", "expires_in": 3600}
            return MockResponse(json=token)
        self.push_requests.append(request)
        return self.responses.pop(0) if self.responses else MockResponse()
