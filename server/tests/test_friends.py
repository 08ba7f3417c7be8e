import asyncio
import re

import pytest

UNKNOWN_CODE = "00000000"


def submit_code(account, code):
    return account.request("POST", "/friends", json={"code": code})


async def list_states(account):
    return [(item["state"], item["direction"]) for item in await account.get_json("/friends")]


async def test_friend_code_has_no_look_alike_characters(alice):
    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", alice.friend_code)


async def test_request_is_pending_on_both_sides(alice, bob):
    await alice.add_friend(bob)
    assert await list_states(alice) == [("pending", "outgoing")]
    assert await list_states(bob) == [("pending", "incoming")]


async def test_list_shows_the_other_users_name(alice, bob, friendship_id):
    await bob.apply("user.update", bob.id, {"displayName": "Bob"})
    [friend] = await alice.get_json("/friends")
    assert (friend["userId"], friend["displayName"]) == (bob.id, "Bob")


@pytest.mark.parametrize("separator", [" ", "-", "\N{EN DASH}"])
async def test_code_ignores_case_and_separators(alice, bob, separator):
    code = f" {bob.friend_code[:4].lower()}{separator}{bob.friend_code[4:]}\n"
    assert (await submit_code(alice, code)).json()["userId"] == bob.id


async def test_own_code_is_refused(alice):
    assert (await submit_code(alice, alice.friend_code)).json()["code"] == "own_code"


async def test_unknown_code_is_refused(alice):
    assert (await submit_code(alice, UNKNOWN_CODE)).json()["code"] == "unknown_code"


async def test_repeated_request_returns_the_existing_one(alice, bob):
    first = await alice.add_friend(bob)
    assert first["alreadyExisted"] is False
    assert await alice.add_friend(bob) == first | {"alreadyExisted": True}


async def test_two_users_who_add_each_other_at_once_become_friends(alice, bob):
    await asyncio.gather(alice.add_friend(bob), bob.add_friend(alice))
    assert [state for state, _ in await list_states(alice)] == ["accepted"]


async def test_sender_cannot_accept_their_own_request(alice, bob):
    request = await alice.add_friend(bob)
    assert (await alice.answer_request(request["id"], "accepted")).status_code == 404


async def test_repeated_answer_succeeds(bob, friendship_id):
    assert (await bob.answer_request(friendship_id, "accepted")).status_code == 200


async def test_declined_request_leaves_both_lists(alice, bob):
    await bob.answer_request((await alice.add_friend(bob))["id"], "declined")
    assert await list_states(alice) == await list_states(bob) == []


async def test_declined_request_cannot_be_accepted_later(alice, bob):
    request = await alice.add_friend(bob)
    await bob.answer_request(request["id"], "declined")
    assert (await bob.answer_request(request["id"], "accepted")).status_code == 409


async def test_user_who_declined_can_send_their_own_request(alice, bob):
    await bob.answer_request((await alice.add_friend(bob))["id"], "declined")
    await bob.add_friend(alice)
    assert await list_states(alice) == [("pending", "incoming")]


async def test_sender_can_cancel_a_request(alice, bob):
    await alice.request("DELETE", f"/friends/{(await alice.add_friend(bob))['id']}")
    assert await list_states(bob) == []


async def test_30_failed_look_ups_block_the_account_for_an_hour(alice, bob, advance_clock):
    for _ in range(15):
        await submit_code(alice, UNKNOWN_CODE)
        await alice.import_code(UNKNOWN_CODE)

    assert (await submit_code(alice, bob.friend_code)).status_code == 429
    advance_clock(hours=1)
    assert (await submit_code(alice, bob.friend_code)).status_code == 200


async def test_successful_look_ups_are_not_limited(alice, bob):
    statuses = {(await submit_code(alice, bob.friend_code)).status_code for _ in range(31)}
    assert statuses == {200}
