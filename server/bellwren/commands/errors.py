from typing import Literal

RejectionReason = Literal["invalid_arguments", "not_found", "rate_limited", "ring_time_in_past"]


class RequestRejectedError(Exception):
    """An assistant's request that the server refuses. The assistant reads the message."""

    def __init__(self, reason: RejectionReason, message: str) -> None:
        super().__init__(message)
        self.reason = reason


class InvalidArgumentsError(RequestRejectedError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_arguments", message)


class AlarmNotFoundError(RequestRejectedError):
    def __init__(self) -> None:
        super().__init__(
            "not_found",
            "This assistant has no alarm with that alarm_id. list_alarms returns the valid ids.",
        )


class ConnectionRevokedError(RequestRejectedError):
    def __init__(self) -> None:
        super().__init__(
            "not_found",
            "The user disconnected this assistant before the phone confirmed the request. "
            "The Bellwren app shows which alarms are set.",
        )
