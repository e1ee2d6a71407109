"""The contract that the APNs and FCM gateways share."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

import httpx2

from bellwren.devices.models import PushEnvironment

# A push only signals that commands exist, so a newer one replaces an undelivered one.
COLLAPSE_ID = "commands"
PUSH_DATA = {"type": "commands_changed"}

# APNs treats frequent reconnection as abuse, and the httpx2 default is 5 s.
KEEPALIVE_SECONDS = 600


@dataclass(frozen=True)
class Push:
    token: str
    environment: PushEnvironment
    notifications_allowed: bool
    expires_at: datetime


class InvalidPushTokenError(Exception):
    """The token no longer reaches the app."""


class PushRejectedError(Exception):
    """The gateway refused the request, and a retry would get the same response."""


class TemporaryPushError(Exception):
    def __init__(self, message: str, retry_after_seconds: int = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class PushGateway(Protocol):
    def send_push(self, push: Push) -> None:
        """Raise one of this module's errors unless the gateway accepts `push`."""


def create_http2_transport() -> httpx2.HTTPTransport:
    limits = httpx2.Limits(keepalive_expiry=KEEPALIVE_SECONDS)
    return httpx2.HTTPTransport(http1=False, http2=True, limits=limits)


def is_temporary_failure(response: httpx2.Response) -> bool:
    return response.status_code == httpx2.codes.TOO_MANY_REQUESTS or response.is_server_error
