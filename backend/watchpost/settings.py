"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, HttpUrl, SecretStr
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
    push_relay_url: HttpUrl | None = None
