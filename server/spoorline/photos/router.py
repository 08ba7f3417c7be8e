from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response, UploadFile

from spoorline.auth.dependencies import CurrentCaller
from spoorline.dependencies import AppContext, DatabaseSession
from spoorline.photos import service
from spoorline.photos.schemas import PhotoUploadResult
from spoorline.sync.dependencies import CallerWriter

router = APIRouter(tags=["photos"])

# A replaced photo gets a new id, so the content of a URL never changes.
PHOTO_HEADERS = {"Cache-Control": "private, max-age=86400, immutable", "Vary": "Authorization"}

DogIdPath = Annotated[UUID, Path(alias="dogId")]
PhotoIdPath = Annotated[UUID, Path(alias="photoId")]


@router.put("/dogs/{dogId}/photo")
async def upload_photo(
    dog_id: DogIdPath,
    file: UploadFile,
    caller: CurrentCaller,
    session: DatabaseSession,
    context: AppContext,
) -> PhotoUploadResult:
    photo_url = await service.replace_photo(
        session, context.event_bus, user_id=caller.user_id, dog_id=dog_id, data=await file.read()
    )
    return PhotoUploadResult(photo_url=photo_url)


@router.delete("/dogs/{dogId}/photo", status_code=204)
async def delete_photo(dog_id: DogIdPath, writer: CallerWriter) -> None:
    await service.delete_photo(writer, dog_id=dog_id)


@router.get(
    "/photos/{photoId}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_photo(
    photo_id: PhotoIdPath, caller: CurrentCaller, session: DatabaseSession
) -> Response:
    """Serves a photo to its owner and the owner's accepted friends."""
    data = await service.get_photo(session, viewer_id=caller.user_id, photo_id=photo_id)
    return Response(data, media_type="image/jpeg", headers=PHOTO_HEADERS)
