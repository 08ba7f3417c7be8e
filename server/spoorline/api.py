from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from spoorline import health
from spoorline.auth import router as auth
from spoorline.errors import ErrorBody
from spoorline.events import router as events
from spoorline.feed import router as feed
from spoorline.friends import router as friends
from spoorline.photos import router as photos
from spoorline.sharing import router as sharing
from spoorline.sync import router as sync
from spoorline.users import router as users
from spoorline.weather import router as weather


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Returns the routes without their services, which is all that the OpenAPI file needs."""
    api = FastAPI(
        title="Spoorline",
        version="1.0.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=_get_operation_id,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
    )
    for module in (sync, feed, auth, users, photos, weather, friends, sharing, events, health):
        api.include_router(module.router)
    return api


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
