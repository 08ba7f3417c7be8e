"""Runs the production entry point as a separate process on loopback."""

import os
import subprocess
import sys
import time
from pathlib import Path
from typing import Self

import httpx

from .databases import SERVER_DIRECTORY
from .ports import LOOPBACK, find_free_port

JWT_SECRET = "test-only-secret-0123456789-0123456789"
PRODUCTION_FACTORY = "spoorline.main:create_production_app"
START_TIMEOUT_S = 90
POLL_INTERVAL_S = 0.1


def build_environment(*, database_url: str, smtp_port: int, weather_url: str) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET": JWT_SECRET,
        "SMTP_HOST": LOOPBACK,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_USERNAME": "",
        "SMTP_PASSWORD": "",
        "SMTP_FROM": "Spoorline <sign-in@example.com>",
        "WEATHER_API_URL": weather_url,
        "SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR": "100000",
    }


class ServerProcess:
    def __init__(
        self, environment: dict[str, str], log_path: Path, factory: str = PRODUCTION_FACTORY
    ) -> None:
        port = find_free_port()
        self.url = f"http://{LOOPBACK}:{port}"
        self.log_path = log_path
        self._environment = {**os.environ, **environment}
        self._command = [sys.executable, "-m", "uvicorn", "--factory", factory, f"--port={port}"]

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill()

    def start(self) -> None:
        with self.log_path.open("a") as log:
            self._process = subprocess.Popen(
                self._command,
                cwd=SERVER_DIRECTORY.parent,
                env=self._environment,
                stdout=log,
                stderr=log,
            )

    def kill(self) -> None:
        self._process.kill()
        self._process.wait()

    def wait_until_healthy(self) -> None:
        deadline = time.monotonic() + START_TIMEOUT_S
        with httpx.Client(base_url=self.url) as client:
            while not _is_healthy(client):
                if self._process.poll() is not None or time.monotonic() > deadline:
                    raise RuntimeError(f"Server is not healthy:\n{self.log_path.read_text()}")
                time.sleep(POLL_INTERVAL_S)


def _is_healthy(client: httpx.Client) -> bool:
    try:
        return client.get("/health").is_success
    except httpx.TransportError:
        return False
