"""Push settings. Each field is read from the environment variable of the same name."""

from pydantic import FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict

from bellwren.settings import Origin


class PushSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    apns_key_file: FilePath | None = None
    apns_key_id: str | None = None
    apns_team_id: str | None = None
    apns_topic: str | None = None
    apns_production_url: Origin = "https://api.push.apple.com"
    apns_sandbox_url: Origin = "https://api.sandbox.push.apple.com"

    fcm_service_account_file: FilePath | None = None
    fcm_url: Origin = "https://fcm.googleapis.com"
