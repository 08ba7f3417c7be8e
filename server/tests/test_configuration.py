import os
import sys
from dataclasses import replace

import httpx
import pytest
from alembic import command

from spoorline.app import create_app
from spoorline.database import create_database_engine
from spoorline.openapi import render_openapi
from spoorline.settings import DatabaseSettings, Settings, load_settings
from tests.support.databases import (
    SERVER_DIRECTORY,
    build_alembic_config,
    create_temporary_database,
    get_database_url,
    replace_database_name,
)


def test_missing_settings_are_all_named(monkeypatch):
    monkeypatch.setattr(os, "environ", {})
    with pytest.raises(SystemExit) as exit_info:
        load_settings(Settings)
    for name in ("DATABASE_URL", "JWT_SECRET", "SMTP_HOST", "SMTP_FROM", "WEATHER_API_URL"):
        assert name in str(exit_info.value)


def test_short_secret_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "hunter2")
    with pytest.raises(SystemExit, match="JWT_SECRET") as exit_info:
        load_settings(Settings)
    assert "hunter2" not in str(exit_info.value)


def test_openapi_file_is_up_to_date():
    assert (SERVER_DIRECTORY / "openapi.json").read_text().strip() == render_openapi()


def test_migrations_match_the_models_after_a_downgrade_and_upgrade(capsys):
    with create_temporary_database(get_database_url()) as url:
        config = build_alembic_config(url)
        config.stdout = sys.stdout
        command.downgrade(config, "base")
        command.upgrade(config, "head")
        command.check(config)
    assert "No new upgrade operations detected" in capsys.readouterr().out


async def test_unexpected_error_is_rendered_without_its_details(app, alice, context):
    context.weather_provider.error = RuntimeError("Internal detail")
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="http://api") as client:
        response = await replace(alice, client=client).request("GET", "/weather?lat=0&lon=0&t=0")
    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "Internal detail" not in response.text


async def test_health_is_ok_with_a_database(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_health_answers_503_without_a_database(context, database_url):
    missing_url = replace_database_name(database_url, "spoorline_test_missing")
    app = create_app(
        settings=context.settings,
        engine=create_database_engine(DatabaseSettings(database_url=missing_url)),
        mailer=context.mailer,
        weather_provider=context.weather_provider,
        event_bus=context.event_bus,
    )
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
        assert (await client.get("http://api/health")).status_code == 503
