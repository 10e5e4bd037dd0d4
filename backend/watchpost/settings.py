"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import Field, HttpUrl, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    # A validation error would otherwise print the other variables, secrets included.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    redis_url: str
    # Prefixes every Redis key and channel, so that installations can share one Redis.
    redis_namespace: str = "watchpost"
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    media_directory: Path
    database_pool_size: int = 20
    cors_origins: list[str] = []


class GatewaySettings(BaseSettings):
    """Settings that only the production gateways read."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_ca_file: Path | None = None
    mail_from: str
    # Gorush's push endpoint, such as `https://relay.example.org/api/push`. It reports failed and
    # unregistered tokens only with `core.sync: true`.
    push_relay_url: HttpUrl | None = None
    # The iOS app's bundle identifier, which APNs takes as the topic.
    push_ios_bundle_id: str | None = None

    @model_validator(mode="after")
    def require_bundle_id_with_relay(self) -> Self:
        if self.push_relay_url and not self.push_ios_bundle_id:
            raise ValueError("PUSH_IOS_BUNDLE_ID is required when PUSH_RELAY_URL is set")
        return self
