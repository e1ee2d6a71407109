"""Core settings. Each field is read from the environment variable of the same name."""

from typing import Annotated

import limits
from flask import current_app
from pydantic import AfterValidator, Field, NonNegativeFloat, NonNegativeInt, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


def validate_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
Origin = Annotated[
    str, Field(pattern=r"^https?://[^/?#\s]+/?$"), AfterValidator(lambda url: url.rstrip("/"))
]


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    # A validation error would otherwise print SECRET_KEY and the database password.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: PositiveInt = 5


class Settings(DatabaseSettings):
    public_url: Origin
    secret_key: SecretStr = Field(min_length=32)
    redis_url: str = Field(repr=False)
    redis_key_prefix: str = "bellwren"
    trusted_proxy_hops: NonNegativeInt = 0
    cors_origins: list[Origin] = Field(default_factory=list)

    confirmation_timeout_seconds: NonNegativeFloat = 8
    max_unconfirmed_commands: PositiveInt = 200
    address_rate_limit: RateLimit = "30/minute"
    device_rate_limit: RateLimit = "1200/minute"
    tool_call_rate_limit: RateLimit = "300/minute"


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
