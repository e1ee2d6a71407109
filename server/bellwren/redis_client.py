from typing import Any

# Requests work without Redis, so they do not wait long for it.
REDIS_TIMEOUT_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 1, "socket_timeout": 1}
