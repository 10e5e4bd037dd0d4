import tempfile
from pathlib import Path

from pydantic import SecretStr

from watchpost.settings import Settings


class DevSettings(Settings):
    """Local defaults. Environment variables override them."""

    database_url: str = "postgresql://localhost/watchpost_dev"
    redis_url: str = "redis://localhost:6379/0"
    redis_namespace: str = "watchpost-dev"
    secret_key: SecretStr = SecretStr("development-only-key-that-protects-nothing")
    media_directory: Path = Path(tempfile.gettempdir()) / "watchpost-dev-media"
    database_pool_size: int = 5
    # The browser preview that Expo serves.
    cors_origins: list[str] = ["http://localhost:8081"]  # noqa: RUF012
