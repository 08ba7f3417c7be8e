from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncSession

from spoorline.database import begin_snapshot
from spoorline.dogs.models import build_photo_url
from spoorline.errors import NotFoundError
from spoorline.feed.queries import PAGE_QUERY, POST_QUERY
from spoorline.feed.schemas import Post, PostResult
from spoorline.geometry import slice_path
from spoorline.pagination import PAGE_SIZE, PageKey, get_next_cursor
from spoorline.tracks.models import Track
from spoorline.tracks.schemas import TrackRecord
from spoorline.walks.models import Walk
from spoorline.walks.schemas import WalkRecord


async def render_page(session: AsyncSession, *, viewer_id: UUID, before: PageKey) -> bytes:
    """Returns the JSON of a `FeedPage`, without validating its 2,500 outline vertices again."""
    connection = await session.connection()  # Plain rows need none of the ORM's loading.
    result = await connection.execute(
        PAGE_QUERY,
        {"viewer_id": viewer_id, "before_created_at": before.created_at, "before_id": before.id},
    )
    rows = result.all()
    posts = [_build_post(row) for row in rows[:PAGE_SIZE]]
    return _dump_json({"posts": posts, "nextCursor": get_next_cursor(rows)})


async def get_result(session: AsyncSession, *, viewer_id: UUID, post_id: UUID) -> PostResult:
    await begin_snapshot(session)
    row = (await session.execute(POST_QUERY, {"viewer_id": viewer_id, "post_id": post_id})).first()
    if row is None:
        raise NotFoundError("This walk is no longer shared.")
    post = Post.model_validate_json(_dump_json(_build_post(row)))
    walk = WalkRecord.model_validate(await session.get_one(Walk, post.walk_id))
    track = TrackRecord.model_validate(await session.get_one(Track, walk.track_id))
    if post.is_hidden:
        track.notes = None
    if trim := walk.recording.trim:
        # The parts that were trimmed off can lead to the handler's car or home.
        walk.recording.path = slice_path(walk.recording.path, trim)
    return PostResult(post=post, track=track, walk=walk)


def _build_post(row: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    """Returns the fields of a `Post` by their JSON names."""
    return {
        "id": row.id,
        "walkId": row.walk_id,
        "authorId": row.author_id,
        "authorName": row.author_name,
        "dogName": row.dog_name,
        "dogPhotoUrl": build_photo_url(row.photo_id),
        "createdAt": row.created_at,
        "walkStart": row.start,
        "trackName": row.track_name,
        "trackOriginId": row.root_id,
        "type": row.type,
        "outcome": row.outcome,
        "heldPct": row.metrics["heldPct"],
        "ageH": row.metrics["ageH"],
        "distanceM": row.metrics["distanceM"],
        "putBackCount": sum(event["kind"] == "put_back" for event in row.events),
        "isHidden": row.is_hidden,
        "trackOutline": None if row.is_hidden else orjson.Fragment(row.track_outline),
        "walkOutline": None if row.is_hidden else orjson.Fragment(row.walk_outline),
    }


def _dump_json(value: dict[str, Any]) -> bytes:
    return orjson.dumps(value, default=str)  # asyncpg returns its own subclass of UUID.
