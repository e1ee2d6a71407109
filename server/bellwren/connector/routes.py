"""MCP over Streamable HTTP: stateless, with JSON responses whatever the Accept header says."""

import mcp_types as mcp
from apiflask import APIBlueprint
from flask import request
from flask.typing import ResponseReturnValue
from flask_cors import CORS

from bellwren.authentication import declare_authentication_policy
from bellwren.connector.authentication import (
    authenticate_request,
    is_origin_allowed,
    render_challenge,
)
from bellwren.connector.dispatcher import dispatch_request
from bellwren.connector.protocol import ProtocolError, parse_request, resolve_version
from bellwren.oauth.metadata import MCP_PATH
from bellwren.rate_limits import limiter

blueprint = APIBlueprint("connector", __name__, enable_openapi=False)

# The view rejects origins that are not allowed. The wildcard lets them read that 403.
CORS(
    blueprint,
    send_wildcard=True,
    always_send=False,
    expose_headers=["WWW-Authenticate"],
    max_age=3600,
)


@limiter.request_filter
def is_connector_request() -> bool:
    """Skip the per-address limiter. call_tool() limits each connection instead."""
    return request.blueprint == blueprint.name


# People paste the address with a trailing slash too.
@blueprint.post(MCP_PATH, strict_slashes=False)
@declare_authentication_policy("access_token")
def handle_message() -> ResponseReturnValue:
    if not is_origin_allowed():
        raise ProtocolError(mcp.INVALID_REQUEST, "The Origin header is not allowed", 403)
    connection = authenticate_request()
    if connection is None:
        return render_challenge()
    rpc_request = parse_request(request.get_data())
    if rpc_request is None:
        return "", 202
    try:
        version = resolve_version(rpc_request, request.headers)
        result = dispatch_request(connection, rpc_request, version)
    except ProtocolError as error:
        return render_protocol_error(error, rpc_request.id)
    return {"jsonrpc": "2.0", "id": rpc_request.id, "result": result}


@blueprint.errorhandler(ProtocolError)
def render_protocol_error(
    error: ProtocolError, request_id: mcp.RequestId | None = None
) -> ResponseReturnValue:
    body = {"jsonrpc": "2.0", "id": request_id, "error": error.error.model_dump(exclude_none=True)}
    return body, error.status_code
