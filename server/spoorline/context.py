from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from spoorline.auth.mailer import Mailer
from spoorline.events.bus import EventBus
from spoorline.settings import Settings
from spoorline.weather.provider import WeatherProvider


@dataclass(frozen=True)
class Context:
    """The services that routes and jobs share."""

    settings: Settings
    session_factory: async_sessionmaker[AsyncSession]
    mailer: Mailer
    weather_provider: WeatherProvider
    event_bus: EventBus
