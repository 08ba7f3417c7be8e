from typing import Annotated, Literal, TypeVar

from pydantic import AnyHttpUrl, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: SecretStr
    database_pool_size: Annotated[int, Field(ge=1)] = 10


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from: str
    weather_api_url: AnyHttpUrl
    sign_in_mails_per_address_per_hour: int = 10
    sign_in_requests_per_client_per_hour: int = 120


LoadedSettings = TypeVar("LoadedSettings", bound=DatabaseSettings)


def load_settings(settings_class: type[LoadedSettings]) -> LoadedSettings:
    """Exits with a message that names each missing or invalid variable, without its value."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None
