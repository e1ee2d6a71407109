"""Plays the assistant, its browser and the app through the real routes."""

import re
import secrets
from dataclasses import dataclass
from urllib.parse import parse_qsl, urlsplit

from authlib.oauth2.rfc7636 import create_s256_code_challenge

ISSUER = "https://bellwren.test"
RESOURCE = f"{ISSUER}/mcp"
REDIRECT_URI = "https://assistant.test/callback"
CODE_VERIFIER = "v" * 43
STATE = "state-value"


@dataclass
class Assistant:
    client_id: str
    access_token: str
    refresh_token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}


def omit_none(values):
    return {name: value for name, value in values.items() if value is not None}


def post_registration(client, **metadata):
    defaults = {
        "client_name": "Claude",
        "redirect_uris": [REDIRECT_URI],
        "token_endpoint_auth_method": "none",
    }
    return client.post("/oauth/register", json=omit_none(defaults | metadata))


def register_client(client, **metadata):
    return post_registration(client, **metadata).json["client_id"]


def request_authorization(client, client_id, /, **parameters):
    defaults = {
        "response_type": "code",
        "client_id": client_id,
        "redirect_uri": REDIRECT_URI,
        "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
        "code_challenge_method": "S256",
        "resource": RESOURCE,
        "scope": "alarms",
        "state": STATE,
    }
    return client.get("/oauth/authorize", query_string=omit_none(defaults | parameters))


def open_sign_in_page(client, client_id, **parameters):
    """Return the page's path. `client` then holds its cookie."""
    page_path = request_authorization(client, client_id, **parameters).location
    assert client.get(page_path).status_code == 200
    return page_path


def post_pairing(client, device, word_indexes):
    return client.post("/pairing", json={"wordIndexes": word_indexes}, headers=device.headers)


def start_pairing(client, device):
    return post_pairing(client, device, [secrets.randbelow(2048) for _ in range(4)]).json


def get_pairing(client, device, pairing):
    return client.get(f"/pairing/{pairing['id']}", headers=device.headers).json


def decide_pairing(client, device, pairing, decision):
    return client.post(f"/pairing/{pairing['id']}/{decision}", headers=device.headers)


def enter_code(client, page_path, text):
    return client.post(page_path, data={"code": text}, follow_redirects=True)


def enter_new_code(client, device, page_path):
    pairing = start_pairing(client, device)
    enter_code(client, page_path, " ".join(pairing["codeWords"]))
    return pairing


def get_heading(response):
    return re.search(r"<h1>(.*)</h1>", response.text)[1]


def get_redirect_parameters(response):
    return dict(parse_qsl(urlsplit(response.location).query))


def complete_sign_in(client, device, client_id, decision="allow", **parameters):
    """Return the redirect to the client."""
    page_path = open_sign_in_page(client, client_id, **parameters)
    decide_pairing(client, device, enter_new_code(client, device, page_path), decision)
    return client.get(f"{page_path}/continue")


def obtain_code(client, device, client_id, **parameters):
    redirect = complete_sign_in(client, device, client_id, **parameters)
    return get_redirect_parameters(redirect)["code"]


def exchange_code(client, client_id, code, /, auth=None, **fields):
    defaults = {
        "grant_type": "authorization_code",
        "client_id": client_id,
        "code": code,
        "code_verifier": CODE_VERIFIER,
        "redirect_uri": REDIRECT_URI,
        "resource": RESOURCE,
    }
    return client.post("/oauth/token", data=omit_none(defaults | fields), auth=auth)


def connect_assistant(client, device, client_id=None):
    client_id = client_id or register_client(client)
    tokens = exchange_code(client, client_id, obtain_code(client, device, client_id)).json
    return Assistant(client_id, tokens["access_token"], tokens["refresh_token"])


def refresh_tokens(client, assistant, **fields):
    defaults = {
        "grant_type": "refresh_token",
        "client_id": assistant.client_id,
        "refresh_token": assistant.refresh_token,
    }
    return client.post("/oauth/token", data=omit_none(defaults | fields))


def post_ping(client, access_token):
    return client.post(
        "/mcp",
        json={"jsonrpc": "2.0", "id": 1, "method": "ping"},
        headers={"Authorization": f"Bearer {access_token}"},
    )
