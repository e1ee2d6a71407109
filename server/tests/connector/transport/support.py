from tests.oauth.support import omit_none
from tests.support.mcp import build_access_headers

MODERN_VERSION = "2026-07-28"
VERSION_KEY = "io.modelcontextprotocol/protocolVersion"
CAPABILITIES_KEY = "io.modelcontextprotocol/clientCapabilities"
MODERN_META = {VERSION_KEY: MODERN_VERSION, CAPABILITIES_KEY: {}}
CLIENT_INFO = {"name": "test", "version": "1"}


def build_request(method, **params):
    return {"jsonrpc": "2.0", "id": 7, "method": method, "params": params}


def get_error(response):
    return response.status_code, response.json["error"]["code"]


class McpClient:
    def __init__(self, http_client, connection):
        self.http_client = http_client
        self.headers = build_access_headers(connection)

    def post(self, headers=None, path="/mcp", **options):
        headers = self.headers | (headers or {})
        return self.http_client.post(path, headers=omit_none(headers), **options)

    def send(self, method, headers=None, **params):
        """Send a request of a revision that starts with `initialize`."""
        default_headers = {"MCP-Protocol-Version": "2025-11-25"}
        return self.post(default_headers | (headers or {}), json=build_request(method, **params))

    def send_modern(self, method, headers=None, **params):
        default_headers = {
            "MCP-Protocol-Version": MODERN_VERSION,
            "Mcp-Method": method,
            "Mcp-Name": params.get("name"),
        }
        params = {"_meta": MODERN_META} | params
        return self.send(method, default_headers | (headers or {}), **params)

    def send_initialize(self, version):
        return self.send(
            "initialize",
            {"MCP-Protocol-Version": None},
            protocolVersion=version,
            capabilities={},
            clientInfo=CLIENT_INFO,
        )
