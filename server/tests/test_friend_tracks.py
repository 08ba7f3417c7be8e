import pytest

from tests.support.records import LAID_AT, OUTLINE, START, build_change, build_track, create_id

pytestmark = pytest.mark.usefixtures("friendship_id")


def copy_track(viewer, owner, track_id, copy_id=None):
    url = f"/users/{owner.id}/tracks/{track_id}/copies"
    return viewer.request("POST", url, json={"copyId": copy_id or create_id()})


async def test_visible_track_shows_its_geometry(alice, bob):
    fields = build_track()
    track_id = await alice.apply("track.create", create_id(), fields)
    track = await bob.get_json(f"/users/{alice.id}/tracks/{track_id}")
    assert [track[name] for name in ("outline", "path", "markers")] == [
        fields[name] for name in ("outline", "path", "markers")
    ]


async def test_hidden_track_shows_only_its_start(alice, bob):
    track_id = await alice.create_track(hidden=True)
    track = await bob.get_json(f"/users/{alice.id}/tracks/{track_id}")
    assert track["start"] == {"lat": START[0], "lon": START[1]}
    assert track["startNote"] == "Start at the gate"
    assert [track[name] for name in ("outline", "path", "markers", "notes")] == [
        None,
        None,
        [],
        None,
    ]


async def test_list_has_no_outline_for_a_hidden_track(alice, bob):
    await alice.create_track(createdAt=LAID_AT + 1, hidden=True)
    await alice.create_track(createdAt=LAID_AT)
    page = await bob.get_json(f"/users/{alice.id}/tracks")
    assert [track["outline"] for track in page["tracks"]] == [None, OUTLINE]


async def test_track_is_hidden_from_a_viewer_who_holds_a_hidden_copy(alice, bob):
    track_id = await alice.create_track()
    await bob.create_track(originId=track_id, hidden=True)
    assert (await bob.get_json(f"/users/{alice.id}/tracks/{track_id}"))["path"] is None


async def test_pages_list_each_track_once_when_times_are_equal(alice, bob):
    changes = [build_change("track.create", create_id(), build_track()) for _ in range(21)]
    await alice.push(*changes)

    first = await bob.get_json(f"/users/{alice.id}/tracks")
    second = await bob.get_json(f"/users/{alice.id}/tracks", before=first["nextCursor"])

    listed_ids = [track["id"] for track in first["tracks"] + second["tracks"]]
    assert sorted(listed_ids) == sorted(change["recordId"] for change in changes)
    assert second["nextCursor"] is None


async def test_copy_reaches_the_viewers_devices(alice, bob):
    copy = (await copy_track(bob, alice, await alice.create_track())).json()
    assert (await bob.pull())["tracks"] == [copy]


async def test_copy_of_a_hidden_track_is_hidden(alice, bob):
    assert (await copy_track(bob, alice, await alice.create_track(hidden=True))).json()["hidden"]


async def test_retried_copy_makes_no_second_track(alice, bob):
    track_id, copy_id = await alice.create_track(), create_id()
    responses = [await copy_track(bob, alice, track_id, copy_id) for _ in range(2)]
    assert responses[0].json() == responses[1].json()


async def test_copy_cannot_overwrite_an_own_track(alice, bob):
    response = await copy_track(bob, alice, await alice.create_track(), await bob.create_track())
    assert response.status_code == 409


async def test_copy_cannot_take_the_id_of_the_original(alice, bob):
    track_id = await alice.create_track()
    assert (await copy_track(bob, alice, track_id, track_id)).status_code == 403


async def test_friendship_gives_no_access_to_a_third_users_track(alice, bob, sign_in):
    track_id = await (await sign_in("carol")).create_track()
    assert (await copy_track(bob, alice, track_id)).status_code == 404
