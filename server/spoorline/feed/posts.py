from uuid import uuid4

from sqlalchemy import delete

from spoorline.clock import get_now_ms
from spoorline.database import build_upsert
from spoorline.feed.models import FeedPost
from spoorline.sync.writer import SyncWriter
from spoorline.walks.models import Walk


async def reconcile_post(writer: SyncWriter, *, walk: Walk) -> None:
    """Creates or removes the post of `walk`, according to `walk.shared`."""
    if walk.state != "closed":
        return
    if walk.shared:
        # An imported or late-synced walk sorts by when it happened. The upper bound keeps a
        # phone with a wrong clock from holding the top of the feed.
        created_at = min(walk.end, get_now_ms())
        await writer.session.execute(
            build_upsert(writer.session, FeedPost)
            .values(id=uuid4(), walk_id=walk.id, author_id=walk.owner_id, created_at=created_at)
            .on_conflict_do_nothing()
        )
    else:
        await writer.session.execute(delete(FeedPost).where(FeedPost.walk_id == walk.id))
    writer.notify_friends("feed")
