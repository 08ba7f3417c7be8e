import pytest

from tests.support.records import build_change


async def push_change(account, change):
    return (await account.post_json("/sync", {"changes": [change]}))["cursorAdvance"]


async def test_notes_edit_advances_the_cursor_past_itself(alice):
    walk_id = await alice.create_walk()
    since = await alice.get_cursor()
    advance = await push_change(alice, build_change("walk.update", walk_id, {"notes": "Wet"}))
    assert advance == {"since": since, "cursor": await alice.get_cursor()}


async def test_replayed_change_does_not_advance_the_cursor(alice):
    change = build_change("walk.update", await alice.create_walk(), {"notes": "Wet"})
    await push_change(alice, change)
    assert await push_change(alice, change) is None


@pytest.mark.parametrize("fields", [{"notes": "Wet", "lineLengthM": 5}, {"outcome": None}])
async def test_change_that_can_be_overruled_does_not_advance_the_cursor(alice, fields):
    change = build_change("walk.update", await alice.create_walk(), fields)
    assert await push_change(alice, change) is None
