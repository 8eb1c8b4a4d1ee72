from pathlib import Path
from typing import Annotated, Self
from urllib.parse import urlsplit

from pydantic import AfterValidator, Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 8
PLACEHOLDER_MARKERS = ("changeme", "changethis", "replaceme", "placeholder", "yoursecret")


def require_url(*schemes: str, is_host_required: bool = True) -> AfterValidator:
    def validate_url(url: str) -> str:
        parts = urlsplit(url)
        if parts.scheme not in schemes:
            raise ValueError(f"URL scheme must be one of: {', '.join(schemes)}")
        # Reading `port` raises ValueError unless it is a number in range.
        if parts.port == 0 or (is_host_required and not parts.hostname):
            raise ValueError("URL must have a host, and a port other than 0")
        return url

    return AfterValidator(validate_url)


HttpUrl = Annotated[str, require_url("http", "https")]
# Both may name a Unix socket instead of a host.
PostgresUrl = Annotated[str, require_url("postgresql", "postgres", is_host_required=False)]
RedisUrl = Annotated[str, require_url("redis", "rediss", "unix", is_host_required=False)]


class DatabaseConfig(BaseSettings):
    """The part of the configuration that database-only commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresUrl = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=2)


class Config(DatabaseConfig):
    """Each field is read from the environment variable of the same name in upper case."""

    secret_key: SecretStr
    smtp_url: Annotated[str, require_url("smtp", "smtps")] = Field(repr=False)
    mail_from: str = Field(pattern=r"^[^\r\n]+@[^\r\n]+$")
    media_directory: Path
    media_quota_mb: int = Field(default=10240, ge=1)
    redis_url: RedisUrl | None = Field(default=None, repr=False)
    weather_forecast_url: HttpUrl | None = None
    weather_geocoding_url: HttpUrl | None = None
    turn_urls: Annotated[list[str], NoDecode] = []
    turn_secret: SecretStr | None = None
    meeting_url_template: HttpUrl | None = None
    classes_url: HttpUrl | None = None
    chat_model_url: HttpUrl | None = None
    chat_model_name: str | None = None
    chat_model_api_key: SecretStr | None = None
    chat_model_reasoning_effort: str | None = None

    @field_validator("secret_key")
    @classmethod
    def refuse_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        letters = "".join(filter(str.isalpha, value.lower()))
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
            or any(marker in letters for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError(
                f"must be a random value of at least {MIN_SECRET_KEY_LENGTH} characters, "
                "such as the output of `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("turn_urls", mode="before")
    @classmethod
    def split_turn_urls(cls, value: object) -> object:
        if isinstance(value, str):
            return [url.strip() for url in value.split(",") if url.strip()]
        return value

    @model_validator(mode="after")
    def require_paired_settings(self) -> Self:
        for first, second in (
            ("weather_forecast_url", "weather_geocoding_url"),
            ("turn_urls", "turn_secret"),
            ("chat_model_url", "chat_model_name"),
        ):
            if bool(getattr(self, first)) != bool(getattr(self, second)):
                raise ValueError(f"{first.upper()} and {second.upper()} must be set together")
        return self
