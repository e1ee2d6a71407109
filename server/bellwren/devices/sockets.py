"""Socket.IO wake-ups. An event has no payload: the app pulls whatever changed."""

from typing import Literal
from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO, join_room

from bellwren.authentication import declare_authentication_policy
from bellwren.devices.authentication import DEVICE_POLICY, authenticate_device
from bellwren.settings import Settings

AsyncMode = Literal["gevent", "threading"]
DeviceEvent = Literal["commands_changed", "pairing_changed", "connections_changed"]

# A client sends only its secret and heartbeats.
MAX_MESSAGE_BYTES = 4096

socketio = SocketIO()


@socketio.on("connect")
@declare_authentication_policy(DEVICE_POLICY)
def join_device_room(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    device_id = authenticate_device(token) if isinstance(token, str) else None
    if device_id is None:
        return False
    join_room(str(device_id))
    return True


def emit_device_event(device_id: UUID, event: DeviceEvent) -> None:
    """Call after the commit. Runs in the background, because publishing has no timeout."""
    socketio.start_background_task(socketio.emit, event, to=str(device_id))


def init_app(app: Flask, settings: Settings, async_mode: AsyncMode) -> None:
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode=async_mode,
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}:sockets",
        # Long polling would need sticky sessions between workers.
        transports=["websocket"],
        # The credential is a token and not a cookie, so an origin check protects nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
