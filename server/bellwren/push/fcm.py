"""Firebase Cloud Messaging HTTP v1, authenticated as a service account."""

import httpx2
from authlib.integrations.httpx_client import AssertionClient
from joserfc.jwk import RSAKey
from pydantic import BaseModel, ConfigDict, SecretStr

from bellwren.clock import get_current_time
from bellwren.push.gateway import (
    COLLAPSE_ID,
    PUSH_DATA,
    InvalidPushTokenError,
    Push,
    PushRejectedError,
    TemporaryPushError,
    create_http2_transport,
    is_temporary_failure,
)
from bellwren.push.settings import PushSettings

MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"

# The minimum that FCM asks for after a 429 without Retry-After.
DEFAULT_RETRY_AFTER_SECONDS = 60


class ServiceAccount(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    project_id: str
    client_email: str
    private_key_id: str
    private_key: SecretStr
    token_uri: str


class FcmGateway:
    def __init__(self, base_url: str, account: ServiceAccount) -> None:
        self._send_url = f"{base_url}/v1/projects/{account.project_id}/messages:send"
        self._client = AssertionClient(
            token_endpoint=account.token_uri,
            issuer=account.client_email,
            subject=None,
            claims={"scope": MESSAGING_SCOPE},
            key=RSAKey.import_key(account.private_key.get_secret_value()),
            header={"alg": "RS256", "kid": account.private_key_id},
            transport=create_http2_transport(),
        )

    def send_push(self, push: Push) -> None:
        ttl_seconds = max(0, int((push.expires_at - get_current_time()).total_seconds()))
        # With a `notification` block, Android would not run the app's background task.
        message = {
            "token": push.token,
            "data": PUSH_DATA,
            "android": {"priority": "HIGH", "ttl": f"{ttl_seconds}s", "collapse_key": COLLAPSE_ID},
        }
        try:
            response = self._client.post(self._send_url, json={"message": message})
        except httpx2.HTTPError as error:
            raise TemporaryPushError(f"FCM request failed: {error!r}") from error
        if not response.is_success:
            raise_response_error(response)


def raise_response_error(response: httpx2.Response) -> None:
    message = f"FCM responded with status {response.status_code}"
    if is_temporary_failure(response):
        retry_after = response.headers.get("Retry-After", "")
        raise TemporaryPushError(
            message, int(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS
        )
    details = response.json()["error"].get("details", [])
    error_codes = [detail["errorCode"] for detail in details if "errorCode" in detail]
    if "UNREGISTERED" in error_codes:
        raise InvalidPushTokenError
    # INVALID_ARGUMENT and SENDER_ID_MISMATCH also result from a wrong payload or project.
    raise PushRejectedError(f"{message} and error codes {error_codes}")


def create_fcm_gateway(settings: PushSettings) -> FcmGateway | None:
    if settings.fcm_service_account_file is None:
        return None
    account = ServiceAccount.model_validate_json(settings.fcm_service_account_file.read_bytes())
    return FcmGateway(settings.fcm_url, account)
