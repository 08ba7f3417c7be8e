"""A client of the Open-Meteo forecast API, at the address that the operator configures."""

import logging
from datetime import UTC, datetime
from http import HTTPStatus

import anyio
import httpx
from pydantic import BaseModel, FiniteFloat, ValidationError

from spoorline.clock import MS_PER_HOUR, MS_PER_SECOND
from spoorline.weather.provider import WeatherOutOfRangeError, WeatherUnavailableError
from spoorline.weather.schemas import AgeingWeather, Weather

SOURCE = "Open-Meteo.com"
TIMEOUT_S = 8
MAX_CONCURRENT_REQUESTS = 5

logger = logging.getLogger(__name__)


class HourlyValues(BaseModel):
    temperature_2m: list[FiniteFloat | None]
    relative_humidity_2m: list[FiniteFloat | None]
    # The sum of the hour before the row's time.
    precipitation: list[FiniteFloat | None]
    wind_speed_10m: list[FiniteFloat | None]
    wind_direction_10m: list[FiniteFloat | None]


class ForecastReply(BaseModel):
    hourly: HourlyValues


class OpenMeteoProvider:
    def __init__(self, client: httpx.AsyncClient, timeout_s: float = TIMEOUT_S) -> None:
        """`client.base_url` is the address of the Open-Meteo server."""
        self._client = client
        self._timeout_s = timeout_s
        self._request_slots = anyio.Semaphore(MAX_CONCURRENT_REQUESTS)

    async def get_weather(self, lat: float, lon: float, t: int) -> Weather:
        hourly = await self._fetch_hours(lat, lon, t, t)
        nearest_index = 0 if t % MS_PER_HOUR < MS_PER_HOUR / 2 else -1
        return Weather(
            t=t,
            temp_c=_require_value(hourly.temperature_2m[nearest_index]),
            wind_ms=_require_value(hourly.wind_speed_10m[nearest_index]),
            wind_dir_deg=_require_value(hourly.wind_direction_10m[nearest_index]),
            precip_mm=_require_value(hourly.precipitation[-1]),
            humidity_pct=_require_value(hourly.relative_humidity_2m[nearest_index]),
            source=SOURCE,
        )

    async def get_weather_range(
        self, lat: float, lon: float, start: int, end: int
    ) -> AgeingWeather:
        """Covers the whole hours that overlap the range."""
        hourly = await self._fetch_hours(lat, lon, start, end)
        temperatures = [_require_value(value) for value in hourly.temperature_2m]
        # The first row's precipitation fell before `start`.
        precip_mm = sum(_require_value(value) for value in hourly.precipitation[1:])
        return AgeingWeather(
            start=start,
            end=end,
            precip_mm=round(precip_mm, 1),
            min_temp_c=min(temperatures),
            max_temp_c=max(temperatures),
            source=SOURCE,
        )

    async def _fetch_hours(self, lat: float, lon: float, start: int, end: int) -> HourlyValues:
        """Returns the rows from the hour at or before `start` to the hour at or after `end`."""
        first_hour = start // MS_PER_HOUR
        last_hour = (end + MS_PER_HOUR - 1) // MS_PER_HOUR
        parameters = {
            "latitude": f"{lat:.2f}",
            "longitude": f"{lon:.2f}",
            "start_hour": _format_hour(first_hour),
            "end_hour": _format_hour(last_hour),
            "timezone": "GMT",
            "wind_speed_unit": "ms",
            "hourly": ",".join(HourlyValues.model_fields),
        }
        try:
            with anyio.fail_after(self._timeout_s):
                async with self._request_slots:
                    response = await self._client.get("/v1/forecast", params=parameters)
            if response.status_code == HTTPStatus.BAD_REQUEST:
                raise WeatherOutOfRangeError
            hourly = ForecastReply.model_validate_json(response.raise_for_status().content).hourly
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            # Only the class name: the message can quote the URL, which holds the coordinates.
            logger.warning("Open-Meteo request failed: %s", type(error).__name__)
            raise WeatherUnavailableError from None
        if any(len(values) != last_hour - first_hour + 1 for _, values in hourly):
            raise WeatherUnavailableError
        return hourly


def _format_hour(hours_since_epoch: int) -> str:
    timestamp_s = hours_since_epoch * MS_PER_HOUR // MS_PER_SECOND
    return datetime.fromtimestamp(timestamp_s, UTC).strftime("%Y-%m-%dT%H:00")


def _require_value(value: float | None) -> float:
    if value is None:
        raise WeatherUnavailableError
    return value
