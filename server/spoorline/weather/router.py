from fastapi import APIRouter, Depends

from spoorline.auth.dependencies import get_caller
from spoorline.dependencies import AppContext, DatabaseSession
from spoorline.schemas import EpochMs, Latitude, Longitude
from spoorline.weather.schemas import Weather

router = APIRouter(tags=["weather"])


@router.get("/weather", dependencies=[Depends(get_caller)])
async def get_weather(
    lat: Latitude, lon: Longitude, t: EpochMs, session: DatabaseSession, context: AppContext
) -> Weather:
    """Answers 404 when the provider has no data for `t`, and 503 when a retry may succeed."""
    await session.commit()  # Releases the connection before the provider's call.
    return await context.weather_provider.get_weather(lat, lon, t)
