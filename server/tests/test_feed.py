import pytest

from spoorline.clock import get_now_ms
from spoorline.feed.schemas import FeedPage
from tests.support.records import (
    OUTLINE,
    WALKED_AT,
    build_change,
    build_recording,
    build_walk,
    create_id,
)

pytestmark = pytest.mark.usefixtures("friendship_id")


async def open_result(viewer):
    [post] = await viewer.list_posts()
    return await viewer.get_json(f"/feed/{post['id']}")


async def post_walks(account, end_times):
    """Returns the end time of each new walk by its id."""
    track_id, dog_id = await account.create_track(), await account.create_dog()
    walks = {create_id(): build_walk(track_id, dog_id, end=end) for end in end_times}
    await account.push(*[build_change("walk.create", *walk) for walk in walks.items()])
    return {walk_id: walk["end"] for walk_id, walk in walks.items()}


async def test_post_summarises_a_friends_walk(alice, bob):
    await alice.apply("user.update", alice.id, {"displayName": "Alice"})
    kinds = ["put_back", "indicated", "put_back"]
    await alice.create_walk(events=[{"id": create_id(), "kind": kind, "t": 1} for kind in kinds])

    [post] = await bob.list_posts()
    expected = {
        "authorName": "Alice",
        "dogName": "Birk",
        "trackName": "North ridge",
        "type": "blood",
        "outcome": "found",
        "heldPct": 92.5,
        "ageH": 20,
        "putBackCount": 2,
        "trackOutline": OUTLINE,
        "walkOutline": OUTLINE,
    }
    assert {name: post[name] for name in expected} == expected


async def test_page_has_exactly_the_fields_of_its_schema(alice):
    await alice.create_walk()
    page = await alice.get_json("/feed")
    assert FeedPage.model_validate(page).model_dump(mode="json") == page


@pytest.mark.parametrize("fields", [{"state": "review"}, {"shared": False}])
async def test_only_closed_shared_walks_are_posted(alice, bob, fields):
    await alice.create_walk(**fields)
    assert await bob.list_posts() == []


async def test_closing_a_walk_posts_it(alice, bob):
    walk_id = await alice.create_walk(state="review")
    await alice.apply("walk.update", walk_id, {"state": "closed"})
    assert [post["walkId"] for post in await bob.list_posts()] == [walk_id]


async def test_post_follows_an_edited_outcome(alice, bob):
    walk_id = await alice.create_walk()
    [post] = await bob.list_posts()
    await alice.apply("walk.update", walk_id, {"outcome": "not_found"})
    assert await bob.list_posts() == [post | {"outcome": "not_found"}]


async def test_turning_posting_off_ends_access_to_the_result(alice, bob):
    walk_id = await alice.create_walk()
    [post] = await bob.list_posts()
    await alice.apply("walk.update", walk_id, {"shared": False})
    assert (await bob.request("GET", f"/feed/{post['id']}")).status_code == 404


async def test_deleting_the_track_removes_the_post(alice, bob):
    track_id = await alice.create_track()
    await alice.apply("track.delete", track_id, {"walkIds": [await alice.create_walk(track_id)]})
    assert await bob.list_posts() == []


async def test_walk_dated_in_the_future_is_posted_at_the_present(alice, advance_clock):
    await alice.create_walk(end=get_now_ms() * 2)
    assert (await alice.list_posts())[0]["createdAt"] == get_now_ms()


async def test_post_on_a_hidden_track_has_no_geometry(alice, bob):
    await alice.create_walk(await alice.create_track(hidden=True))
    [post] = await bob.list_posts()
    assert (post["isHidden"], post["trackOutline"], post["walkOutline"]) == (True, None, None)


async def test_post_is_hidden_only_from_the_holder_of_a_hidden_copy(alice, bob):
    track_id = await alice.create_track()
    await alice.create_walk(track_id)
    await bob.create_track(originId=track_id, hidden=True)
    assert [(await viewer.list_posts())[0]["isHidden"] for viewer in (alice, bob)] == [False, True]


async def test_result_has_the_owners_records(alice, bob):
    await alice.create_walk()
    page, result = await alice.pull(), await open_result(bob)
    assert ([result["track"]], [result["walk"]]) == (page["tracks"], page["walks"])


async def test_result_reveals_a_hidden_track_without_its_notes(alice, bob):
    await alice.create_walk(await alice.create_track(hidden=True))
    track = (await open_result(bob))["track"]
    assert (track["outline"], track["notes"]) == (OUTLINE, None)


async def test_result_omits_the_trimmed_parts_of_the_path(alice, bob):
    trim = {"start": WALKED_AT + 2000, "end": WALKED_AT + 4000}
    await alice.create_walk(recording=build_recording(trim=trim))
    path = (await open_result(bob))["walk"]["recording"]["path"]
    assert (path["t"], path["lat"]) == ([WALKED_AT + 2000, 2000], [59_912_363, 18])


async def test_pages_merge_authors_newest_first_without_gaps(alice, bob):
    end_by_walk_id = {
        **await post_walks(alice, [WALKED_AT + index // 3 for index in range(45)]),
        **await post_walks(bob, [WALKED_AT + index * 4 for index in range(-2, 6)]),
    }

    page = await bob.get_json("/feed")
    posts = page["posts"]
    while page["nextCursor"]:
        page = await bob.get_json("/feed", before=page["nextCursor"])
        posts += page["posts"]

    assert {post["walkId"] for post in posts} == end_by_walk_id.keys()
    assert [post["createdAt"] for post in posts] == sorted(end_by_walk_id.values(), reverse=True)
