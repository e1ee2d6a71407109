"""OAuth and MCP settings. Each field is read from the environment variable of the same name."""

from flask import current_app
from pydantic import Field, PositiveInt
from pydantic_settings import BaseSettings

from bellwren.settings import Origin, RateLimit

ASSISTANT_ORIGINS = ["https://claude.ai", "https://chatgpt.com", "https://vscode.dev"]


class OAuthSettings(BaseSettings):
    access_token_lifetime_seconds: PositiveInt = 3600
    refresh_token_grace_seconds: int = Field(default=3600, ge=120)
    client_metadata_origins: list[Origin] = ASSISTANT_ORIGINS
    mcp_allowed_origins: list[Origin] = ASSISTANT_ORIGINS
    # A hosted assistant sends the requests of all its users from a few addresses.
    registration_rate_limit: RateLimit = "600/minute"
    token_rate_limit: RateLimit = "12000/minute"
    # A page that waits for Allow polls once a second, and mobile carriers share addresses.
    sign_in_page_rate_limit: RateLimit = "1200/minute"


def get_oauth_settings() -> OAuthSettings:
    settings: OAuthSettings = current_app.config["OAUTH_SETTINGS"]
    return settings
