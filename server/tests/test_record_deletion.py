from spoorline.models import Marker
from tests.support.records import build_change, build_dog, build_track, build_walk, create_id
from tests.support.tables import count_rows


def get_ids(records):
    return {record["id"] for record in records}


async def test_dog_without_walks_is_deleted(alice):
    dog_id = await alice.apply("dog.delete", await alice.create_dog())
    page = await alice.pull()
    assert (page["dogs"], page["tombstones"]) == ([], [{"entity": "dog", "id": dog_id}])


async def test_dog_with_walks_is_archived(alice):
    dog_id = await alice.create_dog()
    await alice.create_walk(dog_id=dog_id)
    cursor = await alice.get_cursor()
    await alice.apply("dog.delete", dog_id)
    assert (await alice.pull(cursor))["dogs"][0]["archived"] is True


async def test_deleting_a_dog_clears_it_from_tracks_laid_for_it(alice):
    dog_id = await alice.create_dog()
    await alice.create_track(dogId=dog_id)
    cursor = await alice.get_cursor()
    await alice.apply("dog.delete", dog_id)
    assert (await alice.pull(cursor))["tracks"][0]["dogId"] is None


async def test_track_is_deleted_with_its_confirmed_walks(alice, context):
    track_id = await alice.create_track()
    walk_id = await alice.create_walk(track_id)
    await alice.apply("track.delete", track_id, {"walkIds": [walk_id]})
    assert get_ids((await alice.pull())["tombstones"]) == {track_id, walk_id}
    assert await count_rows(context, Marker) == 0


async def test_track_survives_with_a_walk_that_the_user_did_not_see(alice):
    track_id = await alice.create_track()
    seen_id, unseen_id = await alice.create_walk(track_id), await alice.create_walk(track_id)
    cursor = await alice.get_cursor()

    await alice.apply("track.delete", track_id, {"walkIds": [seen_id]})

    assert get_ids((await alice.pull(cursor))["tracks"]) == {track_id}
    assert get_ids((await alice.pull())["walks"]) == {unseen_id}


async def test_track_delete_ignores_walks_of_other_tracks(alice):
    walk_id = await alice.create_walk()
    await alice.apply("track.delete", await alice.create_track(), {"walkIds": [walk_id]})
    assert get_ids((await alice.pull())["walks"]) == {walk_id}


async def test_delete_wins_over_a_later_edit(alice):
    dog_id = await alice.apply("dog.delete", await alice.create_dog())
    cursor = await alice.get_cursor()
    await alice.apply("dog.update", dog_id, {"name": "Aska"})
    page = await alice.pull(cursor)
    assert (page["dogs"], get_ids(page["tombstones"])) == ([], {dog_id})


async def test_deleting_an_unknown_record_does_nothing(alice):
    await alice.apply("dog.delete", create_id())
    assert (await alice.pull())["tombstones"] == []


async def test_new_walk_restores_its_deleted_track_and_dog(alice):
    track_id, dog_id, track = create_id(), create_id(), build_track()
    creations = [("dog.create", dog_id, build_dog()), ("track.create", track_id, track)]

    results = await alice.push(
        *[build_change(*creation) for creation in creations],
        build_change("dog.delete", dog_id),
        build_change("track.delete", track_id, {"walkIds": []}),
        *[build_change(*creation) for creation in creations],
        build_change("walk.create", create_id(), build_walk(track_id, dog_id)),
    )

    page = await alice.pull()
    assert set(results) == {"applied"}
    assert (page["tracks"], page["tombstones"]) == ([track | {"id": track_id}], [])
