import asyncio

from tests.support.records import (
    LAID_AT,
    build_change,
    build_dog,
    build_marker,
    build_track,
    build_walk,
    create_id,
)


async def test_records_return_as_they_were_pushed(alice):
    dog_id, track_id, walk_id = create_id(), create_id(), create_id()
    dog = build_dog(name="Bjørn 🐕")
    track = build_track(dogId=dog_id, originId=create_id(), notes="'); DROP TABLE walks; --")
    event = {"id": create_id(), "kind": "put_back", "t": LAID_AT}
    walk = build_walk(track_id, dog_id, events=[event], markerOverrides={create_id(): "worked"})

    await alice.push(
        build_change("dog.create", dog_id, dog),
        build_change("track.create", track_id, track),
        build_change("walk.create", walk_id, walk),
    )

    page = await alice.pull()
    assert page["dogs"] == [dog | {"id": dog_id, "photoUrl": None}]
    assert page["tracks"] == [track | {"id": track_id}]
    assert page["walks"] == [walk | {"id": walk_id, "walkWeather": None, "ageingWeather": None}]


async def test_markers_return_in_sequence(alice):
    await alice.create_track(markers=[build_marker(seq=seq) for seq in (3, 1, 2)])
    [track] = (await alice.pull())["tracks"]
    assert [marker["seq"] for marker in track["markers"]] == [1, 2, 3]


async def test_fractional_time_is_rounded(alice):
    await alice.create_dog(createdAt=LAID_AT + 0.7)
    assert (await alice.pull())["dogs"][0]["createdAt"] == LAID_AT + 1


async def test_profile_update_trims_the_name(alice):
    await alice.apply("user.update", alice.id, {"displayName": " Kari ", "units": "mi"})
    user = (await alice.pull())["user"]
    assert (user["displayName"], user["units"], user["defaultCorridorM"]) == ("Kari", "mi", 15)


async def test_last_change_wins_per_field(alice):
    dog_id = await alice.create_dog()
    await alice.apply("dog.update", dog_id, {"name": "Aska", "breed": "Hound"})
    await alice.apply("dog.update", dog_id, {"name": "Tass"})
    [dog] = (await alice.pull())["dogs"]
    assert (dog["name"], dog["breed"]) == ("Tass", "Hound")


async def test_null_clears_a_field(alice):
    await alice.apply("dog.update", await alice.create_dog(), {"breed": None})
    assert (await alice.pull())["dogs"][0]["breed"] is None


async def test_replay_does_not_undo_a_later_edit(alice):
    dog_id = await alice.create_dog()
    first_edit = build_change("dog.update", dog_id, {"name": "Aska"})
    await alice.push(first_edit)
    await alice.apply("dog.update", dog_id, {"name": "Tass"})

    assert await alice.push(first_edit) == ["applied"]
    assert (await alice.pull())["dogs"][0]["name"] == "Tass"


async def test_replay_sends_the_current_record_again(alice):
    change = build_change("dog.update", await alice.create_dog(), {"name": "Aska"})
    await alice.push(change)
    cursor = await alice.get_cursor()
    await alice.push(change)
    assert (await alice.pull(cursor))["dogs"][0]["name"] == "Aska"


async def test_replayed_change_id_cannot_touch_a_foreign_record(alice, bob):
    change = build_change("dog.delete", create_id())
    await alice.push(change)
    dog_id = await bob.create_dog()
    cursor = await bob.get_cursor()
    await alice.push(*[change | {"recordId": dog_id}] * 3)
    assert await bob.get_cursor() == cursor


async def test_parallel_replays_apply_once(alice):
    change = build_change("dog.create", create_id(), build_dog())
    results = await asyncio.gather(*[alice.push(change, change) for _ in range(4)])
    assert results == [["applied", "applied"]] * 4
    assert len((await alice.pull())["dogs"]) == 1


async def test_second_create_leaves_the_record_as_it_is(alice):
    dog_id = await alice.create_dog(name="Aska")
    cursor = await alice.get_cursor()
    await alice.apply("dog.create", dog_id, build_dog(name="Tass"))
    assert (await alice.pull(cursor))["dogs"][0]["name"] == "Aska"


async def test_refusal_does_not_block_the_rest_of_the_batch(alice):
    results = await alice.push(
        build_change("dog.create", create_id(), build_dog()),
        build_change("dog.update", create_id(), {"name": "Aska"}),
        build_change("dog.create", create_id(), build_dog()),
    )
    assert results == ["applied", "not_found", "applied"]
    assert len((await alice.pull())["dogs"]) == 2


async def test_refused_change_can_be_retried(alice):
    track_id = create_id()
    change = build_change(
        "walk.create", create_id(), build_walk(track_id, await alice.create_dog())
    )
    assert await alice.push(change) == ["missing_track"]

    await alice.apply("track.create", track_id, build_track())
    await alice.push(change)
    assert len((await alice.pull())["walks"]) == 1


async def test_id_of_another_entity_is_refused(alice):
    change = build_change("dog.create", await alice.create_track(), build_dog())
    assert await alice.push(change) == ["forbidden"]


async def test_only_one_of_two_users_can_claim_an_id(alice, bob):
    change = build_change("dog.create", create_id(), build_dog())
    results = await asyncio.gather(alice.push(change), bob.push(change))
    assert sorted(results) == [["applied"], ["forbidden"]]


async def test_track_drops_a_reference_to_a_foreign_dog(alice, bob):
    await alice.create_track(dogId=await bob.create_dog())
    assert (await alice.pull())["tracks"][0]["dogId"] is None
