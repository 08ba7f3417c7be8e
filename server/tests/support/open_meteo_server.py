"""An HTTP server on loopback that answers in the format of Open-Meteo's forecast API."""

import json
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime, timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

from .ports import LOOPBACK


def build_forecast(query: dict[str, str]) -> bytes:
    """Each value follows from its row's hour of the day, so a test can tell which row was read."""
    start, end = (datetime.fromisoformat(query[name]) for name in ("start_hour", "end_hour"))
    hour = timedelta(hours=1)
    times = [start + index * hour for index in range((end - start) // hour + 1)]
    hourly = {
        "time": [time.strftime("%Y-%m-%dT%H:%M") for time in times],
        "temperature_2m": [time.hour for time in times],
        "relative_humidity_2m": [50 + time.hour for time in times],
        "precipitation": [time.hour / 10 for time in times],
        "wind_speed_10m": [time.hour / 2 for time in times],
        "wind_direction_10m": [time.hour * 10 for time in times],
    }
    return json.dumps({"hourly": hourly}).encode()


class FakeOpenMeteoServer(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__((LOOPBACK, 0), ForecastHandler)
        self.url = f"http://{LOOPBACK}:{self.server_port}"
        self.queries: list[dict[str, str]] = []
        # A status and a body that replace the forecast.
        self.fixed_reply: tuple[int, bytes] | None = None
        # Requests stall while this is cleared.
        self.is_responding = threading.Event()
        self.is_responding.set()


class ForecastHandler(BaseHTTPRequestHandler):
    server: FakeOpenMeteoServer

    def do_GET(self) -> None:
        url = urlsplit(self.path)
        if url.path != "/v1/forecast":
            self.send_error(404)
            return
        query = dict(parse_qsl(url.query))
        self.server.queries.append(query)
        self.server.is_responding.wait()
        status, body = self.server.fixed_reply or (200, build_forecast(query))
        with suppress(ConnectionError):  # The client of a stalled request has timed out.
            self.send_response(status)
            self.end_headers()
            self.wfile.write(body)

    def log_message(self, format: str, *args: object) -> None:
        """Silences the access log."""


@contextmanager
def run_open_meteo_server() -> Iterator[FakeOpenMeteoServer]:
    with FakeOpenMeteoServer() as server:
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.is_responding.set()
            server.shutdown()
