"""The MCP methods, for every supported revision."""

from functools import cache
from typing import Any

import mcp_types as mcp
from mcp_types import methods
from mcp_types.version import (
    HANDSHAKE_PROTOCOL_VERSIONS,
    LATEST_HANDSHAKE_VERSION,
    MODERN_PROTOCOL_VERSIONS,
)
from pydantic import ValidationError

from bellwren.connections.service import ActiveConnection
from bellwren.connector.protocol import ProtocolError
from bellwren.connector.tools import (
    SERVER_INSTRUCTIONS,
    TOOL_DEFINITIONS,
    UnknownToolError,
    call_tool,
)
from bellwren.oauth.metadata import SCOPE

Result = dict[str, Any]

SERVER_INFO = {"name": "bellwren", "title": "Bellwren", "version": "1.0.0"}
SERVER_DESCRIPTION = {"capabilities": {"tools": {}}, "instructions": SERVER_INSTRUCTIONS}

MODERN_RESULT_FIELDS = {"resultType": "complete", "_meta": {mcp.SERVER_INFO_META_KEY: SERVER_INFO}}
MODERN_CACHE_FIELDS = {"ttlMs": 3_600_000, "cacheScope": "public"}

STATIC_RESULTS: dict[str, Result] = {
    "initialize": {"serverInfo": SERVER_INFO, **SERVER_DESCRIPTION},
    "server/discover": {"supportedVersions": MODERN_PROTOCOL_VERSIONS, **SERVER_DESCRIPTION},
    "ping": {},
    "tools/list": {"tools": TOOL_DEFINITIONS},
}
SUPPORTED_METHODS = {*STATIC_RESULTS, "tools/call"}


def dispatch_request(
    connection: ActiveConnection, request: mcp.JSONRPCRequest, version: str
) -> Result:
    validate_request(request, version)
    params = request.params or {}
    if request.method == "tools/call":
        return run_tool(connection, params, version)
    if request.method == "initialize":
        is_supported = params["protocolVersion"] in HANDSHAKE_PROTOCOL_VERSIONS
        version = params["protocolVersion"] if is_supported else LATEST_HANDSHAKE_VERSION
    return get_static_result(request.method, version)


def validate_request(request: mcp.JSONRPCRequest, version: str) -> None:
    method = request.method
    if method not in SUPPORTED_METHODS or (method, version) not in methods.CLIENT_REQUESTS:
        raise build_method_error(mcp.METHOD_NOT_FOUND, "Method not found", version)
    try:
        methods.validate_client_request(method, version, request.params)
    except ValidationError as error:
        first_error = error.errors()[0]
        message = f"{'.'.join(map(str, first_error['loc']))}: {first_error['msg']}"
        raise build_method_error(mcp.INVALID_PARAMS, message, version) from error


def build_method_error(code: int, message: str, version: str) -> ProtocolError:
    # A handshake client treats any status but 200 as a failed connection or sign-in.
    if version in HANDSHAKE_PROTOCOL_VERSIONS:
        return ProtocolError(code, message, 200)
    return ProtocolError(code, message, 404 if code == mcp.METHOD_NOT_FOUND else 400)


def run_tool(connection: ActiveConnection, params: dict[str, Any], version: str) -> Result:
    try:
        result = call_tool(connection, params["name"], params.get("arguments") or {})
    except UnknownToolError as error:
        raise build_method_error(mcp.INVALID_PARAMS, str(error), version) from error
    return result | MODERN_RESULT_FIELDS if version in MODERN_PROTOCOL_VERSIONS else result


@cache
def get_static_result(method: str, version: str) -> Result:
    fields = STATIC_RESULTS[method].copy()
    if method == "initialize":
        fields["protocolVersion"] = version
    if version in MODERN_PROTOCOL_VERSIONS:
        fields |= MODERN_RESULT_FIELDS | MODERN_CACHE_FIELDS
    result = methods.serialize_server_result(method, version, fields)
    # ChatGPT reads this key, which the serializer would drop.
    for tool in result.get("tools", []):
        tool["securitySchemes"] = [{"type": "oauth2", "scopes": [SCOPE]}]
    return result
