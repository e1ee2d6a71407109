"""Apple Push Notification service, with token-based authentication."""

from datetime import timedelta
from threading import Lock
from urllib.parse import quote

import httpx2
import jwt

from bellwren.clock import get_current_time
from bellwren.devices.models import PushEnvironment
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

# APNs rejects a provider token older than 60 minutes, and renewals less than 20 minutes apart.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=45)

# iOS can show the alert without running the app, so it must not claim any result.
ALERT = {"title": "An alarm request is waiting", "body": "Tap to open Bellwren and finish it."}


class ProviderTokenCache:
    def __init__(self, private_key: str, key_id: str, team_id: str) -> None:
        self._private_key = jwt.Key.load(private_key, "ES256")
        self._key_id = key_id
        self._team_id = team_id
        self._lock = Lock()
        self.renew_token()

    def get_token(self) -> str:
        with self._lock:
            if get_current_time() >= self._issued_at + PROVIDER_TOKEN_LIFETIME:
                self.renew_token()
            return self._token

    def renew_token(self) -> None:
        self._issued_at = get_current_time()
        self._token = jwt.encode(
            {"iss": self._team_id, "iat": self._issued_at},
            self._private_key,
            algorithm="ES256",
            headers={"kid": self._key_id},
        )


class ApnsGateway:
    def __init__(
        self, base_urls: dict[PushEnvironment, str], topic: str, token_cache: ProviderTokenCache
    ) -> None:
        self._base_urls = base_urls
        self._topic = topic
        self._token_cache = token_cache
        self._client = httpx2.Client(transport=create_http2_transport())

    def send_push(self, push: Push) -> None:
        url = f"{self._base_urls[push.environment]}/3/device/{quote(push.token, safe='')}"
        alert = {"alert": ALERT} if push.notifications_allowed else {}
        payload = {"aps": {**alert, "content-available": 1}, **PUSH_DATA}
        try:
            response = self._client.post(url, headers=self._build_headers(push), json=payload)
        except httpx2.HTTPError as error:
            raise TemporaryPushError(f"APNs request failed: {error!r}") from error
        if not response.is_success:
            self._raise_response_error(response)

    def _build_headers(self, push: Push) -> dict[str, str]:
        return {
            "authorization": f"bearer {self._token_cache.get_token()}",
            "apns-topic": self._topic,
            "apns-push-type": "alert" if push.notifications_allowed else "background",
            "apns-priority": "10" if push.notifications_allowed else "5",
            "apns-collapse-id": COLLAPSE_ID,
            "apns-expiration": str(int(push.expires_at.timestamp())),
        }

    def _raise_response_error(self, response: httpx2.Response) -> None:
        if response.status_code == httpx2.codes.GONE:
            raise InvalidPushTokenError
        if is_temporary_failure(response):
            raise TemporaryPushError(f"APNs responded with status {response.status_code}")
        reason = response.json()["reason"]
        message = f"APNs responded with status {response.status_code} and reason {reason}"
        if reason == "ExpiredProviderToken":
            self._token_cache.renew_token()
            raise TemporaryPushError(message)
        # BadDeviceToken and DeviceTokenNotForTopic also result from a wrong server setting.
        raise PushRejectedError(message)


def create_apns_gateway(settings: PushSettings) -> ApnsGateway | None:
    key_file, key_id = settings.apns_key_file, settings.apns_key_id
    team_id, topic = settings.apns_team_id, settings.apns_topic
    if not (key_file or key_id or team_id or topic):
        return None
    if not (key_file and key_id and team_id and topic):
        raise ValueError(
            "APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_TOPIC must be set together"
        )
    return ApnsGateway(
        {"production": settings.apns_production_url, "sandbox": settings.apns_sandbox_url},
        topic,
        ProviderTokenCache(key_file.read_text(), key_id, team_id),
    )
