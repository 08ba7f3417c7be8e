from datetime import UTC, datetime

import httpx
import pytest

from spoorline.weather.open_meteo import OpenMeteoProvider
from spoorline.weather.provider import WeatherOutOfRangeError, WeatherUnavailableError
from tests.support.open_meteo_server import build_forecast, run_open_meteo_server

ONE_ROW = build_forecast({"start_hour": "2027-01-09T13:00", "end_hour": "2027-01-09T13:00"})
TWO_ROWS = build_forecast({"start_hour": "2027-01-09T13:00", "end_hour": "2027-01-09T14:00"})


def build_time(hour, minute=0):
    return int(datetime(2027, 1, 9, hour, minute, tzinfo=UTC).timestamp() * 1000)


@pytest.fixture
def server():
    with run_open_meteo_server() as server:
        yield server


@pytest.fixture
async def http_client(server):
    async with httpx.AsyncClient(base_url=server.url) as client:
        yield client


@pytest.fixture
def provider(http_client):
    return OpenMeteoProvider(http_client)


async def test_request_has_rounded_coordinates_and_metric_units(provider, server):
    await provider.get_weather(59.912345, -10.756, build_time(13, 20))
    assert server.queries == [
        {
            "latitude": "59.91",
            "longitude": "-10.76",
            "start_hour": "2027-01-09T13:00",
            "end_hour": "2027-01-09T14:00",
            "timezone": "GMT",
            "wind_speed_unit": "ms",
            "hourly": "temperature_2m,relative_humidity_2m,precipitation,"
            "wind_speed_10m,wind_direction_10m",
        }
    ]


@pytest.mark.parametrize(("minute", "hour"), [(0, 13), (20, 13), (40, 14)])
async def test_instant_values_come_from_the_nearest_hour(provider, minute, hour):
    weather = await provider.get_weather(0, 0, build_time(13, minute))
    values = (weather.temp_c, weather.wind_ms, weather.wind_dir_deg, weather.humidity_pct)
    assert values == (hour, hour / 2, hour * 10, 50 + hour)


async def test_precipitation_comes_from_the_row_that_ends_the_hour(provider):
    assert (await provider.get_weather(0, 0, build_time(13, 20))).precip_mm == 1.4


async def test_range_sums_only_the_rain_after_its_start(provider):
    ageing = await provider.get_weather_range(0, 0, build_time(10), build_time(12, 30))
    assert ageing.precip_mm == pytest.approx(1.1 + 1.2 + 1.3)


async def test_range_has_the_lowest_and_highest_temperature(provider):
    ageing = await provider.get_weather_range(0, 0, build_time(10), build_time(15))
    assert (ageing.min_temp_c, ageing.max_temp_c) == (10, 15)


async def test_status_400_means_out_of_range(provider, server):
    server.fixed_reply = (400, b'{"error": true, "reason": "start_hour is out of allowed range"}')
    with pytest.raises(WeatherOutOfRangeError):
        await provider.get_weather(0, 0, build_time(13))


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param((429, b'{"error": true, "reason": "Too many requests"}'), id="429"),
        pytest.param((503, b""), id="503"),
        pytest.param((200, TWO_ROWS[:60] + b"Unexpected error while streaming"), id="not JSON"),
        pytest.param((200, TWO_ROWS.replace(b"[13, 14]", b"[null, null]")), id="null"),
        pytest.param((200, ONE_ROW), id="missing row"),
        pytest.param((200, b"{}"), id="no hourly"),
    ],
)
async def test_unusable_reply_can_be_retried(provider, server, reply):
    server.fixed_reply = reply
    with pytest.raises(WeatherUnavailableError):
        await provider.get_weather(0, 0, build_time(13, 20))


async def test_stalled_server_times_out(http_client, server):
    server.is_responding.clear()
    with pytest.raises(WeatherUnavailableError):
        await OpenMeteoProvider(http_client, timeout_s=0.1).get_weather(0, 0, build_time(13))
