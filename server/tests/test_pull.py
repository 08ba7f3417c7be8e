import asyncio
from uuid import UUID, uuid4

from sqlalchemy import text

from spoorline.dogs.schemas import DogCreateFields
from spoorline.dogs.service import create_dog
from spoorline.sync import pull
from spoorline.sync.writer import open_writer
from tests.support.records import build_change, build_dog, build_path, create_id

LOCK_WAIT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def pull_pages(account, since="0"):
    pages = [await account.pull(since)]
    while pages[-1]["hasMore"]:
        pages.append(await account.pull(pages[-1]["cursor"]))
    return pages


def get_dog_names(pages):
    return sorted(dog["name"] for page in pages for dog in page["dogs"])


async def wait_until_blocked_or_done(context, task):
    while not task.done():
        async with context.session_factory() as session:
            if await session.scalar(LOCK_WAIT_QUERY):
                return


async def test_pull_returns_only_what_changed_after_the_cursor(alice):
    await alice.create_dog(name="Old")
    cursor = await alice.get_cursor()
    await alice.create_dog(name="New")
    page = await alice.pull(cursor)
    assert (get_dog_names([page]), page["user"]) == (["New"], None)


async def test_pull_without_changes_keeps_the_cursor(alice):
    cursor = await alice.get_cursor()
    page = await alice.pull(cursor)
    assert (page["cursor"], page["hasMore"], page["user"]) == (cursor, False, None)


async def test_cursor_from_before_a_database_restore_starts_over(alice):
    await alice.create_dog(name="Birk")
    assert get_dog_names([await alice.pull("999")]) == ["Birk"]


async def test_page_holds_256_kb_or_one_record(alice):
    cursor = await alice.get_cursor()
    for point_count in (8000, 8000, 8000, 25_000):  # About 115 KB, and then 350 KB.
        await alice.create_track(path=build_path(point_count))
    pages = await pull_pages(alice, cursor)
    assert [(len(page["tracks"]), page["remainingCount"]) for page in pages] == [
        (2, 2),
        (1, 1),
        (1, 0),
    ]


async def test_record_edited_between_pages_is_sent_again(alice, monkeypatch):
    monkeypatch.setattr(pull, "MAX_PAGE_RECORDS", 2)
    dog_id = await alice.create_dog(name="Before")
    await alice.create_dog(name="Second")
    first_page = await alice.pull()

    await alice.apply("dog.update", dog_id, {"name": "After"})

    assert get_dog_names(await pull_pages(alice, first_page["cursor"])) == ["After", "Second"]


async def test_page_is_read_from_one_snapshot(alice, monkeypatch):
    dog_id = await alice.create_dog(name="Birk")
    build_page = pull._build_page

    async def delete_then_build_page(*arguments, **options):
        await alice.apply("dog.delete", dog_id)
        return await build_page(*arguments, **options)

    monkeypatch.setattr(pull, "_build_page", delete_then_build_page)
    assert get_dog_names([await alice.pull()]) == ["Birk"]


async def test_pull_misses_no_late_commit(alice, context):
    async with (
        context.session_factory.begin() as session,
        open_writer(session, context.event_bus, user_id=UUID(alice.id)) as writer,
    ):
        await create_dog(writer, uuid4(), fields=DogCreateFields(**build_dog(name="Late")))
        later_push = asyncio.create_task(alice.create_dog(name="Quick"))
        await wait_until_blocked_or_done(context, later_push)
        page_before_commit = await alice.pull()
    await later_push

    page_after_commit = await alice.pull(page_before_commit["cursor"])
    assert get_dog_names([page_before_commit, page_after_commit]) == ["Late", "Quick"]


async def test_pulls_during_parallel_pushes_see_each_record_once(alice):
    names = [f"Dog {index:02}" for index in range(24)]

    async def push_names(batch):
        for name in batch:
            await alice.push(build_change("dog.create", create_id(), build_dog(name=name)))

    pages = [await alice.pull()]
    pushes = asyncio.gather(*[push_names(names[offset::3]) for offset in range(3)])
    while not pushes.done():
        pages.append(await alice.pull(pages[-1]["cursor"]))
    pages += await pull_pages(alice, pages[-1]["cursor"])

    assert get_dog_names(pages) == names
