from typing import Protocol

from spoorline.errors import NotFoundError, UnavailableError
from spoorline.weather.schemas import AgeingWeather, Weather


class WeatherOutOfRangeError(NotFoundError):
    """The provider does not cover the requested time, so a retry cannot succeed."""

    def __init__(self) -> None:
        super().__init__("No weather is available for that time.", code="weather_out_of_range")


class WeatherUnavailableError(UnavailableError):
    """The provider failed or has no values yet, so a retry may succeed."""

    def __init__(self) -> None:
        super().__init__("Weather is unavailable right now.", code="weather_unavailable")


class WeatherProvider(Protocol):
    """Times are epoch milliseconds. Both methods raise only the two errors above."""

    async def get_weather(self, lat: float, lon: float, t: int) -> Weather: ...

    async def get_weather_range(
        self, lat: float, lon: float, start: int, end: int
    ) -> AgeingWeather: ...
