from spoorline.geometry import TimeRange
from spoorline.schemas import EpochMs, Identifier, Schema


class Weather(Schema):
    t: EpochMs
    temp_c: float
    wind_ms: float
    wind_dir_deg: float
    precip_mm: float
    humidity_pct: float
    source: Identifier


class AgeingWeather(TimeRange):
    """The weather between laying and walking."""

    precip_mm: float
    min_temp_c: float
    max_temp_c: float
    source: Identifier
