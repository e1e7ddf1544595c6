"""Server settings, read from environment variables of the same names in upper case."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = "postgresql:///clipband"
    database_pool_size: int = Field(default=10, ge=1)

    youtube_api_key: SecretStr | None = None
    youtube_api_url: str = "https://www.googleapis.com/youtube/v3"

    libretranslate_url: str | None = None
    libretranslate_api_key: SecretStr | None = None

    jwt_secret: SecretStr | None = None
    upload_directory: Path = Path("uploads")

    redis_url: str = "redis://localhost:6379/0"
    publication_time_zone: str = "UTC"

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_starttls: bool = True
    mail_from: str | None = None
