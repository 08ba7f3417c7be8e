"""Deterministic weather with seasons, days and passing fronts."""

import math

from spoorline.clock import MS_PER_DAY, MS_PER_HOUR
from spoorline.weather.provider import WeatherOutOfRangeError
from spoorline.weather.schemas import AgeingWeather, Weather

SOURCE = "Spoorline simulator"
DAYS_PER_YEAR = 365.25
WARMEST_DAY_OF_YEAR = 200
WARMEST_SOLAR_HOUR = 15
MAX_RANGE_MS = 3 * 365 * MS_PER_DAY


def compute_wave(days: float, period_days: float, phase: float = 0) -> float:
    return math.cos(2 * math.pi * days / period_days + phase)


def simulate_weather(lat: float, lon: float, t: int) -> Weather:
    days = t / MS_PER_DAY
    season = compute_wave(days - WARMEST_DAY_OF_YEAR, DAYS_PER_YEAR) * lat / 60
    daylight = compute_wave(days + lon / 360 - WARMEST_SOLAR_HOUR / 24, 1)
    front = 0.6 * compute_wave(days, 4.3, lon) + 0.4 * compute_wave(days, 1.7, lat)
    return Weather(
        t=t,
        temp_c=round(28 - 0.35 * abs(lat) + 10 * season + 3.5 * daylight - 2 * front, 1),
        wind_ms=round(3.4 + 2.2 * front + 0.8 * daylight, 1),
        wind_dir_deg=round(240 + 130 * compute_wave(days, 6.1, lat + lon)) % 360,
        precip_mm=round(max(0, front - 0.6) * 2.5, 1),
        humidity_pct=round(74 + 14 * front - 10 * daylight),
        source=SOURCE,
    )


class SimulatedWeatherProvider:
    async def get_weather(self, lat: float, lon: float, t: int) -> Weather:
        return simulate_weather(round(lat, 2), round(lon, 2), t)

    async def get_weather_range(
        self, lat: float, lon: float, start: int, end: int
    ) -> AgeingWeather:
        if end - start > MAX_RANGE_MS:
            raise WeatherOutOfRangeError
        times = [*range(start, end, MS_PER_HOUR), end]
        hours = [await self.get_weather(lat, lon, t) for t in times]
        return AgeingWeather(
            start=start,
            end=end,
            precip_mm=round(sum(hour.precip_mm for hour in hours[1:]), 1),
            min_temp_c=min(hour.temp_c for hour in hours),
            max_temp_c=max(hour.temp_c for hour in hours),
            source=SOURCE,
        )
