"""Calls every route in openapi.json with the ids of another user's records."""

import json

import pytest

from tests.support.databases import SERVER_DIRECTORY
from tests.support.images import build_image
from tests.support.records import build_change, build_dog, build_track, build_walk, create_id
from tests.support.tables import dump_tables

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
OPERATIONS = {
    operation["operationId"]: (method.upper(), path)
    for path, path_item in OPENAPI["paths"].items()
    for method, operation in path_item.items()
}
PUBLIC_OPERATIONS = {"requestCode", "verifyCode", "getHealth"}
SECRET = "Private text"

# The status that a user who is not an accepted friend receives. Those that revoke the caller's
# own token come last.
EXPECTED_STATUSES = {
    "pullChanges": 200,
    "pushChanges": 200,
    "getFeed": 200,
    "getPostResult": 404,
    "uploadPhoto": 404,
    "deletePhoto": 404,
    "getPhoto": 404,
    "getWeather": 200,
    "listFriends": 200,
    "addFriend": 404,
    "answerFriendRequest": 404,
    "removeFriend": 404,
    "listFriendTracks": 404,
    "getFriendTrack": 404,
    "copyFriendTrack": 404,
    "createShareCode": 404,
    "listShareCodes": 200,
    "revokeShareCode": 204,
    "importShareCode": 404,
    "signOut": 204,
    "deleteAccount": 204,
}
FRIEND_OPERATIONS = {
    "getPostResult",
    "getPhoto",
    "listFriendTracks",
    "getFriendTrack",
    "copyFriendTrack",
}


@pytest.fixture
async def ids(alice, sign_in):
    """Gives Alice one record of each kind, and returns their ids by path parameter."""
    dog_id, track_id = await alice.create_dog(name=SECRET), await alice.create_track(name=SECRET)
    return {
        "userId": alice.id,
        "dogId": dog_id,
        "trackId": track_id,
        "walkId": await alice.create_walk(track_id, dog_id, notes=SECRET),
        "reviewWalkId": await alice.create_walk(track_id, dog_id, state="review"),
        "postId": (await alice.list_posts())[0]["id"],
        "photoId": (await alice.upload_photo(dog_id)).json()["photoUrl"].split("/")[-1],
        "code": await alice.create_share_code(track_id),
        "id": (await (await sign_in("carol")).add_friend(alice))["id"],
    }


def build_foreign_changes(ids):
    return [
        build_change("user.update", ids["userId"], {"displayName": "Taken"}),
        build_change("dog.create", ids["dogId"], build_dog()),
        build_change("dog.create", ids["userId"], build_dog()),
        build_change("dog.update", ids["dogId"], {"name": "Taken"}),
        build_change("dog.delete", ids["dogId"]),
        build_change("track.create", ids["trackId"], build_track()),
        build_change("track.update", ids["trackId"], {"name": "Taken"}),
        build_change("track.delete", ids["trackId"], {"walkIds": [ids["walkId"]]}),
        build_change("walk.create", ids["walkId"], build_walk(ids["trackId"], ids["dogId"])),
        build_change("walk.create", create_id(), build_walk(ids["trackId"], ids["dogId"])),
        build_change("walk.update", ids["walkId"], {"notes": "Taken"}),
        build_change("walk.discard", ids["reviewWalkId"]),
    ]


async def call_operation(account, operation_id, ids):
    method, path = OPERATIONS[operation_id]
    options = {
        "pushChanges": {"json": {"changes": build_foreign_changes(ids)}},
        "uploadPhoto": {"files": {"file": build_image()}},
        "getWeather": {"params": {"lat": 1, "lon": 1, "t": 1}},
        "addFriend": {"json": {"code": ids["code"]}},
        "answerFriendRequest": {"json": {"state": "accepted"}},
        "copyFriendTrack": {"json": {"copyId": create_id()}},
        "createShareCode": {"json": {"trackId": ids["trackId"], "blind": True}},
        "listShareCodes": {"params": {"trackId": ids["trackId"]}},
        "importShareCode": {"json": {"copyId": create_id()}},
    }.get(operation_id, {})
    # Knowing a share code is what permits its import, so that route gets the track's id instead.
    parameters = ids | {"code": ids["trackId"]} if operation_id == "importShareCode" else ids
    return await account.request(method, path.format(**parameters), **options)


async def call_protected_operations(sign_in, ids):
    """Calls each as Bob, with a new token after each sign-out."""
    return {
        operation_id: await call_operation(await sign_in("bob"), operation_id, ids)
        for operation_id in EXPECTED_STATUSES
    }


async def dump_rows_except(context, account):
    tables = await dump_tables(context)
    return {name: [row for row in rows if account.id not in row] for name, rows in tables.items()}


def test_every_operation_is_covered():
    assert OPERATIONS.keys() == EXPECTED_STATUSES.keys() | PUBLIC_OPERATIONS


@pytest.mark.parametrize("authorization", ["", "Bearer not-a-token"])
async def test_unauthenticated_client_is_refused(client, ids, authorization):
    for operation_id in OPERATIONS.keys() - PUBLIC_OPERATIONS:
        method, path = OPERATIONS[operation_id]
        headers = {"Authorization": authorization} if authorization else {}
        response = await client.request(method, path.format(**ids), headers=headers)
        assert response.status_code == 401, operation_id


@pytest.mark.parametrize("relation", ["unrelated", "asking", "asked", "declined", "removed"])
async def test_non_friend_reads_and_writes_nothing(alice, bob, sign_in, context, ids, relation):
    if relation == "asking":
        await bob.add_friend(alice)
    elif relation == "asked":
        await alice.add_friend(bob)
    elif relation == "declined":
        await alice.answer_request((await bob.add_friend(alice))["id"], "declined")
    elif relation == "removed":
        await alice.request("DELETE", f"/friends/{await bob.befriend(alice)}")
    rows_before = await dump_rows_except(context, bob)

    responses = await call_protected_operations(sign_in, ids)

    assert {name: reply.status_code for name, reply in responses.items()} == EXPECTED_STATUSES
    for private_text in (SECRET, alice.email, ids["code"], ids["trackId"], ids["walkId"]):
        assert [name for name, reply in responses.items() if private_text in reply.text] == []
    assert await dump_rows_except(context, bob) == rows_before


async def test_friend_gains_only_read_access(bob, sign_in, context, ids, friendship_id):
    rows_before = await dump_rows_except(context, bob)

    responses = await call_protected_operations(sign_in, ids)

    expected_statuses = EXPECTED_STATUSES | dict.fromkeys(FRIEND_OPERATIONS, 200)
    assert {name: reply.status_code for name, reply in responses.items()} == expected_statuses
    assert await dump_rows_except(context, bob) == rows_before


async def test_every_change_with_a_foreign_id_is_refused(bob, ids):
    assert set(await bob.push(*build_foreign_changes(ids))) == {"forbidden"}


async def test_own_walk_cannot_refer_to_a_foreign_dog(bob, ids):
    walk_id = await bob.create_walk(state="review")
    change = build_change("walk.update", walk_id, {"dogId": ids["dogId"]})
    assert await bob.push(change) == ["forbidden"]


async def test_own_track_delete_cannot_list_a_foreign_walk(alice, bob, ids):
    await bob.apply("track.delete", await bob.create_track(), {"walkIds": [ids["walkId"]]})
    assert len((await alice.pull())["walks"]) == 2
