import pytest

from tests.support.records import build_change, build_recording, create_id


@pytest.fixture
async def review_walk_id(alice):
    return await alice.create_walk(state="review", outcome=None)


async def pull_walk(account, since="0"):
    [walk] = (await account.pull(since))["walks"]
    return walk


async def test_walk_in_review_can_be_trimmed(alice, review_walk_id):
    recording = build_recording(held_pct=50, trim={"start": 1, "end": 2})
    await alice.apply("walk.update", review_walk_id, {"recording": recording})
    assert (await pull_walk(alice))["recording"] == recording


async def test_walk_in_review_can_move_to_another_dog(alice, review_walk_id):
    dog_id = await alice.create_dog()
    await alice.apply("walk.update", review_walk_id, {"dogId": dog_id})
    assert (await pull_walk(alice))["dogId"] == dog_id


async def test_walk_cannot_move_to_an_unknown_dog(alice, review_walk_id):
    change = build_change("walk.update", review_walk_id, {"dogId": create_id()})
    assert await alice.push(change) == ["missing_dog"]


async def test_closing_without_an_outcome_is_refused_whole(alice, review_walk_id):
    results = await alice.push(
        build_change("walk.update", review_walk_id, {"state": "closed", "notes": "Refused"}),
        build_change("walk.update", review_walk_id, {"shared": False}),
    )
    walk = await pull_walk(alice)
    assert results == ["outcome_required", "applied"]
    assert (walk["state"], walk["notes"]) == ("review", None)


async def test_closed_walk_keeps_outcome_and_notes_editable(alice):
    walk_id = await alice.create_walk()
    await alice.apply("walk.update", walk_id, {"outcome": "broken_off", "notes": "Tired"})
    walk = await pull_walk(alice)
    assert (walk["outcome"], walk["notes"]) == ("broken_off", "Tired")


@pytest.mark.parametrize(
    "fields",
    [
        {"recording": build_recording(held_pct=10)},
        {"dogId": create_id()},
        {"lineLengthM": 0},
        {"state": "review"},
        {"outcome": None},
    ],
    ids=lambda fields: next(iter(fields)),
)
async def test_closed_walk_ignores_a_frozen_field_and_is_sent_again(alice, fields):
    walk_id = await alice.create_walk()
    expected_walk, cursor = await pull_walk(alice), await alice.get_cursor()
    await alice.apply("walk.update", walk_id, fields)
    assert await pull_walk(alice, cursor) == expected_walk


async def test_discard_deletes_a_walk_in_review(alice, review_walk_id):
    await alice.apply("walk.discard", review_walk_id)
    assert (await alice.pull())["tombstones"] == [{"entity": "walk", "id": review_walk_id}]


async def test_discard_spares_a_closed_walk_and_sends_it_again(alice):
    walk_id = await alice.create_walk()
    cursor = await alice.get_cursor()
    await alice.apply("walk.discard", walk_id)
    assert (await pull_walk(alice, cursor))["id"] == walk_id
