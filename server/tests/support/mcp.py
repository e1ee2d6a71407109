from bellwren.oauth.access_tokens import AccessToken, encode_access_token


def build_access_headers(connection):
    access_token = encode_access_token(AccessToken("client-id", connection.id), 3600)
    return {"Authorization": f"Bearer {access_token}"}


def build_tool_request(name, arguments):
    params = {"name": name, "arguments": arguments}
    return {"jsonrpc": "2.0", "id": 1, "method": "tools/call", "params": params}
