import logging
from functools import cache

import limits
from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from redis import RedisError

from bellwren.redis_client import REDIS_TIMEOUT_OPTIONS
from bellwren.settings import Settings, get_settings

logger = logging.getLogger(__name__)

limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True, headers_enabled=True)

limit_per_address = limiter.limit(lambda: get_settings().address_rate_limit)
"""Route decorator that applies ADDRESS_RATE_LIMIT, counted separately for each route."""

parse_rate_limit = cache(limits.parse)


def consume_rate_limit(rate_limit: str, key: str) -> bool:
    """Count one request for `key` and return whether it is within `rate_limit`.

    Only authenticated callers have a key, so their requests are allowed while Redis is down.
    """
    try:
        return limiter.limiter.hit(
            parse_rate_limit(rate_limit), get_settings().redis_key_prefix, key
        )
    except RedisError as error:
        logger.warning("Rate limit not checked: %s", error)
        return True


def init_app(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUT_OPTIONS,
        RATELIMIT_KEY_PREFIX=settings.redis_key_prefix,
    )
    limiter.init_app(app)
