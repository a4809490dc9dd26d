from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends, Request
from pydantic import PositiveFloat, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class Settings(BaseSettings):
    """Each field is read from the environment variable `SPRECHZEIT_<FIELD>`."""

    model_config = SettingsConfigDict(env_prefix="SPRECHZEIT_", env_ignore_empty=True)

    data_directory: Path = Path("data")
    database_url: str | None = None
    redis_url: str | None = None
    # Comma-separated addresses or networks whose X-Forwarded-For header is trusted.
    trusted_proxies: str = "127.0.0.1"

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: PositiveFloat = 10
    mail_from: str = "noreply@localhost"

    sign_in_codes_per_minute: PositiveInt = 1
    sign_in_codes_per_hour: PositiveInt = 5
    sign_in_codes_per_client_hour: PositiveInt = 100

    requests_per_day: PositiveInt = 100
    feedback_per_day: PositiveInt = 20
    invitations_per_day: PositiveInt = 50

    @property
    def uploads_directory(self) -> Path:
        return self.data_directory / "uploads"

    @property
    def sqlite_path(self) -> Path:
        return self.data_directory / "sprechzeit.db"

    @property
    def resolved_database_url(self) -> URL:
        if self.database_url is None:
            return URL.create("sqlite", database=str(self.sqlite_path))
        return make_url(self.database_url)


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
