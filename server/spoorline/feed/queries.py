"""The feed's statements. They are built once, because building one costs more than running it."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    BigInteger,
    BindParameter,
    ColumnElement,
    Select,
    Subquery,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    tuple_,
    type_coerce,
)
from sqlalchemy.orm import aliased

from spoorline.dogs.models import Dog
from spoorline.feed.models import FeedPost
from spoorline.friends.access import select_visible_user_ids
from spoorline.pagination import PAGE_SIZE
from spoorline.tracks.models import Track
from spoorline.tracks.visibility import build_is_hidden
from spoorline.users.models import PUBLIC_NAME, User
from spoorline.walks.models import Walk

VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id", type_=Uuid)
PAGE_BOUND = tuple_(
    bindparam("before_created_at", type_=BigInteger), bindparam("before_id", type_=Uuid)
)


def _inline(value: int) -> ColumnElement[int]:
    """A LIMIT that is a constant lets PostgreSQL reuse the plan of the prepared statement."""
    return literal_column(str(value))


def _select_page_posts() -> Subquery:
    """Reads at most a page of index entries per author, however long their histories are.

    If one author alone has a full page of posts since some time, no older post is on the page.
    """
    authors = select_visible_user_ids(VIEWER_ID).cte("authors")
    author_post = aliased(FeedPost)
    full_page_start = (
        select(author_post.created_at)
        .where(author_post.author_id == authors.c.id)
        .where(tuple_(author_post.created_at, author_post.id) < PAGE_BOUND)
        .order_by(author_post.created_at.desc())
        .offset(_inline(PAGE_SIZE))
        .limit(_inline(1))
        .correlate(authors)
        .scalar_subquery()
    )
    oldest_created_at = (
        select(func.coalesce(func.max(full_page_start), 0)).select_from(authors).scalar_subquery()
    )
    return (
        select(FeedPost)
        .where(FeedPost.author_id.in_(select(authors.c.id)))
        .where(FeedPost.created_at >= oldest_created_at)
        .where(tuple_(FeedPost.created_at, FeedPost.id) < PAGE_BOUND)
        .order_by(FeedPost.created_at.desc(), FeedPost.id.desc())
        .limit(_inline(PAGE_SIZE + 1))
        .subquery()
    )


def _select_visible_post() -> Subquery:
    return (
        select(FeedPost)
        .where(FeedPost.id == bindparam("post_id"))
        .where(FeedPost.author_id.in_(select_visible_user_ids(VIEWER_ID)))
        .subquery()
    )


def _select_summaries(posts: Subquery) -> Select[*tuple[Any, ...]]:
    """Outlines are selected as JSON text, which the response embeds without parsing."""
    return (
        select(
            posts,
            PUBLIC_NAME.label("author_name"),
            Dog.name.label("dog_name"),
            Dog.photo_id,
            Track.name.label("track_name"),
            Track.root_id,
            Track.type,
            Walk.start,
            Walk.outcome,
            type_coerce(Walk.metrics, JSON).label("metrics"),
            type_coerce(Walk.events, JSON).label("events"),
            build_is_hidden(VIEWER_ID).label("is_hidden"),
            cast(Track.outline, Text).label("track_outline"),
            cast(Walk.outline, Text).label("walk_outline"),
        )
        .join_from(posts, Walk, Walk.id == posts.c.walk_id)
        .join(Track, Track.id == Walk.track_id)
        .join(Dog, Dog.id == Walk.dog_id)
        .join(User, User.id == posts.c.author_id)
        .order_by(posts.c.created_at.desc(), posts.c.id.desc())
    )


PAGE_QUERY = _select_summaries(_select_page_posts())
POST_QUERY = _select_summaries(_select_visible_post())
