from spoorline.auth.mailer import MailError
from spoorline.weather.schemas import AgeingWeather, Weather

from .smtp_sink import extract_code


class FakeMailer:
    def __init__(self) -> None:
        self.codes: list[str] = []
        self.error: MailError | None = None

    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        if self.error:
            raise self.error
        self.codes.append(extract_code(body))


class FakeWeatherProvider:
    """Returns fixed values, or raises `error` if it is set."""

    def __init__(self) -> None:
        self.call_count = 0
        self.error: Exception | None = None

    async def get_weather(self, lat: float, lon: float, t: int) -> Weather:
        self._record_call()
        return Weather(
            t=t, temp_c=7, wind_ms=3, wind_dir_deg=270, precip_mm=0, humidity_pct=80, source="Fake"
        )

    async def get_weather_range(
        self, lat: float, lon: float, start: int, end: int
    ) -> AgeingWeather:
        self._record_call()
        return AgeingWeather(
            start=start, end=end, precip_mm=4.2, min_temp_c=1, max_temp_c=9, source="Fake"
        )

    def _record_call(self) -> None:
        self.call_count += 1
        if self.error:
            raise self.error
