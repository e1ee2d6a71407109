"""JSON-RPC envelopes and MCP version negotiation.

"Handshake" revisions start with `initialize`. "Modern" ones carry the version in every request.
"""

import base64
import re

import mcp_types as mcp
from flask import json
from mcp_types.version import (
    HANDSHAKE_PROTOCOL_VERSIONS,
    MODERN_PROTOCOL_VERSIONS,
)
from pydantic import ValidationError
from werkzeug.datastructures import Headers

VERSION_HEADER = "MCP-Protocol-Version"
VERSION_WITHOUT_HEADER = "2025-03-26"
BASE64_HEADER_PATTERN = re.compile(r"=\?base64\?(.*)\?=")


class ProtocolError(Exception):
    def __init__(self, code: int, message: str, status_code: int, data: object = None) -> None:
        super().__init__(message)
        self.error = mcp.ErrorData(code=code, message=message, data=data)
        self.status_code = status_code


def parse_request(body: bytes) -> mcp.JSONRPCRequest | None:
    """Return None for a notification or a response, which gets no reply."""
    try:
        message = json.loads(body)
    except ValueError as error:
        raise ProtocolError(mcp.PARSE_ERROR, "The body is not valid JSON", 400) from error
    try:
        if isinstance(message, dict) and "id" in message and "method" in message:
            return mcp.JSONRPCRequest.model_validate(message)
        mcp.jsonrpc_message_adapter.validate_python(message)
    except ValidationError as error:
        raise ProtocolError(
            mcp.INVALID_REQUEST, "The body must be one JSON-RPC 2.0 message", 400
        ) from error
    return None


def resolve_version(request: mcp.JSONRPCRequest, headers: Headers) -> str:
    """Return the revision that `request` uses."""
    meta = (request.params or {}).get("_meta")
    if not isinstance(meta, dict):
        meta = {}
    if mcp.PROTOCOL_VERSION_META_KEY not in meta:
        header_version = headers.get(VERSION_HEADER, VERSION_WITHOUT_HEADER)
        if header_version in HANDSHAKE_PROTOCOL_VERSIONS:
            return header_version

    for key in (mcp.PROTOCOL_VERSION_META_KEY, mcp.CLIENT_CAPABILITIES_META_KEY):
        if key not in meta:
            raise ProtocolError(mcp.INVALID_PARAMS, f"params._meta must include {key}", 400)
    validate_routing_headers(request, meta[mcp.PROTOCOL_VERSION_META_KEY], headers)
    version = headers[VERSION_HEADER]
    if version not in MODERN_PROTOCOL_VERSIONS:
        raise ProtocolError(
            mcp.UNSUPPORTED_PROTOCOL_VERSION,
            "Unsupported protocol version",
            400,
            {"supported": MODERN_PROTOCOL_VERSIONS, "requested": version},
        )
    return version


def validate_routing_headers(
    request: mcp.JSONRPCRequest, version: object, headers: Headers
) -> None:
    """A proxy may route on these headers, so each must equal its value in the body."""
    require_header_value(VERSION_HEADER, headers.get(VERSION_HEADER), version)
    require_header_value("Mcp-Method", headers.get("Mcp-Method"), request.method)
    if request.method == "tools/call":
        tool_name = (request.params or {}).get("name")
        require_header_value("Mcp-Name", decode_header_value(headers.get("Mcp-Name")), tool_name)


def require_header_value(header_name: str, value: str | None, expected_value: object) -> None:
    if value is None or value != expected_value:
        raise ProtocolError(
            mcp.HEADER_MISMATCH, f"The {header_name} header must equal its value in the body", 400
        )


def decode_header_value(value: str | None) -> str | None:
    """Decode the `=?base64?...?=` form. Return None if it is malformed."""
    match = BASE64_HEADER_PATTERN.fullmatch(value or "")
    if match is None:
        return value
    try:
        return base64.b64decode(match[1], validate=True).decode()
    except ValueError:
        return None
