from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from spoorline.auth.dependencies import CurrentCaller
from spoorline.dependencies import DatabaseSession
from spoorline.feed import service
from spoorline.feed.schemas import FeedPage, PostResult
from spoorline.pagination import CursorQuery, parse_cursor

router = APIRouter(prefix="/feed", tags=["feed"])

PostIdPath = Annotated[UUID, Path(alias="postId")]


@router.get("", response_model=FeedPage)
async def get_feed(
    caller: CurrentCaller, session: DatabaseSession, before: CursorQuery = None
) -> Response:
    """Lists the posts of the caller and of accepted friends, newest first."""
    body = await service.render_page(session, viewer_id=caller.user_id, before=parse_cursor(before))
    return Response(body, media_type="application/json")


@router.get("/{postId}")
async def get_post_result(
    post_id: PostIdPath, caller: CurrentCaller, session: DatabaseSession
) -> PostResult:
    """Returns the records behind a post, with the geometry of a hidden track."""
    return await service.get_result(session, viewer_id=caller.user_id, post_id=post_id)
