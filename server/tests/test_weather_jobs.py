import asyncio

from spoorline.models import WeatherJob
from spoorline.weather.jobs import run_due_weather_jobs
from spoorline.weather.provider import WeatherOutOfRangeError, WeatherUnavailableError
from tests.support.records import LAID_AT, WALKED_AT, WEATHER
from tests.support.tables import count_rows


async def run_jobs_and_pull(context, account):
    cursor = await account.get_cursor()
    await run_due_weather_jobs(context)
    return await account.pull(cursor)


async def test_weather_is_for_the_laying_and_walking_times(alice, context):
    await alice.create_walk()
    page = await run_jobs_and_pull(context, alice)
    assert page["tracks"][0]["layWeather"]["t"] == LAID_AT
    assert page["walks"][0]["walkWeather"]["t"] == WALKED_AT


async def test_ageing_weather_spans_laying_to_walking(alice, context):
    await alice.create_walk()
    ageing = (await run_jobs_and_pull(context, alice))["walks"][0]["ageingWeather"]
    assert (ageing["start"], ageing["end"], ageing["precipMm"]) == (LAID_AT, WALKED_AT, 4.2)


async def test_ageing_weather_starts_when_the_trail_was_laid_again(alice, context):
    await alice.create_walk(relaidAt=WALKED_AT - 1000)
    ageing = (await run_jobs_and_pull(context, alice))["walks"][0]["ageingWeather"]
    assert ageing["start"] == WALKED_AT - 1000


async def test_walk_dated_before_its_trail_has_no_ageing_weather(alice, context):
    await alice.create_walk(start=LAID_AT - 1000)
    assert (await run_jobs_and_pull(context, alice))["walks"][0]["ageingWeather"] is None


async def test_weather_sent_by_the_app_is_kept(alice, context):
    await alice.create_track(layWeather=WEATHER)
    await run_due_weather_jobs(context)
    assert (await alice.pull())["tracks"][0]["layWeather"] == WEATHER


async def test_failed_job_is_retried_after_a_delay(alice, context, advance_clock):
    await alice.create_track()
    context.weather_provider.error = WeatherUnavailableError()
    await run_due_weather_jobs(context)
    context.weather_provider.error = None

    assert (await run_jobs_and_pull(context, alice))["tracks"] == []
    advance_clock(minutes=1)
    assert (await run_jobs_and_pull(context, alice))["tracks"][0]["layWeather"] is not None


async def test_job_is_dropped_after_24_hours(alice, context, advance_clock):
    await alice.create_track()
    advance_clock(hours=24)
    await run_due_weather_jobs(context)
    assert (context.weather_provider.call_count, await count_rows(context, WeatherJob)) == (0, 0)


async def test_time_out_of_range_is_not_retried(alice, context):
    await alice.create_track()
    context.weather_provider.error = WeatherOutOfRangeError()
    await run_due_weather_jobs(context)
    assert await count_rows(context, WeatherJob) == 0


async def test_parallel_workers_run_each_job_once(alice, context):
    for _ in range(12):
        await alice.create_track()
    await asyncio.gather(*[run_due_weather_jobs(context) for _ in range(3)])
    assert (context.weather_provider.call_count, await count_rows(context, WeatherJob)) == (12, 0)


async def test_track_deleted_during_the_fetch_stays_deleted(alice, context, monkeypatch):
    track_id = await alice.create_track()
    get_weather = context.weather_provider.get_weather

    async def delete_then_get_weather(*arguments):
        await alice.apply("track.delete", track_id, {"walkIds": []})
        return await get_weather(*arguments)

    monkeypatch.setattr(context.weather_provider, "get_weather", delete_then_get_weather)
    page = await run_jobs_and_pull(context, alice)
    assert (page["tracks"], len(page["tombstones"])) == ([], 1)


async def test_weather_route_answers_for_the_given_time(alice):
    assert (await alice.get_json("/weather", lat="59.91", lon="10.75", t="1234"))["t"] == 1234


async def test_weather_route_reports_a_provider_failure(alice, context):
    context.weather_provider.error = WeatherUnavailableError()
    response = await alice.request("GET", "/weather", params={"lat": 1, "lon": 1, "t": 1})
    assert (response.status_code, response.json()["code"]) == (503, "weather_unavailable")
