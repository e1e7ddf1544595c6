"""Server settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from pydantic import Field, SecretStr, field_validator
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
    redis_key_prefix: str = "clipband:"
    publication_time_zone: str = "UTC"
    refresh_hour: int = Field(default=8, ge=0, le=23)

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_starttls: bool = True
    mail_from: str | None = None

    @field_validator("publication_time_zone")
    @classmethod
    def validate_time_zone(cls, name: str) -> str:
        try:
            return ZoneInfo(name).key
        except ZoneInfoNotFoundError:
            raise ValueError(f"{name!r} is not an IANA time zone, such as Europe/London") from None
